import { SubscriptionStatus } from '@tolka/common';

/*
 * Both stores' data is reduced to one purchase state:
 *
 *   period:  {planId, accountToken, startsAtMs, endsAtMs, isRevoked, observedAtMs}
 *   renewal: {willRenew, hasPaymentProblem, graceEndsAtMs, observedAtMs}
 *
 * `observedAtMs` is when the store asserted that part.
 */

/** The renewal part of a proof that has no renewal information. Any notification supersedes it. */
export const ASSUMED_RENEWAL = Object.freeze({
  willRenew: true,
  hasPaymentProblem: false,
  graceEndsAtMs: 0,
  observedAtMs: 0,
});

function selectLatest(stored, incoming) {
  return incoming.observedAtMs >= stored.observedAtMs ? incoming : stored;
}

/**
 * Returns the state of the latest period, with the latest observation of each part. The result
 * does not depend on the order or repetition of updates, so an old proof cannot undo a refund.
 */
export function mergePurchaseStates(stored, incoming) {
  if (!stored || incoming.period.startsAtMs > stored.period.startsAtMs) {
    return { period: incoming.period, renewal: incoming.renewal };
  }
  if (incoming.period.startsAtMs < stored.period.startsAtMs) {
    return { period: stored.period, renewal: stored.renewal };
  }
  // A period has one accountToken, which account deletion removes from the stored copy.
  const { accountToken } = incoming.period;
  return {
    period: { ...selectLatest(stored.period, incoming.period), accountToken },
    renewal: selectLatest(stored.renewal, incoming.renewal),
  };
}

/** Returns when the access that `purchase` grants ends, or 0 if the store withdrew it. */
export function getAccessEndTime({ period, renewal, isReplaced }) {
  if (period.isRevoked || isReplaced) {
    return 0;
  }
  return Math.max(period.endsAtMs, renewal.graceEndsAtMs);
}

export function getSubscriptionStatus(purchase, timeMs) {
  const accessEndMs = getAccessEndTime(purchase);
  const { willRenew, hasPaymentProblem } = purchase.renewal;
  if (accessEndMs > 0 && hasPaymentProblem) {
    return SubscriptionStatus.PAST_DUE;
  }
  if (accessEndMs <= timeMs) {
    return SubscriptionStatus.EXPIRED;
  }
  return willRenew ? SubscriptionStatus.ACTIVE : SubscriptionStatus.CANCELED;
}
