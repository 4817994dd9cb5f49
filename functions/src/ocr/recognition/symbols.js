// A symbol is one recognized character: `{text, confidence, isAfterSpace}`, confidence from 0 to 1.
import { getMean } from '../statistics.js';

export const WORD_CHARACTER = /[\p{L}\p{M}\p{N}]/u;
export const HAN_CHARACTER = /\p{sc=Han}/u;
// Japanese, Chinese and Thai text has no spaces between words.
export const UNSPACED_CHARACTER =
  /[\p{sc=Han}\p{sc=Thai}\u3000-\u30FF\uFF01-\uFF60]/u;
const CJK_CHARACTER = /[\p{sc=Han}\u3000-\u30FF\uFF01-\uFF60]/u;

export function getConfidence(symbols) {
  return getMean(symbols.map(symbol => symbol.confidence));
}

/** Returns the fraction of `symbols` that match `pattern`, weighted by their confidence. */
export function getMatchingFraction(symbols, pattern) {
  return getMean(
    symbols.map(({ text, confidence }) =>
      pattern.test(text) ? confidence : 0,
    ),
  );
}

export function joinSymbols(symbols) {
  return (
    symbols
      .map(({ text, isAfterSpace }, index) => {
        const hasSpace =
          isAfterSpace &&
          index > 0 &&
          !(
            CJK_CHARACTER.test(text) &&
            CJK_CHARACTER.test(symbols[index - 1].text)
          );
        return hasSpace ? ` ${text}` : text;
      })
      .join('')
      // Tesseract writes the Thai vowel sara am as its two parts.
      .replaceAll('\u0E4D\u0E32', '\u0E33')
      .normalize('NFC')
  );
}

/** Returns `symbols` without a dot, comma or quotation mark at either end. */
export function trimEndDots(symbols) {
  return symbols.filter(
    ({ text }, index) =>
      !(
        (index === 0 || index === symbols.length - 1) &&
        /[.,„‚'"‘“]/.test(text)
      ),
  );
}
