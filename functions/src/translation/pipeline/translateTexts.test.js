import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  splitIntoChunks,
  splitSentences,
  translateInPieces,
} from './sentences.js';
import { translateTexts } from './translateTexts.js';

const textArbitrary = fc
  .array(
    fc.constantFrom(
      ...['Tokyo', 'OK', '7', '.', '!', '- ', '1. ', '<b>', '$&', '{', '}'],
      ...[' ', ' ', '\n', '\r\n', '\t', '🎉', '👩🏽‍💻', '{{0}}', '{{12}}'],
      ...['@Mia', 'https://example.com/A?b=C', 'Mia@Example.com'],
    ),
    { maxLength: 30 },
  )
  .map(pieces => pieces.join(''));

test('changes nothing that the engine did not change', async () => {
  const translator = { translate: async ({ texts }) => texts };
  await fc.assert(
    fc.asyncProperty(textArbitrary, async text => {
      const { resultTexts } = await translateTexts(translator, {
        texts: [text],
        sourceLang: 'hr',
        targetLang: 'bs',
        terms: [],
      });
      expect(resultTexts).toEqual([text]);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('sends an engine whole sentences, and none without words', async () => {
  const outputs = await translateInPieces(
    {
      texts: ['Ask Dr. Sato. He knows! {{0}}', 'はい。どうぞ。'],
      targetLang: 'ja',
    },
    splitSentences,
    async sentences => sentences.map(sentence => `<${sentence}>`),
  );
  expect(outputs).toEqual([
    '<Ask Dr. Sato.><He knows!>{{0}}',
    '<はい。><どうぞ。>',
  ]);
});

test('chunks lose no text and divide no placeholder', () => {
  fc.assert(
    fc.property(textArbitrary, text => {
      const chunks = splitIntoChunks(text, 10);
      const findPlaceholders = value => value.match(/\{\{\d+\}\}/g) ?? [];
      expect(chunks.join('')).toBe(text);
      expect(chunks.flatMap(findPlaceholders)).toEqual(findPlaceholders(text));
    }),
    { seed: 1, numRuns: 1000 },
  );
});
