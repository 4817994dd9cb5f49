import { Platform } from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';

// A name that a platform does not list needs no permission there.
const NATIVE_PERMISSIONS = {
  ios: {
    camera: PERMISSIONS.IOS.CAMERA,
    microphone: PERMISSIONS.IOS.MICROPHONE,
    speechRecognition: PERMISSIONS.IOS.SPEECH_RECOGNITION,
  },
  android: {
    camera: PERMISSIONS.ANDROID.CAMERA,
    microphone: PERMISSIONS.ANDROID.RECORD_AUDIO,
  },
}[Platform.OS];

// The library's DENIED means that the system prompt can still be shown.
const STATUSES = {
  [RESULTS.GRANTED]: 'granted',
  [RESULTS.LIMITED]: 'granted',
  [RESULTS.DENIED]: 'requestable',
  [RESULTS.BLOCKED]: 'denied',
  [RESULTS.UNAVAILABLE]: 'unavailable',
};

async function getStatus(query, name) {
  const permission = NATIVE_PERMISSIONS[name];
  return permission ? STATUSES[await query(permission)] : 'granted';
}

/** `check` and `request` resolve to `granted`, `requestable`, `denied` or `unavailable`. */
export const permissions = {
  check: name => getStatus(check, name),
  request: name => getStatus(request, name),
  openSettings: () => openSettings('application'),
};
