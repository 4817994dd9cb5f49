import { z } from 'zod';

import { eraseCachedResults } from '../cache/cacheEntries.js';
import { defineCallable } from '../callable/defineCallable.js';
import {
  LIGHTWEIGHT_OPTIONS,
  TRANSLATOR_OPTIONS,
} from '../config/runtimeOptions.js';
import { getQuota, readUsage } from '../quota/usage.js';
import { runWithTimeout } from '../utils/runWithTimeout.js';
import { commitPreview, PREVIEW_ID_PATTERN } from './previews.js';
import { translate } from './translate.js';
import { translateSchema } from './translateRequest.js';

/** `quota` is included because a new guest cannot read the usage of their installation. */
async function getCapabilities(dependencies, caller) {
  const { engines, timeoutMs } = dependencies;
  const { translator, synthesizer, transcriber } = engines;
  const { engineName, languages } = await runWithTimeout(
    () => translator.getCapabilities(),
    timeoutMs,
  );
  return {
    engineName,
    languages,
    voices: synthesizer?.voices ?? [],
    transcriptionLanguages: transcriber?.languageCodes ?? [],
    quota: getQuota(await readUsage(dependencies, caller)),
  };
}

export function createTranslationFunctions(dependencies) {
  return {
    translate: defineCallable({
      options: TRANSLATOR_OPTIONS,
      schema: translateSchema,
      handler: (request, caller) => translate(dependencies, request, caller),
    }),
    commitPreview: defineCallable({
      options: LIGHTWEIGHT_OPTIONS,
      schema: z.object({ previewId: z.string().regex(PREVIEW_ID_PATTERN) }),
      handler: (request, caller) =>
        commitPreview(dependencies, request, caller),
    }),
    getCapabilities: defineCallable({
      options: LIGHTWEIGHT_OPTIONS,
      schema: z.object({}),
      handler: (_request, caller) => getCapabilities(dependencies, caller),
    }),
    clearCache: defineCallable({
      options: LIGHTWEIGHT_OPTIONS,
      schema: z.object({}),
      async handler(_request, caller) {
        await eraseCachedResults(dependencies.firestore, caller.uid);
        return {};
      },
    }),
  };
}
