import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onTestFinished } from 'vitest';

import { createTestDependencies } from '../../../testing/createTestDependencies.js';

/**
 * Returns test dependencies on an emulator project of their own. The purge sweeps its whole
 * project, and in the emulator a query in a transaction locks its whole collection.
 */
export function createIsolatedDependencies() {
  const dependencies = createTestDependencies();
  const projectId = `demo-${randomUUID().slice(0, 18)}`;
  const app = initializeApp({ projectId }, projectId);
  onTestFinished(() => deleteApp(app));
  return { ...dependencies, firestore: getFirestore(app), auth: getAuth(app) };
}
