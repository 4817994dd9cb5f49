import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  where,
} from 'firebase/firestore';
import { describe, test } from 'vitest';

import {
  connectClient,
  createRecordData,
  GLOSSARY_FIELDS,
  seedDocument,
  TOMBSTONE_FIELDS,
} from './rulesEnvironment.mjs';

const TEXT_FIELDS = {
  sourceText: 'Where is the station?',
  resultText: '駅はどこですか？',
  romanization: null,
  missingTerms: '[]',
  createdAt: 1000,
};
const TURNS = 'conversationSessions/session/turns';
const FIELDS_BY_COLLECTION = {
  translations: {
    ...TEXT_FIELDS,
    kind: 'text',
    sourceLang: 'auto',
    detectedLang: 'en',
    targetLang: 'zh-Hant',
    favourite: false,
    blocks: null,
    imageUri: null,
    imageWidth: null,
    imageHeight: null,
  },
  glossaryEntries: GLOSSARY_FIELDS,
  conversationSessions: {
    langA: 'en',
    langB: 'es',
    startedAt: 1000,
    endedAt: null,
  },
  [TURNS]: { ...TEXT_FIELDS, sessionId: 'session', speaker: 'A' },
};
const EXCLUDED_ROLES = [
  'other user',
  'signed-out client',
  'guest',
  'unconfirmed owner',
];

/** Stores a record, and returns a function that writes its next revision with `changes`. */
async function setUpRecord(
  collectionPath,
  role,
  storedFields = FIELDS_BY_COLLECTION[collectionPath],
) {
  const { uid, firestore } = connectClient(role);
  const reference = doc(firestore, `users/${uid}/${collectionPath}/record`);
  await seedDocument(reference.path, createRecordData(uid, storedFields));
  const fields = { ...FIELDS_BY_COLLECTION[collectionPath], updatedAt: 2000 };
  const writeRevision = changes =>
    setDoc(reference, createRecordData(uid, { ...fields, ...changes }));
  return { uid, reference, writeRevision };
}

describe.each(Object.keys(FIELDS_BY_COLLECTION))('%s', collectionPath => {
  test('the owner can list', async () => {
    const { reference } = await setUpRecord(collectionPath);

    await assertSucceeds(getDocs(reference.parent));
  });

  test('the owner can update', async () => {
    const { writeRevision } = await setUpRecord(collectionPath);

    await assertSucceeds(writeRevision());
  });

  test.each(EXCLUDED_ROLES)('the %s can neither read nor write', async role => {
    const { reference, writeRevision } = await setUpRecord(
      collectionPath,
      role,
    );

    await assertFails(getDoc(reference));
    await assertFails(getDocs(reference.parent));
    await assertFails(writeRevision());
  });

  test('the owner cannot delete the document', async () => {
    const { reference } = await setUpRecord(collectionPath);

    await assertFails(deleteDoc(reference));
  });

  test('the owner can write a tombstone', async () => {
    const { uid, reference } = await setUpRecord(collectionPath);

    await assertSucceeds(
      setDoc(reference, createRecordData(uid, TOMBSTONE_FIELDS)),
    );
  });

  test('the owner cannot write once the account is being deleted', async () => {
    const { uid, writeRevision } = await setUpRecord(collectionPath);
    await seedDocument(`accountDeletions/${uid}`, {});

    await assertFails(writeRevision());
  });

  test.each([
    ['an unknown field', { plan: 'pro' }],
    ['the userId of another user', { userId: 'other' }],
    ['a syncedAt chosen by the client', { syncedAt: new Date(0) }],
    ['an unknown version', { version: 2 }],
    ['an older revision', { updatedAt: 999 }],
    ['a tombstone that keeps its content', TOMBSTONE_FIELDS],
  ])('%s is refused', async (_description, changes) => {
    const { writeRevision } = await setUpRecord(collectionPath);

    await assertFails(writeRevision(changes));
  });
});

test.each(['translations', 'conversationSessions', TURNS])(
  'the owner can create in %s',
  async collectionPath => {
    const { uid, firestore } = connectClient();
    const data = createRecordData(uid, FIELDS_BY_COLLECTION[collectionPath]);

    await assertSucceeds(
      setDoc(doc(firestore, `users/${uid}/${collectionPath}/record`), data),
    );
  },
);

test.each([
  ['translations', 'kind', 'video'],
  ['translations', 'targetLang', 'not a language'],
  ['translations', 'sourceText', 'a'.repeat(25_001)],
  ['translations', 'blocks', []],
  ['translations', 'favourite', 'yes'],
  ['glossaryEntries', 'sourceTerm', ''],
  ['glossaryEntries', 'targetTerm', 'a'.repeat(201)],
  ['glossaryEntries', 'note', 'a'.repeat(1001)],
  ['conversationSessions', 'endedAt', 'later'],
  [TURNS, 'speaker', 'C'],
  [TURNS, 'sessionId', 'other-session'],
])('%s refuses an invalid %s', async (collectionPath, fieldName, value) => {
  const { writeRevision } = await setUpRecord(collectionPath);

  await assertFails(writeRevision({ [fieldName]: value }));
});

test('a term of 100 supplementary code points is accepted', async () => {
  const { writeRevision } = await setUpRecord('glossaryEntries');

  await assertSucceeds(writeRevision({ sourceTerm: '𠮷'.repeat(100) }));
});

test('a tombstone yields to a later generation but not to a later edit', async () => {
  const { writeRevision } = await setUpRecord(
    'translations',
    'owner',
    TOMBSTONE_FIELDS,
  );

  await assertFails(writeRevision({ generation: 0 }));
  await assertFails(writeRevision({ generation: 1 }));
  await assertSucceeds(writeRevision({ generation: 2 }));
});

describe('the query across all turns', () => {
  function queryTurns({ uid, firestore }) {
    return getDocs(
      query(collectionGroup(firestore, 'turns'), where('userId', '==', uid)),
    );
  }

  test('is allowed for the owner', () =>
    assertSucceeds(queryTurns(connectClient())));

  test.each(EXCLUDED_ROLES)('is refused for the %s', role =>
    assertFails(queryTurns(connectClient(role))),
  );

  test('is refused without a userId filter', () =>
    assertFails(getDocs(collectionGroup(connectClient().firestore, 'turns'))));
});

test('nobody can list users', () =>
  assertFails(getDocs(collection(connectClient().firestore, 'users'))));
