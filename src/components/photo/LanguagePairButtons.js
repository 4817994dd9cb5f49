import { AUTO_LANGUAGE } from '@tolka/common';
import ArrowRightIcon from 'lucide-react-native/icons/arrow-right';
import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLanguageName } from '../../hooks/useLanguageName';
import { MAX_HEADER_FONT_SCALE, size, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { LanguagePairPicker } from '../language/LanguagePairPicker';
import { Touchable } from '../Touchable';

/** A one-line language pair whose two names open the picker. `isOnMedia` is for use over a photo. */
export function LanguagePairButtons({
  sourceLang,
  targetLang,
  detectedLang,
  isOnMedia = false,
  onChange,
  style,
}) {
  const { t } = useTranslation();
  const getLanguageName = useLanguageName();
  const [pickerSide, setPickerSide] = useState(null);
  const secondaryColor = isOnMedia ? 'onMediaSecondary' : 'textSecondary';

  const renderButton = (side, code) => (
    <Touchable
      aria-label={t(`language.${side}Label`, { name: getLanguageName(code) })}
      onPress={() => setPickerSide(side)}
      style={styles.button}
    >
      <AppText
        variant="label"
        color={isOnMedia ? 'onMedia' : 'text'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        style={styles.name}
      >
        {code === AUTO_LANGUAGE ? t('language.detect') : getLanguageName(code)}
      </AppText>
      <Icon icon={ChevronDownIcon} color={secondaryColor} size={14} />
    </Touchable>
  );

  return (
    <View style={[styles.row, style]}>
      {renderButton('source', detectedLang ?? sourceLang)}
      <Icon icon={ArrowRightIcon} color={secondaryColor} size={16} />
      {renderButton('target', targetLang)}
      {pickerSide && (
        <LanguagePairPicker
          canDetect
          side={pickerSide}
          sourceLang={sourceLang}
          targetLang={targetLang}
          onChange={onChange}
          onClose={() => setPickerSide(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.sm,
  },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.xs,
    minWidth: size.touchTarget,
    minHeight: size.touchTarget,
  },
  name: { flexShrink: 1 },
});
