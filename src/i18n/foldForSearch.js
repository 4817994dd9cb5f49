// Letters whose stroke is not a combining mark, so that decomposition leaves it in place.
const BASE_LETTERS = { đ: 'd', ł: 'l', ø: 'o', ı: 'i', ə: 'e' };
const ACCENTED = /[\u0300-\u036Fđłøıə]/g;

/** Returns `text` without case, accents or width differences, for matching a search query. */
export function foldForSearch(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTED, character => BASE_LETTERS[character] ?? '');
}
