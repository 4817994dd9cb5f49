import { createKeyboardBridge } from '../../src/services/keyboardBridge';
import { createShareInbox } from '../../src/services/shareInbox';
import { createFakeKeyboard } from './createFakeKeyboard';
import { createFakeShareSender } from './createFakeShareSender';
import { createObservable } from './createObservable';

/** The real bridge on a fake native module. `fakeKeyboard` simulates the system and the extensions. */
export function createFakeKeyboardServices(options) {
  const { keyboard, nativeModule } = createFakeKeyboard(options);
  return {
    keyboardBridge: createKeyboardBridge(nativeModule),
    fakeKeyboard: keyboard,
  };
}

/** Options: `platform`, `keyboardStatus` (see createFakeKeyboard) and `initialShare`. */
export function createFakeExtensionServices(options) {
  const { sender, shareMenu, nativeModule } = createFakeShareSender(options);
  return {
    ...createFakeKeyboardServices(options),
    credentials: createObservable(null),
    shareInbox: createShareInbox({
      shareMenu,
      nativeModule,
      appState: createObservable(true),
    }),
    fakeShareSender: sender,
  };
}
