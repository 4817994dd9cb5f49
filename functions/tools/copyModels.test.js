import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { loadModelFiles } from '../src/engines/bergamot/modelFiles.js';
import { fetchRegistry } from '../src/engines/bergamot/modelRegistry.js';
import { createTemporaryDirectory } from '../testing/createTemporaryDirectory.js';
import { startLoopbackServer } from '../testing/startLoopbackServer.js';
import { startRegistry } from '../testing/startRegistry.js';
import { copyModels } from './copyModels.js';

const FILES = { model: Buffer.from('weights'), vocab: Buffer.from('pieces') };

async function prepareCopy() {
  const source = await startRegistry({ 'en-ja': FILES, 'en-es': FILES });
  const options = {
    registryUrl: source.registryUrl,
    outputDirectory: await createTemporaryDirectory(),
    languageCodes: ['ja'],
    onProgress: () => {},
  };
  return { source, options };
}

test('writes a self-contained registry of the requested languages', async () => {
  const { options } = await prepareCopy();
  await copyModels(options);
  const { url } = await startLoopbackServer(
    async ({ path }) =>
      new Response(await readFile(join(options.outputDirectory, path))),
  );
  const { baseUrl, entries } = await fetchRegistry(`${url}/models.json`);
  expect([...entries.keys()]).toEqual(['en-ja']);
  expect(baseUrl.origin).toBe(url);
  expect(await loadModelFiles(entries.get('en-ja'), { baseUrl })).toEqual({
    model: FILES.model,
    vocabs: [FILES.vocab],
  });
});

test('does not download a file again on a second run', async () => {
  const { source, options } = await prepareCopy();
  await copyModels(options);
  await copyModels(options);
  expect(source.countRequests('/en-ja/model.gz')).toBe(1);
});
