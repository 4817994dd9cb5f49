/**
 * The word dictionary format: a little-endian trie whose identical subtrees are stored once.
 *
 *   header  "TKWD", uint32 version
 *   node    uint16 UTF-16 code unit, uint8 value, uint8 lowest value of the subtree,
 *           uint24 index of the first child, uint8 child count
 *
 * Node 0 is the root. Siblings are contiguous and ordered by the lowest value of their subtrees. A value below
 * BLOCKED_WORD is the cost of the word that ends at the node, -10 ln(probability).
 */
const MAGIC = 'TKWD';
const VERSION = 1;
const HEADER_SIZE = 8;
const NODE_SIZE = 8;

/** A valid word that is never suggested. */
export const BLOCKED_WORD = 253;
/** No word that starts with this prefix is suggested. */
export const BLOCKED_PREFIX = 254;
const NO_WORD = 255;

function createNode(letter) {
  return { letter, value: NO_WORD, children: new Map() };
}

function buildTrie(entries) {
  const root = createNode(0);
  for (const [word, value] of entries) {
    let node = root;
    for (let index = 0; index < word.length; index++) {
      const letter = word.charCodeAt(index);
      if (!node.children.has(letter)) {
        node.children.set(letter, createNode(letter));
      }
      node = node.children.get(letter);
    }
    node.value = value;
  }
  return root;
}

/** Returns the record of `node`, and appends its descendants to `records` unless `childListIndexes` has them. */
function flattenNode(node, records, childListIndexes) {
  const children = [...node.children.values()]
    .map(child => flattenNode(child, records, childListIndexes))
    .sort(
      (first, second) =>
        first.lowestValue - second.lowestValue || first.letter - second.letter,
    );
  const key = children.map(child => Object.values(child)).join();
  if (!childListIndexes.has(key)) {
    childListIndexes.set(key, records.length);
    records.push(...children);
  }
  return {
    letter: node.letter,
    value: node.value,
    lowestValue: Math.min(node.value, children[0]?.lowestValue ?? NO_WORD),
    firstChild: childListIndexes.get(key),
    childCount: children.length,
  };
}

/** Returns the dictionary file for `entries`, an iterable of [word, value]. */
export function encodeDictionary(entries) {
  const records = [null];
  records[0] = flattenNode(buildTrie(entries), records, new Map());
  const buffer = Buffer.alloc(HEADER_SIZE + records.length * NODE_SIZE);
  buffer.write(MAGIC);
  buffer.writeUInt32LE(VERSION, MAGIC.length);
  records.forEach((record, index) => {
    const offset = HEADER_SIZE + index * NODE_SIZE;
    buffer.writeUInt16LE(record.letter, offset);
    buffer.writeUInt8(record.value, offset + 2);
    buffer.writeUInt8(record.lowestValue, offset + 3);
    buffer.writeUIntLE(record.firstChild, offset + 4, 3);
    buffer.writeUInt8(record.childCount, offset + 7);
  });
  return buffer;
}

/** Returns a Map from each word of the dictionary file `buffer` to its value. */
export function decodeDictionary(buffer) {
  const entries = new Map();
  const visitChildren = (parentOffset, prefix) => {
    const firstChild = buffer.readUIntLE(parentOffset + 4, 3);
    for (let index = 0; index < buffer[parentOffset + 7]; index++) {
      const offset = HEADER_SIZE + (firstChild + index) * NODE_SIZE;
      const word = prefix + String.fromCharCode(buffer.readUInt16LE(offset));
      if (buffer[offset + 2] !== NO_WORD) {
        entries.set(word, buffer[offset + 2]);
      }
      visitChildren(offset, word);
    }
  };
  visitChildren(HEADER_SIZE, '');
  return entries;
}
