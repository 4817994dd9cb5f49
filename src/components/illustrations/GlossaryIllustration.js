import { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../theme';
import {
  Illustration,
  IllustrationText,
  Sparkle,
  SpeechBubble,
} from './Illustration';

export function GlossaryThumbnail() {
  const { colors } = useTheme();
  return (
    <Illustration width={80} height={52}>
      <G transform="rotate(-8 22 26)">
        <Rect
          x={4}
          y={6}
          width={34}
          height={40}
          rx={8}
          fill={colors.primaryContainer}
        />
        <IllustrationText x={20} y={33} fontSize={19} color="primary">
          A
        </IllustrationText>
      </G>
      <G transform="rotate(7 52 28)">
        <Rect
          x={33}
          y={5}
          width={38}
          height={44}
          rx={9}
          fill={colors.primary}
          stroke={colors.surface}
          strokeWidth={3}
        />
        <IllustrationText x={52} y={34} fontSize={19} color="onPrimary">
          あ
        </IllustrationText>
      </G>
    </Illustration>
  );
}

export function GlossaryIllustration() {
  const { colors } = useTheme();
  return (
    <Illustration width={320} height={236}>
      <Circle
        cx={160}
        cy={120}
        r={110}
        fill={colors.primaryContainer}
        opacity={0.6}
      />
      <Rect
        x={48}
        y={104}
        width={224}
        height={108}
        rx={12}
        fill={colors.keycapSide}
      />
      <Rect
        x={48}
        y={100}
        width={224}
        height={106}
        rx={12}
        fill={colors.primary}
      />
      <Path d="M160 102q-44-20-100-12v102q56-8 100 8z" fill={colors.surface} />
      <Path
        d="M160 102q44-20 100-12v102q-56-8-100 8z"
        fill={colors.primarySurface}
      />
      <Path d="M160 102v98" stroke={colors.outline} strokeWidth={1.5} />
      <G fill="none" strokeWidth={5} strokeLinecap="round">
        <Path
          d="M78 118q34 -3 64 6M78 142q24 -3 46 2M78 166q30 -3 56 4"
          stroke={colors.border}
        />
        <Path
          d="M178 124q22 -8 44 -7M178 148q28 -8 62 -7M178 172q18 -8 40 -7"
          stroke={colors.primaryBorder}
        />
      </G>
      <Path d="M228 88l18 0v42l-9-8-9 8z" fill={colors.gold} />
      <SpeechBubble
        x={78}
        y={50}
        width={76}
        rotation={-6}
        tail="right"
        variant="outline"
        text="deck"
      />
      <SpeechBubble
        x={235}
        y={40}
        width={98}
        rotation={5}
        tail="left"
        variant="primary"
        text="スライド"
      />
      <G
        fill="none"
        stroke={colors.primary}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d="M124 44q26-20 52-8" strokeDasharray={[1, 7]} />
        <Path d="M172 28l7 9-11 3" />
      </G>
      <Sparkle x={24} y={122} radius={9} />
      <Sparkle x={298} y={104} radius={7} color="outline" />
      <Sparkle x={296} y={178} radius={5} />
    </Illustration>
  );
}
