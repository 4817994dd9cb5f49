import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { renderApp } from '../../../dev/testing/renderApp';
import {
  importGlossaryEntries,
  saveTranslation,
  selectTranslations,
} from '../../store/records';
import {
  ACCOUNT,
  createEntries,
  createTranslation,
} from '../../../dev/testing/createDevice';

const pressButton = name =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));

function openAccount(options) {
  return renderApp({ route: ['Account'], account: ACCOUNT, ...options });
}

test('invites a guest to sign in', async () => {
  const { getRouteName } = await openAccount({ account: null });

  await pressButton('Sign in');

  expect(getRouteName()).toBe('SignIn');
});

test('shows the address and that everything has synced', async () => {
  await openAccount();

  expect(screen.getByText(ACCOUNT.email)).toBeVisible();
  expect(await screen.findByText('Up to date')).toBeVisible();
});

test('counts the changes that wait for a connection', async () => {
  const { dispatch } = await openAccount({ isOnline: false });

  await dispatch(importGlossaryEntries(createEntries(2)));

  expect(screen.getByText('2 changes to upload')).toBeVisible();
});

test('names an entry that the free limit rejected, and offers Pro', async () => {
  const { dispatch, services } = await openAccount();
  services.api.syncServer.isRefused = ({ data }) =>
    data.sourceTerm === 'term 49';

  await dispatch(importGlossaryEntries(createEntries(50)));

  expect(await screen.findByText('term 49 → スライド')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Upgrade to Pro' })).toBeVisible();
});

test('warns about unsynced changes and photos before signing out', async () => {
  const { dispatch } = await openAccount({ isOnline: false });
  await dispatch(
    saveTranslation(createTranslation({ kind: 'photo', imageUri: 'menu.jpg' })),
  );

  await pressButton('Sign out');

  expect(screen.getByText('1 change will be lost')).toBeOnTheScreen();
  expect(screen.getByText('1 photo will be lost')).toBeOnTheScreen();
});

test('signing out clears the phone, even offline', async () => {
  const { dispatch, store } = await openAccount({ isOnline: false });
  await dispatch(saveTranslation(createTranslation()));

  await pressButton('Sign out');
  await pressButton('Sign out anyway');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
  expect(selectTranslations(store.getState())).toEqual([]);
});

test('explains a session that was ended elsewhere', async () => {
  const { dispatch, services } = await openAccount();
  await dispatch(saveTranslation(createTranslation()));

  await act(() => services.api.account.signOut());

  expect(await screen.findByText('You were signed out')).toBeVisible();
});

test('removes an unreadable record only after confirmation', async () => {
  const services = createFakeServices();
  services.storage.items.set('records/translations/a', '{');
  await openAccount({ services });

  await pressButton('Remove');
  expect(services.storage.items.has('records/translations/a')).toBe(true);
  await act(async () =>
    fireEvent.press(
      within(screen.getByLabelText('Delete 1 unreadable item?')).getByText(
        'Delete',
      ),
    ),
  );

  expect(services.storage.items.has('records/translations/a')).toBe(false);
});
