import { assignOwner, queryOwnedPurchases } from './billingDocuments.js';
import { savePurchases } from './savePurchases.js';

/** Binds every purchase of `fromUid` to `toUid`, and updates the plan of both. */
export async function moveSubscription(
  { firestore, clock },
  { fromUid, toUid },
) {
  await firestore.runTransaction(async transaction => {
    const timeMs = clock.now();
    const owned = await transaction.get(
      queryOwnedPurchases(firestore, fromUid),
    );
    const changes = owned.docs.map(snapshot => ({
      reference: snapshot.ref,
      purchase: assignOwner(snapshot.data(), toUid, timeMs),
      previousUserId: fromUid,
    }));
    await savePurchases({ firestore, transaction, timeMs }, changes);
  });
}
