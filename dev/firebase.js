import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

import { PORTS } from './stack/addresses.mjs';

/** Points every Firebase product of `auth`'s app at the emulators on `host`. */
export function connectEmulators(auth, host) {
  connectAuthEmulator(auth, `http://${host}:${PORTS.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(getFirestore(auth.app), host, PORTS.firestore);
  connectFunctionsEmulator(getFunctions(auth.app), host, PORTS.functions);
}
