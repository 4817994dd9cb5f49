import { useNavigation } from '@react-navigation/native';
import BookMarkedIcon from 'lucide-react-native/icons/book-marked';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'react-redux';

import { selectGlossaryEntries } from '../../store/records';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { NoticeCard } from '../NoticeCard';

/** Explains each of `missingTerms` and links to its glossary entry. Renders nothing for none. */
export function MissingTermsCard({ missingTerms, targetLang, style }) {
  const { t } = useTranslation('translate');
  const navigation = useNavigation();
  const store = useStore();
  const count = missingTerms.length;
  if (count === 0) {
    return null;
  }

  function openEntry({ sourceTerm, targetTerm }) {
    const entry = selectGlossaryEntries(store.getState()).find(
      candidate =>
        candidate.targetLang === targetLang &&
        candidate.sourceTerm === sourceTerm &&
        candidate.targetTerm === targetTerm,
    );
    navigation.navigate('Glossary', { entryId: entry?.id });
  }

  const termLines = missingTerms.map(({ sourceTerm, targetTerm }) => (
    <AppText key={sourceTerm} variant="label">
      {'\n'}
      <AppText variant="label" style={styles.underlined}>
        {sourceTerm}
      </AppText>
      {` → ${targetTerm}`}
    </AppText>
  ));

  return (
    <NoticeCard
      icon={BookMarkedIcon}
      tone="warning"
      title={t('missingTerms.title', { count })}
      message={[t('missingTerms.message', { count }), ...termLines]}
      style={style}
    >
      {missingTerms.map(term => (
        <Button
          key={term.sourceTerm}
          isCompact
          variant="muted"
          trailingIcon={ChevronRightIcon}
          label={count === 1 ? t('missingTerms.view') : term.sourceTerm}
          onPress={() => openEntry(term)}
        />
      ))}
    </NoticeCard>
  );
}

const styles = StyleSheet.create({
  underlined: { textDecorationLine: 'underline' },
});
