import { ErrorReason } from '@tolka/common';
import { z } from 'zod';

import { moveSubscription } from '../billing/moveSubscription.js';
import { ServiceError } from '../callable/ServiceError.js';
import { deleteUserData } from '../deletion/deleteUserData.js';
import { moveGuestUsage } from '../quota/moveGuestUsage.js';
import { assertAccountNotDeleted } from '../users/accountDeletion.js';
import { isRegisteredAccount } from '../users/authUsers.js';

const INVALID_TOKEN_CODES = [
  'auth/argument-error',
  'auth/id-token-expired',
  'auth/id-token-revoked',
  'auth/user-not-found',
];

export const mergeGuestAccountSchema = z.object({
  guestIdToken: z.string().min(1).max(4096),
});

/** Returns the uid in `idToken` if the token is valid and that user is still a guest. */
async function findGuestUid(auth, idToken) {
  try {
    const { uid } = await auth.verifyIdToken(idToken);
    return (await isRegisteredAccount(auth, uid)) ? undefined : uid;
  } catch (error) {
    if (INVALID_TOKEN_CODES.includes(error.code)) {
      return undefined;
    }
    throw error;
  }
}

/** Moves a guest's purchases and usage to the caller, then deletes the guest. Safe to repeat. */
export async function mergeGuestAccount(
  dependencies,
  { guestIdToken },
  caller,
) {
  const guestUid = await findGuestUid(dependencies.auth, guestIdToken);
  if (caller.isGuest || !guestUid || guestUid === caller.uid) {
    throw new ServiceError(
      ErrorReason.INVALID_ARGUMENT,
      'guestIdToken must be a valid token of a guest, and the caller must have an account',
    );
  }
  await assertAccountNotDeleted(dependencies.firestore, caller.uid);
  await moveSubscription(dependencies, {
    fromUid: guestUid,
    toUid: caller.uid,
  });
  const quota = await moveGuestUsage(dependencies, guestUid, caller);
  await deleteUserData(dependencies, guestUid);
  return { quota };
}
