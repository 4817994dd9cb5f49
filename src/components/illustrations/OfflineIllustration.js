import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { useTheme } from '../../theme';
import { Illustration, IllustrationText } from './Illustration';

export function OfflineIllustration({ maxWidth = 170 }) {
  const { colors } = useTheme();
  return (
    <Illustration width={150} height={92} maxWidth={maxWidth}>
      <Ellipse cx={75} cy={86} rx={46} ry={4} fill={colors.surfaceMuted} />
      <Path
        d="M44 72a20 20 0 0 1-2-39.9A29 29 0 0 1 97 24a24 24 0 0 1 9 48z"
        fill={colors.primaryContainer}
      />
      <G
        fill="none"
        stroke={colors.primary}
        strokeWidth={4}
        strokeLinecap="round"
      >
        <Path d="M55 42a26 26 0 0 1 36 0M63 51a15 15 0 0 1 20 0" />
        <Path
          d="M60 28l30 34"
          stroke={colors.primaryContainer}
          strokeWidth={10}
        />
        <Path d="M58 28l30 34" />
      </G>
      <Circle cx={73} cy={60} r={3} fill={colors.primary} />
      <G fill={colors.surfaceMuted}>
        <Path d="M12 10h10a10 10 0 0 1 10 10v10q0 4 -4 4h-16a10 10 0 0 1 -10 -10v-4a10 10 0 0 1 10 -10z" />
        <Path d="M126 2h12a10 10 0 0 1 10 10v6a10 10 0 0 1 -10 10h-18q-4 0 -4 -4v-12a10 10 0 0 1 10 -10z" />
      </G>
      <IllustrationText x={17} y={27} fontSize={13} color="textSecondary">
        A
      </IllustrationText>
      <IllustrationText x={132} y={20} fontSize={13} color="textSecondary">
        あ
      </IllustrationText>
    </Illustration>
  );
}
