/** Returns `compute`, caching its result under `getKey` of its only argument. */
export function memoize(compute, getKey = argument => argument) {
  const results = new Map();
  return argument => {
    const key = getKey(argument);
    if (!results.has(key)) {
      results.set(key, compute(argument));
    }
    return results.get(key);
  };
}
