import { ErrorReason } from '@tolka/common';

import { ServiceError } from '../callable/ServiceError.js';
import { isRegisteredAccount } from '../users/authUsers.js';
import { deleteUserData } from './deleteUserData.js';

export const MAX_SIGN_IN_AGE_MS = 5 * 60 * 1000;

/** Deletes the caller's account. A guest has no credential to present again, so needs none. */
export async function deleteAccount(dependencies, { uid, token }) {
  const signInAgeMs = dependencies.clock.now() - token.auth_time * 1000;
  const isRecentSignIn = signInAgeMs <= MAX_SIGN_IN_AGE_MS;
  if (!isRecentSignIn && (await isRegisteredAccount(dependencies.auth, uid))) {
    throw new ServiceError(
      ErrorReason.RECENT_SIGN_IN_REQUIRED,
      `auth_time must be within the last ${MAX_SIGN_IN_AGE_MS} ms`,
    );
  }
  return deleteUserData(dependencies, uid);
}
