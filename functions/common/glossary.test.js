import { expect, test } from 'vitest';

import { findTermOccurrences } from './glossary.js';

function findOccurrenceTexts(text, ...sourceTerms) {
  const entries = sourceTerms.map(sourceTerm => ({ sourceTerm }));
  return findTermOccurrences(text, entries).map(({ start, end }) =>
    text.slice(start, end),
  );
}

test('does not match inside a word', () => {
  expect(findOccurrenceTexts('The party starts now', 'art')).toEqual([]);
});

test('matches a term that ends in punctuation', () => {
  expect(findOccurrenceTexts('I teach C++ daily', 'c++')).toEqual(['C++']);
});

test('matches by substring in a script without spaces', () => {
  expect(findOccurrenceTexts('資料を送って', '資料')).toEqual(['資料']);
});

test('prefers the longest of overlapping terms', () => {
  expect(findOccurrenceTexts('New York pizza', 'York', 'new york')).toEqual([
    'New York',
  ]);
});

test('returns offsets into the original text when normalization changes its length', () => {
  expect(
    findOccurrenceTexts('ﬁne  Cafe\u0301  au lait!', 'café au lait'),
  ).toEqual(['Cafe\u0301  au lait']);
});
