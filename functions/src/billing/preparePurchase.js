import { randomUUID } from 'node:crypto';

import { SubscriptionStatus } from '@tolka/common';

import { assertAccountNotDeleted } from '../users/accountDeletion.js';
import {
  BILLING_DOCUMENT_VERSION,
  getSubscriptionReference,
} from './billingDocuments.js';

/**
 * Returns the caller's accountToken, creating it on first use. The store attaches it to the
 * purchase, which identifies the buyer even if the app never reports the purchase.
 */
export async function preparePurchase({ firestore }, { uid }) {
  await assertAccountNotDeleted(firestore, uid);
  return firestore.runTransaction(async transaction => {
    const reference = getSubscriptionReference(firestore, uid);
    const subscription = (await transaction.get(reference)).data();
    if (subscription?.providerCustomerId) {
      return { accountToken: subscription.providerCustomerId };
    }
    const accountToken = randomUUID();
    transaction.set(reference, {
      version: BILLING_DOCUMENT_VERSION,
      userId: uid,
      status: SubscriptionStatus.NONE,
      periodEnd: null,
      store: null,
      planId: null,
      ...subscription,
      providerCustomerId: accountToken,
    });
    return { accountToken };
  });
}
