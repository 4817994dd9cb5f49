import { ErrorReason } from '@tolka/common';
import { Timestamp } from 'firebase-admin/firestore';

import { ServiceError } from '../callable/ServiceError.js';
import { createKeyedHash } from '../utils/createKeyedHash.js';
import {
  retryOnConflict,
  writeIfUnchanged,
} from '../utils/optimisticUpdate.js';

/** The document holds no uid or address: `subject` only enters its id, as a keyed hash. */
export function getRateLimitReference({ firestore, hashKey }, name, subject) {
  return firestore
    .collection('rateLimits')
    .doc(createKeyedHash(hashKey, 'rateLimit', name, subject));
}

/**
 * Returns the contents of the rate-limit document after one more request, or throws RATE_LIMITED
 * with `details.retryAfterMs`. A window starts at its first request.
 */
export function advanceRateLimit(snapshot, { name, limit, windowMs }, timeMs) {
  const { requestCount, expiresAt } = snapshot.data() ?? {};
  if (!snapshot.exists || expiresAt.toMillis() <= timeMs) {
    return {
      requestCount: 1,
      expiresAt: Timestamp.fromMillis(timeMs + windowMs),
    };
  }
  if (requestCount >= limit) {
    throw new ServiceError(
      ErrorReason.RATE_LIMITED,
      `${name} is limited to ${limit} requests in ${windowMs} ms`,
      { retryAfterMs: expiresAt.toMillis() - timeMs },
    );
  }
  return { requestCount: requestCount + 1, expiresAt };
}

/** Counts one request of `subject` (a uid or an address), allowing `limit` in `windowMs`. */
export async function enforceRateLimit(dependencies, { subject, ...rule }) {
  const { firestore, clock } = dependencies;
  const reference = getRateLimitReference(dependencies, rule.name, subject);
  await retryOnConflict(async () => {
    const snapshot = await reference.get();
    const batch = firestore.batch();
    writeIfUnchanged(
      batch,
      snapshot,
      advanceRateLimit(snapshot, rule, clock.now()),
    );
    await batch.commit();
  });
}
