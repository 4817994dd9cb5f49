import { expect, test } from 'vitest';

import { readCounts, seedCounts } from '../../testing/accountState.js';
import { callAs, createCaller, getErrorReason } from '../../testing/callers.js';
import { createTestDependencies } from '../../testing/createTestDependencies.js';
import { createInstantTranslator } from '../../testing/createTranslationClient.js';
import {
  createCompletion,
  STALL,
  startChatServer,
} from '../../testing/startChatServer.js';
import { createChatWriter } from '../engines/chat/createChatWriter.js';
import { createWritingFunctions } from './createWritingFunctions.js';

const INPUT_TEXT = 'send me the deck at https://example.com/Ab9 before friday';
const REWRITE = 'Please send me the deck at {{0}} before Friday.';

async function createClient(script, { timeoutMs, ...engines } = {}) {
  const server = await startChatServer(...script);
  const dependencies = createTestDependencies({
    engines: {
      writer: createChatWriter(server),
      translator: createInstantTranslator(),
      ...engines,
    },
    timeoutMs,
  });
  const { writeTool } = createWritingFunctions(dependencies);
  const caller = createCaller();
  return {
    server,
    seedCounts: counts => seedCounts(dependencies, caller.uid, counts),
    readCounts: () => readCounts(dependencies, caller.uid),
    write: data =>
      callAs(caller, writeTool, {
        mode: 'polish',
        inputText: INPUT_TEXT,
        languageCode: 'en',
        protectedTerms: ['deck', 'boat'],
        canStoreText: true,
        ...data,
      }),
  };
}

test('returns a rewrite with its link, and counts one write tool', async () => {
  const { write } = await createClient([[REWRITE]]);
  expect(await write({ nativeLang: 'en' })).toMatchObject({
    outputs: [
      'Please send me the deck at https://example.com/Ab9 before Friday.',
    ],
    outputTranslations: null,
    quota: { translationsUsed: 0, writeToolsUsed: 1 },
  });
});

test('sends the tone, the detected language and the terms in the text', async () => {
  const { write, server } = await createClient([[REWRITE]]);
  await write({ mode: 'tone', tone: 'formal', languageCode: 'auto' });
  expect(server.inputs[0]).toMatchObject({
    task: expect.stringContaining('formal'),
    language: 'English',
    protectedTerms: ['deck'],
  });
});

test('returns three replies with their meaning at no extra quota', async () => {
  const { write } = await createClient([['Sure', 'No', 'When?']]);
  expect(await write({ mode: 'reply', nativeLang: 'es' })).toMatchObject({
    outputs: ['Sure', 'No', 'When?'],
    outputTranslations: ['es: Sure', 'es: No', 'es: When?'],
    quota: { translationsUsed: 0, writeToolsUsed: 1 },
  });
});

test('returns the rewrite when its meaning cannot be translated', async () => {
  const translator = { translate: async () => [''] };
  const { write } = await createClient([[REWRITE]], { translator });
  expect(await write({ nativeLang: 'es' })).toMatchObject({
    outputs: [expect.any(String)],
    outputTranslations: null,
  });
});

test('returns the rewrite when translating its meaning would pass the timeout', async () => {
  const { write } = await createClient([], {
    writer: { write: async () => ['Send the deck: {{0}}'] },
    translator: { translate: () => STALL },
    timeoutMs: 1000,
  });
  expect((await write({ nativeLang: 'es' })).outputTranslations).toBeNull();
});

test('rewrites a long text in parts and keeps the breaks between them', async () => {
  const { write, server } = await createClient([({ text }) => [text]]);
  const inputText = `${'This is one sentence. '.repeat(100)}\n\n`.repeat(2);
  expect((await write({ inputText })).outputs).toEqual([inputText]);
  expect(server.requests).toHaveLength(2);
});

test('serves a repeat from the cache at the limit', async () => {
  const client = await createClient([[REWRITE]]);
  await client.seedCounts({ writeToolsUsed: 4 });
  const first = await client.write();
  expect(await client.write()).toEqual(first);
  expect(client.server.requests).toHaveLength(1);
});

test('refuses a free user’s sixth use', async () => {
  const client = await createClient([[REWRITE]]);
  await client.seedCounts({ writeToolsUsed: 5 });
  expect(await getErrorReason(client.write())).toBe('QUOTA_EXCEEDED');
});

test.each([
  ['loses the link', 'polish', ['Please send me the deck before Friday.']],
  [
    'loses a term',
    'polish',
    ['Please send the slides at {{0}} before Friday.'],
  ],
  [
    'is in another language',
    'polish',
    ['Por favor, envíame el deck que está en {{0}} antes del viernes.'],
  ],
  ['is cut off', 'polish', createCompletion({ content: '{' }, 'length')],
  ['repeats a reply', 'reply', ['Sure', 'Sure', 'No']],
])('retries output that %s, then refuses', async (_name, mode, step) => {
  const client = await createClient([step]);
  expect(await getErrorReason(client.write({ mode }))).toBe('REFUSED');
  expect(client.server.requests).toHaveLength(2);
  expect((await client.readCounts()).writeToolsUsed).toBe(0);
});

test('does not count a request that times out', async () => {
  const client = await createClient([STALL], { timeoutMs: 50 });
  expect(await getErrorReason(client.write())).toBe('TIMEOUT');
  expect((await client.readCounts()).writeToolsUsed).toBe(0);
});
