import { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../theme';

const SHACKLE = 'M11 20v-8a12 12 0 0 1 24 0v8';

/** A 46-wide padlock, outlined in the surface colour, that marks a denied permission. */
export function Padlock({ x, y }) {
  const { colors } = useTheme();
  return (
    <G transform={`translate(${x} ${y})`}>
      <Path d={SHACKLE} fill="none" stroke={colors.surface} strokeWidth={12} />
      <Rect
        x={-3}
        y={15}
        width={52}
        height={44}
        rx={12}
        fill={colors.surface}
      />
      <Path d={SHACKLE} fill="none" stroke={colors.warning} strokeWidth={5} />
      <Rect y={18} width={46} height={38} rx={9} fill={colors.gold} />
      <Circle cx={23} cy={34} r={4.5} fill={colors.onGold} />
      <Rect x={21} y={35} width={4} height={10} rx={2} fill={colors.onGold} />
    </G>
  );
}
