import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { vi } from 'vitest';

import { generateLlamaModel } from './models/generateLlamaModel.js';

const EXECUTABLE = process.env.LLAMA_SERVER_PATH ?? 'llama-server';
const START_TIMEOUT_MS = 120_000;

export function isLlamaServerInstalled() {
  return !spawnSync(EXECUTABLE, ['--version']).error;
}

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Runs llama.cpp's server on loopback with a generated model. Resolves to `{url, stop}`. */
export async function startLlamaServer({ token, contextSize }) {
  const directory = await mkdtemp(join(tmpdir(), 'tolka-llama-'));
  const modelPath = join(directory, 'model.gguf');
  await writeFile(modelPath, generateLlamaModel());
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(
    EXECUTABLE,
    [
      ...['--model', modelPath, '--chat-template', 'chatml'],
      ...['--host', '127.0.0.1', '--port', port, '--api-key', token],
      ...['--ctx-size', contextSize, '--parallel', 1, '--threads', 1],
      ...['--offline', '--no-webui'],
    ],
    { stdio: 'ignore' },
  );
  async function stop() {
    child.kill();
    await rm(directory, { recursive: true });
  }
  try {
    await once(child, 'spawn');
    await vi.waitUntil(
      () =>
        fetch(`${url}/health`).then(
          response => response.ok,
          () => false,
        ),
      { timeout: START_TIMEOUT_MS, interval: 100 },
    );
  } catch (error) {
    await stop();
    throw error;
  }
  return { url, stop };
}
