const CODE_BASE = 0x3000;

/** The readings that the dictionary can store: kana and Japanese punctuation, one byte a character. */
export const STORABLE_READING = /^[\u3001-\u30ff]+$/;

export function getReadingCodes(reading) {
  return [...reading].map(character => character.charCodeAt(0) - CODE_BASE);
}
