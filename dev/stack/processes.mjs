import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { accessSync, constants } from 'node:fs';
import { connect } from 'node:net';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

import { HOST } from './addresses.mjs';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');

const POLL_INTERVAL_MS = 200;

/** Returns the full path of the first of `names` that is on PATH, or undefined. */
export function findExecutable(...names) {
  const directories = process.env.PATH.split(path.delimiter);
  return names
    .flatMap(name => directories.map(directory => path.join(directory, name)))
    .find(isExecutable);
}

function isExecutable(filePath) {
  try {
    accessSync(filePath, constants.X_OK);
    return true;
  } catch {
    return false;
  }
}

export async function isPortOpen(port) {
  const socket = connect(port, HOST);
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

/**
 * Starts `command` and resolves, once its output matches `readyPattern`, to a function that
 * stops it. The child has its own process group, so Ctrl-C reaches it only through that function.
 */
export async function startProcess({
  command,
  args,
  env,
  readyPattern,
  onOutput,
}) {
  const child = spawn(command, args, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
    detached: true,
  });
  const exited = once(child, 'exit');
  const interrupt = () => child.kill('SIGINT');
  process.once('exit', interrupt);

  let startupOutput = '';
  let isReady = false;
  function handleOutput(chunk) {
    if (isReady) {
      onOutput?.(chunk.toString());
    } else {
      startupOutput += chunk;
      isReady = readyPattern.test(startupOutput);
    }
  }
  child.stdout.on('data', handleOutput);
  child.stderr.on('data', handleOutput);

  while (!isReady) {
    const exitStatus = child.exitCode ?? child.signalCode;
    if (exitStatus !== null) {
      throw new Error(
        `${command} exited with status ${exitStatus}:\n${startupOutput}`,
      );
    }
    await delay(POLL_INTERVAL_MS);
  }

  return async function stopProcess() {
    process.off('exit', interrupt);
    interrupt();
    await exited;
  };
}
