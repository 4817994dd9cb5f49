const DOT_LEADER = /^[.·\s]{2,}|[.·\s]{2,}$/g;
// A rule or a frame beside the text.
const FRAME_MARK = /\s*\||^[`_~^/\\]+|[`_^/\\]+$/g;
// A column's long-vowel mark is a vertical stroke.
const MISREAD_LONG_VOWEL = /(?<=[ぁ-ヶ])[|1lI](?![\d\p{sc=Han}つ])/gu;
// Comics slant their exclamation marks, and a column's ellipsis is a stack of dots.
const MISREAD_EXCLAMATION_MARK = /(?<=[\p{sc=Han}ぁ-ー])ノ*\/[/.・]*$/u;
const MISREAD_ELLIPSIS = /(?<=[\p{sc=Han}ぁ-ー])…*:+$/u;
const SUBSTITUTIONS = [
  [/(?<=\d[.,]000)d$/g, 'đ'],
  [/(?<=[\p{sc=Han}ぁ-ー]) ?\?/gu, '？'],
  [/(?<=[\p{sc=Han}ぁ-ー]) ?!/gu, '！'],
  [/(?<=\p{Lu}{2})0(?=\p{Lu})/gu, 'O'],
  // Tesseract takes a letter with stacked diacritics for a capital.
  [/(?<=\p{L})[Ạ-ỹ](?=\p{Ll})/gu, letter => letter.toLowerCase()],
  [/(?<=\d)[oO](?=[\d.,]*\d)/g, '0'],
];

/** Removes the marks that are not text from a recognized line, and corrects lookalikes. */
export function cleanText(text, isVertical) {
  const lineText = isVertical
    ? text
        .replace(MISREAD_LONG_VOWEL, 'ー')
        .replace(MISREAD_EXCLAMATION_MARK, '！')
        .replace(MISREAD_ELLIPSIS, '…')
    : text.replace(DOT_LEADER, '');
  return SUBSTITUTIONS.reduce(
    (corrected, [pattern, replacement]) =>
      corrected.replace(pattern, replacement),
    lineText.replace(FRAME_MARK, '').trim(),
  );
}
