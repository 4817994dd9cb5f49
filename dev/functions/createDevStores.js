import { PRODUCT_IDS, StoreName, SubscriptionStatus } from '@tolka/common';
import { z } from 'zod';

import { assertValidPurchase } from '../../functions/src/billing/assertValidPurchase.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const PERIOD_DAYS = { monthly: 30, yearly: 365 };

// The app's billing fake writes these unsigned receipts as a query string.
const receiptSchema = z.object({
  devPurchaseId: z.string().min(1),
  planId: z.enum(Object.keys(PRODUCT_IDS)),
  accountToken: z.uuid().nullable().default(null),
  status: z.enum(Object.values(SubscriptionStatus)),
  issuedAtMs: z.coerce.number(),
});

async function readPurchase(proof) {
  const { data: receipt } = receiptSchema.safeParse(
    Object.fromEntries(new URLSearchParams(proof)),
  );
  assertValidPurchase(receipt, 'proof is not a development receipt');
  const { devPurchaseId, planId, accountToken, status, issuedAtMs } = receipt;
  const remainingDays =
    status === SubscriptionStatus.EXPIRED ? -1 : PERIOD_DAYS[planId];
  return {
    storeId: devPurchaseId,
    period: {
      planId,
      accountToken,
      startsAtMs: 0,
      endsAtMs: issuedAtMs + remainingDays * DAY_MS,
      isRevoked: false,
      observedAtMs: issuedAtMs,
    },
    renewal: {
      willRenew: status !== SubscriptionStatus.CANCELED,
      hasPaymentProblem: status === SubscriptionStatus.PAST_DUE,
      graceEndsAtMs: 0,
      observedAtMs: issuedAtMs,
    },
  };
}

/** Verifiers that trust the receipts of the app's billing fake and ignore notifications. */
export function createDevStores() {
  const store = { readPurchase, readNotification: async () => null };
  return { [StoreName.APP_STORE]: store, [StoreName.PLAY]: store };
}
