import { describe, expect, test } from 'vitest';

import {
  createCompletion,
  STALL,
  startChatServer,
} from '../../../testing/startChatServer.js';
import { createFallbackTranslator } from '../createFallbackTranslator.js';
import { createChatTranslator } from './createChatTranslator.js';

const REFUSAL = createCompletion({ content: null, refusal: 'No.' });
const OVERLOADED = Response.json({ error: { code: 503 } }, { status: 503 });

function translateSample(translator, texts = ['Hello']) {
  return translator.translate(
    { texts, sourceLang: 'en', targetLang: 'es', terms: [] },
    new AbortController().signal,
  );
}

test.each(['', '/', '/v1', '/v1/'])(
  'posts the model and token to an address that ends in %j',
  async suffix => {
    const server = await startChatServer(['Hola']);
    const url = server.url + suffix;
    await translateSample(
      createChatTranslator({ url, model: 'm', token: 'abc' }),
    );
    expect(server.requests[0]).toMatchObject({
      path: '/v1/chat/completions',
      headers: { authorization: 'Bearer abc' },
    });
    expect(server.bodies[0].model).toBe('m');
  },
);

test.each([
  ['sentences', 'This is one sentence. '.repeat(220).trim()],
  ['words without punctuation', 'one more word '.repeat(350).trim()],
])('divides 5,000 characters of %s among requests', async (_name, text) => {
  const server = await startChatServer(({ texts }) => texts);
  expect(await translateSample(createChatTranslator(server), [text])).toEqual([
    text,
  ]);
  expect(server.requests).toHaveLength(4);
});

test.each([
  ['a refusal field', REFUSAL, 'REFUSED'],
  ['a content filter', createCompletion({}, 'content_filter'), 'REFUSED'],
  [
    'the refusal flag',
    createCompletion({ content: '{"isRefused":true,"outputs":[""]}' }),
    'REFUSED',
  ],
  ['HTTP 503', OVERLOADED, 'ENGINE_UNAVAILABLE'],
  ['HTTP 401', new Response(null, { status: 401 }), 'ENGINE_UNAVAILABLE'],
  ['an HTML page', new Response('<html>'), 'ENGINE_UNAVAILABLE'],
  [
    'a redirect',
    new Response(null, { status: 307, headers: { location: '/other' } }),
    'ENGINE_UNAVAILABLE',
  ],
])('reports %s after one request', async (_name, response, reason) => {
  const server = await startChatServer(response);
  await expect(
    translateSample(createChatTranslator(server)),
  ).rejects.toMatchObject({
    reason,
  });
  expect(server.requests).toHaveLength(1);
});

describe('with a fallback', () => {
  const fallback = { translate: async () => ['Hola (fallback)'] };

  function createTranslatorWithFallback(server, timeoutMs) {
    const primary = createChatTranslator(server);
    return createFallbackTranslator(primary, fallback, timeoutMs);
  }

  test('uses the server while it works', async () => {
    const server = await startChatServer(['Hola']);
    expect(await translateSample(createTranslatorWithFallback(server))).toEqual(
      ['Hola'],
    );
  });

  test('falls back when the server is overloaded', async () => {
    const server = await startChatServer(OVERLOADED);
    expect(await translateSample(createTranslatorWithFallback(server))).toEqual(
      ['Hola (fallback)'],
    );
  });

  test('falls back when the server refuses connections', async () => {
    const server = await startChatServer(['Hola']);
    server.stop();
    expect(await translateSample(createTranslatorWithFallback(server))).toEqual(
      ['Hola (fallback)'],
    );
  });

  test('falls back when the server stalls', async () => {
    const translator = createTranslatorWithFallback(
      await startChatServer(STALL),
      50,
    );
    expect(await translateSample(translator)).toEqual(['Hola (fallback)']);
  });

  test('does not fall back on a refusal', async () => {
    const translator = createTranslatorWithFallback(
      await startChatServer(REFUSAL),
    );
    await expect(translateSample(translator)).rejects.toMatchObject({
      reason: 'REFUSED',
    });
  });
});
