import { NAMED_CLASSES } from './wordClasses.mjs';

const BASE_COST = 3300;
const COST_PER_DIGIT = 200;
const KANJI_PENALTY = 1500;

// The readings of 1 to 9 in each decimal position, thousands first, with their sound changes.
const POSITION_READINGS = [
  'せん|いっせん にせん さんぜん よんせん ごせん ろくせん ななせん はっせん きゅうせん',
  'ひゃく にひゃく さんびゃく よんひゃく ごひゃく ろっぴゃく ななひゃく はっぴゃく きゅうひゃく',
  'じゅう にじゅう さんじゅう よんじゅう ごじゅう ろくじゅう ななじゅう|しちじゅう はちじゅう きゅうじゅう',
  'いち|いっ に さん よん|よ ご ろく|ろっ なな|しち はち|はっ きゅう|く',
].map(row => [[''], ...row.split(' ').map(cell => cell.split('|'))]);
const KANJI_DIGITS = '〇一二三四五六七八九';
const KANJI_UNITS = ['千', '百', '十', ''];

// A final ten or hundred geminates before a counter, as in にじゅっぷん and ひゃっかい.
function addGeminatedForms(reading) {
  return [
    ...new Set([
      reading,
      reading.replace(/じゅう$/, 'じゅっ'),
      reading.replace(/じゅう$/, 'じっ'),
      reading.replace(/ゃく$/, 'ゃっ'),
    ]),
  ];
}

function getReadings(digits) {
  return digits
    .map((digit, position) => POSITION_READINGS[position][digit])
    .reduce((prefixes, parts) =>
      prefixes.flatMap(prefix => parts.map(part => prefix + part)),
    )
    .flatMap(addGeminatedForms);
}

function formatKanjiNumber(digits) {
  return digits
    .map((digit, position) => {
      const unit = KANJI_UNITS[position];
      if (digit === 0) {
        return '';
      }
      return digit === 1 && unit !== '' ? unit : KANJI_DIGITS[digit] + unit;
    })
    .join('');
}

/** Returns entries for 10 to 9999 in digits and in kanji. Mozc has only single digits and the units from 万 up. */
export function createNumberEntries(classNames) {
  const numberClass = classNames.indexOf(NAMED_CLASSES.number);
  const counterClass = classNames.indexOf('名詞,接尾,助数詞,*,*,*,*');
  const createEntry = (reading, text, cost, rightClass = numberClass) => ({
    reading,
    leftClass: numberClass,
    rightClass,
    cost,
    text,
    isNumber: true,
  });

  const entries = [
    createEntry('じゅうよっか', '14日', BASE_COST, counterClass),
    createEntry('にじゅうよっか', '24日', BASE_COST, counterClass),
  ];
  for (let value = 10; value <= 9999; value++) {
    const digits = [...String(value).padStart(4, '0')].map(Number);
    const cost = BASE_COST + COST_PER_DIGIT * digits.filter(Boolean).length;
    for (const reading of getReadings(digits)) {
      entries.push(
        createEntry(reading, String(value), cost),
        createEntry(reading, formatKanjiNumber(digits), cost + KANJI_PENALTY),
      );
    }
  }
  return entries;
}
