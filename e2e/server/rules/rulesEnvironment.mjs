import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, serverTimestamp, setDoc, setLogLevel } from 'firebase/firestore';
import { afterAll } from 'vitest';

import { HOST, PORTS } from '../../../dev/stack/addresses.mjs';

// The SDK logs every denied write, which most of these tests expect.
setLogLevel('silent');

const environment = await initializeTestEnvironment({
  projectId: 'demo-tolka-rules',
  firestore: {
    host: HOST,
    port: PORTS.firestore,
    rules: readFileSync('firestore.rules', 'utf8'),
  },
});
afterAll(() => environment.cleanup());

export const EMAIL = 'owner@example.com';

function connectAs(uid, provider, claims) {
  return environment
    .authenticatedContext(uid, {
      firebase: { sign_in_provider: provider },
      ...claims,
    })
    .firestore();
}

const CONNECTORS = {
  owner: uid =>
    connectAs(uid, 'password', { email: EMAIL, email_verified: true }),
  'unconfirmed owner': uid =>
    connectAs(uid, 'password', { email: EMAIL, email_verified: false }),
  'linked guest': uid =>
    connectAs(uid, 'anonymous', { email: EMAIL, email_verified: true }),
  guest: uid => connectAs(uid, 'anonymous'),
  'other user': () =>
    connectAs(randomUUID(), 'password', { email: EMAIL, email_verified: true }),
  'signed-out client': () => environment.unauthenticatedContext().firestore(),
};

/** Returns a new `uid`, and a Firestore client that has `role` in relation to it. */
export function connectClient(role = 'owner') {
  const uid = randomUUID();
  return { uid, firestore: CONNECTORS[role](uid) };
}

/** Writes as the server does, without rules. */
export function seedDocument(path, data) {
  return environment.withSecurityRulesDisabled(context =>
    setDoc(doc(context.firestore(), path), data),
  );
}

export function createRecordData(uid, fields) {
  return {
    version: 1,
    userId: uid,
    isDeleted: false,
    generation: 0,
    updatedAt: 1000,
    revisionId: 'revision-b',
    syncedAt: serverTimestamp(),
    ...fields,
  };
}

export const TOMBSTONE_FIELDS = { isDeleted: true, generation: 1 };

export const GLOSSARY_FIELDS = {
  sourceLang: 'en',
  targetLang: 'ja',
  sourceTerm: 'deck',
  targetTerm: 'スライド',
  note: null,
  enabled: true,
  createdAt: 1000,
};
