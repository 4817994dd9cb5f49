import { expect, test } from 'vitest';

import { joinSymbols } from './symbols.js';
import { voteOnReadings } from './voteOnReadings.js';

function createReading(text, confidence) {
  return [...text].map(character => ({ text: character, confidence }));
}

test('a character of the most confident reading is outvoted by two others', () => {
  const symbols = voteOnReadings([
    createReading('ドカゲ', 0.85),
    createReading('トカゲ', 0.8),
    createReading('トカゲ', 0.8),
  ]);
  expect(joinSymbols(symbols)).toBe('トカゲ');
});

test('a character that only one of three readings has is dropped', () => {
  const symbols = voteOnReadings([
    createReading('いあやまる', 0.82),
    createReading('あやまる', 0.8),
    createReading('あやまる', 0.8),
  ]);
  expect(joinSymbols(symbols)).toBe('あやまる');
});

test('empty readings give no symbols', () => {
  expect(voteOnReadings([[], []])).toEqual([]);
});
