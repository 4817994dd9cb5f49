import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

import { createAccountApi } from './accountApi';
import { createCallFunction } from './callFunction';
import { createSessionApi } from './sessionApi';
import { createSyncApi } from './syncApi';

/** Builds the app's interface to Firebase from an initialized `auth`. */
export function createApi(auth) {
  const firebase = {
    auth,
    firestore: getFirestore(auth.app),
    functions: getFunctions(auth.app),
  };
  return {
    callFunction: createCallFunction(firebase),
    session: createSessionApi(firebase),
    account: createAccountApi(firebase),
    sync: createSyncApi(firebase),
  };
}
