import { expect, test } from 'vitest';

import { getPenalty, verifyTranslation } from './verifyTranslation.js';

function verifyOutput(sourceLang, targetLang, text, output) {
  return verifyTranslation({ text, terms: [] }, output, {
    sourceLang,
    targetLang,
  });
}

test.each([
  ['en', 'ja', '5 kg', '5 kg'],
  ['en', 'ja', 'wifi', 'Wi-Fi'],
  ['en', 'es', 'Miso ramen', 'Miso ramen'],
  ['en', 'ja', 'Is it far?', '遠いですか。'],
  ['en', 'th', 'Is it far?', 'ไกลไหม'],
  ['en', 'el', 'Is it far?', 'Είναι μακριά;'],
  ['en', 'sr', 'Thank you very much', 'Hvala vam puno'],
  ['hr', 'bs', 'Hvala vam puno', 'Hvala vam puno'],
  ['ja', 'zh-Hant', '東京', '東京'],
  ['ja', 'en', '一期一会', 'Treasure every encounter, for it will never recur'],
  [
    'de',
    'zh-Hans',
    'Entschuldigen Sie bitte, dass ich Sie so lange habe warten lassen',
    '抱歉让您久等了',
  ],
])('accepts %s to %s: %j as %j', (...translation) => {
  expect(getPenalty(verifyOutput(...translation))).toBe(0);
});

test.each([
  ['en', 'es', 'See you soon', 'see you soon'],
  ['en', 'es', 'PLEASE DO NOT FEED THE DUCKS', 'PLEASE DO NOT FEED THE DUCKS'],
  ['en', 'ja', 'library', 'library'],
  ['ja', 'zh-Hans', '駅はどこ', '駅はどこ'],
  ['zh-Hant', 'ja', '請問最近的車站在哪裡', '請問最近的車站在哪裡'],
])('finds %s to %s untranslated: %j as %j', (...translation) => {
  expect(verifyOutput(...translation).isUntranslated).toBe(true);
});

test('finds an output that stops after its first words corrupt', () => {
  const text =
    'We won the match, so dinner is at eight and everyone from the club is invited.';
  expect(verifyOutput('en', 'es', text, 'Ganamos').isCorrupt).toBe(true);
});
