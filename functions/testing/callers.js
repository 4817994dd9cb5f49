import { randomUUID } from 'node:crypto';

/** Returns a caller with a random uid and installationId. `token` adds ID token claims. */
export function createCaller(overrides = {}) {
  return {
    uid: randomUUID(),
    installationId: randomUUID(),
    ipAddress: '127.0.0.1',
    isGuest: false,
    token: {},
    ...overrides,
  };
}

/** Runs a callable in this process as `caller`. A failure rejects with its HttpsError. */
export function callAs(caller, callable, data = {}) {
  const provider = caller.isGuest ? 'anonymous' : 'password';
  return callable.run({
    auth: {
      uid: caller.uid,
      token: { firebase: { sign_in_provider: provider }, ...caller.token },
    },
    data: { installationId: caller.installationId, ...data },
    rawRequest: { ip: caller.ipAddress },
  });
}

/** Returns the `details` of the error that `promise` rejects with. */
export async function getErrorDetails(promise) {
  try {
    await promise;
  } catch (error) {
    if (error.details?.reason) {
      return error.details;
    }
    throw error;
  }
  throw new Error('expected a rejection, but the promise resolved');
}

export async function getErrorReason(promise) {
  return (await getErrorDetails(promise)).reason;
}
