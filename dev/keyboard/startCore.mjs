import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { createInterface } from 'node:readline';

import { buildKotlin } from '../../keyboard/tools/buildKotlin.mjs';

/**
 * Runs the Kotlin tool's `viewer` command. `frames` emits each 'frame'; `sendMessage` resolves to
 * the frame that follows `message`.
 */
export async function startCore() {
  const classpath = await buildKotlin('tool');
  const child = spawn(
    'java',
    ['-cp', classpath, 'app.tolka.tool.MainKt', 'viewer'],
    { cwd: import.meta.dirname, stdio: ['pipe', 'pipe', 'inherit'] },
  );
  const frames = new EventEmitter();
  createInterface({ input: child.stdout }).on('line', line => {
    const frame = JSON.parse(line);
    frames.emit('frame', frame);
    frames.emit(`reply:${frame.id}`, frame);
  });

  async function sendMessage(message) {
    const id = randomUUID();
    child.stdin.write(`${JSON.stringify({ ...message, id })}\n`);
    const [frame] = await once(frames, `reply:${id}`);
    return frame;
  }

  return { frames, sendMessage, stop: () => child.stdin.end() };
}
