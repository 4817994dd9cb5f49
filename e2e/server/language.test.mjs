// The language functions over HTTP, on the Functions emulator with the dev fakes.
import { randomUUID } from 'node:crypto';

import { getDayKey, getQuotaResetTime } from '@tolka/common';
import { expect, test } from 'vitest';

import { getQuotaReference } from '../../functions/src/quota/usage.js';
import {
  getErrorDetails,
  getErrorReason,
} from '../../functions/testing/callers.js';
import { createTestDependencies } from '../../functions/testing/createTestDependencies.js';
import { callFunction, signInGuest, signInUser } from './support/sessions.mjs';

const STATION_REQUEST = {
  text: 'Where is the station?',
  sourceLang: 'en',
  targetLang: 'ja',
  kind: 'text',
};

/** The emulator has the real clock, so the next day is seeded too in case midnight passes. */
function exhaustQuota(uid) {
  const { firestore } = createTestDependencies();
  return Promise.all(
    [Date.now(), getQuotaResetTime(Date.now())].map(timeMs =>
      getQuotaReference(firestore, uid, getDayKey(timeMs)).set({
        translationsUsed: 20,
      }),
    ),
  );
}

test('acceptance check 1: a guest’s first translation is Japanese and counts as 1', async () => {
  const session = await signInGuest();
  expect(await callFunction(session, 'translate', STATION_REQUEST)).toEqual({
    resultText: '駅はどこですか？',
    romanization: 'Eki wa doko desu ka?',
    detectedLang: null,
    missingTerms: [],
    quota: { day: expect.any(String), translationsUsed: 1, writeToolsUsed: 0 },
  });
});

test('acceptance check 2: the server also refuses a 21st translation', async () => {
  const session = await signInUser();
  await exhaustQuota(session.uid);
  expect(
    await getErrorDetails(callFunction(session, 'translate', STATION_REQUEST)),
  ).toMatchObject({
    reason: 'QUOTA_EXCEEDED',
    quota: { translationsUsed: 20 },
  });
});

test('acceptance check 3: the output contains the required glossary term', async () => {
  const { resultText } = await callFunction(await signInGuest(), 'translate', {
    ...STATION_REQUEST,
    text: 'Send me the deck.',
    glossary: [
      { sourceLang: 'en', sourceTerm: 'deck', targetTerm: 'スライド' },
    ],
  });
  expect(resultText).toBe('スライドを送ってください。');
});

test('acceptance check 9: the formal tone gives a rewritten text', async () => {
  const { outputs } = await callFunction(await signInGuest(), 'writeTool', {
    mode: 'tone',
    tone: 'formal',
    inputText: 'Can you send the report by Friday? Thanks!',
    languageCode: 'en',
  });
  expect(outputs).toEqual([
    'Could you please send the report by Friday? Thank you in advance.',
  ]);
});

test('getCapabilities lists what the engines serve', async () => {
  expect(await callFunction(await signInGuest(), 'getCapabilities')).toEqual({
    engineName: 'Sample phrases',
    languages: expect.arrayContaining(['en', 'zh-Hant']),
    voices: expect.arrayContaining([
      expect.objectContaining({ id: 'sample-low' }),
    ]),
    transcriptionLanguages: expect.arrayContaining(['vi']),
    quota: expect.objectContaining({ translationsUsed: 0 }),
  });
});

test.each([
  'translate',
  'commitPreview',
  'getCapabilities',
  'clearCache',
  'writeTool',
  'speak',
  'transcribe',
])('%s rejects a call without an ID token', async functionName => {
  const session = { installationId: randomUUID() };
  expect(await getErrorReason(callFunction(session, functionName))).toBe(
    'UNAUTHENTICATED',
  );
});
