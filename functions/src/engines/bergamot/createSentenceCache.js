import { LRUCache } from 'lru-cache';

const MAX_CACHED_CHARACTER_COUNT = 4_000_000;
// Long enough for someone to edit a text, and no longer, since the entries are users' sentences.
const SENTENCE_LIFETIME_MS = 10 * 60 * 1000;

/**
 * Keeps recent translations in memory, so that an edit costs only the sentence that changed.
 * Bergamot's own cache still tokenizes every sentence, which is most of the time of a small edit.
 */
export function createSentenceCache() {
  const cache = new LRUCache({
    maxSize: MAX_CACHED_CHARACTER_COUNT,
    sizeCalculation: (output, key) => key.length + output.length,
    ttl: SENTENCE_LIFETIME_MS,
    ttlAutopurge: true,
  });

  return {
    /**
     * Returns an output for each of `sentences`; only new ones reach `translateSentences`, and
     * they are kept only if `canStoreText`.
     */
    async translate({ route, canStoreText }, sentences, translateSentences) {
      const getKey = sentence => `${route}\n${sentence}`;
      const outputs = new Map(
        sentences.map(sentence => [sentence, cache.get(getKey(sentence))]),
      );
      const newSentences = [...outputs.keys()].filter(
        sentence => outputs.get(sentence) === undefined,
      );
      const newOutputs = await translateSentences(newSentences);
      newSentences.forEach((sentence, index) => {
        outputs.set(sentence, newOutputs[index]);
        if (canStoreText) {
          cache.set(getKey(sentence), newOutputs[index]);
        }
      });
      return sentences.map(sentence => outputs.get(sentence));
    },
  };
}
