// Bad input and many users, sent to the handlers in this process: the Functions emulator would
// start a worker process for each concurrent call.
import { describe, expect, test } from 'vitest';

import { createDevEngines } from '../../dev/functions/createDevEngines.js';
import { createFunctions } from '../../functions/src/createFunctions.js';
import {
  readCounts,
  seedCounts,
  seedProPlan,
} from '../../functions/testing/accountState.js';
import {
  callAs,
  createCaller,
  getErrorReason,
} from '../../functions/testing/callers.js';
import { countOutcomes } from '../../functions/testing/concurrency.js';
import { createTestDependencies } from '../../functions/testing/createTestDependencies.js';

const dependencies = createTestDependencies({ engines: createDevEngines({}) });
const functions = createFunctions(dependencies);

const VALID_REQUESTS = {
  translate: {
    text: 'Hello',
    sourceLang: 'en',
    targetLang: 'es',
    kind: 'text',
  },
  writeTool: { mode: 'polish', inputText: 'Hello', languageCode: 'en' },
  speak: { text: 'Hello', languageCode: 'en' },
  transcribe: {
    audioBase64: 'AAAA',
    mimeType: 'audio/mp4',
    languageCode: 'en',
  },
};
const TERM = { sourceLang: 'en', sourceTerm: 'a', targetTerm: 'b' };

function callHandler(caller, functionName, overrides) {
  return callAs(caller, functions[functionName], {
    ...VALID_REQUESTS[functionName],
    ...overrides,
  });
}

describe.each([
  {
    reason: 'INVALID_ARGUMENT',
    cases: [
      ['translate', 'no text', { text: null }],
      ['translate', 'blank text', { text: ' \n' }],
      ['translate', 'a number as text', { text: 7 }],
      ['translate', 'both text and segments', { segments: ['Hi'] }],
      ['translate', 'no segments', { text: null, segments: [] }],
      [
        'translate',
        '301 segments',
        { text: null, segments: Array(301).fill('a') },
      ],
      ['translate', 'an unknown kind', { kind: 'other' }],
      ['translate', 'a glossary that is no array', { glossary: TERM }],
      ['translate', '1,001 terms', { glossary: Array(1001).fill(TERM) }],
      [
        'translate',
        'a term of 101 characters',
        { glossary: [{ ...TERM, targetTerm: 'b'.repeat(101) }] },
      ],
      ['translate', 'a long draftId', { draftId: 'a'.repeat(129) }],
      ['translate', 'a bad installationId', { installationId: 'a/b' }],
      ['commitPreview', 'a path as previewId', { previewId: 'a/b-c' }],
      ['writeTool', 'the tone mode without a tone', { mode: 'tone' }],
      ['writeTool', 'an unknown tone', { mode: 'tone', tone: 'other' }],
      ['speak', 'an object as text', { text: {} }],
      ['transcribe', 'audio that is not base64', { audioBase64: '%%%' }],
      ['transcribe', '6 MB of audio', { audioBase64: 'A'.repeat(8e6) }],
      ['transcribe', 'a video', { mimeType: 'video/mp4' }],
    ],
  },
  {
    reason: 'TEXT_TOO_LONG',
    cases: [
      ['translate', '5,001 characters', { text: 'a'.repeat(5001) }],
      ['translate', '10 MB of text', { text: 'a'.repeat(1e7) }],
      [
        'translate',
        'a long preview',
        { text: 'a'.repeat(1001), isPreview: true },
      ],
      [
        'translate',
        'long segments',
        { text: null, segments: Array(3).fill('a'.repeat(3334)) },
      ],
      ['writeTool', '5,001 characters', { inputText: 'a'.repeat(5001) }],
      ['speak', '1,001 characters', { text: 'a'.repeat(1001) }],
    ],
  },
  {
    reason: 'UNSUPPORTED_LANGUAGE',
    cases: [
      ['translate', 'auto as the target', { targetLang: 'auto' }],
      ['translate', 'an unknown source', { sourceLang: 'constructor' }],
      ['writeTool', 'an unknown language', { languageCode: 'xx' }],
    ],
  },
])('$reason', ({ reason, cases }) => {
  test.each(cases)('from %s for %s', async (functionName, _name, overrides) => {
    const response = callHandler(createCaller(), functionName, overrides);
    expect(await getErrorReason(response)).toBe(reason);
  });
});

test.each([
  ['translate', '5,000 code points', { text: `Hi${'😀'.repeat(4998)}` }],
  ['translate', 'a lone surrogate', { text: 'Hi \uD83D', canStoreText: true }],
  ['translate', 'a path as draftId', { draftId: '../a/b' }],
  ['transcribe', '4 MB of audio', { audioBase64: 'A'.repeat(5.5e6) }],
])('%s accepts %s', async (functionName, _name, overrides) => {
  const { quota } = await callHandler(createCaller(), functionName, overrides);
  expect(quota.translationsUsed).toBe(1);
});

test('getCapabilities tells a new guest the usage of their installation', async () => {
  const previousGuest = createCaller({ isGuest: true });
  await callHandler(previousGuest, 'translate');
  const { installationId } = previousGuest;

  const { quota } = await callHandler(
    createCaller({ isGuest: true, installationId }),
    'getCapabilities',
  );

  expect(quota.translationsUsed).toBe(1);
});

describe('200 users at once', () => {
  const PROFILES = [
    { isGuest: true, usedBefore: 0, expectedCount: 2 },
    { isGuest: false, usedBefore: 7, expectedCount: 9 },
    { isGuest: false, usedBefore: 20, expectedCount: 20 },
    { isGuest: false, isPro: true, usedBefore: 20, expectedCount: 22 },
  ];

  async function createUser(profile) {
    const caller = createCaller({ isGuest: profile.isGuest });
    await Promise.all([
      seedCounts(dependencies, caller.uid, {
        translationsUsed: profile.usedBefore,
      }),
      profile.isPro && seedProPlan(dependencies, caller.uid),
    ]);
    return { ...profile, caller };
  }

  test('each end with the exact quota totals', async () => {
    const users = await Promise.all(
      Array(50).fill(PROFILES).flat().map(createUser),
    );
    const results = await Promise.allSettled(
      users.flatMap(({ caller }) => [
        callHandler(caller, 'translate'),
        callHandler(caller, 'translate'),
        callHandler(caller, 'transcribe'),
        callHandler(caller, 'writeTool'),
      ]),
    );
    expect(countOutcomes(results)).toEqual({
      fulfilled: 650,
      QUOTA_EXCEEDED: 150,
    });
    expect(
      await Promise.all(
        users.map(({ caller }) => readCounts(dependencies, caller.uid)),
      ),
    ).toEqual(
      users.map(({ expectedCount }) => ({
        translationsUsed: expectedCount,
        writeToolsUsed: 1,
      })),
    );
  }, 180_000);
});
