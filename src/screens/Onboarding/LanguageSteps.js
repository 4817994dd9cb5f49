import { getLanguage } from '@tolka/common';
import ArrowRightIcon from 'lucide-react-native/icons/arrow-right';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useDispatch, useSelector } from 'react-redux';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { WelcomeIllustration } from '../../components/illustrations/WelcomeIllustration';
import { LanguageList } from '../../components/language/LanguageList';
import { PageTitle } from '../../components/PageTitle';
import { ScreenFooter, ScreenScrollView } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useServices } from '../../hooks/useServices';
import {
  findDeviceLanguage,
  matchLanguageTag,
} from '../../i18n/findDeviceLanguage';
import {
  selectFrequentLang,
  selectNativeLang,
  setFrequentLang,
  setNativeLang,
} from '../../store/preferences';
import { createStyles, radius, spacing } from '../../theme';

const POPULAR_TARGET_LANGS = ['en', 'es', 'ja', 'fr', 'zh-Hans'];
const MAX_SUGGESTION_COUNT = 4;
// Room below the search field for its first results, above the on-screen keyboard.
const SEARCH_RESULTS_HEIGHT = 160;

function LanguageStep({
  artwork,
  title,
  message,
  suggestedCodes,
  selectedCode,
  onSelect,
  onDone,
  ...listProps
}) {
  const styles = useStyles();
  const { t } = useTranslation('onboarding');
  const isShortScreen = useIsShortScreen();
  const scrollViewRef = useRef(null);
  const isMotionReduced = useReducedMotion();
  const [query, setQuery] = useState('');

  // A language chosen further down joins the suggestions, so the choice stays in view.
  function selectLanguage(code) {
    onSelect(code);
    setQuery('');
    Keyboard.dismiss();
    if (!suggestedCodes.includes(code)) {
      scrollViewRef.current.scrollTo({ y: 0, animated: !isMotionReduced });
    }
  }

  return (
    <>
      <ScreenScrollView
        ref={scrollViewRef}
        bottomOffset={SEARCH_RESULTS_HEIGHT}
      >
        {!isShortScreen && <View style={styles.artwork}>{artwork}</View>}
        <PageTitle title={title} message={message} />
        <SearchField
          placeholder={t('common:language.search')}
          value={query}
          onChangeText={setQuery}
        />
        <LanguageList
          query={query}
          selectedCode={selectedCode}
          featuredHeading={t('suggested')}
          featuredCodes={
            suggestedCodes.includes(selectedCode)
              ? suggestedCodes
              : [selectedCode, ...suggestedCodes]
          }
          onSelect={selectLanguage}
          {...listProps}
        />
      </ScreenScrollView>
      <ScreenFooter>
        <Button label={t('common:continue')} onPress={onDone} />
      </ScreenFooter>
    </>
  );
}

export function NativeLanguageStep({ onDone }) {
  const { t } = useTranslation('onboarding');
  const dispatch = useDispatch();
  const deviceLang = findDeviceLanguage(useServices().device.getLocales());
  return (
    <LanguageStep
      artwork={<WelcomeIllustration />}
      title={t('native.title')}
      message={t('native.message')}
      suggestedCodes={[deviceLang]}
      subtitles={{ [deviceLang]: t('native.deviceLanguage') }}
      selectedCode={useSelector(selectNativeLang)}
      onSelect={code => dispatch(setNativeLang(code))}
      onDone={onDone}
    />
  );
}

function PairArtwork({ sourceLang, targetLang }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.pair}>
      <View style={[styles.bubble, styles.sourceBubble]}>
        <AppText variant="heading" numberOfLines={1}>
          {getLanguage(sourceLang).nativeName}
        </AppText>
      </View>
      <Icon icon={ArrowRightIcon} color="primary" />
      <View style={[styles.bubble, styles.targetBubble]}>
        <AppText variant="heading" color="onPrimary" numberOfLines={1}>
          {getLanguage(targetLang).nativeName}
        </AppText>
      </View>
    </View>
  );
}

export function FrequentLanguageStep({ onDone }) {
  const { t } = useTranslation('onboarding');
  const dispatch = useDispatch();
  const nativeLang = useSelector(selectNativeLang);
  const frequentLang = useSelector(selectFrequentLang);
  const deviceLangs = useServices().device.getLocales().map(matchLanguageTag);
  const suggestedCodes = [...new Set([...deviceLangs, ...POPULAR_TARGET_LANGS])]
    .filter(code => code && code !== nativeLang)
    .slice(0, MAX_SUGGESTION_COUNT);
  return (
    <LanguageStep
      artwork={
        <PairArtwork sourceLang={nativeLang} targetLang={frequentLang} />
      }
      title={t('frequent.title')}
      message={t('frequent.message')}
      suggestedCodes={suggestedCodes}
      excludedCode={nativeLang}
      selectedCode={frequentLang}
      onSelect={code => dispatch(setFrequentLang(code))}
      onDone={onDone}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  artwork: { alignItems: 'center' },
  pair: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    alignSelf: 'stretch',
    gap: spacing.md,
    height: 128,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.primaryContainer,
  },
  bubble: {
    flexShrink: 1,
    paddingHorizontal: 20,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
  },
  sourceBubble: {
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.surface,
    transform: [{ rotate: '-4deg' }, { translateY: -10 }],
  },
  targetBubble: {
    borderBottomLeftRadius: spacing.xs,
    backgroundColor: colors.primary,
    transform: [{ rotate: '4deg' }, { translateY: 10 }],
  },
}));
