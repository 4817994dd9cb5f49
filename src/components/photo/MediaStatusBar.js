import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'react-native';

/** Keeps the status bar light while its screen, which is dark in both themes, is in front. */
export function MediaStatusBar() {
  return useIsFocused() ? <StatusBar barStyle="light-content" /> : null;
}
