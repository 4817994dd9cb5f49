import { randomUUID } from 'node:crypto';

import { FREE_GLOSSARY_ENTRY_COUNT as LIMIT } from '@tolka/common';
import { deleteApp, initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore';
import { describe, expect, onTestFinished, test } from 'vitest';

import { DEV_CONFIGURATION } from '../../dev/configuration.js';
import { writePlan } from '../../dev/emulatorAdmin.mjs';
import { connectEmulators } from '../../dev/firebase.js';
import { createTestAccount, readLoginCode } from '../../dev/testLogins.mjs';
import { createApi } from '../../src/api/createApi.js';
import {
  requestLoginCode,
  signInWithCode,
  signInWithPassword,
} from '../../src/store/account/index.js';
import * as records from '../../src/store/records/index.js';
import {
  createEntries,
  createEntry,
  createTranslation,
  startDevice,
} from '../../dev/testing/createDevice.js';
import {
  selectAccount,
  setAccount,
  setInstallationId,
  setPlan,
} from '../../src/store/session.js';
import {
  selectOutbox,
  selectSyncStatus,
} from '../../src/store/sync/selectors.js';
import { syncRecords } from '../../src/store/sync/syncRecords.js';
import { readRecords, syncInOrder } from '../../dev/testing/syncDevices.js';

// The SDK logs every denied write, which some of these tests expect.
setLogLevel('silent');

/** A guest's phone: the app's stores and Firebase client, on the emulators. */
async function openPhone() {
  const auth = initializeAuth(
    initializeApp(DEV_CONFIGURATION.firebase, randomUUID()),
  );
  onTestFinished(() => deleteApp(auth.app));
  connectEmulators(auth);
  const api = createApi(auth);
  const phone = await startDevice({ account: null, api });
  phone.dispatch(setInstallationId(randomUUID()));
  api.session.watchAccount(account => phone.dispatch(setAccount(account)));
  await api.session.ensureSignedIn();
  return phone;
}

async function openSignedInPhones() {
  const account = await createTestAccount();
  const phones = await Promise.all([openPhone(), openPhone()]);
  // Without a guest to merge, signing in needs no Cloud Function.
  await Promise.all(
    phones.map(phone =>
      phone.services.api.account.signInWithPassword(
        account.email,
        account.password,
      ),
    ),
  );
  return { account, first: phones[0], second: phones[1] };
}

async function enterMailedCode(phone, { email, password }) {
  await phone.dispatch(requestLoginCode({ email }));
  await phone.dispatch(
    signInWithCode({ email, password, code: await readLoginCode(email) }),
  );
}

describe('two phones', () => {
  test('exchange every kind of record unchanged', async () => {
    const { first, second } = await openSignedInPhones();
    const blocks = [{ text: '醤油', corners: [[0, 1]] }];
    first.dispatch(
      records.saveTranslation(
        createTranslation({
          kind: 'photo',
          blocks,
          imageUri: 'a.jpg',
          imageWidth: 20,
          imageHeight: 10,
        }),
      ),
    );
    first.dispatch(
      records.saveGlossaryEntry(createEntry('deck', { note: 'Slides' })),
    );
    const { id } = first.dispatch(
      records.saveConversationSession({ langA: 'en', langB: 'zh-Hant' }),
    );
    first.dispatch(
      records.saveConversationTurn({
        sessionId: id,
        speaker: 'B',
        sourceText: '你好',
        resultText: '',
      }),
    );

    await syncInOrder(first, second);

    expect(readRecords(second)).toEqual(readRecords(first));
    expect(first.select(selectSyncStatus)).toBe('synced');
  });

  test('both upload a term when they sync at the same moment', async () => {
    const { first, second } = await openSignedInPhones();
    first.dispatch(records.saveGlossaryEntry(createEntry('deck')));
    second.dispatch(records.saveGlossaryEntry(createEntry('roadmap')));

    await Promise.all([syncInOrder(first), syncInOrder(second)]);

    expect([
      ...first.select(selectOutbox),
      ...second.select(selectOutbox),
    ]).toEqual([]);
  });

  test('converge after offline edits, deletions and the same new term', async () => {
    const { first, second } = await openSignedInPhones();
    first.dispatch(records.saveTranslation(createTranslation({ id: 'row' })));
    const { id } = first.dispatch(
      records.saveConversationSession({ langA: 'en', langB: 'es' }),
    );
    await syncInOrder(first, second);
    first.dispatch(records.deleteTranslations(['row']));
    first.dispatch(records.deleteConversationSession(id));
    first.dispatch(records.saveGlossaryEntry(createEntry('deck')));
    second.dispatch(
      records.setTranslationFavourite({ id: 'row', favourite: true }),
    );
    second.dispatch(
      records.saveConversationTurn({
        sessionId: id,
        speaker: 'A',
        sourceText: 'Hi',
        resultText: 'Hola',
      }),
    );
    second.dispatch(records.saveGlossaryEntry(createEntry('DECK')));

    await Promise.all([syncInOrder(first), syncInOrder(second)]);
    await syncInOrder(first, second, first);

    expect(readRecords(first)).toMatchObject({
      translations: [],
      sessions: [],
      turns: [],
      entries: [{ sourceTerm: 'DECK' }],
    });
    expect(readRecords(second)).toEqual(readRecords(first));
    expect([
      ...first.select(selectOutbox),
      ...second.select(selectOutbox),
    ]).toEqual([]);
  });

  test('exchange a Pro glossary that spans several pages', async () => {
    const { account, first, second } = await openSignedInPhones();
    await writePlan(account.uid, 'pro');
    first.dispatch(setPlan({ plan: 'pro', planRenewsAtMs: Infinity }));
    first.dispatch(records.importGlossaryEntries(createEntries(260)));

    await syncInOrder(first, second);

    expect(readRecords(second).entries).toHaveLength(260);
  });

  test('keep the entries above the free limit, and upload one when another is deleted', async () => {
    const { first, second } = await openSignedInPhones();
    first.dispatch(
      records.importGlossaryEntries(createEntries(LIMIT - 1, 'first')),
    );
    second.dispatch(records.importGlossaryEntries(createEntries(2, 'second')));
    await syncInOrder(first, second);
    expect(readRecords(second).entries).toHaveLength(LIMIT + 1);
    expect(second.select(selectOutbox)).toMatchObject([
      { record: { syncState: 'rejected' } },
    ]);

    second.dispatch(
      records.deleteGlossaryEntry(readRecords(first).entries[0].id),
    );
    await second.dispatch(syncRecords({ retriesRejected: true }));

    expect(second.select(selectOutbox)).toEqual([]);
  });
});

describe('signing in', () => {
  test('to a new address keeps the uid of the guest and uploads their records', async () => {
    const [first, second] = await Promise.all([openPhone(), openPhone()]);
    const credentials = {
      email: `${randomUUID()}@example.com`,
      password: 'a new password',
    };
    const guestUid = first.select(selectAccount).uid;
    first.dispatch(records.saveTranslation(createTranslation()));

    await enterMailedCode(first, credentials);
    await second.dispatch(signInWithPassword(credentials));
    await syncInOrder(first, second);

    expect(first.select(selectAccount)).toEqual({
      uid: guestUid,
      isGuest: false,
      email: credentials.email,
    });
    expect(readRecords(second).translations).toHaveLength(1);
  });

  test('with a password keeps the guest when the address is unconfirmed', async () => {
    const phone = await openPhone();
    const guest = phone.select(selectAccount);

    const signIn = phone.dispatch(
      signInWithPassword(await createTestAccount({ emailVerified: false })),
    );

    await expect(signIn).rejects.toMatchObject({ reason: 'EMAIL_UNCONFIRMED' });
    expect(phone.select(selectAccount)).toEqual(guest);
  });

  test('with a code leaves the password of a confirmed account valid', async () => {
    const [account, phone] = await Promise.all([
      createTestAccount(),
      openPhone(),
    ]);

    await enterMailedCode(phone, { email: account.email });

    await expect(
      phone.dispatch(signInWithPassword(account)),
    ).resolves.toBeUndefined();
  });

  test('with a code removes the password of an unconfirmed registration', async () => {
    const [account, phone] = await Promise.all([
      createTestAccount({ emailVerified: false }),
      openPhone(),
    ]);

    await enterMailedCode(phone, { email: account.email });

    await expect(
      phone.dispatch(signInWithPassword(account)),
    ).rejects.toMatchObject({ reason: 'WRONG_CREDENTIALS' });
  });
});
