// Signing in, sync, purchases and deletion survive a fault, and lose and repeat nothing.
import { describe, expect, test } from 'vitest';

import { createTestAccount } from '../../dev/testLogins.mjs';
import { createTestDependencies } from '../../functions/testing/createTestDependencies.js';
import {
  enterMailedCode,
  fillField,
  signIn,
  submitPassword,
  tapLastButton,
} from '../support/accountActions.mjs';
import {
  dropResponse,
  goOfflineDuring,
  killAfterRequest,
  killBeforeRequest,
  readUsage,
  selectRecords,
  stallRequest,
} from '../support/faults.mjs';
import { openPhone } from '../support/openPhone.mjs';
import { DECK_ENTRY } from '../support/sampleRecords.mjs';

const { auth, firestore } = createTestDependencies();

async function openPhoneWithTerm() {
  const phone = await openPhone();
  await phone.saveRecords('saveGlossaryEntry', [DECK_ENTRY]);
  await phone.getUid();
  return phone;
}

async function countStoredTerms(uid) {
  return (await firestore.collection(`users/${uid}/glossaryEntries`).get())
    .size;
}

async function waitForSync(phone) {
  await phone.navigate('Account');
  await phone.findText('Up to date');
}

async function subscribe(phone) {
  await phone.navigate('Paywall');
  await phone.tapButton('Subscribe for $39.99 a year');
}

async function confirmDeletion(phone) {
  await phone.navigate('DeleteAccount');
  await phone.tapButton('Delete account');
  await phone.tapButton('Delete permanently');
}

describe('signing in', () => {
  test('merges the guest’s usage, purchase and glossary once after the app is killed', async () => {
    const [phone, account] = [
      await openPhoneWithTerm(),
      await createTestAccount(),
    ];
    await phone.setUsage({ translationsUsed: 7 });
    await subscribe(phone);
    await phone.tapButton('Continue');

    await killBeforeRequest(phone, 'mergeGuestAccount', () =>
      submitPassword(phone, account),
    );

    await waitForSync(phone);
    await phone.findText('Tolka Pro');
    expect(await readUsage(phone)).toMatchObject({ translationsUsed: 7 });
    expect(await countStoredTerms(account.uid)).toBe(1);
  });

  test('syncs a new account whose app was killed just after the code was accepted', async () => {
    const phone = await openPhoneWithTerm();
    const email = `${crypto.randomUUID()}@example.com`;
    await phone.navigate('SignIn', { mode: 'create' });
    await fillField(phone, 'E-mail', email);
    await fillField(phone, 'New password', 'a new password');
    await tapLastButton(phone, 'Create account');

    await killAfterRequest(phone, 'verifyCode', () =>
      enterMailedCode(phone, email),
    );

    await signIn(phone, { email, password: 'a new password' });
    expect(await countStoredTerms(await phone.getUid())).toBe(1);
  });

  test('reports a stall and can be tried again', async () => {
    const [phone, account] = [
      await openPhoneWithTerm(),
      await createTestAccount(),
    ];
    await stallRequest(phone, 'accounts:signInWithPassword?*', () =>
      submitPassword(phone, account),
    );
    await phone.findText('This is taking too long');

    await tapLastButton(phone, 'Sign in');

    await phone.findText('Up to date');
  });
});

describe('sync', () => {
  test('uploads a term once after a dropped connection and a kill', async () => {
    const [phone, account] = [await openPhone(), await createTestAccount()];
    await signIn(phone, account);
    await goOfflineDuring(phone, 'documents:commit*', () =>
      phone.saveRecords('saveGlossaryEntry', [DECK_ENTRY]),
    );
    await phone.findText('1 change to upload');

    await killAfterRequest(phone, 'documents:commit*', () =>
      phone.setOnline(true),
    );

    await waitForSync(phone);
    const counter = firestore.doc(`users/${account.uid}/counters/glossary`);
    expect((await counter.get()).get('entryCount')).toBe(1);
  });

  test('keeps the records and says so when the account is deleted elsewhere', async () => {
    const [phone, account] = [
      await openPhoneWithTerm(),
      await createTestAccount(),
    ];
    await signIn(phone, account);
    await phone.tapButton('Back');
    await firestore.doc(`accountDeletions/${account.uid}`).set({});
    await auth.deleteUser(account.uid);

    await phone.page.getByLabel('Text to translate').fill('Thank you');

    await phone.findText('You were signed out');
    await phone.tapButton('Retry');
    await phone.findText('1/20 today');
    expect(await selectRecords(phone, 'selectGlossaryEntries')).toHaveLength(1);
  });
});

describe('a purchase', () => {
  test('starts Pro on reconnecting when the network dropped after payment', async () => {
    const phone = await openPhone();
    await goOfflineDuring(phone, 'verifyPurchase', () => subscribe(phone));
    await phone.findText('Confirming your payment');

    await phone.setOnline(true);

    await phone.findText('Welcome to Tolka Pro');
  });

  test('takes no payment while the server stalls', async () => {
    const phone = await openPhone();

    await stallRequest(phone, 'preparePurchase', () => subscribe(phone));

    await phone.findText('The purchase didn’t go through');
    expect(
      await phone.page.evaluate(() => window.tolka.services.billing.status()),
    ).toEqual([]);
  });
});

describe('deleting an account', () => {
  test.each([
    ['its response is lost', dropResponse],
    ['the app is killed', killAfterRequest],
  ])('clears the phone when %s', async (description, causeFault) => {
    const phone = await openPhoneWithTerm();

    await causeFault(phone, 'deleteAccount', () => confirmDeletion(phone));

    await phone.findText('Your account was deleted');
    expect(await selectRecords(phone, 'selectGlossaryEntries')).toEqual([]);
  });
});
