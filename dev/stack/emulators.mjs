import { mkdirSync } from 'node:fs';

import { PROJECT_ID } from './addresses.mjs';
import { findExecutable, startProcess } from './processes.mjs';

const PREREQUISITES = {
  firebase: 'the Firebase CLI (npm install --global firebase-tools)',
  java: 'Java 17 or later, which runs the Firestore emulator',
};

function assertPrerequisites() {
  const missing = Object.entries(PREREQUISITES)
    .filter(([command]) => !findExecutable(command))
    .map(([, description]) => description);
  if (missing.length > 0) {
    throw new Error(`Missing prerequisite: ${missing.join('; ')}.`);
  }
}

/**
 * Starts the Auth, Firestore and Functions emulators and resolves to a function that stops them.
 * With `dataDirectory`, data is kept between runs. `isOnline` lets the functions download models.
 */
export function startEmulators({
  dataDirectory,
  isOnline = false,
  onOutput,
} = {}) {
  assertPrerequisites();
  const args = [
    'emulators:start',
    '--config',
    'firebase.dev.json',
    '--project',
    PROJECT_ID,
    '--only',
    'auth,firestore,functions',
  ];
  if (dataDirectory) {
    mkdirSync(dataDirectory, { recursive: true });
    args.push('--import', dataDirectory, '--export-on-exit');
  }
  return startProcess({
    command: 'firebase',
    args,
    env: {
      METADATA_SERVER_DETECTION: 'none',
      NO_UPDATE_NOTIFIER: '1',
      FUNCTIONS_DISCOVERY_TIMEOUT: '60',
      TOLKA_DEV_ONLINE: isOnline ? '1' : '0',
      // In CI mode the CLI does not fetch its message of the day.
      CI: 'true',
    },
    readyPattern: /All emulators ready/,
    onOutput,
  });
}
