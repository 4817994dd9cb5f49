import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import {
  Appearance,
  AppState,
  BackHandler,
  Linking,
  Platform,
  Share,
} from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import { getLocales } from 'react-native-localize';

export const device = {
  platform: Platform.OS,
  getLocales: () => getLocales().map(locale => locale.languageTag),
  /** `appearance` is `system`, `light` or `dark`. */
  setAppearance: appearance =>
    Appearance.setColorScheme(
      appearance === 'system' ? 'unspecified' : appearance,
    ),
  openUrl: url => Linking.openURL(url),
};

export const appState = {
  isActive: () => AppState.currentState === 'active',
  /** Calls `onChange(isActive)` when the app enters or leaves the foreground. */
  subscribe(onChange) {
    const subscription = AppState.addEventListener('change', state =>
      onChange(state === 'active'),
    );
    return () => subscription.remove();
  },
};

export const backButton = {
  subscribe(onPress) {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onPress();
        return true;
      },
    );
    return () => subscription.remove();
  },
};

export const clipboard = {
  getText: () => Clipboard.getString(),
  setText: text => Clipboard.setString(text),
};

export const haptics = {
  tap: () => trigger('impactLight'),
  confirm: () => trigger('notificationSuccess'),
};

export const shareSheet = {
  shareText: text => Share.share({ message: text }),
};

export function createNetworkMonitor() {
  // On iOS NetInfo would otherwise poll a third-party URL to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    /** Calls `onChange(isOnline)` with the current state and after each change. */
    subscribe: onChange =>
      NetInfo.addEventListener(state => onChange(state.isConnected !== false)),
  };
}
