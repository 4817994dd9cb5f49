import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import { indexedDBLocalPersistence, initializeAuth } from 'firebase/auth';

import { DEV_CONFIGURATION } from '../../configuration';
import { createFakeServices } from '../../fakes/createFakeServices';
import { connectEmulators } from '../../firebase';
import { createPreviewBillingServices } from './billingServices';
import { createPreviewCameraServices } from './cameraServices';
import { createPreviewApi } from './createPreviewApi';
import { createPreviewExtensionServices } from './extensionServices';
import { createPreviewVoiceServices } from './voiceServices';

/** The fakes, but with the real Firebase client on the emulators and storage that survives a reload. */
export function createPreviewServices(options) {
  const auth = initializeAuth(initializeApp(DEV_CONFIGURATION.firebase), {
    persistence: indexedDBLocalPersistence,
  });
  connectEmulators(auth);
  const fakes = createFakeServices(options);
  const services = {
    ...fakes,
    api: createPreviewApi(auth, fakes.network),
    storage: createAsyncStorage('tolka'),
  };
  return {
    ...services,
    ...createPreviewCameraServices(services, options),
    ...createPreviewVoiceServices(services, options),
    ...createPreviewExtensionServices(options),
    ...createPreviewBillingServices(services),
  };
}
