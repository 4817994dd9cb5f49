import { EMULATOR_ENVIRONMENT, PORTS } from './addresses.mjs';
import { startEmulators } from './emulators.mjs';
import { startMailServer } from './mailServer.mjs';
import { isPortOpen } from './processes.mjs';

/**
 * Starts the offline emulators and the mail server unless they are running already, and points
 * this process's Admin SDK at them. Resolves to a function that stops what this call started.
 */
export async function ensureEmulators() {
  Object.assign(process.env, EMULATOR_ENVIRONMENT);
  const stopFunctions = [];
  if (!(await isPortOpen(PORTS.functions))) {
    stopFunctions.push(await startEmulators());
  }
  if (!(await isPortOpen(PORTS.smtp))) {
    stopFunctions.push(await startMailServer());
  }
  return async function stopEmulators() {
    await Promise.all(stopFunctions.map(stop => stop()));
  };
}
