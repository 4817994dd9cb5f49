import { expect, test } from 'vitest';

import { isVietnameseText } from './isVietnameseText.js';

function createReading(line) {
  const symbols = [...line.matchAll(/( ?)(\S)/g)].map(([, space, text]) => ({
    text,
    confidence: 1,
    isAfterSpace: space !== '',
  }));
  return { symbols, score: 1 };
}

test.each([
  [['Pho bo tai 45k', 'Nuoc mia'], true],
  [['Bun cha', 'grilled pork noodles', 'Goi cuon', 'fresh spring rolls'], true],
  [['Do not sit', 'Staff only', 'Keep this door closed'], false],
  [['Sopa de ajo', 'Pan con tomate'], false],
])('%j is Vietnamese without diacritics: %s', (lines, expected) => {
  expect(isVietnameseText(lines.map(createReading))).toBe(expected);
});
