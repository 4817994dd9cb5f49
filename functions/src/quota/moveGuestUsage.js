import { getDayKey } from '@tolka/common';

import {
  getQuota,
  getQuotaReference,
  mapCounters,
  readUsage,
  updateUsage,
  writeCounts,
} from './usage.js';

/**
 * Adds today's counts of `guestUid` to the caller's and returns the caller's quota. The guest's
 * quota document is deleted in the same commit, so a repeated call adds nothing.
 */
export async function moveGuestUsage(dependencies, guestUid, caller) {
  const { firestore, clock } = dependencies;
  const initialUsage = await readUsage(dependencies, caller, [
    getQuotaReference(firestore, guestUid, getDayKey(clock.now())),
  ]);
  return updateUsage(dependencies, caller, initialUsage, (batch, usage) => {
    const [guestQuota] = usage.relatedSnapshots;
    if (!guestQuota.exists) {
      return getQuota(usage);
    }
    batch.delete(guestQuota.ref, { lastUpdateTime: guestQuota.updateTime });
    const counts = mapCounters(
      counter => usage.counts[counter] + (guestQuota.get(counter) ?? 0),
    );
    return getQuota(writeCounts(batch, usage, counts));
  });
}
