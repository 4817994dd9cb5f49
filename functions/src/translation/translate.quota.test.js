import { CACHE_LIFETIME_MS, DRAFT_LIFETIME_MS } from '@tolka/common';
import { describe, expect, test } from 'vitest';

import {
  seedAccountDeletion,
  seedCounts,
  seedProPlan,
} from '../../testing/accountState.js';
import {
  createCaller,
  getErrorDetails,
  getErrorReason,
} from '../../testing/callers.js';
import { countOutcomes, runConcurrently } from '../../testing/concurrency.js';
import { createTranslationClient } from '../../testing/createTranslationClient.js';
import { UNCOUNTED_RATE_LIMIT } from '../quota/meteredRequest.js';
import { getRateLimitReference } from '../quota/rateLimit.js';
import { getUserReference } from '../users/getUserReference.js';

const DAY_MS = 24 * 60 * 60 * 1000;

async function createClientWithUsage(translationsUsed, options) {
  const client = createTranslationClient(options);
  await seedCounts(client.dependencies, client.uid, { translationsUsed });
  return client;
}

async function readCacheEntries({ dependencies, uid }) {
  const { docs } = await getUserReference(dependencies.firestore, uid)
    .collection('cacheEntries')
    .get();
  return docs.map(snapshot => snapshot.data());
}

describe('daily limit', () => {
  test('refuses the 21st translation before the engine runs, and reports the quota', async () => {
    const client = await createClientWithUsage(20);
    expect(await getErrorDetails(client.translate('Hello'))).toMatchObject({
      reason: 'QUOTA_EXCEEDED',
      quota: { translationsUsed: 20, writeToolsUsed: 0 },
    });
    expect(client.translator.requests).toEqual([]);
  });

  test('starts again on the next UTC day', async () => {
    const client = await createClientWithUsage(20);
    client.dependencies.clock.advance(DAY_MS);
    const { quota } = await client.translate('Hello');
    expect(quota.translationsUsed).toBe(1);
  });

  test('does not apply to Pro', async () => {
    const client = await createClientWithUsage(20);
    await seedProPlan(client.dependencies, client.uid);
    const { quota } = await client.translate('Hello');
    expect(quota.translationsUsed).toBe(21);
  });

  test('applies again once Pro has lapsed', async () => {
    const client = createTranslationClient();
    await seedProPlan(client.dependencies, client.uid);
    client.dependencies.clock.advance(31 * DAY_MS);
    await seedCounts(client.dependencies, client.uid, { translationsUsed: 20 });
    expect(await getErrorReason(client.translate('Hi'))).toBe('QUOTA_EXCEEDED');
  });

  test('admits exactly 20 of 30 concurrent requests', async () => {
    const client = createTranslationClient();
    const results = await runConcurrently(30, index =>
      client.translate(`Sentence ${index}`),
    );
    expect(countOutcomes(results)).toEqual({
      fulfilled: 20,
      QUOTA_EXCEEDED: 10,
    });
    expect(await client.readTranslationsUsed()).toBe(20);
  });

  test('follows the installation to a new guest', async () => {
    const caller = createCaller({ isGuest: true });
    await createTranslationClient({ caller }).translate('Hello');
    const { installationId } = caller;
    const newGuest = createTranslationClient({
      caller: createCaller({ isGuest: true, installationId }),
    });
    const { quota } = await newGuest.translate('Goodbye');
    expect(quota.translationsUsed).toBe(2);
  });

  test('does not count a text without words', async () => {
    const client = createTranslationClient();
    expect(await client.translate('https://example.com/a')).toMatchObject({
      resultText: 'https://example.com/a',
      quota: { translationsUsed: 0 },
    });
  });

  test('does not count a translation that times out', async () => {
    const client = createTranslationClient({
      translator: { translate: () => new Promise(() => {}) },
      timeoutMs: 20,
    });
    expect(await getErrorReason(client.translate('Hello'))).toBe('TIMEOUT');
    expect(await client.readTranslationsUsed()).toBe(0);
  });
});

