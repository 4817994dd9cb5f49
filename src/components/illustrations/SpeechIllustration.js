import { Circle, Rect } from 'react-native-svg';

import { useTheme } from '../../theme';
import { Illustration, Sparkle, SpeechBubble } from './Illustration';

const BAR_HEIGHTS = [12, 26, 46, 30, 56, 36, 20, 10];

/** A waveform between two speech bubbles. */
export function SpeechIllustration({ maxWidth }) {
  const { colors } = useTheme();
  return (
    <Illustration width={300} height={136} maxWidth={maxWidth}>
      <Circle
        cx={150}
        cy={68}
        r={64}
        fill={colors.primaryContainer}
        opacity={0.7}
      />
      {BAR_HEIGHTS.map((height, index) => (
        <Rect
          key={index}
          x={112.5 + index * 10}
          y={68 - height / 2}
          width={5}
          height={height}
          rx={2.5}
          fill={colors.primary}
        />
      ))}
      <SpeechBubble
        x={58}
        y={34}
        width={80}
        rotation={-6}
        tail="right"
        variant="outline"
        text="Hello"
      />
      <SpeechBubble
        x={242}
        y={98}
        width={80}
        rotation={5}
        tail="left"
        variant="primary"
        text="Hola"
      />
      <Sparkle x={56} y={98} radius={8} />
      <Sparkle x={240} y={30} radius={6} color="outline" />
      <Sparkle x={266} y={50} radius={4} />
    </Illustration>
  );
}
