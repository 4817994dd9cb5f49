import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { build, preview } from 'vite';

import { HOST } from '../../dev/stack/addresses.mjs';
import { ROOT_DIRECTORY } from '../../dev/stack/processes.mjs';

/** Bundles the preview's phone page and serves it on a free port. Resolves to `{url, stop}`. */
export async function servePreviewBuild({ mode = 'development' } = {}) {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'tolka-preview-'));
  const configuration = {
    configFile: path.join(ROOT_DIRECTORY, 'dev/preview/vite.config.mjs'),
    mode,
    logLevel: 'error',
    build: { outDir: outputDirectory, emptyOutDir: true },
    preview: { host: HOST, port: 0 },
  };
  await build(configuration);
  const server = await preview(configuration);
  return {
    url: `http://${HOST}:${server.httpServer.address().port}`,
    async stop() {
      await server.close();
      await rm(outputDirectory, { recursive: true });
    },
  };
}
