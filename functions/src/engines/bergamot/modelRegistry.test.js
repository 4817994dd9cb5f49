import { expect, test } from 'vitest';

import { startLoopbackServer } from '../../../testing/startLoopbackServer.js';
import { fetchRegistry, listRegistryLanguages } from './modelRegistry.js';

function createEntry(releaseStatus, path = 'model.gz') {
  const model = { path, uncompressedSize: 1, uncompressedHash: '00' };
  return { releaseStatus, files: { model, vocab: { path: 'vocab.gz' } } };
}

async function fetchModels(models, baseUrl) {
  const { url } = await startLoopbackServer(() =>
    Response.json({ baseUrl, models }),
  );
  return fetchRegistry(`${url}/db/models.json`);
}

test('selects the general release over other entries', async () => {
  const { entries } = await fetchModels({
    'en-ja': ['Nightly', null, 'Release Android', 'Release'].map(status =>
      createEntry(status),
    ),
  });
  expect(entries.get('en-ja').releaseStatus).toBe('Release');
});

test.each([
  ['an unreleased model', createEntry('Nightly')],
  ['a path outside the cache', createEntry('Release', '../model.gz')],
  ['an absolute path', createEntry('Release', '/model.gz')],
])('ignores %s', async (_name, entry) => {
  expect((await fetchModels({ 'en-ja': [entry] })).entries.size).toBe(0);
});

test('maps the registry’s Chinese codes', async () => {
  const entries = [createEntry('Release')];
  const registry = await fetchModels({
    'en-zh_hant': entries,
    'zh_hant-en': entries,
  });
  expect(listRegistryLanguages(registry)).toEqual(['en', 'zh-Hant']);
});

test('keeps the last path segment of baseUrl', async () => {
  const { baseUrl } = await fetchModels({}, 'https://example.com/bucket');
  expect(baseUrl.href).toBe('https://example.com/bucket/');
});
