import {
  disableNetwork,
  enableNetwork,
  getFirestore,
} from 'firebase/firestore';

import { ApiError } from '../../../src/api/ApiError';
import { createApi } from '../../../src/api/createApi';

/**
 * The real `api`, plus `faults`: `faults[functionName]` is a FailureReason to fail with, `STALL`
 * to never answer, or an object to merge into the real response. `calls` lists every request.
 */
export function createPreviewApi(auth, network) {
  const api = createApi(auth);
  const firestore = getFirestore(auth.app);
  const faults = {};
  const calls = [];
  network.subscribe(isOnline =>
    isOnline ? enableNetwork(firestore) : disableNetwork(firestore),
  );

  async function callFunction(name, request, options) {
    calls.push({ name, request });
    const fault = faults[name];
    if (fault === 'STALL') {
      return new Promise(() => {});
    }
    if (typeof fault === 'string') {
      throw new ApiError(fault);
    }
    const response = await api.callFunction(name, request, options);
    return fault ? { ...response, ...fault } : response;
  }

  return { ...api, callFunction, faults, calls };
}
