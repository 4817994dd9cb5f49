import { getReadingCodes } from './readingCodes.mjs';

const CODE_COUNT = 256;
const BOUNDARY_CODE = 0;
const MAX_TRAINING_LENGTH = 8;
const PAIR_PRIOR = 0.05;
const ROW_PRIOR = 5;

function convertToKatakana(reading) {
  return reading.replace(/[ぁ-ゖ]/g, character =>
    String.fromCharCode(character.charCodeAt(0) + 0x60),
  );
}

/**
 * Returns the costs of a character bigram model of the lexicon's katakana words, at `previousCode * 256 + nextCode`.
 * The cores use it to spell names and loanwords that the lexicon lacks.
 */
export function trainKatakanaModel(entries) {
  const readings = new Set(
    entries
      .filter(({ reading }) => reading.length <= MAX_TRAINING_LENGTH)
      .filter(({ reading, text }) => text === convertToKatakana(reading))
      .map(({ reading }) => reading),
  );
  const pairCounts = new Array(CODE_COUNT * CODE_COUNT).fill(0);
  const rowCounts = new Array(CODE_COUNT).fill(0);
  for (const reading of readings) {
    let previousCode = BOUNDARY_CODE;
    for (const code of [...getReadingCodes(reading), BOUNDARY_CODE]) {
      pairCounts[previousCode * CODE_COUNT + code]++;
      rowCounts[previousCode]++;
      previousCode = code;
    }
  }
  return pairCounts.map((count, index) => {
    const rowCount = rowCounts[Math.floor(index / CODE_COUNT)];
    return -500 * Math.log((count + PAIR_PRIOR) / (rowCount + ROW_PRIOR));
  });
}
