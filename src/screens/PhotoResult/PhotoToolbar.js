import XIcon from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import {
  createStyles,
  MAX_HEADER_FONT_SCALE,
  radius,
  size,
  spacing,
} from '../../theme';

const HIT_SLOP = { top: 4, bottom: 4 };

/** Close, and the Translation/Original switch when `canSwitch`. */
export function PhotoToolbar({
  canSwitch,
  isOriginalShown,
  onSwitch,
  onClose,
}) {
  const styles = useStyles();
  const { t } = useTranslation('camera');

  const renderSegment = (label, isOriginal) => (
    <Touchable
      role="tab"
      aria-selected={isOriginal === isOriginalShown}
      hitSlop={HIT_SLOP}
      onPress={() => onSwitch(isOriginal)}
      style={[
        styles.segment,
        isOriginal === isOriginalShown && styles.selected,
      ]}
    >
      <AppText
        variant="label"
        color={isOriginal === isOriginalShown ? 'media' : 'onMedia'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );

  return (
    <View style={styles.toolbar}>
      <IconButton
        variant="media"
        icon={XIcon}
        label={t('common:close')}
        onPress={onClose}
        style={styles.outlined}
      />
      {canSwitch && (
        <View role="tablist" style={[styles.track, styles.outlined]}>
          {renderSegment(t('translation'), false)}
          {renderSegment(t('original'), true)}
        </View>
      )}
      <View style={styles.spacer} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  toolbar: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    pointerEvents: 'box-none',
  },
  outlined: { borderWidth: 1, borderColor: colors.mediaControl },
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.mediaScrim,
  },
  segment: {
    justifyContent: 'center',
    minHeight: 36,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
  },
  selected: { backgroundColor: colors.onMedia },
  spacer: { flexShrink: 1, width: size.touchTarget },
}));
