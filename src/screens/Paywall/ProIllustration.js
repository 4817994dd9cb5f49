import { Circle, Rect } from 'react-native-svg';

import {
  Illustration,
  IllustrationText,
  Sparkle,
  SpeechBubble,
} from '../../components/illustrations/Illustration';
import { LogoShape } from '../../components/illustrations/Logo';
import { useTheme } from '../../theme';

export const ILLUSTRATION_HEIGHT = 140;

export function ProIllustration() {
  const { colors } = useTheme();
  return (
    <Illustration width={358} height={ILLUSTRATION_HEIGHT}>
      <Circle
        cx={179}
        cy={72}
        r={64}
        fill={colors.primaryContainer}
        opacity={0.6}
      />
      <LogoShape transform="translate(135 26) scale(1.375)" />
      <Rect
        x={153}
        y={103}
        width={52}
        height={24}
        rx={12}
        fill={colors.gold}
        stroke={colors.background}
        strokeWidth={3}
      />
      <IllustrationText
        x={179}
        y={119.5}
        fontSize={12}
        letterSpacing={1}
        color="onGold"
      >
        PRO
      </IllustrationText>
      <SpeechBubble
        x={78}
        y={38}
        width={88}
        rotation={-5}
        tail="right"
        variant="outline"
        text="Gracias"
      />
      <SpeechBubble
        x={66}
        y={102}
        width={112}
        rotation={4}
        tail="right"
        variant="tonal"
        text="ありがとう"
      />
      <SpeechBubble
        x={279}
        y={44}
        width={86}
        rotation={5}
        tail="left"
        variant="primary"
        text="Thanks"
      />
      <SpeechBubble
        x={284}
        y={106}
        width={92}
        rotation={-4}
        tail="left"
        variant="outline"
        text="Cảm ơn"
      />
      <Sparkle x={16} y={60} radius={7} />
      <Sparkle x={342} y={72} radius={6} color="outline" />
    </Illustration>
  );
}
