import {
  ErrorReason,
  FREE_PREVIEWS_PER_DAY,
  FREE_TRANSLATIONS_PER_DAY,
  FREE_WRITE_TOOLS_PER_DAY,
  getDayKey,
  getQuotaResetTime,
  isProActive,
} from '@tolka/common';
import { Timestamp } from 'firebase-admin/firestore';

import { ServiceError } from '../callable/ServiceError.js';
import {
  assertNoDeletion,
  getDeletionReference,
} from '../users/accountDeletion.js';
import { getUserReference } from '../users/getUserReference.js';
import { createKeyedHash } from '../utils/createKeyedHash.js';
import {
  retryOnConflict,
  writeIfUnchanged,
} from '../utils/optimisticUpdate.js';

/** The fields of a quota document. */
export const Counter = Object.freeze({
  TRANSLATIONS: 'translationsUsed',
  WRITE_TOOLS: 'writeToolsUsed',
  PREVIEWS: 'previewsUsed',
});

const FREE_LIMITS = {
  [Counter.TRANSLATIONS]: FREE_TRANSLATIONS_PER_DAY,
  [Counter.WRITE_TOOLS]: FREE_WRITE_TOOLS_PER_DAY,
  [Counter.PREVIEWS]: FREE_PREVIEWS_PER_DAY,
};

export function getQuotaReference(firestore, uid, day) {
  return getUserReference(firestore, uid).collection('quotas').doc(day);
}

/** Returns `{[counter]: getCount(counter)}` for every Counter. */
export function mapCounters(getCount) {
  return Object.fromEntries(
    Object.values(Counter).map(counter => [counter, getCount(counter)]),
  );
}

/** A guest's usage is also kept by installation, so that a new guest there does not reset it. */
function getCounterReferences({ firestore, hashKey }, caller, day) {
  const quotaReference = getQuotaReference(firestore, caller.uid, day);
  if (!caller.isGuest) {
    return [quotaReference];
  }
  const installationId = caller.installationId.toLowerCase();
  const id = createKeyedHash(hashKey, 'installation', installationId, day);
  return [quotaReference, firestore.collection('installationQuotas').doc(id)];
}

/**
 * Reads the caller's plan and today's counts, and throws ACCOUNT_DELETED for a deleted account.
 * `relatedReferences` are read in the same round trip and returned as `relatedSnapshots`.
 */
export async function readUsage(dependencies, caller, relatedReferences = []) {
  const { firestore, clock } = dependencies;
  const timeMs = clock.now();
  const day = getDayKey(timeMs);
  const [deletion, user, ...snapshots] = await firestore.getAll(
    getDeletionReference(firestore, caller.uid),
    getUserReference(firestore, caller.uid),
    ...relatedReferences,
    ...getCounterReferences(dependencies, caller, day),
  );
  assertNoDeletion(deletion);

  const counterSnapshots = snapshots.slice(relatedReferences.length);
  const planRenewsAtMs = user.get('planRenewsAt')?.toMillis();
  return {
    timeMs,
    day,
    isPro: isProActive({ plan: user.get('plan'), planRenewsAtMs }, timeMs),
    counts: mapCounters(counter =>
      Math.max(...counterSnapshots.map(snapshot => snapshot.get(counter) ?? 0)),
    ),
    counterSnapshots,
    relatedSnapshots: snapshots.slice(0, relatedReferences.length),
  };
}

/** Returns the `quota` field of a response. */
export function getQuota({ day, counts }) {
  const { translationsUsed, writeToolsUsed } = counts;
  return { day, translationsUsed, writeToolsUsed };
}

export function hasQuotaRemaining(usage, counter) {
  return usage.isPro || usage.counts[counter] < FREE_LIMITS[counter];
}

export function assertQuotaRemains(usage, counter) {
  if (!hasQuotaRemaining(usage, counter)) {
    throw new ServiceError(
      ErrorReason.QUOTA_EXCEEDED,
      `${counter} has reached the daily limit of ${FREE_LIMITS[counter]}`,
      { quota: getQuota(usage) },
    );
  }
}

/** Adds the writes that store `counts` to `batch`, and returns the resulting usage. */
export function writeCounts(batch, usage, counts) {
  const expiresAt = Timestamp.fromMillis(getQuotaResetTime(usage.timeMs));
  for (const snapshot of usage.counterSnapshots) {
    writeIfUnchanged(batch, snapshot, { ...counts, expiresAt });
  }
  return { ...usage, counts };
}

/** Like writeCounts, for one more use of `counter`. Throws QUOTA_EXCEEDED at the limit. */
export function incrementCounter(batch, usage, counter) {
  assertQuotaRemains(usage, counter);
  return writeCounts(batch, usage, {
    ...usage.counts,
    [counter]: usage.counts[counter] + 1,
  });
}

/**
 * Commits the writes of `update(batch, usage)` and returns its result. The first attempt uses
 * `initialUsage`; after a conflict the usage and its related documents are read again.
 */
export function updateUsage(dependencies, caller, initialUsage, update) {
  const { firestore } = dependencies;
  const references = initialUsage.relatedSnapshots.map(({ ref }) => ref);
  return retryOnConflict(async attemptIndex => {
    const usage =
      attemptIndex === 0
        ? initialUsage
        : await readUsage(dependencies, caller, references);
    const batch = firestore.batch();
    // Deletes nothing: the precondition fails the batch if an account deletion began meanwhile.
    batch.delete(getDeletionReference(firestore, caller.uid), {
      exists: false,
    });
    const result = update(batch, usage);
    await batch.commit();
    return result;
  });
}
