import {
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  updateCurrentUser,
} from 'firebase/auth';

import { SignInFailure } from './accountFailures';
import { ApiError, FailureReason } from './ApiError';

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

export function createAccountApi({ auth }) {
  return {
    /** Resolves to `{uid, idToken}` with a newly issued token, or to null unless a guest is signed in. */
    async getGuestCredentials() {
      const user = auth.currentUser;
      return user?.isAnonymous
        ? {
            uid: user.uid,
            idToken: await user.getIdToken(true).catch(throwApiError),
          }
        : null;
    },

    /** An account whose address is unconfirmed is refused, and the previous user stays signed in. */
    async signInWithPassword(email, password) {
      const previousUser = auth.currentUser;
      const { user } = await signInWithEmailAndPassword(
        auth,
        email,
        password,
      ).catch(throwApiError);
      if (!user.emailVerified) {
        await updateCurrentUser(auth, previousUser);
        throw new ApiError(SignInFailure.EMAIL_UNCONFIRMED);
      }
    },

    async signInWithToken(customToken) {
      await signInWithCustomToken(auth, customToken).catch(throwApiError);
    },

    signOut: () => signOut(auth),
  };
}
