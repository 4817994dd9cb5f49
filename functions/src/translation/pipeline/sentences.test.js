import fc from 'fast-check';
import { expect, test } from 'vitest';

import { textArbitrary } from '../../../testing/textArbitrary.js';
import {
  splitIntoChunks,
  splitSentences,
  translateInPieces,
} from './sentences.js';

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
