import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FAKE_LOGIN_CODE, FAKE_PASSWORD } from '../../../dev/fakes/accountApi';
import { renderApp } from '../../../dev/testing/renderApp';
import { ApiError } from '../../api/ApiError';
import { selectAccount } from '../../store/session';
import { RESEND_DELAY_MS } from './ResendButton';

const EMAIL = 'traveller@example.com';

const pressButton = name =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));
const fillField = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
const rejectWith = (reason, details) => () =>
  Promise.reject(new ApiError(reason, details));

async function openSignIn(params, options) {
  const app = await renderApp({ route: ['SignIn', params], ...options });
  await fillField('E-mail', EMAIL);
  return {
    ...app,
    api: app.services.api,
    getEmail: () => selectAccount(app.store.getState())?.email,
  };
}

async function openCodeStep(options) {
  const app = await openSignIn({}, options);
  await pressButton('Send code');
  await screen.findByLabelText('6-digit code');
  return app;
}

describe('with a code', () => {
  test.each([FAKE_LOGIN_CODE, 'Code: 123 456', '１２３４５６'])(
    'signs in as soon as %j is entered',
    async text => {
      const { getEmail, getRouteName } = await openCodeStep();

      await fillField('6-digit code', text);

      await waitFor(() => expect(getRouteName()).not.toBe('SignIn'));
      expect(getEmail()).toBe(EMAIL);
    },
  );

  test('clears a wrong code and says so', async () => {
    await openCodeStep();

    await fillField('6-digit code', '000000');

    expect(
      await screen.findByText(/That code is wrong or has expired/),
    ).toBeVisible();
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  });

  test('keeps the code when the server does not answer', async () => {
    await openCodeStep({ handlers: { verifyCode: rejectWith('TIMEOUT') } });

    await fillField('6-digit code', FAKE_LOGIN_CODE);

    expect(await screen.findByText(/taking too long/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
  });

  test('offers a new code after the resend delay', async () => {
    const { api, services } = await openCodeStep();
    services.clock.now = () => Date.now() + RESEND_DELAY_MS;

    await screen.findByRole('button', { name: 'Send a new code' });
    await pressButton('Send a new code');

    expect(api.getRequests('requestCode')).toHaveLength(2);
  });

  test('goes back to the typed address', async () => {
    await openCodeStep();

    await pressButton('Back');

    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(EMAIL);
  });

  test('sends nothing for an invalid address', async () => {
    const { api } = await openSignIn();
    await fillField('E-mail', 'traveller@');

    await pressButton('Send code');

    expect(screen.getByText(/Enter an address like/)).toBeVisible();
    expect(api.getRequests('requestCode')).toEqual([]);
  });

  test.each([
    ['MAIL_UNAVAILABLE', {}, /We couldn’t send the e-mail/],
    ['RATE_LIMITED', { retryAfterMs: 90_000 }, /Try again in 2 minutes/],
    ['UNAUTHENTICATED', {}, /Something went wrong/],
  ])('explains the failure %s', async (reason, details, expectedText) => {
    await openSignIn(
      {},
      { handlers: { requestCode: rejectWith(reason, details) } },
    );

    await pressButton('Send code');

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  test('needs no password after a switch from the password form', async () => {
    await openSignIn({ mode: 'password' });

    await pressButton('E-mail me a code instead');
    await pressButton('Send code');

    expect(await screen.findByLabelText('6-digit code')).toBeOnTheScreen();
  });
});

describe('with a password', () => {
  async function submitPassword(password) {
    await fillField('Password', password);
    await pressButton('Sign in');
  }

  test('signs in', async () => {
    const { getEmail } = await openSignIn({ mode: 'password' });

    await submitPassword(FAKE_PASSWORD);

    await waitFor(() => expect(getEmail()).toBe(EMAIL));
  });

  test('explains a wrong password', async () => {
    await openSignIn({ mode: 'password' });

    await submitPassword('wrong password');

    expect(await screen.findByText(/don’t match/)).toBeVisible();
  });

  test('asks for a code when the address is unconfirmed', async () => {
    const { api } = await openSignIn({ mode: 'password' });
    api.account.signInWithPassword = rejectWith('EMAIL_UNCONFIRMED');

    await submitPassword(FAKE_PASSWORD);

    expect(await screen.findByLabelText('6-digit code')).toBeOnTheScreen();
  });

  test('refuses a short password for a new account', async () => {
    await openSignIn({ mode: 'create' });
    await fillField('New password', 'short');

    await pressButton('Create account');

    expect(screen.getByText('Use at least 8 characters.')).toBeVisible();
  });

  test('sends a new password together with the code', async () => {
    const { api } = await openSignIn({ mode: 'password' });
    await pressButton('Forgot password?');
    await fillField('New password', 'a new password');
    await pressButton('Send code');

    await fillField('6-digit code', FAKE_LOGIN_CODE);

    expect(api.getRequests('verifyCode')).toMatchObject([
      { email: EMAIL, password: 'a new password' },
    ]);
  });
});

test('fixes the address when the user has to sign in again', async () => {
  await renderApp({
    route: ['SignIn', { isReauthentication: true }],
    account: { uid: 'account', isGuest: false, email: EMAIL },
  });

  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(EMAIL);
  expect(screen.getByLabelText('E-mail')).toHaveProp('readOnly', true);
});
