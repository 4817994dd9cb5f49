import { ErrorReason } from '@tolka/common';

import { ServiceError } from '../callable/ServiceError.js';

export function getDeletionReference(firestore, uid) {
  return firestore.collection('accountDeletions').doc(uid);
}

export function assertNoDeletion(deletionSnapshot) {
  if (deletionSnapshot.exists) {
    throw new ServiceError(
      ErrorReason.ACCOUNT_DELETED,
      'the account has been deleted',
    );
  }
}

/** An ID token outlives its account, so a handler that writes for `uid` checks this first. */
export async function assertAccountNotDeleted(firestore, uid) {
  assertNoDeletion(await getDeletionReference(firestore, uid).get());
}
