/** Returns the UTC day of `timeMs` as yyyy-MM-dd, the id of a quota document. */
export function getDayKey(timeMs) {
  return new Date(timeMs).toISOString().slice(0, 10);
}

/** Returns the next UTC midnight after `timeMs`, when the daily quotas reset. */
export function getQuotaResetTime(timeMs) {
  return new Date(timeMs).setUTCHours(24, 0, 0, 0);
}

/** Pro ends at `planRenewsAtMs` even if no store notification has changed `plan`. */
export function isProActive({ plan, planRenewsAtMs }, timeMs) {
  return plan === 'pro' && planRenewsAtMs > timeMs;
}
