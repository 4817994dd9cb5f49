/** Trigrams with fewer occurrences come from names and loanwords. */
const MIN_TRIGRAM_COUNT = 2;

/**
 * Returns a Map from each letter trigram of `words` to the probability of its last letter after the first two.
 * Spaces pad each word: two before it and one after.
 */
export function getTrigramProbabilities(words) {
  const counts = new Map();
  const increment = key => counts.set(key, (counts.get(key) ?? 0) + 1);
  for (const word of words) {
    const paddedWord = `  ${word} `;
    for (let index = 0; index <= word.length; index++) {
      increment(paddedWord.slice(index, index + 2));
      increment(paddedWord.slice(index, index + 3));
    }
  }
  return new Map(
    [...counts]
      .filter(([key, count]) => key.length === 3 && count >= MIN_TRIGRAM_COUNT)
      .map(([trigram, count]) => [
        trigram,
        count / counts.get(trigram.slice(0, 2)),
      ]),
  );
}
