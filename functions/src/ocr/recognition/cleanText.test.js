import { expect, test } from 'vitest';

import { cleanText } from './cleanText.js';

test.each([
  ['Tôm rang me.....', false, 'Tôm rang me'],
  ['| Exit | Taxi _', false, 'Exit Taxi'],
  ['45.000d', false, '45.000đ'],
  ['ST0P 1O0', false, 'STOP 100'],
  ['どこですか ?', false, 'どこですか？'],
  ['できたよ1', true, 'できたよー'],
  ['あと1分', true, 'あと1分'],
  ['Room B2, 1/2 price.', false, 'Room B2, 1/2 price.'],
])('turns %s (vertical: %s) into %s', (text, isVertical, expectedText) => {
  expect(cleanText(text, isVertical)).toBe(expectedText);
});

test.each([
  ['のに/', 'のに！'],
  ['これって:', 'これって…'],
])(
  'the punctuation at the end of the column %s is read as %s',
  (text, expected) => {
    expect(cleanText(text, true)).toBe(expected);
  },
);

test('an accented capital inside a lower-case word is lowered', () => {
  expect(cleanText('Trà SỮa', false)).toBe('Trà Sữa');
});
