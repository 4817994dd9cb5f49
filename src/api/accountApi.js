import {
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  updateCurrentUser,
} from 'firebase/auth';

import { SignInFailure } from './accountFailures';
import { ApiError, FailureReason } from './ApiError';
import { renewSession, runAuthRequest } from './authRequests';
import { withTimeout } from './withTimeout';

// The token service answers this for a token that was revoked or whose user was deleted.
const INVALID_TOKEN_STATUS = 400;

async function fetchIdToken(tokenUrl, refreshToken) {
  const response = await fetch(tokenUrl, {
    method: 'POST',
    headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
    body: `grant_type=refresh_token&refresh_token=${encodeURIComponent(refreshToken)}`,
  });
  if (response.status === INVALID_TOKEN_STATUS) {
    return null;
  }
  if (!response.ok) {
    throw new ApiError(FailureReason.UNKNOWN);
  }
  return (await response.json()).id_token;
}

/** An account whose address is unconfirmed is refused, and the previous user stays signed in. */
async function signInIfConfirmed(auth, email, password) {
  const previousUser = auth.currentUser;
  const { user } = await signInWithEmailAndPassword(auth, email, password);
  if (!user.emailVerified) {
    await updateCurrentUser(auth, previousUser);
  }
  return user.emailVerified;
}

export function createAccountApi({ auth }) {
  return {
    /** Resolves to `{uid, refreshToken}`, or to null unless a guest is signed in. */
    async getGuestCredentials() {
      await runAuthRequest(auth.authStateReady());
      const user = auth.currentUser;
      return user?.isAnonymous
        ? { uid: user.uid, refreshToken: user.refreshToken }
        : null;
    },

    /** Resolves to an ID token of a user who is no longer signed in, or to null if that user is gone. */
    exchangeRefreshToken: (tokenUrl, refreshToken) =>
      withTimeout(fetchIdToken(tokenUrl, refreshToken)),

    async signInWithPassword(email, password) {
      if (!(await runAuthRequest(signInIfConfirmed(auth, email, password)))) {
        throw new ApiError(SignInFailure.EMAIL_UNCONFIRMED);
      }
    },

    async signInWithToken(customToken) {
      await runAuthRequest(signInWithCustomToken(auth, customToken));
    },

    renewSession: uid => renewSession(auth, uid),

    signOut: () => signOut(auth),
  };
}
