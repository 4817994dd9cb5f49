import { StyleSheet, View } from 'react-native';

import { radius, useTheme } from '../theme';
import { Icon } from './Icon';

/** A 40 tile. `tone` is `primary`, `success`, `warning` or `danger`. */
export function IconTile({ icon, tone = 'primary' }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors[`${tone}Surface`] }]}>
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
