import { isRegisteredAccount } from '../users/authUsers.js';
import {
  assignOwner,
  BILLING_DOCUMENT_VERSION,
  getPurchaseReference,
  querySubscriptionByToken,
} from './billingDocuments.js';
import { mergePurchaseStates } from './purchaseState.js';
import { savePurchases } from './savePurchases.js';

async function readPurchase({ firestore, transaction }, storeName, storeId) {
  const reference = getPurchaseReference(firestore, storeName, storeId);
  const snapshot = await transaction.get(reference);
  return { reference, stored: snapshot.data() };
}

/**
 * Returns the uid that owns `period`, or null. The binding of `previous` holds until a period
 * carries a different accountToken, which means that another account paid for it.
 */
async function findOwnerUid({ firestore, transaction }, period, previous) {
  const { accountToken } = period;
  const boundUid = previous?.userId ?? null;
  if (!accountToken || accountToken === previous?.period.accountToken) {
    return boundUid;
  }
  const subscriptions = await transaction.get(
    querySubscriptionByToken(firestore, accountToken),
  );
  return subscriptions.docs[0]?.id ?? boundUid;
}

/** A purchase moves only on a proof of its latest period, and never from a registered account. */
async function canClaim(auth, { ownerUid, period, update }) {
  if (update.period.startsAtMs < period.startsAtMs) {
    return false;
  }
  return ownerUid === null || !(await isRegisteredAccount(auth, ownerUid));
}

async function applyUpdate(context, { storeName, update, claimantUid }) {
  const { auth, timeMs } = context;
  const { storeId, replacedStoreId } = update;
  const { reference, stored } = await readPurchase(context, storeName, storeId);
  const replaced =
    replacedStoreId &&
    (await readPurchase(context, storeName, replacedStoreId));
  const { period, renewal } = mergePurchaseStates(stored, update);

  let ownerUid = await findOwnerUid(
    context,
    period,
    stored ?? replaced?.stored,
  );
  if (
    claimantUid &&
    claimantUid !== ownerUid &&
    (await canClaim(auth, { ownerUid, period, update }))
  ) {
    ownerUid = claimantUid;
  }

  const purchase = {
    version: BILLING_DOCUMENT_VERSION,
    store: storeName,
    storeId,
    period,
    renewal,
    isReplaced: stored?.isReplaced ?? false,
  };
  const changes = [
    {
      reference,
      purchase: assignOwner(purchase, ownerUid, timeMs),
      previousUserId: stored?.userId,
    },
  ];
  if (replaced?.stored) {
    changes.push({
      reference: replaced.reference,
      purchase: { ...replaced.stored, isReplaced: true },
    });
  }
  const entitlements = await savePurchases(context, changes);
  return { ownerUid, entitlement: entitlements.get(ownerUid) };
}

/**
 * Stores a verified update, and acknowledges the purchase once an account holds it. `request` is
 * `{storeName, update, claimantUid}`, where claimantUid is the account that presented the proof;
 * a notification has none. Returns the resulting `{ownerUid, entitlement}`.
 */
export async function recordPurchase(dependencies, request) {
  const { firestore, auth, clock, stores } = dependencies;
  const { storeName, update } = request;
  const result = await firestore.runTransaction(transaction =>
    applyUpdate({ firestore, auth, transaction, timeMs: clock.now() }, request),
  );
  if (result.entitlement && update.needsAcknowledgement) {
    await stores[storeName].acknowledgePurchase(update);
  }
  return result;
}
