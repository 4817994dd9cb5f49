import { UNSPACED_CHARACTER } from '../recognition/symbols.js';

const RIGHT_TO_LEFT_LETTER = /[\p{sc=Arabic}\p{sc=Hebrew}]/u;

export function isRightToLeft(text) {
  return RIGHT_TO_LEFT_LETTER.test(text);
}

/** Joins wrapped lines into running text, and rejoins a word that a hyphen split. */
export function joinText(texts) {
  return texts.reduce((text, nextText) => {
    if (/\p{Ll}-$/u.test(text) && /^\p{Ll}/u.test(nextText)) {
      return text.slice(0, -1) + nextText;
    }
    const isUnspaced =
      UNSPACED_CHARACTER.test(text.at(-1)) ||
      UNSPACED_CHARACTER.test(nextText[0]);
    return text + (isUnspaced ? '' : ' ') + nextText;
  });
}
