import { ApiError } from '../../src/api/ApiError';

export const ACCOUNT_TOKEN = '6f1c1c1e-8a0b-4c53-9d0e-2f6d3f1f7a10';

/** Returns a callable handler that fails with the FailureReason `reason`. */
export function createFailingHandler(reason) {
  return () => {
    throw new ApiError(reason);
  };
}

/** Returns fake api handlers that accept every receipt of the billing fake, and `overrides`. */
export function createBillingHandlers(overrides = {}) {
  return {
    preparePurchase: () => ({ accountToken: ACCOUNT_TOKEN }),
    verifyPurchase({ store, proof }) {
      const { planId, status } = Object.fromEntries(new URLSearchParams(proof));
      const isPro = status !== 'expired';
      const planRenewsAtMs = isPro ? new Date(2099, 1, 11).getTime() : null;
      return {
        plan: isPro ? 'pro' : 'free',
        planRenewsAtMs,
        status,
        store,
        planId,
      };
    },
    deleteAccount: () => ({ isComplete: true }),
    ...overrides,
  };
}
