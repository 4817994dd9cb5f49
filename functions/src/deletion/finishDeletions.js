import { deleteUserData, runDeletionSteps } from './deleteUserData.js';

// ID tokens last one hour, so none of a deleted account is still valid after this long.
export const MARKER_LIFETIME_MS = 6 * 60 * 60 * 1000;

/**
 * Retries interrupted deletions. A marker past its lifetime is removed after one more pass, which
 * deletes whatever a request that was in flight during the deletion wrote.
 */
export async function finishDeletions(dependencies) {
  const { firestore, clock } = dependencies;
  const markers = await firestore.collection('accountDeletions').get();
  for (const marker of markers.docs) {
    const { completedAt } = marker.data();
    if (!completedAt) {
      await deleteUserData(dependencies, marker.id);
    } else if (
      clock.now() - completedAt.toMillis() >= MARKER_LIFETIME_MS &&
      (await runDeletionSteps(dependencies, marker.id))
    ) {
      await marker.ref.delete();
    }
  }
}
