import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

import { getUrl, HOST, PORTS } from './stack/addresses.mjs';

/** Points every Firebase product of `auth`'s app at the emulators. */
export function connectEmulators(auth) {
  connectAuthEmulator(auth, getUrl('auth'), {
    disableWarnings: true,
  });
  connectFirestoreEmulator(getFirestore(auth.app), HOST, PORTS.firestore);
  connectFunctionsEmulator(getFunctions(auth.app), HOST, PORTS.functions);
}
