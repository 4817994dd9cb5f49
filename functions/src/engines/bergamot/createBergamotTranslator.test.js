// The real WebAssembly runtime with generated models, whose output is meaningless.
import { readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { describe, expect, onTestFinished, test } from 'vitest';

import { createTemporaryDirectory } from '../../../testing/createTemporaryDirectory.js';
import { createTranslationClient } from '../../../testing/createTranslationClient.js';
import { generateMarianModel } from '../../../testing/models/generateMarianModel.js';
import { startRegistry } from '../../../testing/startRegistry.js';
import { createBergamotTranslator } from './createBergamotTranslator.js';

const ASCII_MODEL = generateMarianModel();
const MODELS = {
  'en-es': ASCII_MODEL,
  'es-en': ASCII_MODEL,
  'en-ja': generateMarianModel({ hasSeparateVocabularies: true }),
};
const MODEL_PATH = '/en-es/model.gz';
const UNAVAILABLE = { reason: 'ENGINE_UNAVAILABLE' };

function createTranslator({ registryUrl }, cacheDirectory) {
  const translator = createBergamotTranslator({ registryUrl, cacheDirectory });
  onTestFinished(translator.stop);
  return translator;
}

async function translateSample(translator, text, overrides) {
  const [output] = await translator.translate(
    {
      texts: [text],
      sourceLang: 'en',
      targetLang: 'es',
      terms: [],
      ...overrides,
    },
    new AbortController().signal,
  );
  return output;
}

describe('translation', () => {
  test('pivots through English into a model with two vocabularies', async () => {
    const translator = createTranslator(await startRegistry(MODELS));
    const languages = { sourceLang: 'es', targetLang: 'ja' };
    expect(await translateSample(translator, 'Hola', languages)).toMatch(
      /^[あ-ん ]+$/,
    );
  });

  test('returns URLs, handles, markup and lines through the pipeline', async () => {
    const translator = createTranslator(await startRegistry(MODELS));
    const { resultText } = await createTranslationClient({
      translator,
    }).translate(
      'Ask @mia_K if a < b at https://example.com/Ab9?x=Q\r\nSee you next week 🎉',
    );
    expect(resultText).toMatch(/^.*@mia_K.*\r\n.+ 🎉$/);
    expect(resultText).toContain('https://example.com/Ab9?x=Q');
  });

  test('lists only the languages that have both directions', async () => {
    const translator = createTranslator(await startRegistry(MODELS));
    expect(await translator.getCapabilities()).toEqual({
      engineName: 'Bergamot',
      languages: ['en', 'es'],
    });
  });

  test('rejects a pair that has no model', async () => {
    const translator = createTranslator(await startRegistry(MODELS));
    await expect(
      translateSample(translator, 'Hello', { targetLang: 'de' }),
    ).rejects.toMatchObject({ reason: 'UNSUPPORTED_LANGUAGE' });
  });

  test('reports a model that the runtime cannot load', async () => {
    const registry = await startRegistry({
      'en-es': { ...ASCII_MODEL, model: Buffer.alloc(1024, 7) },
    });
    await expect(
      translateSample(createTranslator(registry), 'Hello'),
    ).rejects.toMatchObject(UNAVAILABLE);
  });
});

describe('downloads', () => {
  test('are shared by concurrent requests', async () => {
    const registry = await startRegistry(MODELS);
    const translator = createTranslator(registry);
    await Promise.all(
      ['A', 'B', 'C'].map(text => translateSample(translator, text)),
    );
    expect(registry.countRequests(MODEL_PATH)).toBe(1);
    expect(registry.countRequests('/models.json')).toBe(1);
  });

  test.each([
    ['has the wrong hash', gzipSync('other bytes')],
    ['is cut off', gzipSync(ASCII_MODEL.model).subarray(0, 500)],
  ])('do not cache a model that %s', async (_name, body) => {
    const registry = await startRegistry(MODELS);
    const cacheDirectory = await createTemporaryDirectory();
    registry.bodies.set(MODEL_PATH, body);
    await expect(
      translateSample(createTranslator(registry, cacheDirectory), 'Hello'),
    ).rejects.toMatchObject(UNAVAILABLE);
    expect(await readdir(cacheDirectory, { recursive: true })).not.toContain(
      'en-es/model.gz',
    );
  });

  test.each(['/models.json', MODEL_PATH])(
    'are tried again after %s has failed',
    async path => {
      const registry = await startRegistry(MODELS);
      const translator = createTranslator(registry);
      const body = registry.bodies.get(path);
      registry.bodies.delete(path);
      await expect(translateSample(translator, 'Hi')).rejects.toMatchObject(
        UNAVAILABLE,
      );
      registry.bodies.set(path, body);
      expect(await translateSample(translator, 'Hi')).not.toBe('');
    },
  );

  test('are not repeated by a new process with the same cache', async () => {
    const registry = await startRegistry(MODELS);
    const cacheDirectory = await createTemporaryDirectory();
    await translateSample(createTranslator(registry, cacheDirectory), 'Hello');
    await translateSample(createTranslator(registry, cacheDirectory), 'Hello');
    expect(registry.countRequests(MODEL_PATH)).toBe(1);
  });

  test('replace a cached file that has become corrupt', async () => {
    const registry = await startRegistry(MODELS);
    const cacheDirectory = await createTemporaryDirectory();
    await translateSample(createTranslator(registry, cacheDirectory), 'Hello');
    await writeFile(join(cacheDirectory, MODEL_PATH), 'corrupt');
    await translateSample(createTranslator(registry, cacheDirectory), 'Hello');
    expect(registry.countRequests(MODEL_PATH)).toBe(2);
  });
});
