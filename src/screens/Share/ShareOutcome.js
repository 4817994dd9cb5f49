import { StyleSheet } from 'react-native';

import { MissingTermsCard } from '../../components/translation/MissingTermsCard';
import { TranslationCard } from '../../components/translation/TranslationCard';
import { HistoryStatus } from './HistoryStatus';
import { ShareFailureCard } from './ShareFailureCard';

/** The result card of `translation` with `children` at its foot, or why there is no result. */
export function ShareOutcome({ translation, resultText, children }) {
  const { failureReason, row, targetLang } = translation;
  if (failureReason) {
    return (
      <ShareFailureCard
        reason={failureReason}
        onRetry={translation.retry}
        onUpgrade={translation.upgrade}
      />
    );
  }
  return (
    <>
      <TranslationCard
        languageCode={targetLang}
        text={resultText}
        romanization={row?.romanization}
        style={styles.card}
      >
        {children}
      </TranslationCard>
      {row && (
        <MissingTermsCard
          missingTerms={row.missingTerms}
          targetLang={targetLang}
        />
      )}
      <HistoryStatus row={row} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});
