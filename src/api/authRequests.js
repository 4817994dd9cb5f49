import { signOut } from 'firebase/auth';

import { SignInFailure } from './accountFailures';
import { ApiError, FailureReason } from './ApiError';
import { withTimeout } from './withTimeout';

// An unknown address and a wrong password share a reason, so that neither reveals an account.
const REASONS_BY_ERROR_CODE = {
  'auth/invalid-credential': SignInFailure.WRONG_CREDENTIALS,
  'auth/user-not-found': SignInFailure.WRONG_CREDENTIALS,
  'auth/wrong-password': SignInFailure.WRONG_CREDENTIALS,
  'auth/user-disabled': SignInFailure.ACCOUNT_DISABLED,
  'auth/too-many-requests': FailureReason.RATE_LIMITED,
  'auth/network-request-failed': FailureReason.OFFLINE,
};

function throwApiError(error) {
  throw new ApiError(
    REASONS_BY_ERROR_CODE[error.code] ?? FailureReason.UNKNOWN,
  );
}

/** Returns the result of the Firebase Auth `request`, or rejects with an ApiError. */
export function runAuthRequest(request) {
  return withTimeout(request.catch(throwApiError));
}

async function refreshIdToken(auth, uid) {
  await auth.authStateReady();
  const isSignedIn = () => auth.currentUser?.uid === uid;
  try {
    if (isSignedIn()) {
      await auth.currentUser.getIdToken(true);
    }
  } catch (error) {
    // The SDK signs out by itself after the other errors that end a session.
    if (isSignedIn() && error.code === 'auth/invalid-refresh-token') {
      await signOut(auth);
    }
    if (isSignedIn()) {
      throw error;
    }
  }
  return isSignedIn();
}

/**
 * Replaces the ID token of `uid`, and resolves to whether that user is still signed in. A session
 * that was revoked or whose account was deleted ends here.
 */
export function renewSession(auth, uid) {
  return runAuthRequest(refreshIdToken(auth, uid));
}
