import { AUTO_LANGUAGE, getLanguage } from '@tolka/common';
import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useLanguageName } from '../../hooks/useLanguageName';
import { selectNativeLang } from '../../store/preferences';
import { MAX_HEADER_FONT_SCALE, size, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { LanguageBadge } from './LanguageBadge';
import { LanguagePairPicker } from './LanguagePairPicker';
import { SwapButton } from './SwapButton';

function LanguageButton({
  code,
  isDetected = false,
  isTarget = false,
  onPress,
}) {
  const { t } = useTranslation();
  const getLanguageName = useLanguageName();
  const nativeLang = useSelector(selectNativeLang);
  const isNarrow = useIsNarrowLayout();
  const name =
    code === AUTO_LANGUAGE ? t('language.detect') : getLanguageName(code);

  function getCaption() {
    if (code === AUTO_LANGUAGE) {
      return t('language.anyLanguage');
    }
    if (isDetected) {
      return t('language.detected');
    }
    return code === nativeLang
      ? t('language.default')
      : getLanguage(code).nativeName;
  }

  return (
    <Touchable
      aria-label={t(
        isTarget ? 'language.targetLabel' : 'language.sourceLabel',
        { name: getLanguageName(code) },
      )}
      onPress={onPress}
      style={[styles.side, isTarget && styles.reversed]}
    >
      {!isNarrow && <LanguageBadge code={code} size={32} />}
      <View style={[styles.names, isTarget && styles.alignedRight]}>
        <AppText
          variant="heading"
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={0.7}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          style={styles.bounded}
        >
          {name}
        </AppText>
        <View style={[styles.caption, styles.bounded]}>
          <AppText
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            style={styles.shrinking}
          >
            {getCaption()}
          </AppText>
          <Icon icon={ChevronDownIcon} color="textSecondary" size={13} />
        </View>
      </View>
    </Touchable>
  );
}

/**
 * The source and target languages with their pickers. `onChange` receives
 * `{sourceLang, targetLang}`. Without `onSwap`, the swap button reverses the shown pair.
 */
export function LanguageBar({
  sourceLang,
  targetLang,
  detectedLang,
  canDetect = false,
  onChange,
  onSwap,
}) {
  const [pickerSide, setPickerSide] = useState(null);
  const isDetected =
    sourceLang === AUTO_LANGUAGE && Boolean(getLanguage(detectedLang));
  const shownSourceLang = isDetected ? detectedLang : sourceLang;
  const canReverse =
    shownSourceLang !== AUTO_LANGUAGE && shownSourceLang !== targetLang;

  return (
    <Card style={styles.bar}>
      <LanguageButton
        code={shownSourceLang}
        isDetected={isDetected}
        onPress={() => setPickerSide('source')}
      />
      <SwapButton
        disabled={!onSwap && !canReverse}
        onPress={
          onSwap ??
          (() =>
            onChange({ sourceLang: targetLang, targetLang: shownSourceLang }))
        }
      />
      <LanguageButton
        isTarget
        code={targetLang}
        onPress={() => setPickerSide('target')}
      />
      {pickerSide && (
        <LanguagePairPicker
          side={pickerSide}
          sourceLang={sourceLang}
          targetLang={targetLang}
          canDetect={canDetect}
          onChange={onChange}
          onClose={() => setPickerSide(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: 9,
  },
  side: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: size.touchTarget,
  },
  reversed: { flexDirection: 'row-reverse' },
  names: { flex: 1, alignItems: 'flex-start' },
  alignedRight: { alignItems: 'flex-end' },
  caption: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  bounded: { maxWidth: '100%' },
  shrinking: { flexShrink: 1 },
});
