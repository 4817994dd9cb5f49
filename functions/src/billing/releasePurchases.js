import {
  assignOwner,
  getSubscriptionReference,
  queryOwnedPurchases,
} from './billingDocuments.js';

/**
 * Stops the renewal of each purchase of `uid` whose store allows that, then removes every link
 * between the account and the store. The purchase records stay, anonymous, because a recorded
 * refund is what invalidates an earlier proof.
 */
export async function releasePurchases({ firestore, clock, stores }, uid) {
  await getSubscriptionReference(firestore, uid).delete();
  const owned = await queryOwnedPurchases(firestore, uid).get();
  for (const snapshot of owned.docs) {
    const { store, storeId, renewal, isReplaced } = snapshot.data();
    if (renewal.willRenew && !isReplaced) {
      await stores[store].cancelRenewal?.(storeId);
    }
    await snapshot.ref.update(
      assignOwner({ 'period.accountToken': null }, null, clock.now()),
      { lastUpdateTime: snapshot.updateTime },
    );
  }
}
