import { ErrorReason } from '@tolka/common';
import { z } from 'zod';

import {
  assertTextLength,
  languageSchema,
  textSchema,
  withDefault,
} from '../callable/requestFields.js';
import { ServiceError } from '../callable/ServiceError.js';
import { enforceRateLimit } from '../quota/rateLimit.js';
import { runWithTimeout } from '../utils/runWithTimeout.js';

// The app requests long text a few sentences at a time, so that playback starts early.
const MAX_SPEECH_TEXT_LENGTH = 1000;
const SPEAK_RATE_LIMIT = {
  name: 'speak',
  limit: 300,
  windowMs: 10 * 60 * 1000,
};

export const speakSchema = z.object({
  text: textSchema,
  languageCode: languageSchema,
  voiceId: withDefault(z.string().max(200), null),
});

/** A saved `voiceId` may be gone or belong to another language; the first voice then speaks. */
function selectVoice(voices, { languageCode, voiceId }) {
  const candidates = voices.filter(({ languageCodes }) =>
    languageCodes.includes(languageCode),
  );
  if (candidates.length === 0) {
    throw new ServiceError(
      ErrorReason.UNSUPPORTED_LANGUAGE,
      'no server voice speaks languageCode',
    );
  }
  return candidates.find(({ id }) => id === voiceId) ?? candidates[0];
}

export async function speak(dependencies, request, caller) {
  const { text } = request;
  const { synthesizer } = dependencies.engines;
  assertTextLength('text', text, MAX_SPEECH_TEXT_LENGTH);
  const voice = selectVoice(synthesizer?.voices ?? [], request);
  await enforceRateLimit(dependencies, {
    ...SPEAK_RATE_LIMIT,
    subject: caller.uid,
  });
  const { audio, mimeType } = await runWithTimeout(
    signal => synthesizer.synthesize({ text, voiceId: voice.id }, signal),
    dependencies.timeoutMs,
  );
  return { audioBase64: audio.toString('base64'), mimeType };
}
