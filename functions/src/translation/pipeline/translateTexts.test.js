import fc from 'fast-check';
import { expect, test } from 'vitest';

import { textArbitrary } from '../../../testing/textArbitrary.js';
import { translateTexts } from './translateTexts.js';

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
