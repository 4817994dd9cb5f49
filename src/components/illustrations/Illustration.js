import { View } from 'react-native';
import Svg, { G, Path, Text } from 'react-native-svg';

import { FONT_FAMILY, useTheme } from '../../theme';

/** A decorative drawing of `width` × `height` that scales down to fit a narrower container. */
export function Illustration({ width, height, maxWidth = width, children }) {
  return (
    <View
      aria-hidden
      style={{ width: '100%', maxWidth, aspectRatio: width / height }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        {children}
      </Svg>
    </View>
  );
}

/** Text centred on `x`, with its baseline at `y`. */
export function IllustrationText({ color = 'text', fontSize = 15, ...props }) {
  const { colors } = useTheme();
  return (
    <Text
      fill={colors[color]}
      fontFamily={FONT_FAMILY}
      fontSize={fontSize}
      fontWeight="600"
      textAnchor="middle"
      {...props}
    />
  );
}

export function Sparkle({ x, y, radius, color = 'primary' }) {
  const { colors } = useTheme();
  const center = `Q${x} ${y}`;
  return (
    <Path
      fill={colors[color]}
      d={`M${x} ${y - radius}${center} ${x + radius} ${y}${center} ${x} ${y + radius}${center} ${x - radius} ${y}${center} ${x} ${y - radius}`}
    />
  );
}

const BUBBLE_COLORS = {
  primary: { fill: 'primary', text: 'onPrimary' },
  tonal: { fill: 'primaryContainer', text: 'primary' },
  outline: { fill: 'surface', text: 'text', stroke: 'outline' },
};

/** A 40-high speech bubble centred on (`x`, `y`). `tail` is `left` or `right`. */
export function SpeechBubble({ x, y, width, rotation, tail, variant, text }) {
  const { colors } = useTheme();
  const { fill, stroke, text: textColor } = BUBBLE_COLORS[variant];
  const edge = width - 36;
  return (
    <G transform={`translate(${x} ${y}) rotate(${rotation})`}>
      <Path
        transform={tail === 'left' ? 'scale(-1 1)' : undefined}
        fill={colors[fill]}
        stroke={colors[stroke] ?? 'none'}
        d={`M${-edge / 2} -20h${edge}a18 18 0 0 1 18 18v18q0 4 -4 4h${-edge - 14}a18 18 0 0 1 -18 -18v-4a18 18 0 0 1 18 -18z`}
      />
      <IllustrationText x={0} y={5.5} color={textColor}>
        {text}
      </IllustrationText>
    </G>
  );
}
