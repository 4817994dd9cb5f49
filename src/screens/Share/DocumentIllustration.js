import { View } from 'react-native';
import { Circle, G, Rect } from 'react-native-svg';

import { Icon } from '../../components/Icon';
import {
  Illustration,
  Sparkle,
} from '../../components/illustrations/Illustration';
import { createStyles, radius, useTheme } from '../../theme';

const WIDTH = 220;
const LINE_WIDTHS = [44, 68, 60, 68, 36];

/** A document with `icon` on a round badge. */
export function DocumentIllustration({ icon }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.container}>
      <Illustration width={WIDTH} height={172}>
        <Circle
          cx={110}
          cy={86}
          r={84}
          fill={colors.primaryContainer}
          opacity={0.6}
        />
        <G transform="translate(50 28) rotate(-7)">
          <Rect
            width={100}
            height={128}
            rx={14}
            fill={colors.surface}
            stroke={colors.outline}
            strokeWidth={1.5}
          />
          {LINE_WIDTHS.map((width, index) => (
            <Rect
              key={index}
              x={16}
              y={22 + index * 19}
              width={width}
              height={8}
              rx={4}
              fill={index === 0 ? colors.primary : colors.border}
            />
          ))}
        </G>
        <Sparkle x={16} y={64} radius={8} />
        <Sparkle x={196} y={34} radius={6} color="outline" />
        <Sparkle x={210} y={78} radius={4} />
      </Illustration>
      <View style={styles.badge}>
        <Icon icon={icon} color="onPrimary" size={28} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { width: WIDTH },
  badge: {
    position: 'absolute',
    right: 30,
    bottom: 14,
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 4,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
}));
