import { ErrorReason } from '@tolka/common';
import { z } from 'zod';

import {
  draftIdSchema,
  languageSchema,
  withDefault,
} from '../callable/requestFields.js';
import { ServiceError } from '../callable/ServiceError.js';
import { EXTENSIONS_BY_MIME_TYPE } from '../engines/speech/createTranscriber.js';
import { runMeteredRequest } from '../quota/meteredRequest.js';
import { Counter } from '../quota/usage.js';
import { createKeyedHash } from '../utils/createKeyedHash.js';
import { extractSpeech, isSilentWav } from './silence.js';

// Twice the size of the longest recording as 16 kHz mono WAV.
const MAX_AUDIO_BYTES = 4 * 1024 * 1024;

export const transcribeSchema = z.object({
  audioBase64: z
    .string()
    .min(1)
    .max(Math.ceil(MAX_AUDIO_BYTES / 3) * 4)
    .pipe(z.base64()),
  mimeType: z.enum(Object.keys(EXTENSIONS_BY_MIME_TYPE)),
  languageCode: languageSchema,
  draftId: withDefault(draftIdSchema, null),
  canStoreText: withDefault(z.boolean(), false),
});

async function recognizeSpeech(transcriber, request, signal) {
  const { audioBase64, mimeType, languageCode } = request;
  const audio = Buffer.from(audioBase64, 'base64');
  const transcript = isSilentWav(audio)
    ? ''
    : await transcriber.transcribe({ audio, mimeType, languageCode }, signal);
  const text = extractSpeech(transcript);
  if (text === '') {
    throw new ServiceError(ErrorReason.NO_TEXT, 'the recording has no speech');
  }
  return { text };
}

export function transcribe(dependencies, request, caller) {
  const { engines, hashKey } = dependencies;
  const { audioBase64, languageCode, draftId } = request;
  if (!engines.transcriber?.languageCodes.includes(languageCode)) {
    throw new ServiceError(
      ErrorReason.UNSUPPORTED_LANGUAGE,
      'no transcription server recognizes languageCode',
    );
  }
  return runMeteredRequest(dependencies, caller, {
    counter: Counter.TRANSLATIONS,
    cacheKey: createKeyedHash(hashKey, 'transcribe', caller.uid, {
      audioBase64,
      languageCode,
    }),
    canStoreText: request.canStoreText,
    draft: draftId && { id: draftId, languagePair: null },
    compute: ({ signal }) =>
      recognizeSpeech(engines.transcriber, request, signal),
  });
}
