import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';

/** Initializes Firebase with `options`, keeping the signed-in user in `storage`. */
export function createFirebaseAuth(options, storage) {
  return initializeAuth(initializeApp(options), {
    persistence: getReactNativePersistence(storage),
  });
}
