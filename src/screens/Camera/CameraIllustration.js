import { Circle, G, Path, Rect } from 'react-native-svg';

import {
  Illustration,
  IllustrationText,
  Sparkle,
} from '../../components/illustrations/Illustration';
import { Padlock } from '../../components/illustrations/Padlock';
import { useTheme } from '../../theme';

const MENU_ROW_WIDTHS = [46, 34, 42, 30];

function Menu() {
  const { colors } = useTheme();
  return (
    <G transform="rotate(-9 92 96)">
      <Rect
        x={38}
        y={26}
        width={104}
        height={138}
        rx={10}
        fill={colors.surface}
        stroke={colors.outline}
        strokeWidth={1.5}
      />
      <IllustrationText x={90} y={56} fontSize={16}>
        お品書き
      </IllustrationText>
      {MENU_ROW_WIDTHS.map((width, index) => (
        <G key={width} transform={`translate(0 ${72 + index * 20})`}>
          <Rect x={52} width={width} height={6} rx={3} fill={colors.border} />
          <Rect
            x={112}
            width={16}
            height={6}
            rx={3}
            fill={colors.primaryContainer}
          />
        </G>
      ))}
    </G>
  );
}

export function CameraIllustration({ isLocked, maxWidth }) {
  const { colors } = useTheme();
  return (
    <Illustration width={300} height={216} maxWidth={maxWidth}>
      <Circle cx={150} cy={108} r={100} fill={colors.primarySurface} />
      <Menu />
      <Path
        d="M146 88l8-15q2-4 7-4h30q5 0 7 4l8 15z"
        fill={colors.keycapSide}
      />
      <Rect
        x={106}
        y={90}
        width={140}
        height={98}
        rx={20}
        fill={colors.keycapSide}
      />
      <Rect
        x={106}
        y={84}
        width={140}
        height={96}
        rx={20}
        fill={colors.primary}
      />
      <Circle cx={176} cy={132} r={34} fill={colors.surface} />
      <Circle cx={176} cy={132} r={25} fill={colors.keycapSide} />
      <Circle cx={176} cy={132} r={12} fill={colors.primary} />
      <Circle cx={167} cy={122} r={5} fill={colors.onMedia} />
      <Rect
        x={119}
        y={97}
        width={16}
        height={8}
        rx={4}
        fill={colors.primaryContainer}
      />
      {isLocked && <Padlock x={222} y={142} />}
      <Sparkle x={238} y={48} radius={10} />
      <Sparkle x={262} y={76} radius={5} color="outline" />
      <Sparkle x={58} y={188} radius={6} color="outline" />
    </Illustration>
  );
}
