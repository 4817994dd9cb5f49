import { StyleSheet } from 'react-native';

import { radius, size, useTheme } from '../theme';
import { getControlColors } from './controlColors';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A round 44 button. `label` is its accessible name. */
export function IconButton({
  icon,
  label,
  variant = 'plain',
  isFilled = false,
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
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[styles.button, containerStyle, style]}
      {...props}
    >
      <Icon icon={icon} color={foreground} isFilled={isFilled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
