import { expect, test } from 'vitest';

import { romanizeText } from './romanizeText.js';

test.each([
  ['ja', '駅はどこですか？', 'Eki wa doko desu ka?'],
  ['ja', '資料を送ってください。', 'Shiryō o okutte kudasai.'],
  ['ja', '5時に東京へ行きましょう。', '5-ji ni tōkyō e ikimashō.'],
  ['ja', 'はい、WiFiです。\n@miaさん', 'Hai, WiFi desu.\n@mia san'],
  ['ja', '鶏の唐揚げを二つください。', 'Tori no karaage o futatsu kudasai.'],
  ['ja', '日本の出口は何ですか？', 'Nihon no deguchi wa nan desu ka?'],
  ['ja', '辛くないですか？', 'Karakunai desu ka?'],
  ['ja', '2人、十一人', 'Futari, jū ichinin'],
  [
    'ja',
    '一杯、三本、六階、十分、一キロ',
    'Ippai, sambon, rokkai, juppun, ichikiro',
  ],
  ['ja', '八百円、三千円', "Happyakuen, sanzen'en"],
  ['ja', '四時、七時、九時半', 'Yoji, shichiji, kujihan'],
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
