import { StyleSheet, View } from 'react-native';

import { radius, useTheme } from '../theme';
import { Icon } from './Icon';

/** A 40 tile. `tone` is `primary`, `success`, `warning` or `danger`. */
export function IconTile({ icon, tone = 'primary' }) {
  const { colors, isDark } = useTheme();
  // The dark primarySurface is too close to the card's colour to show as a tile.
  const background =
    isDark && tone === 'primary' ? 'primaryContainer' : `${tone}Surface`;
  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
  },
});
