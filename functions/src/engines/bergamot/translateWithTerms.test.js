import { expect, test } from 'vitest';

import { translateWithTerms } from './translateWithTerms.js';

async function translateSample(targetLang, targetTerm, outputsByInput) {
  const [output] = await translateWithTerms(
    ['Send the deck.'],
    {
      sourceLang: 'en',
      targetLang,
      terms: [{ sourceTerm: 'deck', targetTerm }],
    },
    async sentences => sentences.map(sentence => outputsByInput[sentence]),
  );
  return output;
}

test('writes the target term into a source of the same script', async () => {
  const outputs = { 'Send the Folien.': 'Schick die Folien.' };
  expect(await translateSample('de', 'Folien', outputs)).toBe(
    'Schick die Folien.',
  );
});

test('carries the term as a name into another script', async () => {
  const outputs = { 'Send the Zabix.': 'Zabixを送って。' };
  expect(await translateSample('ja', 'スライド', outputs)).toBe(
    'スライドを送って。',
  );
});

test('tries the target term when the name is transliterated', async () => {
  const outputs = {
    'Send the Zabix.': 'ザビックスを送って。',
    'Send the スライド.': 'スライドを送る。',
  };
  expect(await translateSample('ja', 'スライド', outputs)).toBe(
    'スライドを送る。',
  );
});

test('translates the sentence as written when both strategies fail', async () => {
  const outputs = {
    'Send the Zabix.': 'ZabixとZabix',
    'Send the スライド.': '送る。',
    'Send the deck.': 'デッキを送る。',
  };
  expect(await translateSample('ja', 'スライド', outputs)).toBe(
    'デッキを送る。',
  );
});
