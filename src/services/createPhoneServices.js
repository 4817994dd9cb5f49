import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import Skeleton from 'react-native-skeleton-placeholder';

import { createApi } from '../api/createApi';
import { createBillingServices } from './billingServices';
import { createCameraServices } from './cameraServices';
import {
  appState,
  backButton,
  clipboard,
  createNetworkMonitor,
  device,
  haptics,
  shareSheet,
} from './deviceServices';
import { documents } from './documents';
import { createExtensionServices } from './extensionServices';
import { createFirebaseAuth } from './firebaseAuth';
import { permissions } from './permissions';
import { createVoiceServices } from './voiceServices';

/** Builds the `services` of a real phone. `onAuthCreated(auth)` runs before Firebase is first used. */
export function createPhoneServices(configuration, onAuthCreated) {
  const storage = createAsyncStorage('tolka');
  const auth = createFirebaseAuth(
    configuration.firebase,
    createAsyncStorage('auth'),
  );
  onAuthCreated?.(auth);
  return {
    configuration,
    api: createApi(auth),
    storage,
    clock: Date,
    network: createNetworkMonitor(),
    appState,
    backButton,
    clipboard,
    device,
    documents,
    haptics,
    permissions,
    shareSheet,
    SafeAreaProvider,
    Skeleton,
    ...createCameraServices(),
    ...createVoiceServices(),
    ...createExtensionServices(auth),
    ...createBillingServices(),
  };
}
