import { useIsFocused } from '@react-navigation/native';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '../../theme';

/** A light status bar on a scrim, which stays legible over any photo in both themes. */
export function MediaStatusBar() {
  const styles = useStyles();
  const isFocused = useIsFocused();
  return (
    <View style={[styles.scrim, { height: useSafeAreaInsets().top }]}>
      {isFocused && <StatusBar barStyle="light-content" />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrim: {
    position: 'absolute',
    zIndex: 1,
    top: 0,
    left: 0,
    right: 0,
    opacity: 0.55,
    backgroundColor: colors.mediaScrim,
  },
}));
