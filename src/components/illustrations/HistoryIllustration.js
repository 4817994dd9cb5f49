import { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../theme';
import { Illustration, Sparkle } from './Illustration';

function HistoryShape({ transform, outlineWidth }) {
  const { colors } = useTheme();
  return (
    <G transform={transform}>
      <Rect
        x={12}
        y={1}
        width={44}
        height={20}
        rx={6}
        fill={colors.primaryBorder}
      />
      <Rect
        x={4}
        y={9}
        width={60}
        height={38}
        rx={8}
        fill={colors.surface}
        stroke={colors.outline}
        strokeWidth={outlineWidth}
      />
      <Rect x={12} y={19} width={22} height={4} rx={2} fill={colors.outline} />
      <Rect x={12} y={29} width={30} height={6} rx={3} fill={colors.primary} />
      <Circle
        cx={61}
        cy={37}
        r={13.5}
        fill={colors.primary}
        stroke={colors.surface}
        strokeWidth={outlineWidth * 2}
      />
      <Path
        d="M61 31v6.5l4 2.5"
        fill="none"
        stroke={colors.onPrimary}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
}

export function HistoryThumbnail() {
  return (
    <Illustration width={76} height={52}>
      <HistoryShape outlineWidth={1.5} />
    </Illustration>
  );
}

export function HistoryIllustration() {
  const { colors } = useTheme();
  return (
    <Illustration width={320} height={220}>
      <Circle
        cx={160}
        cy={110}
        r={104}
        fill={colors.primaryContainer}
        opacity={0.6}
      />
      <HistoryShape
        transform="translate(62 42) scale(2.7)"
        outlineWidth={0.6}
      />
      <Sparkle x={34} y={84} radius={9} />
      <Sparkle x={278} y={52} radius={7} color="outline" />
      <Sparkle x={292} y={112} radius={5} />
    </Illustration>
  );
}
