// The client against llama.cpp's real server. The model is random, so only the protocol is tested.
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import {
  isLlamaServerInstalled,
  startLlamaServer,
} from '../../../testing/startLlamaServer.js';
import { InvalidOutputError } from '../engineErrors.js';
import { createChatTranslator } from './createChatTranslator.js';
import { createChatWriter } from './createChatWriter.js';
import { requestCompletion } from './requestCompletion.js';

const shouldSkip = !process.env.CI && !isLlamaServerInstalled();
if (shouldSkip) {
  process.stderr.write(
    'Skipping the llama-server tests: it is not on PATH and LLAMA_SERVER_PATH does not name it.\n',
  );
}

describe.skipIf(shouldSkip)('llama-server', () => {
  const token = 'test-token';
  let server;

  beforeAll(async () => {
    const llamaServer = await startLlamaServer({ token, contextSize: 4096 });
    server = { ...llamaServer, model: 'generated', token };
  });
  afterAll(() => server?.stop());

  function requestOutputs(overrides, serverOverrides) {
    return requestCompletion(
      { ...server, ...serverOverrides },
      {
        systemPrompt: 'Translate.',
        input: { texts: ['Hello', 'Goodbye'] },
        outputCount: 2,
        maxTokens: 200,
        temperature: 0,
        ...overrides,
      },
    );
  }

  test('follows the schema of a translation', async () => {
    const outputs = await createChatTranslator(server).translate({
      texts: ['Hello', 'Goodbye'],
      sourceLang: 'en',
      targetLang: 'ja',
      terms: [],
    });
    expect(outputs).toEqual(['', '']);
  });

  test('follows the schema of reply suggestions', async () => {
    const outputs = await createChatWriter(server).write({
      mode: 'reply',
      text: 'Hello',
      languageCode: 'en',
      protectedTerms: [],
      outputCount: 3,
    });
    expect(outputs).toEqual(['', '', '']);
  });

  test('reports output that stops at max_tokens as invalid', async () => {
    await expect(requestOutputs({ maxTokens: 5 })).rejects.toThrow(
      new InvalidOutputError('finish_reason is length, not stop'),
    );
  });

  test('refuses input that overflows the context', async () => {
    await expect(
      requestOutputs({ input: { texts: ['word '.repeat(2000)] } }),
    ).rejects.toMatchObject({
      reason: 'REFUSED',
      message: expect.stringContaining('HTTP 400'),
    });
  });

  test('reports a wrong token as an unavailable engine', async () => {
    await expect(requestOutputs({}, { token: 'wrong' })).rejects.toMatchObject({
      reason: 'ENGINE_UNAVAILABLE',
    });
  });
});
