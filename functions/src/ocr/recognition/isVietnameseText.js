import { joinSymbols } from './symbols.js';

// A Vietnamese syllable without its diacritics: onset, vowels and coda.
const SYLLABLE =
  /^(?:ngh?|[cgknpt]h|gi|qu|tr|[bcdghklmnprstvx])?[aeiouy]{1,3}(?:ng|nh|ch|[cmnpt])?$/i;
const WORD = /(?<![a-z\d])[a-z]+/gi;
const MIN_PADDLE_SCORE = 0.8;
const MIN_LINE_COUNT = 2;
const MIN_LINE_FRACTION = 0.25;

/**
 * True when many of Paddle's `readings` consist of Vietnamese syllables. Paddle omits diacritics,
 * so a few short words of another language can match too.
 */
export function isVietnameseText(readings) {
  const phrases = readings
    .filter(({ score }) => score >= MIN_PADDLE_SCORE)
    .map(({ symbols }) => joinSymbols(symbols).match(WORD) ?? [])
    .filter(words => words.length > 1);
  const matchCount = phrases.filter(words =>
    words.every(word => SYLLABLE.test(word)),
  ).length;
  return (
    matchCount >= Math.max(MIN_LINE_COUNT, phrases.length * MIN_LINE_FRACTION)
  );
}
