import { SubscriptionStatus } from '@tolka/common';
import { Timestamp } from 'firebase-admin/firestore';

import { getDeletionReference } from '../users/accountDeletion.js';
import { getUserReference } from '../users/getUserReference.js';
import {
  BILLING_DOCUMENT_VERSION,
  getSubscriptionReference,
  queryOwnedPurchases,
} from './billingDocuments.js';
import { getAccessEndTime, getSubscriptionStatus } from './purchaseState.js';

/** Returns the plan that the longest-lasting of `purchases` grants. */
function deriveEntitlement(purchases, timeMs) {
  const [purchase] = purchases.toSorted(
    (first, second) => getAccessEndTime(second) - getAccessEndTime(first),
  );
  const accessEndMs = purchase ? getAccessEndTime(purchase) : 0;
  const isPro = accessEndMs > timeMs;
  return {
    plan: isPro ? 'pro' : 'free',
    planRenewsAtMs: isPro ? accessEndMs : null,
    status: purchase
      ? getSubscriptionStatus(purchase, timeMs)
      : SubscriptionStatus.NONE,
    periodEndMs: accessEndMs || null,
    store: purchase?.store ?? null,
    planId: purchase?.period.planId ?? null,
  };
}

function toTimestamp(timeMs) {
  return timeMs === null ? null : Timestamp.fromMillis(timeMs);
}

function writeEntitlement({ firestore, transaction }, uid, entitlement) {
  const { plan, planRenewsAtMs, status, periodEndMs, store, planId } =
    entitlement;
  transaction.set(
    getUserReference(firestore, uid),
    { plan, planRenewsAt: toTimestamp(planRenewsAtMs) },
    { merge: true },
  );
  transaction.set(
    getSubscriptionReference(firestore, uid),
    {
      version: BILLING_DOCUMENT_VERSION,
      userId: uid,
      status,
      periodEnd: toTimestamp(periodEndMs),
      store,
      planId,
    },
    { merge: true },
  );
}

async function readOwner({ firestore, transaction }, uid, changes) {
  const [deletion, owned] = await Promise.all([
    transaction.get(getDeletionReference(firestore, uid)),
    transaction.get(queryOwnedPurchases(firestore, uid)),
  ]);
  const unchangedPurchases = owned.docs
    .filter(({ id }) => !changes.some(({ reference }) => reference.id === id))
    .map(snapshot => snapshot.data());
  const changedPurchases = changes
    .map(({ purchase }) => purchase)
    .filter(({ userId }) => userId === uid);
  return {
    uid,
    isDeleted: deletion.exists,
    purchases: [...unchangedPurchases, ...changedPurchases],
  };
}

/**
 * Writes `changes`, each `{reference, purchase, previousUserId}`, together with the plan and
 * Subscription of every previous and new owner. It must be the last step of `transaction`.
 * Returns a Map from each of those uids to its entitlement.
 */
export async function savePurchases(context, changes) {
  const uids = new Set(
    changes
      .flatMap(({ purchase, previousUserId }) => [
        purchase.userId,
        previousUserId,
      ])
      .filter(Boolean),
  );
  const owners = await Promise.all(
    [...uids].map(uid => readOwner(context, uid, changes)),
  );

  for (const { reference, purchase } of changes) {
    context.transaction.set(reference, purchase);
  }
  const entitlements = new Map();
  for (const { uid, isDeleted, purchases } of owners) {
    if (!isDeleted) {
      entitlements.set(uid, deriveEntitlement(purchases, context.timeMs));
      writeEntitlement(context, uid, entitlements.get(uid));
    }
  }
  return entitlements;
}
