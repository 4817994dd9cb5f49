import { CACHE_LIFETIME_MS } from '@tolka/common';
import { Timestamp } from 'firebase-admin/firestore';

import { getUserReference } from '../users/getUserReference.js';
import {
  retryOnConflict,
  writeIfUnchanged,
} from '../utils/optimisticUpdate.js';

const CACHE_ENTRY_VERSION = 1;
const MAX_BATCH_SIZE = 500;

function getCacheCollection(firestore, uid) {
  return getUserReference(firestore, uid).collection('cacheEntries');
}

/** `cacheKey` is a keyed hash of the request, so an entry without a result reveals no text. */
export function getCacheReference(firestore, uid, cacheKey) {
  return getCacheCollection(firestore, uid).doc(cacheKey);
}

/** Whether the same request was counted within the cache lifetime. */
export function isRepeatedRequest(snapshot, timeMs) {
  return snapshot.exists && snapshot.get('expiresAt').toMillis() > timeMs;
}

/** Returns the stored result, or null if the entry is absent, expired or only a hash. */
export function getCachedResult(snapshot, timeMs) {
  const isUsable =
    isRepeatedRequest(snapshot, timeMs) &&
    snapshot.get('hasResult') &&
    snapshot.get('version') === CACHE_ENTRY_VERSION;
  return isUsable ? JSON.parse(snapshot.get('result')) : null;
}

/** Adds the entry's write to `batch`; a null `result` stores no text. A repeat keeps its expiry. */
export function writeCacheEntry(batch, snapshot, result, timeMs) {
  const isRepeat = isRepeatedRequest(snapshot, timeMs);
  if (isRepeat && result === null) {
    return;
  }
  writeIfUnchanged(batch, snapshot, {
    version: CACHE_ENTRY_VERSION,
    hasResult: result !== null,
    result: result && JSON.stringify(result),
    expiresAt: isRepeat
      ? snapshot.get('expiresAt')
      : Timestamp.fromMillis(timeMs + CACHE_LIFETIME_MS),
  });
}

/** Erases every stored result of `uid`. The hashes stay, so that repeats are still free. */
export async function eraseCachedResults(firestore, uid) {
  const query = getCacheCollection(firestore, uid)
    .where('hasResult', '==', true)
    .select()
    .limit(MAX_BATCH_SIZE);
  let erasedCount;
  do {
    erasedCount = await retryOnConflict(async () => {
      const { docs } = await query.get();
      const batch = firestore.batch();
      for (const { ref } of docs) {
        batch.update(ref, { hasResult: false, result: null });
      }
      await batch.commit();
      return docs.length;
    });
  } while (erasedCount === MAX_BATCH_SIZE);
}
