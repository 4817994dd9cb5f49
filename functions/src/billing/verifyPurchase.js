import { ErrorReason, StoreName } from '@tolka/common';
import { z } from 'zod';

import { ServiceError } from '../callable/ServiceError.js';
import { enforceRateLimit } from '../quota/rateLimit.js';
import { assertAccountNotDeleted } from '../users/accountDeletion.js';
import { recordPurchase } from './recordPurchase.js';

// A signed App Store transaction with its certificate chain is about 6,000 characters.
const MAX_PROOF_LENGTH = 20_000;
const PRINTABLE_ASCII = /^[!-~]+$/;

// Each Play proof costs a request of the Developer API's quota, which all users share.
export const VERIFICATION_RATE_LIMIT = {
  name: 'verifyPurchase',
  limit: 60,
  windowMs: 10 * 60 * 1000,
};

export const verifyPurchaseSchema = z.object({
  store: z.enum(Object.values(StoreName)),
  proof: z.string().max(MAX_PROOF_LENGTH).regex(PRINTABLE_ASCII),
});

/** Verifies `proof` with its store, binds the purchase to the caller and returns their plan. */
export async function verifyPurchase(dependencies, { store, proof }, caller) {
  await assertAccountNotDeleted(dependencies.firestore, caller.uid);
  await enforceRateLimit(dependencies, {
    ...VERIFICATION_RATE_LIMIT,
    subject: caller.uid,
  });
  const update = await dependencies.stores[store].readPurchase(proof);
  const { ownerUid, entitlement } = await recordPurchase(dependencies, {
    storeName: store,
    update,
    claimantUid: caller.uid,
  });
  if (ownerUid !== caller.uid) {
    throw new ServiceError(
      ErrorReason.PURCHASE_OWNED_BY_OTHER_ACCOUNT,
      'the purchase is bound to another account',
    );
  }
  return entitlement;
}
