import { httpsCallable } from 'firebase/functions';

import { ApiError, FailureReason } from './ApiError';
import { renewSession } from './authRequests';
import { CLIENT_TIMEOUT_MS, withTimeout } from './withTimeout';

const REASONS_BY_ERROR_CODE = {
  'functions/deadline-exceeded': FailureReason.TIMEOUT,
  'functions/unauthenticated': FailureReason.UNAUTHENTICATED,
};

async function sendRequest(callable, data) {
  // The SDK would encode an undefined field as null, which the server's schemas reject.
  const definedFields = Object.entries(data).filter(
    ([, value]) => value !== undefined,
  );
  try {
    return (await callable(Object.fromEntries(definedFields))).data;
  } catch (error) {
    const { reason, ...details } = error.details ?? {};
    throw new ApiError(
      reason ?? REASONS_BY_ERROR_CODE[error.code] ?? FailureReason.UNKNOWN,
      details,
    );
  }
}

/** A request whose token was rejected is repeated once, and only ever as the same user. */
async function sendAuthenticatedRequest(auth, callable, data) {
  const { uid } = auth.currentUser;
  try {
    return await sendRequest(callable, data);
  } catch (error) {
    if (error.reason === FailureReason.ACCOUNT_DELETED) {
      await renewSession(auth, uid);
    }
    if (
      error.reason === FailureReason.UNAUTHENTICATED &&
      (await renewSession(auth, uid))
    ) {
      return sendRequest(callable, data);
    }
    throw error;
  }
}

/** Returns `callFunction(name, data, {timeoutMs})`, for use while a user is signed in. */
export function createCallFunction({ auth, functions }) {
  return function callFunction(
    name,
    data,
    { timeoutMs = CLIENT_TIMEOUT_MS } = {},
  ) {
    const callable = httpsCallable(functions, name, { timeout: timeoutMs });
    // The SDK's own timeout starts only once it has an ID token.
    return withTimeout(
      sendAuthenticatedRequest(auth, callable, data),
      timeoutMs,
    );
  };
}
