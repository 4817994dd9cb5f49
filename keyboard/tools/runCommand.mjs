import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Runs `command` with inherited stdio. Rejects if it is not on PATH or does not exit with 0. */
export async function runCommand(command, args, options = {}) {
  const child = spawn(command, args, { stdio: 'inherit', ...options });
  const [exitCode] = await once(child, 'exit').catch(error => {
    throw new Error(`${command} could not be started; is it on PATH?`, {
      cause: error,
    });
  });
  if (exitCode !== 0) {
    throw new Error(`${command} exited with code ${exitCode}`);
  }
}
