import { expect, test } from 'vitest';

import { romanizeText } from './romanizeText.js';

test.each([
  ['ja', '駅はどこですか？', 'Eki wa doko desu ka?'],
  ['ja', '資料を送ってください。', 'Shiryō o okutte kudasai.'],
  ['ja', '5時に東京へ行きましょう。', '5-ji ni tōkyō e ikimashō.'],
  ['ja', 'はい、WiFiです。\n@miaさん', 'Hai, WiFi desu.\n@mia san'],
  ['zh-Hans', '银行在哪里？', 'Yín háng zài nǎ lǐ?'],
  ['ko', 'WiFi 감사합니다.', 'WiFi gamsahamnida.'],
  ['ru', 'Где вокзал?', 'Gde vokzal?'],
])('romanizes %s %j', async (languageCode, text, expectedText) => {
  expect(await romanizeText(text, languageCode)).toBe(expectedText);
});

test.each([
  ['ar', 'أين المحطة؟'],
  ['th', 'สวัสดี'],
  ['zh-Hant', '銀行'],
  ['es', 'Hola'],
  ['ja', 'OK'],
  ['ja', '龘です'],
])('gives none for %s %j', async (languageCode, text) => {
  expect(await romanizeText(text, languageCode)).toBeNull();
});
