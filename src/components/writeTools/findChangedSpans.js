import { diffArrays } from 'diff';

// Beyond this many edits the texts have little in common, and comparing them takes quadratic time.
const MAX_EDIT_COUNT = 600;

// Thai, kana and Han have no spaces between words, so each character is a token.
const UNSPACED = '\\u0E00-\\u0E7F\\u3040-\\u30FF\\u3400-\\u9FFF';
const TOKEN = new RegExp(
  `(?:[${UNSPACED}]\\p{M}*|(?:(?![${UNSPACED}])[\\p{L}\\p{M}\\p{N}'’])+|(?:\\p{S}[\\p{M}\\u200D]*)+|\\S)\\s*`,
  'gu',
);

function splitIntoTokens(text) {
  return text.normalize().match(TOKEN) ?? [];
}

/**
 * Returns `{spans, changeCount}`. The `spans` (`{text, isChanged}`) make up `newText`;
 * `changeCount` counts each run of insertions and deletions once.
 */
export function findChangedSpans(oldText, newText) {
  const parts = diffArrays(splitIntoTokens(oldText), splitIntoTokens(newText), {
    comparator: (oldToken, newToken) =>
      oldToken.trimEnd() === newToken.trimEnd(),
    maxEditLength: MAX_EDIT_COUNT,
  }) ?? [{ added: true, value: [newText] }];

  const isEdit = part => Boolean(part?.added || part?.removed);
  const spans = parts
    .filter(part => !part.removed)
    .flatMap(part => {
      const text = part.value.join('');
      const changedLength = part.added ? text.trimEnd().length : 0;
      return [
        { text: text.slice(0, changedLength), isChanged: true },
        { text: text.slice(changedLength), isChanged: false },
      ];
    })
    .filter(span => span.text);
  return {
    spans,
    changeCount: parts.filter(
      (part, index) => isEdit(part) && !isEdit(parts[index - 1]),
    ).length,
  };
}