describe('cache', () => {
  test('serves a repeat at the limit without the engine', async () => {
    const client = await createClientWithUsage(19);
    const first = await client.translate('Hello');
    expect(await client.translate('Hello')).toEqual(first);
    expect(client.translator.requests).toHaveLength(1);
  });

  test('counts concurrent identical requests once', async () => {
    const client = createTranslationClient();
    const results = await runConcurrently(10, () => client.translate('Hello'));
    expect(countOutcomes(results)).toEqual({ fulfilled: 10 });
    expect(await client.readTranslationsUsed()).toBe(1);
  });

  test('counts a repeat after 24 hours', async () => {
    const client = createTranslationClient();
    await client.translate('Hello');
    client.dependencies.clock.advance(CACHE_LIFETIME_MS);
    await client.translate('Hello');
    expect(await client.readTranslationsUsed()).toBe(1);
  });

  test('stores no text unless canStoreText, and a repeat is still free', async () => {
    const client = createTranslationClient();
    await client.translate('Secret plans', { canStoreText: undefined });
    const { quota } = await client.translate('Secret plans', {
      canStoreText: false,
    });
    expect(quota.translationsUsed).toBe(1);
    expect(await readCacheEntries(client)).toMatchObject([{ result: null }]);
  });

  test('clearCache erases the text, and a repeat is still free', async () => {
    const client = createTranslationClient();
    await client.translate('Secret plans');
    await client.call('clearCache');
    expect(await readCacheEntries(client)).toMatchObject([{ result: null }]);
    const { quota } = await client.translate('Secret plans');
    expect(quota.translationsUsed).toBe(1);
  });

  test.each([
    ['is keyed by a term that is in the text', 'deck', 2],
    ['is not keyed by a term that is not in the text', 'boat', 1],
  ])('%s', async (_name, sourceTerm, expectedCount) => {
    const client = createTranslationClient();
    await client.translate('The deck');
    await client.translate('The deck', {
      glossary: [{ sourceLang: 'en', sourceTerm, targetTerm: 'deck' }],
    });
    expect(await client.readTranslationsUsed()).toBe(expectedCount);
  });
});

describe('draft', () => {
  const draft = { draftId: 'draft-1' };

  test('counts the pauses in one sentence once, and finishes the 20th', async () => {
    const client = await createClientWithUsage(19);
    await client.translate('Where', draft);
    await client.translate('Where is', draft);
    const { quota } = await client.translate('Where is the bank?', draft);
    expect(quota.translationsUsed).toBe(20);
  });

  test('counts again for another language pair', async () => {
    const client = createTranslationClient();
    await client.translate('Where', draft);
    await client.translate('Where', { ...draft, targetLang: 'fr' });
    expect(await client.readTranslationsUsed()).toBe(2);
  });

  test('counts again after 2 minutes', async () => {
    const client = createTranslationClient();
    await client.translate('Where', draft);
    client.dependencies.clock.advance(DRAFT_LIFETIME_MS);
    const { quota } = await client.translate('Where is', draft);
    expect(quota.translationsUsed).toBe(2);
  });

  test.each([
    [20, 1],
    [21, 2],
  ])('counts %i concurrent requests as %i', async (count, expectedCount) => {
    const client = createTranslationClient();
    await runConcurrently(count, index =>
      client.translate(`Sentence ${index}`, draft),
    );
    expect(await client.readTranslationsUsed()).toBe(expectedCount);
  });
});

describe('uncounted requests', () => {
  test('failures end in RATE_LIMITED', async () => {
    const client = createTranslationClient({
      translator: { translate: async () => [''] },
    });
    const { name, limit } = UNCOUNTED_RATE_LIMIT;
    await getErrorReason(client.translate('Hello'));
    await getRateLimitReference(client.dependencies, name, client.uid).update({
      requestCount: limit - 1,
    });
    expect(await getErrorReason(client.translate('Hello'))).toBe('REFUSED');
    expect(await getErrorReason(client.translate('Hi'))).toBe('RATE_LIMITED');
  });
});

describe('deleted account', () => {
  test('is refused', async () => {
    const client = createTranslationClient();
    await seedAccountDeletion(client.dependencies, client.uid);
    expect(await getErrorReason(client.translate('Hi'))).toBe(
      'ACCOUNT_DELETED',
    );
  });

  test('gets no new data when the deletion starts during a translation', async () => {
    const client = createTranslationClient({
      translator: {
        async translate() {
          await seedAccountDeletion(client.dependencies, client.uid);
          return ['Hola'];
        },
      },
    });
    expect(await getErrorReason(client.translate('Hi'))).toBe(
      'ACCOUNT_DELETED',
    );
    expect(await readCacheEntries(client)).toEqual([]);
  });
});
