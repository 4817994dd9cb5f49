import { Circle, G, Path, Rect } from 'react-native-svg';

import {
  Illustration,
  Sparkle,
} from '../../components/illustrations/Illustration';
import { LogoShape } from '../../components/illustrations/Logo';
import { useTheme } from '../../theme';

const ROW_OFFSETS = [20, 50, 80];

function PhoneShape({ transform }) {
  const { colors } = useTheme();
  return (
    <G transform={transform}>
      <Rect
        width={76}
        height={126}
        rx={15}
        fill={colors.surface}
        stroke={colors.outline}
        strokeWidth={2}
      />
      <Path
        d="M30 10h16"
        stroke={colors.outline}
        strokeWidth={3.5}
        strokeLinecap="round"
      />
      {ROW_OFFSETS.map(y => (
        <G
          key={y}
          transform={`translate(9 ${y + 4})`}
          strokeWidth={4}
          strokeLinecap="round"
        >
          <Rect
            width={18}
            height={18}
            rx={6}
            fill={y === ROW_OFFSETS[0] ? colors.gold : colors.primaryContainer}
          />
          <Path d="M26 4.5h28" stroke={colors.primary} />
          <Path d="M26 13.5h18" stroke={colors.border} />
        </G>
      ))}
    </G>
  );
}

/** Two phones that show the same rows. */
export function SyncIllustration({ maxWidth }) {
  const { colors } = useTheme();
  return (
    <Illustration width={320} height={190} maxWidth={maxWidth}>
      <Circle
        cx={160}
        cy={95}
        r={92}
        fill={colors.primaryContainer}
        opacity={0.6}
      />
      <PhoneShape transform="translate(30 42) rotate(-8)" />
      <PhoneShape transform="translate(215 31) rotate(8)" />
      <LogoShape transform="translate(128 63)" />
      <G
        fill="none"
        stroke={colors.primary}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path
          d="M126 46q34-22 66-2M194 144q-34 22-66 2"
          strokeDasharray={[1, 7]}
        />
        <Path d="M190 35l5 11-12 1M130 155l-5-11 12-1" />
      </G>
      <Sparkle x={14} y={92} radius={8} />
      <Sparkle x={306} y={70} radius={7} color="outline" />
      <Sparkle x={296} y={160} radius={5} />
    </Illustration>
  );
}
