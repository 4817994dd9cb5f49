export function getSum(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns 0 for no values. */
export function getMean(values) {
  return values.length === 0 ? 0 : getSum(values) / values.length;
}

export function getMedian(values) {
  const sortedValues = Float64Array.from(values).sort();
  return sortedValues[Math.floor(sortedValues.length / 2)];
}

/** Returns a copy of `items`, the highest `getScore(item)` first. Ties keep their order. */
export function rankBy(items, getScore) {
  return items
    .map(item => ({ item, score: getScore(item) }))
    .sort((first, second) => second.score - first.score)
    .map(({ item }) => item);
}
