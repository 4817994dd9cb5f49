/** Calls `operation(index)` `count` times at once, and returns the settled results. */
export function runConcurrently(count, operation) {
  return Promise.allSettled(
    Array.from({ length: count }, (_value, index) => operation(index)),
  );
}

/** Returns the number of settled `results` for `fulfilled` and for each error reason. */
export function countOutcomes(results) {
  const counts = {};
  for (const { status, reason: error } of results) {
    const outcome = error
      ? (error.details?.reason ?? error.reason ?? error.message)
      : status;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}
