import { z } from 'zod';

import { requestEngineJson } from '../requestEngineServer.js';

/** Servers tell the audio format from the file name. */
export const EXTENSIONS_BY_MIME_TYPE = {
  'audio/wav': 'wav',
  'audio/mp4': 'm4a',
  'audio/m4a': 'm4a',
  'audio/mpeg': 'mp3',
  'audio/webm': 'webm',
  'audio/ogg': 'ogg',
};

// The codes that Whisper spells differently.
const SERVER_LANGUAGE_CODES = { 'zh-Hans': 'zh', 'zh-Hant': 'zh', nb: 'no' };

/** Transcribes with the `/v1/audio/transcriptions` server `{url, model, token, languageCodes}`. */
export function createTranscriber(server) {
  return {
    languageCodes: server.languageCodes,
    async transcribe({ audio, mimeType, languageCode }, signal) {
      const body = new FormData();
      body.set(
        'file',
        new Blob([audio], { type: mimeType }),
        `recording.${EXTENSIONS_BY_MIME_TYPE[mimeType]}`,
      );
      body.set('model', server.model);
      body.set('language', SERVER_LANGUAGE_CODES[languageCode] ?? languageCode);
      body.set('response_format', 'json');
      const { text } = await requestEngineJson(
        server,
        {
          path: 'audio/transcriptions',
          body,
          schema: z.object({ text: z.string() }),
        },
        signal,
      );
      return text;
    },
  };
}
