import {
  AUTO_LANGUAGE,
  getLanguage,
  MAX_TEXT_LENGTH,
  SERVICE_TIMEOUT_MS,
  TONES,
  WRITE_MODES,
} from '@tolka/common';
import { z } from 'zod';

import {
  assertKnownLanguage,
  assertTextLength,
  languageSchema,
  MAX_TERM_COUNT,
  termSchema,
  textSchema,
  withDefault,
} from '../callable/requestFields.js';
import { ServiceError } from '../callable/ServiceError.js';
import { runMeteredRequest } from '../quota/meteredRequest.js';
import { Counter } from '../quota/usage.js';
import { detectSupportedLanguage } from '../translation/detection/resolveSource.js';
import { translateTexts } from '../translation/pipeline/translateTexts.js';
import { createKeyedHash } from '../utils/createKeyedHash.js';
import { runWithTimeout } from '../utils/runWithTimeout.js';
import { findTermsInText, writeOutputs } from './writeOutputs.js';

const OUTPUT_TRANSLATION_TIMEOUT_MS = 5000;
const DEADLINE_MARGIN_MS = 100;

export const writeToolSchema = z
  .object({
    mode: z.enum(WRITE_MODES),
    tone: withDefault(z.enum(TONES), null),
    inputText: textSchema,
    languageCode: languageSchema,
    protectedTerms: withDefault(z.array(termSchema).max(MAX_TERM_COUNT), []),
    nativeLang: withDefault(languageSchema, null),
    canStoreText: withDefault(z.boolean(), false),
  })
  .refine(({ mode, tone }) => mode !== 'tone' || tone !== null, {
    path: ['tone'],
    error: 'is required when mode is tone',
  });

async function resolveLanguage({ inputText, languageCode, nativeLang }) {
  if (languageCode === AUTO_LANGUAGE) {
    return detectSupportedLanguage(inputText, { preferredLangs: [nativeLang] });
  }
  assertKnownLanguage('languageCode', languageCode);
  return languageCode;
}

/** The outputs are useful without their meaning, so a failure here gives null, not an error. */
async function translateOutputs(translator, request, remainingMs) {
  const { sourceLang, targetLang } = request;
  if (!getLanguage(targetLang) || targetLang === sourceLang) {
    return null;
  }
  try {
    const { resultTexts } = await runWithTimeout(
      signal => translateTexts(translator, { ...request, terms: [] }, signal),
      Math.min(OUTPUT_TRANSLATION_TIMEOUT_MS, remainingMs),
    );
    return resultTexts;
  } catch (error) {
    if (error instanceof ServiceError) {
      return null;
    }
    throw error;
  }
}

export async function writeTool(dependencies, request, caller) {
  const { engines, hashKey, timeoutMs = SERVICE_TIMEOUT_MS } = dependencies;
  const { mode, inputText, nativeLang } = request;
  assertTextLength('inputText', inputText, MAX_TEXT_LENGTH);
  const task = {
    mode,
    tone: mode === 'tone' ? request.tone : null,
    text: inputText,
    languageCode: await resolveLanguage(request),
    protectedTerms: findTermsInText(inputText, request.protectedTerms),
  };
  return runMeteredRequest(dependencies, caller, {
    counter: Counter.WRITE_TOOLS,
    cacheKey: createKeyedHash(hashKey, 'write', caller.uid, task, nativeLang),
    canStoreText: request.canStoreText,
    async compute({ signal }) {
      const deadlineMs = performance.now() + timeoutMs - DEADLINE_MARGIN_MS;
      const outputs = await writeOutputs(engines.writer, task, signal);
      const outputTranslations = await translateOutputs(
        engines.translator,
        {
          texts: outputs,
          sourceLang: task.languageCode,
          targetLang: nativeLang,
        },
        Math.max(0, deadlineMs - performance.now()),
      );
      return { outputs, outputTranslations };
    },
  });
}
