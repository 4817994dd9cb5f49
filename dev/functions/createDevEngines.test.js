import { TONES } from '@tolka/common';
import { describe, expect, test } from 'vitest';

import { translateTexts } from '../../functions/src/translation/pipeline/translateTexts.js';
import { writeOutputs } from '../../functions/src/writing/writeOutputs.js';
import { startRegistry } from '../../functions/testing/startRegistry.js';
import { createDevEngines } from './createDevEngines.js';

const { translator, writer } = createDevEngines({});

async function getEngineName(environment) {
  const engines = createDevEngines(environment);
  return (await engines.translator.getCapabilities()).engineName;
}

describe('the translator', () => {
  test('is the fake, with no request to a registry, unless online', async () => {
    const { registryUrl, countRequests } = await startRegistry({});
    const environment = { MODEL_REGISTRY_URL: registryUrl };
    expect(await getEngineName(environment)).toBe('Sample phrases');
    expect(countRequests('/models.json')).toBe(0);
  });

  test.each([
    ['/models.json', 'Bergamot'],
    ['/missing.json', 'Sample phrases'],
  ])('online with the registry %s is %s', async (path, expectedName) => {
    const { url } = await startRegistry({});
    const environment = {
      TOLKA_DEV_ONLINE: '1',
      MODEL_REGISTRY_URL: url + path,
    };
    expect(await getEngineName(environment)).toBe(expectedName);
  });
});

describe('the fake translator', () => {
  test.each([
    ['good morning', 'en', 'es', 'buenos días'],
    ['Good morning!', 'en', 'es', '¡Buenos días!'],
    ['EXIT', 'en', 'fr', 'SORTIE'],
    ['where is the station', 'en', 'ja', '駅はどこですか？'],
    ['Hola, ¿cómo estás?', 'es', 'en', 'Hi, how are you?'],
    ['了解！楽しみ。', 'ja', 'de', 'Alles klar! Ich freue mich darauf.'],
    ['Purple elephants', 'en', 'ko', '[sample 한국어] Purple elephants'],
  ])('translates %j', async (text, sourceLang, targetLang, expectedText) => {
    const request = { texts: [text], sourceLang, targetLang, terms: [] };
    const { resultTexts } = await translateTexts(translator, request);
    expect(resultTexts).toEqual([expectedText]);
  });
});

describe('the fake writer', () => {
  function writeSample(request) {
    return writeOutputs(writer, { protectedTerms: [], ...request });
  }

  test('knows replies to the dinner invitation', async () => {
    const text = '¿Cenamos juntos el viernes?';
    expect(
      await writeSample({ mode: 'reply', text, languageCode: 'es' }),
    ).toEqual([
      '¡Claro! ¿A qué hora quedamos?',
      'El viernes no puedo. ¿Y el sábado?',
      'Déjame mirarlo y te aviso.',
    ]);
  });

  test.each(TONES)('marks an unknown text in the %s tone', async tone => {
    const request = { mode: 'tone', tone, text: 'はい', languageCode: 'ja' };
    expect(await writeSample(request)).toEqual([`[sample ${tone}] はい`]);
  });
});
