const HAN_CHARACTER = /[\u3400-\u9FFF]/;
const MAX_READING_LENGTH = 30;

function countCommonPrefix(first, second) {
  let length = 0;
  while (length < first.length && first[length] === second[length]) {
    length += 1;
  }
  return length;
}

/** An input method replaces a typed reading (kana or pinyin) with unrelated characters. */
function isConversion(previousText, text) {
  return (
    previousText.length <= MAX_READING_LENGTH &&
    !previousText.includes(' ') &&
    !HAN_CHARACTER.test(previousText) &&
    HAN_CHARACTER.test(text)
  );
}

/** Returns whether `text` is an edit of `previousText`, as opposed to a replacement of it. */
export function isSameDraft(previousText, text) {
  // Decomposition makes a Hangul syllable or an accented letter an extension of its first key.
  const [previous, current] = [previousText, text].map(value => [
    ...value.toLowerCase().normalize('NFD'),
  ]);
  const prefixLength = countCommonPrefix(previous, current);
  const suffixLength = countCommonPrefix(previous.reverse(), current.reverse());
  const keepsHalf =
    2 * (prefixLength + suffixLength) >=
    Math.min(previous.length, current.length);
  return keepsHalf || isConversion(previousText, text);
}
