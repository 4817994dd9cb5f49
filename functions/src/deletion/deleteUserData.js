import { Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { deleteLoginCodes } from '../auth/loginCodes.js';
import { releasePurchases } from '../billing/releasePurchases.js';
import { getDeletionReference } from '../users/accountDeletion.js';
import { findUser } from '../users/authUsers.js';
import { getUserReference } from '../users/getUserReference.js';

const DELETION_MARKER_VERSION = 1;

async function deleteSignIn(dependencies, uid) {
  const user = await findUser(dependencies.auth, uid);
  // The codes go first, because only the Auth record holds their address.
  if (user?.email) {
    await deleteLoginCodes(dependencies, user.email);
  }
  if (user) {
    await dependencies.auth.deleteUser(uid);
  }
}

function deleteDocuments({ firestore }, uid) {
  return firestore.recursiveDelete(getUserReference(firestore, uid));
}

/**
 * Runs every deletion step for `uid` and returns whether all succeeded. The steps are idempotent
 * and independent, so that an outage of one service delays only its own step.
 */
export async function runDeletionSteps(dependencies, uid) {
  const results = await Promise.allSettled(
    [deleteSignIn, deleteDocuments, releasePurchases].map(runStep =>
      runStep(dependencies, uid),
    ),
  );
  const failures = results.filter(({ status }) => status === 'rejected');
  for (const { reason } of failures) {
    logger.error(`a deletion step failed for uid ${uid}`, reason);
  }
  return failures.length === 0;
}

/**
 * Deletes the account `uid` and everything stored for it. The marker is written first: it blocks
 * further writes, and finishDeletions retries from it while its `completedAt` is null.
 */
export async function deleteUserData(dependencies, uid) {
  const { firestore, clock } = dependencies;
  const marker = getDeletionReference(firestore, uid);
  await marker.set({ version: DELETION_MARKER_VERSION, completedAt: null });
  const isComplete = await runDeletionSteps(dependencies, uid);
  if (isComplete) {
    await marker.update({ completedAt: Timestamp.fromMillis(clock.now()) });
  }
  return { isComplete };
}
