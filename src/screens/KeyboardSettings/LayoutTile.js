import CheckIcon from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { createStyles, radius, spacing } from '../../theme';
import { LayoutDrawing } from './LayoutDrawing';
import { useLayoutDescription } from './useLayoutDescription';

/** A checkbox that shows `layout`'s keys and name. */
export function LayoutTile({
  layout,
  vietnameseMethod,
  isEnabled,
  style,
  onPress,
}) {
  const styles = useStyles();
  const description = useLayoutDescription(layout);
  return (
    <Touchable
      role="checkbox"
      aria-label={`${layout.name}, ${description}`}
      aria-checked={isEnabled}
      onPress={onPress}
      style={[styles.tile, isEnabled && styles.enabledTile, style]}
    >
      <LayoutDrawing layout={layout} vietnameseMethod={vietnameseMethod} />
      <View style={styles.caption}>
        <View style={styles.heading}>
          <AppText variant="label" style={styles.name}>
            {layout.name}
          </AppText>
          <View style={[styles.mark, isEnabled && styles.enabledMark]}>
            {isEnabled && (
              <Icon
                icon={CheckIcon}
                color="onPrimary"
                size={13}
                strokeWidth={3}
              />
            )}
          </View>
        </View>
        <AppText variant="caption" color="textSecondary" align="left">
          {description}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    overflow: 'hidden',
    borderRadius: radius.input,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  enabledTile: { borderColor: colors.primary },
  caption: { gap: 2, paddingHorizontal: 10, paddingVertical: spacing.sm },
  heading: { flexDirection: 'row', gap: spacing.xs },
  name: { flex: 1, textAlign: 'left' },
  mark: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 1.5,
    borderColor: colors.switchTrack,
  },
  enabledMark: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
