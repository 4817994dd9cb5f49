// Han, kana, Thai, Lao, Khmer and Myanmar have no spaces between words, and Korean attaches
// particles to them, so a term next to these scripts needs no word boundary.
const UNSPACED_SCRIPT =
  /[\u0E00-\u0EFF\u1000-\u109F\u1780-\u17FF\u3005\u3040-\u30FF\u3400-\u9FFF\uAC00-\uD7AF\uF900-\uFAFF]/;
const WORD_CHARACTER = /[\p{L}\p{M}\p{N}]/u;

// The units that normalize independently: a whitespace run, or a base character with its
// combining marks, Hangul jamo and half-width voicing marks.
const NORMALIZATION_UNIT = /\s+|[^][\p{M}\u1160-\u11FF\uFF9E\uFF9F]*/gu;

function foldCharacters(text) {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/i\u0307/g, 'i')
    .replace(/ς/g, 'σ')
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, ' ');
}

/** Returns the form in which terms are compared: case, spacing and Unicode form are ignored. */
export function normalizeTerm(term) {
  return foldCharacters(term).trim();
}

/** Returns the folded text and, for each index in it, the matching index in `text`. */
function foldWithOffsets(text) {
  let foldedText = '';
  const offsets = [];
  for (const unit of text.matchAll(NORMALIZATION_UNIT)) {
    foldedText += foldCharacters(unit[0]);
    while (offsets.length < foldedText.length) {
      offsets.push(unit.index);
    }
  }
  offsets.push(text.length);
  return { foldedText, offsets };
}

function isSpacedWordCharacter(character = '') {
  return WORD_CHARACTER.test(character) && !UNSPACED_SCRIPT.test(character);
}

function isInsideWord(text, index) {
  return (
    isSpacedWordCharacter(text[index - 1]) && isSpacedWordCharacter(text[index])
  );
}

function findWholeWordRanges(foldedText, term) {
  const ranges = [];
  let start = foldedText.indexOf(term);
  while (start !== -1) {
    const end = start + term.length;
    if (!isInsideWord(foldedText, start) && !isInsideWord(foldedText, end)) {
      ranges.push({ start, end });
    }
    start = foldedText.indexOf(term, start + 1);
  }
  return ranges;
}

/**
 * Returns `{entry, start, end}` for each occurrence of an entry's sourceTerm, in text order.
 * `start` and `end` index `text`. Where occurrences overlap, the longest term wins.
 */
export function findTermOccurrences(text, entries) {
  if (entries.length === 0) {
    return [];
  }
  const { foldedText, offsets } = foldWithOffsets(text);
  const candidates = entries
    .map(entry => ({ entry, term: normalizeTerm(entry.sourceTerm) }))
    .filter(({ term }) => term !== '' && foldedText.includes(term))
    .sort((first, second) => second.term.length - first.term.length);

  const isClaimed = new Uint8Array(foldedText.length);
  const occurrences = [];
  for (const { entry, term } of candidates) {
    for (const { start, end } of findWholeWordRanges(foldedText, term)) {
      if (!isClaimed.subarray(start, end).includes(1)) {
        isClaimed.fill(1, start, end);
        occurrences.push({ entry, start: offsets[start], end: offsets[end] });
      }
    }
  }
  return occurrences.sort((first, second) => first.start - second.start);
}

/** Returns the entries whose sourceTerm occurs in `text`, in order of first occurrence. */
export function findMatchingEntries(text, entries) {
  return [
    ...new Set(findTermOccurrences(text, entries).map(({ entry }) => entry)),
  ];
}

/** A targetTerm may be inflected or compounded in a translation, so this is a substring test. */
export function containsTargetTerm(resultText, targetTerm) {
  return normalizeTerm(resultText).includes(normalizeTerm(targetTerm));
}
