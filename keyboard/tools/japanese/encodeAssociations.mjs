/*
 * The format of japanese/associations.bin: ascending little-endian 32-bit hashes of associated token pairs.
 *
 * A token is up to two kanji or a run of three or more katakana. A pair's hash is the FNV-1a hash of the UTF-16 code
 * units of its lesser token, a space and its greater token.
 */
const TOKEN = /[\u4e00-\u9fff]{1,2}|[\u30a1-\u30fc]{3,}/g;
const NAME_CLASS = /固有名詞,(人名|地域)/;
const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

function hashText(text) {
  return text
    .split('')
    .reduce(
      (hash, unit) => Math.imul(hash ^ unit.charCodeAt(0), FNV_PRIME),
      FNV_OFFSET_BASIS,
    );
}

function incrementCount(counts, key) {
  counts.set(key, (counts.get(key) ?? 0) + 1);
}

/** Encodes the token pairs that occur together in the lexicon's compounds more often than by chance. */
export function encodeAssociations(entries, classNames) {
  const texts = new Set(
    entries
      .filter(
        entry =>
          !entry.isNumber && !NAME_CLASS.test(classNames[entry.leftClass]),
      )
      .map(entry => entry.text),
  );
  const pairCounts = new Map();
  const tokenCounts = new Map();
  let totalCount = 0;
  for (const text of texts) {
    const tokens = text.match(TOKEN) ?? [];
    for (const token of tokens) {
      for (const greaterToken of tokens.filter(other => other > token)) {
        incrementCount(pairCounts, `${token} ${greaterToken}`);
        incrementCount(tokenCounts, token);
        incrementCount(tokenCounts, greaterToken);
        totalCount += 2;
      }
    }
  }
  const associatedPairs = [...pairCounts].filter(([pair, count]) => {
    const [first, second] = pair.split(' ');
    return (
      count * totalCount > tokenCounts.get(first) * tokenCounts.get(second)
    );
  });
  return Uint32Array.from(associatedPairs, ([pair]) => hashText(pair)).sort();
}
