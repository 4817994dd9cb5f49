import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  FREE_GLOSSARY_ENTRY_COUNT as LIMIT,
  RENEWAL_LEEWAY_MS,
} from '@tolka/common';
import { deleteDoc, doc, getDoc, writeBatch } from 'firebase/firestore';
import { test } from 'vitest';

import {
  connectClient,
  createRecordData,
  GLOSSARY_FIELDS,
  seedDocument,
  TOMBSTONE_FIELDS,
} from './rulesEnvironment.mjs';

const ENTRY = { ...GLOSSARY_FIELDS, updatedAt: 2000 };
const DAY_MS = 24 * 60 * 60 * 1000;

/** The glossary holds the entry `live` and the tombstone `deleted`; its counter is `entryCount`. */
async function setUpGlossary(entryCount, role) {
  const { uid, firestore } = connectClient(role);
  const counter = doc(firestore, `users/${uid}/counters/glossary`);
  const getEntryPath = id => `users/${uid}/glossaryEntries/${id}`;
  await Promise.all([
    seedDocument(counter.path, {
      version: 1,
      entryCount,
      changedIds: ['previous'],
    }),
    seedDocument(getEntryPath('live'), createRecordData(uid, GLOSSARY_FIELDS)),
    seedDocument(
      getEntryPath('deleted'),
      createRecordData(uid, TOMBSTONE_FIELDS),
    ),
  ]);

  function commitEntries(fieldsById, counterFields) {
    const batch = writeBatch(firestore);
    for (const [id, fields] of Object.entries(fieldsById)) {
      batch.set(
        doc(firestore, getEntryPath(id)),
        createRecordData(uid, fields),
      );
    }
    if (counterFields) {
      batch.set(counter, {
        version: 1,
        changedIds: Object.keys(fieldsById),
        ...counterFields,
      });
    }
    return batch.commit();
  }

  function seedProPlan(remainingMs) {
    return seedDocument(`users/${uid}`, {
      plan: 'pro',
      planRenewsAt: new Date(Date.now() + remainingMs),
    });
  }

  return { uid, counter, commitEntries, seedProPlan };
}

test('a free user can add the 50th entry', async () => {
  const { commitEntries } = await setUpGlossary(LIMIT - 1);

  await assertSucceeds(commitEntries({ added: ENTRY }, { entryCount: LIMIT }));
});

test('a free user cannot add the 51st entry', async () => {
  const { commitEntries } = await setUpGlossary(LIMIT);

  await assertFails(commitEntries({ added: ENTRY }, { entryCount: LIMIT + 1 }));
});

test('a Pro user can add 50 entries above the limit in one commit', async () => {
  const { commitEntries, seedProPlan } = await setUpGlossary(LIMIT);
  await seedProPlan(DAY_MS);
  const entries = Array.from({ length: 50 }, (_, index) => [
    `added-${index}`,
    ENTRY,
  ]);

  await assertSucceeds(
    commitEntries(Object.fromEntries(entries), { entryCount: LIMIT + 50 }),
  );
});

test('a Pro user can add above the limit while a renewal is being reported', async () => {
  const { commitEntries, seedProPlan } = await setUpGlossary(LIMIT);
  await seedProPlan(-0.9 * RENEWAL_LEEWAY_MS);

  await assertSucceeds(
    commitEntries({ added: ENTRY }, { entryCount: LIMIT + 1 }),
  );
});

test('a user whose paid period has ended cannot add above the limit', async () => {
  const { commitEntries, seedProPlan } = await setUpGlossary(LIMIT);
  await seedProPlan(-RENEWAL_LEEWAY_MS);

  await assertFails(commitEntries({ added: ENTRY }, { entryCount: LIMIT + 1 }));
});

test('a free user above the limit can edit', async () => {
  const { commitEntries } = await setUpGlossary(70);

  await assertSucceeds(commitEntries({ live: { ...ENTRY, enabled: false } }));
});

test('a free user above the limit can delete', async () => {
  const { commitEntries } = await setUpGlossary(70);

  await assertSucceeds(
    commitEntries({ live: TOMBSTONE_FIELDS }, { entryCount: 69 }),
  );
});

test.each([
  ['an entry without the counter', { added: ENTRY }, undefined],
  [
    'an entry named by an earlier counter change',
    { previous: ENTRY },
    undefined,
  ],
  [
    'a restored entry without the counter',
    { deleted: { ...ENTRY, generation: 2 } },
    undefined,
  ],
  ['an entry with an unchanged count', { added: ENTRY }, { entryCount: 10 }],
  [
    'two entries counted as one',
    { first: ENTRY, second: ENTRY },
    { entryCount: 11 },
  ],
  [
    'an entry that the counter does not name',
    { first: ENTRY, second: ENTRY },
    { entryCount: 11, changedIds: ['first'] },
  ],
  ['resetting the counter', {}, { entryCount: 0 }],
  [
    'a decrement without a deletion',
    {},
    { entryCount: 9, changedIds: ['live'] },
  ],
  [
    'a decrement for an earlier deletion',
    {},
    { entryCount: 9, changedIds: ['deleted'] },
  ],
  [
    'a decrement for an entry that never existed',
    { added: TOMBSTONE_FIELDS },
    { entryCount: 9 },
  ],
  [
    'a decrement of two for one deletion',
    { live: TOMBSTONE_FIELDS },
    { entryCount: 8 },
  ],
])('%s is refused', async (_description, fieldsById, counterFields) => {
  const { commitEntries } = await setUpGlossary(10);

  await assertFails(commitEntries(fieldsById, counterFields));
});

test('the owner cannot delete the counter', async () => {
  const { counter } = await setUpGlossary(LIMIT);

  await assertFails(deleteDoc(counter));
});

test('the owner cannot write the counter once the account is being deleted', async () => {
  const { uid, commitEntries } = await setUpGlossary(10);
  await seedDocument(`accountDeletions/${uid}`, {});

  await assertFails(commitEntries({}, { entryCount: 10 }));
});

test.each(['other user', 'signed-out client', 'guest'])(
  'the %s can neither read nor write the counter',
  async role => {
    const { counter, commitEntries } = await setUpGlossary(10, role);

    await assertFails(getDoc(counter));
    await assertFails(commitEntries({}, { entryCount: 10 }));
  },
);

test('a guest who was linked to a confirmed address can add an entry', async () => {
  const { commitEntries } = await setUpGlossary(1, 'linked guest');

  await assertSucceeds(commitEntries({ added: ENTRY }, { entryCount: 2 }));
});
