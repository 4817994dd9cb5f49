import { getDayKey } from '@tolka/common';
import { Timestamp } from 'firebase-admin/firestore';

import { getQuotaReference } from '../src/quota/usage.js';
import { getDeletionReference } from '../src/users/accountDeletion.js';
import { getUserReference } from '../src/users/getUserReference.js';

const PLAN_PERIOD_MS = 30 * 24 * 60 * 60 * 1000;

/** Stores today's counts, such as `{translationsUsed: 20}`. */
export function seedCounts({ firestore, clock }, uid, counts) {
  return getQuotaReference(firestore, uid, getDayKey(clock.now())).set(counts);
}

/** Returns today's stored `{translationsUsed, writeToolsUsed}`. */
export async function readCounts({ firestore, clock }, uid) {
  const day = getDayKey(clock.now());
  const snapshot = await getQuotaReference(firestore, uid, day).get();
  const { translationsUsed = 0, writeToolsUsed = 0 } = snapshot.data() ?? {};
  return { translationsUsed, writeToolsUsed };
}

export function seedProPlan({ firestore, clock }, uid) {
  const planRenewsAt = Timestamp.fromMillis(clock.now() + PLAN_PERIOD_MS);
  return getUserReference(firestore, uid).set(
    { plan: 'pro', planRenewsAt },
    { merge: true },
  );
}

export function seedAccountDeletion({ firestore }, uid) {
  return getDeletionReference(firestore, uid).set({});
}
