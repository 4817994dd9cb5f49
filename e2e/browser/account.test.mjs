import { expect, test } from 'vitest';

import { createTestAccount } from '../../dev/testLogins.mjs';
import {
  enterMailedCode,
  fillField,
  signIn,
  submitPassword,
  tapLastButton,
} from '../support/accountActions.mjs';
import { openPhone } from '../support/openPhone.mjs';
import { DECK_ENTRY } from '../support/sampleRecords.mjs';

function listTerms(phone) {
  return phone.page.evaluate(() =>
    window.tolka.records
      .selectGlossaryEntries(window.tolka.store.getState())
      .map(entry => entry.sourceTerm),
  );
}

test('a guest who creates an account finds their glossary on a second phone', async () => {
  const [first, second] = await Promise.all([openPhone(), openPhone()]);
  const credentials = {
    email: `${crypto.randomUUID()}@example.com`,
    password: 'a new password',
  };
  await first.saveRecords('saveGlossaryEntry', [DECK_ENTRY]);

  await first.navigate('Account');
  await first.tapButton('Create account');
  await fillField(first, 'E-mail', credentials.email);
  await fillField(first, 'New password', credentials.password);
  await tapLastButton(first, 'Create account');
  await enterMailedCode(first, credentials.email);
  await first.findText('Up to date');
  await signIn(second, credentials);

  expect(await listTerms(second)).toEqual(['deck']);
});

test('a guest who signs in to an existing account keeps their usage', async () => {
  const [phone, { email }] = await Promise.all([
    openPhone(),
    createTestAccount(),
  ]);
  await phone.setUsage({ translationsUsed: 7 });

  await phone.navigate('Account');
  await phone.tapButton('Sign in');
  await fillField(phone, 'E-mail', email);
  await phone.tapButton('Send code');
  await enterMailedCode(phone, email);
  await phone.findText('Up to date');
  await phone.tapButton('Back');

  await phone.findText('7/20 today');
});

test('signing out clears the phone, and signing in again restores what had synced', async () => {
  const [phone, account] = await Promise.all([
    openPhone(),
    createTestAccount(),
  ]);
  await phone.saveRecords('saveGlossaryEntry', [DECK_ENTRY]);
  await signIn(phone, account);

  await phone.tapButton('Sign out');
  await tapLastButton(phone, 'Sign out');
  await phone.findText('You’re signed out');
  await phone.restart();
  expect(await listTerms(phone)).toEqual([]);
  await signIn(phone, account);

  expect(await listTerms(phone)).toEqual(['deck']);
});

test('a forgotten password is replaced with an e-mailed code', async () => {
  const [first, second, account] = await Promise.all([
    openPhone(),
    openPhone(),
    createTestAccount(),
  ]);
  await submitPassword(first, { ...account, password: 'forgotten' });
  await first.findText('don’t match');

  await first.tapButton('Forgot password?');
  await fillField(first, 'New password', 'a new password');
  await first.tapButton('Send code');
  await enterMailedCode(first, account.email);
  await first.findText('Your password is saved');

  await signIn(second, { ...account, password: 'a new password' });
});
