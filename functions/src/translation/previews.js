import { randomBytes } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';

import {
  getCacheReference,
  isRepeatedRequest,
  writeCacheEntry,
} from '../cache/cacheEntries.js';
import { UNCOUNTED_RATE_LIMIT } from '../quota/meteredRequest.js';
import { enforceRateLimit } from '../quota/rateLimit.js';
import {
  Counter,
  getQuota,
  hasQuotaRemaining,
  incrementCounter,
  readUsage,
  updateUsage,
} from '../quota/usage.js';
import { getUserReference } from '../users/getUserReference.js';

// How long a keyboard may go on retrying one commit without its being counted again.
const COMMIT_RECORD_LIFETIME_MS = 30 * 24 * 60 * 60 * 1000;

export const PREVIEW_ID_PATTERN = /^[0-9a-f]{32}-[0-9a-f]{64}$/;

/** The id holds all that a commit needs, so a preview that is never inserted leaves no document. */
export function createPreviewId(cacheKey) {
  return `${randomBytes(16).toString('hex')}-${cacheKey}`;
}

function recordCommit(batch, usage) {
  const { timeMs } = usage;
  const [commitSnapshot, cacheSnapshot] = usage.relatedSnapshots;
  if (commitSnapshot.exists) {
    return usage;
  }
  batch.create(commitSnapshot.ref, {
    expiresAt: Timestamp.fromMillis(timeMs + COMMIT_RECORD_LIFETIME_MS),
  });
  // The text is already in the field, so a commit at the limit succeeds and counts nothing.
  if (
    isRepeatedRequest(cacheSnapshot, timeMs) ||
    !hasQuotaRemaining(usage, Counter.TRANSLATIONS)
  ) {
    return usage;
  }
  writeCacheEntry(batch, cacheSnapshot, null, timeMs);
  return incrementCounter(batch, usage, Counter.TRANSLATIONS);
}

/** Counts an inserted preview as one translation, however often it is called with `previewId`. */
export async function commitPreview(dependencies, { previewId }, caller) {
  const { firestore } = dependencies;
  const [nonce, cacheKey] = previewId.split('-');
  await enforceRateLimit(dependencies, {
    ...UNCOUNTED_RATE_LIMIT,
    subject: caller.uid,
  });
  const usage = await readUsage(dependencies, caller, [
    getUserReference(firestore, caller.uid)
      .collection('committedPreviews')
      .doc(nonce),
    getCacheReference(firestore, caller.uid, cacheKey),
  ]);
  const newUsage = await updateUsage(dependencies, caller, usage, recordCommit);
  return { quota: getQuota(newUsage) };
}
