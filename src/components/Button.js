import { ActivityIndicator, StyleSheet } from 'react-native';

import { radius, size, spacing, useTheme } from '../theme';
import { AppText } from './AppText';
import { getControlColors } from './controlColors';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** `variant` is a key of controlColors.js. `isCompact` gives a 44-high pill. */
export function Button({
  label,
  variant = 'primary',
  icon,
  trailingIcon,
  isCompact = false,
  isLoading = false,
  disabled = false,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const { foreground, containerStyle } = getControlColors(
    colors,
    variant,
    disabled,
  );
  const iconSize = isCompact ? 18 : size.icon;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        containerStyle,
        style,
      ]}
      {...props}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isLoading && (
        <Icon icon={icon} color={foreground} size={iconSize} />
      )}
      <AppText
        variant={isCompact ? 'label' : 'heading'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
      {trailingIcon && (
        <Icon icon={trailingIcon} color={foreground} size={iconSize} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: size.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  compact: { minHeight: size.touchTarget, borderRadius: radius.pill },
  label: { flexShrink: 1 },
});
