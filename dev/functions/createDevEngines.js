import { fileURLToPath } from 'node:url';

import { logger } from 'firebase-functions';

import { readEngineSettings } from '../../functions/src/config/readEngineSettings.js';
import { createBergamotTranslator } from '../../functions/src/engines/bergamot/createBergamotTranslator.js';
import { MOZILLA_REGISTRY_URL } from '../../functions/src/engines/bergamot/modelRegistry.js';
import { createEngines } from '../../functions/src/engines/createEngines.js';
import {
  createFakeSynthesizer,
  createFakeTranscriber,
} from './createFakeSpeechEngines.js';
import { createFakeTranslator } from './createFakeTranslator.js';
import { createFakeWriter } from './createFakeWriter.js';

const MODEL_CACHE_DIRECTORY = fileURLToPath(
  new URL('../../.cache/models', import.meta.url),
);

async function selectTranslator(registryUrl) {
  const bergamot = createBergamotTranslator({
    registryUrl,
    cacheDirectory: MODEL_CACHE_DIRECTORY,
  });
  try {
    await bergamot.getCapabilities();
    return bergamot;
  } catch {
    logger.warn(
      `The model registry at ${registryUrl} is unreachable; translating with sample phrases.`,
    );
    return createFakeTranslator();
  }
}

/** Uses Bergamot if its registry answers at the first request, and the fake otherwise. */
function createOnlineTranslator(registryUrl) {
  let translatorPromise;
  function getTranslator() {
    translatorPromise ??= selectTranslator(registryUrl);
    return translatorPromise;
  }
  return {
    getCapabilities: async () => (await getTranslator()).getCapabilities(),
    translate: async (request, signal) =>
      (await getTranslator()).translate(request, signal),
  };
}

/**
 * Returns fakes, unless TOLKA_DEV_ONLINE is 1. Bergamot then translates, and each server that
 * `environment` configures, as in functions/.env.example, replaces its fake.
 */
export function createDevEngines(environment = process.env) {
  const fakes = {
    translator: createFakeTranslator(),
    writer: createFakeWriter(),
    synthesizer: createFakeSynthesizer(),
    transcriber: createFakeTranscriber(),
  };
  if (environment.TOLKA_DEV_ONLINE !== '1') {
    return fakes;
  }
  const settings = readEngineSettings(environment);
  const embeddedTranslator = createOnlineTranslator(
    settings.registryUrl ?? MOZILLA_REGISTRY_URL,
  );
  return { ...fakes, ...createEngines(settings, embeddedTranslator) };
}
