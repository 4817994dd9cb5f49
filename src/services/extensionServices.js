import { NativeModules } from 'react-native';

import { createKeyboardBridge } from './keyboardBridge';
import { createPlatformShareInbox } from './platformShareInbox';

export function createExtensionServices(auth) {
  return {
    keyboardBridge: createKeyboardBridge(NativeModules.TolkaExtensions),
    shareInbox: createPlatformShareInbox(),
    credentials: {
      /** Calls `onChange` with `{userId, refreshToken}` or null, whenever either may have changed. */
      subscribe: onChange =>
        auth.onIdTokenChanged(user =>
          onChange(
            user && { userId: user.uid, refreshToken: user.refreshToken },
          ),
        ),
    },
  };
}
