import BookMarkedIcon from 'lucide-react-native/icons/book-marked';
import HistoryIcon from 'lucide-react-native/icons/history';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useDispatch, useSelector } from 'react-redux';

import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Logo } from '../../components/illustrations/Logo';
import { KeyboardSetupCard } from '../../components/KeyboardSetupCard';
import { LanguageBar } from '../../components/language/LanguageBar';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QuotaChip } from '../../components/QuotaChip';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { selectHasDraftText } from '../../store/draft/draft';
import {
  changeLanguagePair,
  selectDetectedLang,
  swapLanguages,
} from '../../store/draft/draftActions';
import { selectSourceLang, selectTargetLang } from '../../store/preferences';
import { spacing } from '../../theme';
import { DraftOutcome } from './DraftOutcome';
import { InputCard } from './InputCard';
import { RecentTranslations } from './RecentTranslations';
import { ShortcutCards } from './ShortcutCards';

// From the caret to the end of the translation's first line, which stays above the keyboard.
const CARET_TO_TRANSLATION_HEIGHT = 188;

function DraftLanguageBar() {
  const dispatch = useDispatch();
  return (
    <LanguageBar
      canDetect
      sourceLang={useSelector(selectSourceLang)}
      targetLang={useSelector(selectTargetLang)}
      detectedLang={useSelector(selectDetectedLang)}
      onChange={languagePair => dispatch(changeLanguagePair(languagePair))}
      onSwap={() => dispatch(swapLanguages())}
    />
  );
}

export function TranslateScreen({ navigation }) {
  const { t } = useTranslation('translate');
  const scrollViewRef = useRef(null);
  const isMotionReduced = useReducedMotion();
  const hasText = useSelector(selectHasDraftText);

  return (
    <Screen isTab>
      <Header title="Tolka" leading={<Logo style={styles.logo} />}>
        <QuotaChip />
        <IconButton
          icon={HistoryIcon}
          label={t('history:title')}
          onPress={() => navigation.navigate('History')}
          style={styles.firstButton}
        />
        <IconButton
          icon={BookMarkedIcon}
          label={t('glossary:title')}
          onPress={() => navigation.navigate('Glossary')}
          style={styles.lastButton}
        />
      </Header>
      <ScreenScrollView
        ref={scrollViewRef}
        bottomOffset={CARET_TO_TRANSLATION_HEIGHT}
      >
        <OfflineBanner />
        <DraftLanguageBar />
        <InputCard />
        {hasText ? (
          <DraftOutcome />
        ) : (
          <>
            <KeyboardSetupCard />
            <ShortcutCards />
          </>
        )}
        <RecentTranslations
          onOpen={() =>
            scrollViewRef.current.scrollTo({ y: 0, animated: !isMotionReduced })
          }
        />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  logo: { marginRight: spacing.sm },
  firstButton: { marginLeft: spacing.xs },
  lastButton: { marginRight: -spacing.md },
});
