import { readFileSync } from 'node:fs';

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { describe, expect, test } from 'vitest';

import { EXPIRING_COLLECTIONS } from '../../../functions/src/deletion/purgeExpiredDocuments.js';
import { connectClient, EMAIL, seedDocument } from './rulesEnvironment.mjs';

const PROFILE = {
  version: 1,
  email: EMAIL,
  nativeLang: 'en',
  createdAt: new Date(0),
};
const PLAN = { plan: 'free', planRenewsAt: null };
const OWNER_READABLE_PATHS = [
  'users/UID',
  'users/UID/quotas/2027-01-01',
  'subscriptions/UID',
];
const PRIVATE_PATHS = [
  'users/UID/cacheEntries/key',
  'users/UID/drafts/key',
  'users/UID/committedPreviews/key',
  'accountDeletions/UID',
  'installationQuotas/UID',
  'loginCodes/UID',
  'purchases/UID',
  'rateLimits/UID',
];

function getReference(pathTemplate, role) {
  const { uid, firestore } = connectClient(role);
  return doc(firestore, pathTemplate.replace('UID', uid));
}

describe('the user document', () => {
  test('can be created by its owner', () =>
    assertSucceeds(setDoc(getReference('users/UID'), PROFILE)));

  test('can be created by a guest, without an address', () =>
    assertSucceeds(
      setDoc(getReference('users/UID', 'guest'), { ...PROFILE, email: null }),
    ));

  test.each(['other user', 'signed-out client'])(
    'cannot be written by the %s',
    role => assertFails(setDoc(getReference('users/UID', role), PROFILE)),
  );

  test('accepts a profile beside the plan that the server wrote', async () => {
    const reference = getReference('users/UID');
    await seedDocument(reference.path, PLAN);

    await assertSucceeds(setDoc(reference, PROFILE, { merge: true }));
  });

  test.each([
    ['plan', 'pro'],
    ['planRenewsAt', new Date('2100-01-01')],
    ['role', 'admin'],
    ['email', 'other@example.com'],
    ['nativeLang', 7],
  ])('refuses this %s on creation and on update', async (fieldName, value) => {
    const reference = getReference('users/UID');

    await assertFails(setDoc(reference, { ...PROFILE, [fieldName]: value }));
    await seedDocument(reference.path, { ...PROFILE, ...PLAN });
    await assertFails(updateDoc(reference, { [fieldName]: value }));
  });

  test.each(Object.keys(PLAN))(
    'keeps its %s when the owner removes it',
    async fieldName => {
      const reference = getReference('users/UID');
      await seedDocument(reference.path, { ...PROFILE, ...PLAN });

      await assertFails(updateDoc(reference, { [fieldName]: deleteField() }));
    },
  );

  test('cannot be recreated once the account is being deleted', async () => {
    const reference = getReference('users/UID');
    await seedDocument(`accountDeletions/${reference.id}`, {});

    await assertFails(setDoc(reference, PROFILE));
  });
});

describe.each(OWNER_READABLE_PATHS)('%s', pathTemplate => {
  test.each(['owner', 'guest'])('can be read by its %s', role =>
    assertSucceeds(getDoc(getReference(pathTemplate, role))),
  );

  test.each(['other user', 'signed-out client'])(
    'cannot be read by the %s',
    role => assertFails(getDoc(getReference(pathTemplate, role))),
  );
});

describe.each(['owner', 'guest', 'other user', 'signed-out client'])(
  'the %s',
  role => {
    test.each(PRIVATE_PATHS)('cannot read %s', pathTemplate =>
      assertFails(getDoc(getReference(pathTemplate, role))),
    );

    test.each([...OWNER_READABLE_PATHS, ...PRIVATE_PATHS])(
      'cannot write server data at %s',
      async pathTemplate => {
        const reference = getReference(pathTemplate, role);

        await assertFails(
          setDoc(reference, { status: 'active', translationsUsed: 0 }),
        );
        await assertFails(deleteDoc(reference));
      },
    );
  },
);

// The emulator runs any query without an index, so only this test can notice a missing one.
test.each(EXPIRING_COLLECTIONS)(
  '%s has the index that the purge needs',
  collectionGroup => {
    const { fieldOverrides } = JSON.parse(
      readFileSync('firestore.indexes.json', 'utf8'),
    );

    expect(fieldOverrides).toContainEqual({
      collectionGroup,
      fieldPath: 'expiresAt',
      indexes: expect.arrayContaining([
        { order: 'ASCENDING', queryScope: 'COLLECTION_GROUP' },
      ]),
    });
  },
);
