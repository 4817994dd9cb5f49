import { readLoginCode } from '../../dev/testLogins.mjs';

export function fillField(phone, label, text) {
  return phone.page.getByLabel(label, { exact: true }).fill(text);
}

/** Presses the button `name` of the topmost screen or dialog. */
export function tapLastButton(phone, name) {
  return phone.getButton(name).last().click();
}

export async function enterMailedCode(phone, email) {
  await phone.findText('Check your e-mail');
  await fillField(phone, '6-digit code', await readLoginCode(email));
}

export async function submitPassword(phone, { email, password }) {
  await phone.navigate('Account');
  await phone.navigate('SignIn', { mode: 'password' });
  await fillField(phone, 'E-mail', email);
  await fillField(phone, 'Password', password);
  await tapLastButton(phone, 'Sign in');
}

/** Signs in through the screens and ends on the Account screen, synced. */
export async function signIn(phone, credentials) {
  await submitPassword(phone, credentials);
  await phone.findText('Up to date');
}
