import { Circle } from 'react-native-svg';

import { useTheme } from '../../theme';
import { Illustration, Sparkle, SpeechBubble } from './Illustration';
import { LogoShape } from './Logo';

export function WelcomeIllustration() {
  const { colors } = useTheme();
  return (
    <Illustration width={358} height={136}>
      <Circle
        cx={179}
        cy={68}
        r={62}
        fill={colors.primaryContainer}
        opacity={0.6}
      />
      <LogoShape transform="translate(139 28) scale(1.25)" />
      <SpeechBubble
        x={84}
        y={32}
        width={80}
        rotation={-5}
        tail="right"
        variant="primary"
        text="Hello"
      />
      <SpeechBubble
        x={69}
        y={96}
        width={114}
        rotation={4}
        tail="right"
        variant="outline"
        text="こんにちは"
      />
      <SpeechBubble
        x={272}
        y={36}
        width={76}
        rotation={5}
        tail="left"
        variant="outline"
        text="Hola"
      />
      <SpeechBubble
        x={287}
        y={98}
        width={102}
        rotation={-4}
        tail="left"
        variant="tonal"
        text="Xin chào"
      />
      <Sparkle x={22} y={42} radius={7} />
      <Sparkle x={334} y={50} radius={6} color="outline" />
    </Illustration>
  );
}
