import { describe, expect, test } from 'vitest';

import { resolveSource } from './resolveSource.js';

function resolveRequest(request) {
  return resolveSource({
    sourceLang: 'auto',
    targetLang: 'th',
    preferredLangs: [],
    ...request,
  });
}

describe('text', () => {
  test.each([
    ['Where is the station?', 'en'],
    ['hello', 'en'],
    ['Merci !', 'fr'],
    ['Guten Abend', 'de'],
    ['Mấy giờ?', 'vi'],
    ['Jeg vet ikke hvor togstasjonen er, kan du hjelpe meg?', 'nb'],
    ['WiFiは無料ですか', 'ja'],
    ['図書館', 'ja'],
    ['图书馆', 'zh-Hans'],
    ['圖書館在哪裡', 'zh-Hant'],
    ['역이 어디예요', 'ko'],
    ['Де знаходиться найближча станція метро?', 'uk'],
    ['أين المحطة؟', 'ar'],
    ['見て https://example.com/a-long-english-path-name', 'ja'],
  ])('detects %j as %s', async (text, expectedCode) => {
    expect((await resolveRequest({ text })).sourceLang).toBe(expectedCode);
  });

  test.each([
    ['red bicycle', ['en', 'ja'], 'en'],
    ['taxi', ['ja', 'de'], 'de'],
    ['Excuse me.', ['en', 'ja'], 'en'],
    ['Weekend plans', ['en', 'ja'], 'en'],
    ['枝豆', ['en', 'ja'], 'ja'],
    ['Terima kasih banyak', ['ms'], 'ms'],
    ['Obrigado pela ajuda', ['en', 'es'], 'pt'],
    ['¿Y tú?', ['en', 'de'], 'es'],
    ['Non lo so', ['en', 'es'], 'it'],
    ['Il est tard', ['en', 'es'], 'fr'],
    ['See you at six', ['es', 'fr'], 'en'],
  ])(
    'detects %j for a user of %j as %s',
    async (text, preferredLangs, code) => {
      expect((await resolveRequest({ text, preferredLangs })).sourceLang).toBe(
        code,
      );
    },
  );

  test('does not take an unsure text for the target without evidence', async () => {
    const request = {
      text: 'Buenas',
      targetLang: 'en',
      preferredLangs: ['en'],
    };
    expect((await resolveRequest(request)).sourceLang).not.toBe('en');
  });

  test('reports text that is already in the target language', async () => {
    await expect(
      resolveRequest({ text: 'Where is the station?', targetLang: 'en' }),
    ).rejects.toMatchObject({
      reason: 'SAME_LANGUAGE',
      details: { detectedLang: 'en' },
    });
  });

  test.each([
    'სად არის სადგური?',
    'Magandang umaga, nasaan po ang pinakamalapit na istasyon ng tren?',
  ])('reports the unsupported language of %j', async text => {
    await expect(resolveRequest({ text })).rejects.toMatchObject({
      reason: 'UNSUPPORTED_LANGUAGE',
    });
  });
});

describe('segments', () => {
  test('leaves out numbers, prices and words in the target language', async () => {
    const segments = [
      '醤油ラーメン',
      '850円',
      '¥1,200',
      '12 kr',
      'OPEN',
      '枝豆',
    ];
    expect(await resolveRequest({ segments, targetLang: 'en' })).toEqual({
      sourceLang: 'ja',
      texts: ['醤油ラーメン', '枝豆'],
    });
  });

  test('leaves out the target language in the same script', async () => {
    const segments = [
      'Bitte die Enten nicht füttern',
      'Please do not feed the ducks',
    ];
    expect(await resolveRequest({ segments, targetLang: 'en' })).toEqual({
      sourceLang: 'de',
      texts: ['Bitte die Enten nicht füttern'],
    });
  });

  test.each([
    [['Please do not feed the ducks', '12'], 'SAME_LANGUAGE'],
    [['850円', '', '12:30'], 'NO_TEXT'],
  ])('rejects %j with %s', async (segments, reason) => {
    await expect(
      resolveRequest({ segments, targetLang: 'en' }),
    ).rejects.toMatchObject({ reason });
  });
});
