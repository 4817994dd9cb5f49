import { describe, expect, test } from 'vitest';

import { callAs, createCaller, getErrorReason } from '../../testing/callers.js';
import { createTranslationClient } from '../../testing/createTranslationClient.js';
import { encodeWav } from '../../testing/encodeWav.js';
import { startLoopbackServer } from '../../testing/startLoopbackServer.js';
import { createSpeechSynthesizer } from '../engines/speech/createSpeechSynthesizer.js';
import { createTranscriber } from '../engines/speech/createTranscriber.js';
import { createSpeechFunctions } from './createSpeechFunctions.js';

const VOICES = [
  { id: 'en-1', name: 'One', languageCodes: ['en'] },
  { id: 'ja-1', name: 'Two', languageCodes: ['ja'] },
  { id: 'ja-2', name: 'Three', languageCodes: ['ja'] },
];
const RECORDING = encodeWav(Int16Array.of(0, 9000, -9000), 16_000);
const SILENT_RECORDING = encodeWav(Int16Array.of(0, 12, -20), 16_000);

async function createClient(response) {
  const { url, requests } = await startLoopbackServer(() => response.clone());
  const server = { url, model: 'test-model' };
  const caller = createCaller();
  const client = createTranslationClient({ caller });
  const { speak, transcribe } = createSpeechFunctions({
    ...client.dependencies,
    engines: {
      synthesizer: createSpeechSynthesizer({ ...server, voices: VOICES }),
      transcriber: createTranscriber({
        ...server,
        languageCodes: ['en', 'zh-Hant'],
      }),
    },
  });
  return {
    ...client,
    requests,
    speak: data =>
      callAs(caller, speak, { text: '駅', languageCode: 'ja', ...data }),
    transcribe: data =>
      callAs(caller, transcribe, {
        audioBase64: RECORDING.toString('base64'),
        mimeType: 'audio/wav',
        languageCode: 'en',
        draftId: 'draft-1',
        ...data,
      }),
  };
}

describe('speak', () => {
  const audioResponse = new Response('ID3', {
    headers: { 'content-type': 'audio/mpeg' },
  });

  test('returns the server’s audio and uses no quota', async () => {
    const client = await createClient(audioResponse);
    expect(await client.speak()).toEqual({
      audioBase64: btoa('ID3'),
      mimeType: 'audio/mpeg',
    });
    expect(await client.readTranslationsUsed()).toBe(0);
  });

  test.each([
    ['ja-2', 'ja-2'],
    ['en-1', 'ja-1'],
    [null, 'ja-1'],
  ])('asks for voiceId %s as %s', async (voiceId, voice) => {
    const { speak, requests } = await createClient(audioResponse);
    await speak({ voiceId });
    expect(requests[0].path).toBe('/v1/audio/speech');
    expect(JSON.parse(requests[0].body)).toEqual({
      model: 'test-model',
      input: '駅',
      voice,
      response_format: 'mp3',
    });
  });

  test('rejects a language that has no voice', async () => {
    const { speak } = await createClient(audioResponse);
    expect(await getErrorReason(speak({ languageCode: 'de' }))).toBe(
      'UNSUPPORTED_LANGUAGE',
    );
  });

  test.each([
    ['JSON', Response.json({ error: 'no voice' })],
    ['HTTP 500', new Response(null, { status: 500 })],
  ])('reports %s in place of audio', async (_name, response) => {
    const { speak } = await createClient(response);
    expect(await getErrorReason(speak())).toBe('ENGINE_UNAVAILABLE');
  });
});

describe('transcribe', () => {
  const transcript = Response.json({ text: ' I need a taxi.\n' });

  test('posts the recording as a multipart form', async () => {
    const { transcribe, requests } = await createClient(transcript);
    await transcribe({ languageCode: 'zh-Hant' });
    const [{ path, headers, body }] = requests;
    const form = await new Response(body, { headers }).formData();
    expect(path).toBe('/v1/audio/transcriptions');
    expect(Object.fromEntries(form)).toMatchObject({
      file: { name: 'recording.wav', size: RECORDING.length },
      model: 'test-model',
      language: 'zh',
    });
  });

  test('counts once together with its translation', async () => {
    const client = await createClient(transcript);
    const { text } = await client.transcribe();
    expect(await client.translate(text, { draftId: 'draft-1' })).toMatchObject({
      resultText: 'es: I need a taxi.',
      quota: { translationsUsed: 1 },
    });
  });

  test('does not send a silent recording', async () => {
    const { transcribe, requests } = await createClient(transcript);
    const audioBase64 = SILENT_RECORDING.toString('base64');
    expect(await getErrorReason(transcribe({ audioBase64 }))).toBe('NO_TEXT');
    expect(requests).toEqual([]);
  });

  test.each([
    '',
    ' [BLANK_AUDIO]',
    'Thanks for watching!',
    'ご視聴ありがとうございました',
  ])('treats %j as silence and uses no quota', async text => {
    const client = await createClient(Response.json({ text }));
    expect(await getErrorReason(client.transcribe())).toBe('NO_TEXT');
    expect(await client.readTranslationsUsed()).toBe(0);
  });

  test('rejects a language that the server does not list', async () => {
    const { transcribe } = await createClient(transcript);
    expect(await getErrorReason(transcribe({ languageCode: 'de' }))).toBe(
      'UNSUPPORTED_LANGUAGE',
    );
  });
});
