import { EngineUnavailableError } from '../engineErrors.js';
import { requestEngineServer } from '../requestEngineServer.js';

const AUDIO_CONTENT_TYPE = /^(audio\/[\w.+-]+|application\/octet-stream)/;

/** Reads text aloud with the `/v1/audio/speech` server `{url, model, token, voices}`. */
export function createSpeechSynthesizer(server) {
  return {
    voices: server.voices,
    async synthesize({ text, voiceId }, signal) {
      const { contentType, bytes } = await requestEngineServer(
        server,
        'audio/speech',
        {
          model: server.model,
          input: text,
          voice: voiceId,
          response_format: 'mp3',
        },
        signal,
      );
      const mimeType = AUDIO_CONTENT_TYPE.exec(contentType)?.[0];
      if (!mimeType || bytes.length === 0) {
        throw new EngineUnavailableError('the speech server sent no audio');
      }
      return {
        audio: bytes,
        mimeType: mimeType.startsWith('audio/') ? mimeType : 'audio/mpeg',
      };
    },
  };
}
