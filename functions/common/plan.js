// A store reports a renewal only after the period has ended. firestore.rules repeats this value.
export const RENEWAL_LEEWAY_MS = 60 * 60 * 1000;

/** Returns the UTC day of `timeMs` as yyyy-MM-dd, the id of a quota document. */
export function getDayKey(timeMs) {
  return new Date(timeMs).toISOString().slice(0, 10);
}

/** Returns the next UTC midnight after `timeMs`, when the daily quotas reset. */
export function getQuotaResetTime(timeMs) {
  return new Date(timeMs).setUTCHours(24, 0, 0, 0);
}

/** Returns when Pro ends if no store notification has changed the plan by then. */
export function getProEndTime(planRenewsAtMs) {
  return planRenewsAtMs + RENEWAL_LEEWAY_MS;
}

export function isProActive({ plan, planRenewsAtMs }, timeMs) {
  return plan === 'pro' && getProEndTime(planRenewsAtMs) > timeMs;
}
