import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

// Noon, so that a test reaches the next quota day only when it means to.
const START_TIME_MS = Date.UTC(2027, 2, 1, 12);

/** Returns a clock that moves only through `advance(durationMs)`. */
function createTestClock() {
  let timeMs = START_TIME_MS;
  return {
    now: () => timeMs,
    advance(durationMs) {
      timeMs += durationMs;
    },
  };
}

/** Returns the dependencies of `createFunctions`, connected to the Auth and Firestore emulators. */
export function createTestDependencies(overrides = {}) {
  if (!process.env.FIRESTORE_EMULATOR_HOST) {
    throw new Error('FIRESTORE_EMULATOR_HOST is not set');
  }
  const app = getApps()[0] ?? initializeApp();
  return {
    firestore: getFirestore(app),
    auth: getAuth(app),
    clock: createTestClock(),
    hashKey: 'test-hash-key',
    ...overrides,
  };
}
