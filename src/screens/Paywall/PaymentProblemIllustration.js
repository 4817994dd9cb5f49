import { Circle, G, Path, Rect } from 'react-native-svg';

import {
  Illustration,
  Sparkle,
} from '../../components/illustrations/Illustration';
import { useTheme } from '../../theme';
import { ILLUSTRATION_HEIGHT } from './ProIllustration';

export function PaymentProblemIllustration() {
  const { colors } = useTheme();
  return (
    <Illustration width={240} height={ILLUSTRATION_HEIGHT}>
      <Circle
        cx={120}
        cy={72}
        r={64}
        fill={colors.primaryContainer}
        opacity={0.6}
      />
      <G transform="rotate(-7 120 70)">
        <Rect
          x={58}
          y={30}
          width={124}
          height={80}
          rx={14}
          fill={colors.primary}
        />
        <Rect x={58} y={46} width={124} height={15} fill={colors.keycapSide} />
        <Path
          d="M74 80h44M74 93h24"
          stroke={colors.onPrimary}
          strokeWidth={5}
          strokeLinecap="round"
        />
      </G>
      <Circle
        cx={174}
        cy={100}
        r={22}
        fill={colors.gold}
        stroke={colors.background}
        strokeWidth={4}
      />
      <Path
        d="M174 90v11M174 110v.1"
        stroke={colors.onGold}
        strokeWidth={4.5}
        strokeLinecap="round"
      />
      <Sparkle x={32} y={52} radius={7} color="outline" />
      <Sparkle x={208} y={40} radius={6} color="outline" />
    </Illustration>
  );
}
