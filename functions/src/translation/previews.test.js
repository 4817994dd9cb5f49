import { expect, test } from 'vitest';

import { seedCounts, seedProPlan } from '../../testing/accountState.js';
import { getErrorReason } from '../../testing/callers.js';
import { runConcurrently } from '../../testing/concurrency.js';
import { createTranslationClient } from '../../testing/createTranslationClient.js';
import { getUserReference } from '../users/getUserReference.js';

const PREVIEW = { isPreview: true, kind: 'keyboard' };

test('a preview uses no quota and stores nothing but its count', async () => {
  const client = createTranslationClient();
  const { quota } = await client.translate('good morning', PREVIEW);
  const collections = await getUserReference(
    client.dependencies.firestore,
    client.uid,
  ).listCollections();
  expect(quota.translationsUsed).toBe(0);
  expect(collections.map(({ id }) => id)).toEqual(['quotas']);
});

test('concurrent commits of one preview count once', async () => {
  const client = createTranslationClient();
  const { previewId } = await client.translate('good morning', PREVIEW);
  await runConcurrently(5, () => client.call('commitPreview', { previewId }));
  expect(await client.readTranslationsUsed()).toBe(1);
});

test('a commit that is retried two days later counts nothing', async () => {
  const client = createTranslationClient();
  const { previewId } = await client.translate('good morning', PREVIEW);
  await client.call('commitPreview', { previewId });
  client.dependencies.clock.advance(48 * 60 * 60 * 1000);
  const { quota } = await client.call('commitPreview', { previewId });
  expect(quota.translationsUsed).toBe(0);
});

test('inserting a translation that was already counted is free', async () => {
  const client = createTranslationClient();
  await client.translate('good morning');
  const { previewId } = await client.translate('good morning', PREVIEW);
  const { quota } = await client.call('commitPreview', { previewId });
  expect(quota.translationsUsed).toBe(1);
});

test('a commit at the limit succeeds without passing it', async () => {
  const client = createTranslationClient();
  const { previewId } = await client.translate('good morning', PREVIEW);
  await seedCounts(client.dependencies, client.uid, { translationsUsed: 20 });
  const { quota } = await client.call('commitPreview', { previewId });
  expect(quota.translationsUsed).toBe(20);
});

test.each([{ translationsUsed: 20 }, { previewsUsed: 500 }])(
  'a free user with %o gets no preview',
  async counts => {
    const client = createTranslationClient();
    await seedCounts(client.dependencies, client.uid, counts);
    expect(await getErrorReason(client.translate('hi', PREVIEW))).toBe(
      'QUOTA_EXCEEDED',
    );
  },
);

test('a Pro user has no daily preview limit', async () => {
  const client = createTranslationClient();
  await seedProPlan(client.dependencies, client.uid);
  await seedCounts(client.dependencies, client.uid, { previewsUsed: 500 });
  expect((await client.translate('hi', PREVIEW)).resultText).toBe('es: hi');
});
