// Corrects the `pronunciation` of kuromoji's tokens, which are read one by one.
import { READINGS_BY_WORD } from './japaneseWords.js';

const NUMERAL = '数';
const COUNTER = '助数詞';
const MAX_WORD_TOKEN_COUNT = 4;

// Each applies to `numeral reading|unit reading`; the first that matches is used.
const SOUND_CHANGES = [
  [
    /(?:(?<=イ|ハ)チ|(?<=ジュ)ー|(?<=ロ|ヒャ|ビャ|ピャ)ク)\|([ハヒフヘホ])/,
    'ッ|$1\u309A',
  ],
  [/(?:(?<=イ|ハ)チ|(?<=ジュ)ー)\|(?=[カキクケコサシスセソタチツテト])/, 'ッ|'],
  [/(?<=ロ|ヒャ|ビャ|ピャ)ク\|(?=[カキクケコ])/, 'ッ|'],
  [/ン\|(フ(?=ン)|ハ(?=ク))/, 'ン|$1\u309A'],
  [/(?<!ヨ)ン\|([ハヒホ])/, 'ン|$1\u3099'],
  [/(?<=サ|ナ)ン\|セン$/, 'ン|ゼン'],
  [/ヨン\|(?=(?:ジ|ジカン|ジハン|ニン|ネン|エン)$)/, 'ヨ|'],
  [/ナナ\|(?=(?:ジ|ジハン)$)/, 'シチ|'],
  [/キュー\|(?=(?:ジ|ジカン|ジハン)$)/, 'ク|'],
];

function isNumeral(token) {
  return token?.pos_detail_1 === NUMERAL;
}

/** Whether `token` multiplies the digit before it, as 百 does in 三百. */
export function isMultiplier(token, previousToken) {
  return (
    isNumeral(token) &&
    /^[十百千万]$/.test(token.surface_form) &&
    isNumeral(previousToken) &&
    /^[一二三四五六七八九何]$/.test(previousToken.surface_form)
  );
}

function joinSurfaceForms(tokens) {
  return tokens.map(token => token.surface_form).join('');
}

/** Returns the tokens from `index` that spell the longest listed word, or undefined. */
function findListedWord(tokens, index) {
  // 一人 is "hitori", but not within 十一人.
  if (isNumeral(tokens[index - 1]) && isNumeral(tokens[index])) {
    return undefined;
  }
  return Array.from({ length: MAX_WORD_TOKEN_COUNT }, (_, extraCount) =>
    tokens.slice(index, index + 1 + extraCount),
  ).findLast(parts => READINGS_BY_WORD.has(joinSurfaceForms(parts)));
}

function mergeListedWords(tokens) {
  const words = [];
  for (let index = 0; index < tokens.length; index++) {
    const parts = findListedWord(tokens, index);
    if (parts) {
      const word = joinSurfaceForms(parts);
      // A word joins what precedes it as its first part does, and what follows as its last does.
      words.push({
        pos: parts.at(-1).pos,
        pos_detail_1: isNumeral(parts[0]) ? null : parts[0].pos_detail_1,
        surface_form: word,
        pronunciation: READINGS_BY_WORD.get(word),
      });
      index += parts.length - 1;
    } else {
      words.push({ ...tokens[index] });
    }
  }
  return words;
}

function applySoundChange(numeral, unit) {
  const readings = `${numeral.pronunciation}|${unit.pronunciation}`;
  const change = SOUND_CHANGES.find(([pattern]) => pattern.test(readings));
  if (change) {
    [numeral.pronunciation, unit.pronunciation] = readings
      .replace(...change)
      .normalize()
      .split('|');
  }
}

/** Returns `tokens` with the listed words and the sound changes of numbers, such as "ippai". */
export function correctReadings(tokens) {
  const words = mergeListedWords(tokens);
  words.forEach((word, index) => {
    const previousWord = words[index - 1];
    // A loanword counter such as キロ changes nothing.
    const isNativeCounter =
      word.pos_detail_2 === COUNTER && /\p{sc=Han}/u.test(word.surface_form);
    if (
      isMultiplier(word, previousWord) ||
      (isNativeCounter && isNumeral(previousWord))
    ) {
      applySoundChange(previousWord, word);
    }
  });
  return words;
}
