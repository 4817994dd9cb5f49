import { Circle, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../theme';
import { Illustration, Sparkle } from './Illustration';
import { Padlock } from './Padlock';

export function LockedMicrophoneIllustration() {
  const { colors } = useTheme();
  return (
    <Illustration width={220} height={140} maxWidth={190}>
      <Circle cx={110} cy={70} r={68} fill={colors.primarySurface} />
      <Path
        d="M76 64a34 34 0 0 0 68 0M110 98v18M94 116h32"
        fill="none"
        stroke={colors.keycapSide}
        strokeWidth={7}
        strokeLinecap="round"
      />
      <Rect
        x={89}
        y={18}
        width={42}
        height={67}
        rx={21}
        fill={colors.primary}
      />
      <Path
        d="M102 40h16M102 51h16M102 62h16"
        stroke={colors.onPrimary}
        strokeWidth={3.5}
        strokeLinecap="round"
      />
      <Padlock x={138} y={76} />
      <Sparkle x={180} y={26} radius={8} />
      <Sparkle x={200} y={50} radius={4} color="outline" />
      <Sparkle x={28} y={104} radius={6} color="outline" />
    </Illustration>
  );
}
