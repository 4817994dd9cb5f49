import { size as sizes, useTheme } from '../theme';

/** Draws the Lucide component `icon` in the palette token `color`. */
export function Icon({
  icon: LucideIcon,
  color = 'text',
  size = sizes.icon,
  isFilled = false,
  strokeWidth = 2,
}) {
  const { colors } = useTheme();
  return (
    <LucideIcon
      aria-hidden
      color={colors[color]}
      fill={isFilled ? colors[color] : 'none'}
      size={size}
      strokeWidth={strokeWidth}
    />
  );
}
