import { createHash } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';

export const BILLING_DOCUMENT_VERSION = 1;

const PURCHASES_COLLECTION = 'purchases';
const SUBSCRIPTIONS_COLLECTION = 'subscriptions';

// Longer than a yearly period, so that a refund is on record while its proof is unexpired.
const UNOWNED_PURCHASE_LIFETIME_MS = 400 * 24 * 60 * 60 * 1000;

/** `storeId` is hashed because a Play purchase token has no documented length or alphabet. */
export function getPurchaseReference(firestore, storeName, storeId) {
  const hash = createHash('sha256').update(storeId).digest('hex');
  return firestore.collection(PURCHASES_COLLECTION).doc(`${storeName}-${hash}`);
}

export function getSubscriptionReference(firestore, uid) {
  return firestore.collection(SUBSCRIPTIONS_COLLECTION).doc(uid);
}

export function queryOwnedPurchases(firestore, uid) {
  return firestore.collection(PURCHASES_COLLECTION).where('userId', '==', uid);
}

export function querySubscriptionByToken(firestore, accountToken) {
  return firestore
    .collection(SUBSCRIPTIONS_COLLECTION)
    .where('providerCustomerId', '==', accountToken)
    .limit(1);
}

/**
 * Returns `purchase` bound to `userId`. With a null `userId` it loses its storeId, and the purge
 * eventually deletes it.
 */
export function assignOwner(purchase, userId, timeMs) {
  if (userId) {
    return { ...purchase, userId, expiresAt: null };
  }
  const expiresAt = Timestamp.fromMillis(timeMs + UNOWNED_PURCHASE_LIFETIME_MS);
  return { ...purchase, userId: null, storeId: null, expiresAt };
}
