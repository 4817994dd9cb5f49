import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { expect, test } from 'vitest';

import { startChatServer } from '../../testing/startChatServer.js';
import { startRegistry } from '../../testing/startRegistry.js';
import { createEnginesFromEnvironment } from './createEngines.js';

const EXAMPLE_ENVIRONMENT = parseEnv(
  readFileSync(new URL('../../.env.example', import.meta.url), 'utf8'),
);

function createEngines(overrides) {
  return createEnginesFromEnvironment({ ...EXAMPLE_ENVIRONMENT, ...overrides });
}

test('the example settings give a translator and a writer', () => {
  expect(Object.keys(createEngines())).toEqual(['translator', 'writer']);
});

test('the speech settings give voices and transcription languages', () => {
  const { synthesizer, transcriber } = createEngines({
    SPEECH_SERVER_URL: 'https://speech.example.com',
    SPEECH_MODEL_NAME: 'model',
    TRANSCRIPTION_SERVER_URL: 'https://transcription.example.com',
    TRANSCRIPTION_MODEL_NAME: 'model',
    TRANSCRIPTION_LANGUAGES: 'ja, vi',
  });
  expect(synthesizer.voices).toMatchObject([{ languageCodes: ['en'] }]);
  expect(transcriber.languageCodes).toEqual(['ja', 'vi']);
});

test('the language model gets its token', async () => {
  const server = await startChatServer(['Hola']);
  const { registryUrl } = await startRegistry({});
  const { translator } = createEngines({
    LANGUAGE_MODEL_URL: server.url,
    MODEL_REGISTRY_URL: registryUrl,
    ENGINE_TOKENS: '{"languageModel": "abc"}',
  });
  await translator.translate(
    { texts: ['Hello'], sourceLang: 'en', targetLang: 'es', terms: [] },
    new AbortController().signal,
  );
  expect(server.requests[0].headers.authorization).toBe('Bearer abc');
});

test('TRANSLATION_ENGINE=embedded selects Bergamot', async () => {
  const { registryUrl } = await startRegistry({});
  const { translator } = createEngines({
    TRANSLATION_ENGINE: 'embedded',
    MODEL_REGISTRY_URL: registryUrl,
  });
  expect((await translator.getCapabilities()).engineName).toBe('Bergamot');
});

test.each([
  ['LANGUAGE_MODEL_URL', ''],
  ['LANGUAGE_MODEL_URL', 'http://language-model.example.com'],
  ['LANGUAGE_MODEL_URL', 'not an address'],
  ['LANGUAGE_MODEL_NAME', ''],
  ['MODEL_REGISTRY_URL', ''],
  ['TRANSLATION_ENGINE', 'other'],
  ['TRANSCRIPTION_LANGUAGES', 'xx'],
  ['ENGINE_TOKENS', 'abc'],
])('names the setting when %s is %j', (name, value) => {
  expect(() => createEngines({ [name]: value })).toThrow(name);
});
