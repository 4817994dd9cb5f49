import { screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  createBillingHandlers,
  createFailingHandler,
} from '../../../dev/testing/billingHandlers';
import { renderApp } from '../../../dev/testing/renderApp';
import { setSubscription } from '../../store/billing/billing';
import { saveTranslation, selectTranslations } from '../../store/records';

const ACCOUNT = {
  uid: 'user-uid',
  isGuest: false,
  email: 'traveller@example.com',
};

async function openScreen({ handlers, ...options } = {}) {
  const app = await renderApp({
    handlers: createBillingHandlers(handlers),
    route: ['DeleteAccount'],
    ...options,
  });
  await app.dispatch(
    saveTranslation({
      targetLang: 'es',
      sourceText: 'Hello',
      resultText: 'Hola',
    }),
  );
  return {
    ...app,
    countRows: () => selectTranslations(app.store.getState()).length,
  };
}

const pressButton = name =>
  userEvent.press(screen.getByRole('button', { name }));

async function confirmDeletion() {
  await pressButton('Delete account');
  await pressButton('Delete permanently');
}

test.each([
  ['a guest', null],
  ['a registered account', ACCOUNT],
])(
  'deletes %s on the server and on the phone',
  async (description, account) => {
    const { services, countRows, getRouteName } = await openScreen({ account });

    await confirmDeletion();

    await waitFor(() => expect(getRouteName()).toBe('Translate'));
    expect(services.api.getRequests('deleteAccount')).toHaveLength(1);
    expect(countRows()).toBe(0);
  },
);

test('deletes nothing when the confirmation is cancelled', async () => {
  const { services } = await openScreen();
  await pressButton('Delete account');

  await pressButton('Cancel');

  expect(services.api.getRequests('deleteAccount')).toEqual([]);
});

test('keeps the phone’s data when the server fails', async () => {
  const { countRows } = await openScreen({
    handlers: { deleteAccount: createFailingHandler('TIMEOUT') },
  });

  await confirmDeletion();

  expect(screen.getByText('Couldn’t finish deleting')).toBeOnTheScreen();
  expect(countRows()).toBe(1);
});

test('asks for a new sign-in when the last one is too old', async () => {
  const { getRouteName } = await openScreen({
    account: ACCOUNT,
    handlers: {
      deleteAccount: createFailingHandler('RECENT_SIGN_IN_REQUIRED'),
    },
  });
  await confirmDeletion();

  await pressButton('Sign in again');

  expect(getRouteName()).toBe('SignIn');
});

test('disables deletion while offline', async () => {
  await openScreen({ isOnline: false });

  expect(screen.getByRole('button', { name: 'Delete account' })).toBeDisabled();
});

test('sends an App Store subscriber to cancel the subscription', async () => {
  const { services, dispatch } = await openScreen();
  await dispatch(
    setSubscription({ status: 'active', store: 'appStore', planId: 'monthly' }),
  );

  await pressButton('Manage subscription');

  expect(screen.getByText('Cancel your subscription first')).toBeOnTheScreen();
  expect(services.billing.manageCount).toBe(1);
});

test('tells a Play subscriber that the subscription will be cancelled', async () => {
  const { dispatch } = await openScreen({ platform: 'android' });

  await dispatch(
    setSubscription({ status: 'active', store: 'play', planId: 'monthly' }),
  );

  expect(
    screen.getByText('Your subscription will be cancelled'),
  ).toBeOnTheScreen();
});
