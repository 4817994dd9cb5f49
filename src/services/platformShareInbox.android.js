import { NativeModules } from 'react-native';
import ShareMenu from 'react-native-share-menu';

import { appState } from './deviceServices';
import { createShareInbox } from './shareInbox';

export function createPlatformShareInbox() {
  return createShareInbox({
    shareMenu: ShareMenu,
    nativeModule: NativeModules.TolkaShare,
    appState,
  });
}
