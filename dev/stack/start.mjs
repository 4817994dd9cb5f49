import path from 'node:path';
import { parseArgs } from 'node:util';

import { createServer } from 'vite';

import { seedTestLogins, TEST_LOGINS, TEST_PASSWORD } from '../testLogins.mjs';
import { getUrl, HOST, PORTS } from './addresses.mjs';
import { startEmulators } from './emulators.mjs';
import { startMailServer } from './mailServer.mjs';
import { isPortOpen, ROOT_DIRECTORY, startProcess } from './processes.mjs';

const { values: flags } = parseArgs({
  options: { offline: { type: 'boolean', default: false } },
});

async function assertPortsAreFree() {
  for (const [name, port] of Object.entries(PORTS)) {
    if (await isPortOpen(port)) {
      throw new Error(
        `Port ${port} (${name}) is in use. Is npm run dev already running?`,
      );
    }
  }
}

async function startPreview() {
  const server = await createServer({
    configFile: path.join(ROOT_DIRECTORY, 'dev/preview/vite.config.mjs'),
    logLevel: 'warn',
  });
  await server.listen();
  return () => server.close();
}

function startMetro() {
  return startProcess({
    command: path.join(ROOT_DIRECTORY, 'node_modules/.bin/react-native'),
    args: [
      'start',
      '--no-interactive',
      '--host',
      HOST,
      '--port',
      String(PORTS.metro),
    ],
    // With RNDT_DEV, Metro does not download the React Native DevTools app and debugs in a browser.
    env: flags.offline ? { RNDT_DEV: '1' } : {},
    readyPattern: /Dev server ready|Welcome to Metro/,
    onOutput: text => process.stdout.write(text),
  });
}

function printEmulatorProblems(text) {
  if (/⚠|Error|severity/.test(text) && !text.includes('"severity":"DEBUG"')) {
    process.stdout.write(text);
  }
}

async function startStack() {
  await assertPortsAreFree();
  console.log('Starting the emulators, Metro and the preview…');
  const stopFunctions = await Promise.all([
    startEmulators({
      dataDirectory: path.join(ROOT_DIRECTORY, '.cache/emulator-data'),
      isOnline: !flags.offline,
      onOutput: printEmulatorProblems,
    }),
    startMailServer(),
    startMetro(),
    startPreview(),
  ]);
  await seedTestLogins();
  console.log(`
Tolka is running${flags.offline ? ' offline, on the fake translator' : ''}. Ctrl-C stops it.

  Preview    ${getUrl('preview')}
  Metro      ${getUrl('metro')}   (npm run android, npm run ios)
  Auth       ${getUrl('auth')}
  Firestore  ${getUrl('firestore')}
  Functions  ${getUrl('functions')}
  Mail inbox ${getUrl('inbox')}/messages

Test logins (password ${TEST_PASSWORD}): ${TEST_LOGINS.map(login => login.email).join(', ')}
`);
  return stopFunctions;
}

const stackPromise = startStack().catch(error => {
  console.error(error.message);
  process.exit(1);
});

let isStopping = false;
async function stopStack() {
  if (!isStopping) {
    isStopping = true;
    console.log('\nStopping and saving the emulators’ data…');
    await Promise.all((await stackPromise).map(stop => stop()));
    process.exit(0);
  }
}
process
  .on('SIGINT', stopStack)
  .on('SIGTERM', stopStack)
  .on('SIGHUP', stopStack);
