import Svg, { G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../theme';

/** The logo on a 64 × 64 grid, for use inside another drawing. */
export function LogoShape({ transform }) {
  const { colors } = useTheme();
  return (
    <G transform={transform}>
      <Rect
        x={2}
        y={2}
        width={60}
        height={60}
        rx={16}
        fill={colors.keycapSide}
      />
      <Rect
        x={6}
        y={4.5}
        width={52}
        height={48}
        rx={13}
        fill={colors.primary}
      />
      <Path
        d="M25 13h14a10 10 0 0 1 10 10v7a10 10 0 0 1-10 10h-9.2l-7.4 6.1c-1 .8-2.4.1-2.4-1.2v-6.2a10 10 0 0 1-5-8.7v-7a10 10 0 0 1 10-10z"
        fill={colors.onPrimary}
      />
      <Path
        d="M25.5 21.5h13M32 21.5v11"
        fill="none"
        stroke={colors.primary}
        strokeWidth={4.5}
        strokeLinecap="round"
      />
    </G>
  );
}

export function Logo({ size = 32, style }) {
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 64 64"
      style={style}
    >
      <LogoShape />
    </Svg>
  );
}
