import { expect, test } from 'vitest';

import { mergeReadings } from './mergeReadings.js';
import { getCandidateModels } from './models.js';
import { joinSymbols } from './symbols.js';

function createSymbols([text, confidence]) {
  return [...text.matchAll(/( ?)(\S)/g)].map(([, space, character]) => ({
    text: character,
    confidence,
    isAfterSpace: space !== '',
  }));
}

test.each([
  {
    name: 'takes accents from Tesseract',
    language: 'vi',
    paddle: ['Pho bo', 0.99],
    tesseract: ['Phở bò', 0.8],
    expected: 'Phở bò',
  },
  {
    name: 'takes spaces from Tesseract',
    language: 'en',
    paddle: ['Washhands', 0.99],
    tesseract: ['Wash hands', 0.95],
    expected: 'Wash hands',
  },
  {
    name: 'drops the second half of a letter that Paddle split',
    language: 'vi',
    paddle: ['sura', 0.95],
    tesseract: ['sữa', 0.95],
    expected: 'sữa',
  },
  {
    name: 'prefers Paddle where Tesseract is unsure',
    language: 'en',
    paddle: ['CASH', 0.98],
    tesseract: ['EA5H.', 0.4],
    expected: 'CASH',
  },
  {
    name: 'adds the kana that Paddle skips',
    language: 'ja',
    paddle: ['天然', 0.99],
    tesseract: ['大然の', 0.6],
    expected: '天然の',
  },
  {
    name: 'writes a Simplified reading in its Japanese form',
    language: 'ja',
    paddle: ['饺子', 0.95],
    tesseract: ['飲子', 0.3],
    expected: '餃子',
  },
  {
    name: 'keeps a Latin line on a Korean sign',
    language: 'ko',
    paddle: ['Seoul', 0.99],
    tesseract: ['660니', 0.5],
    expected: 'Seoul',
  },
  {
    name: 'ignores Latin lookalikes of Cyrillic',
    language: 'ru',
    paddle: ['KACCA', 0.99],
    tesseract: ['КАССА', 0.95],
    expected: 'КАССА',
  },
])('$name', ({ language, paddle, tesseract, expected }) => {
  const [model] = getCandidateModels(language);

  const symbols = mergeReadings(
    { symbols: createSymbols(paddle), score: paddle[1] },
    createSymbols(tesseract),
    model,
  );

  expect(joinSymbols(symbols)).toBe(expected);
});
