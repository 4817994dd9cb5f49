import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { flushPromises } from '../../dev/testing/flushPromises';
import { startTestStore } from '../../dev/testing/startTestStore';
import { signOutAccount } from './account';
import { createStore } from './createStore';
import { loadPersistedSlices } from './persistence';
import {
  selectAppearance,
  selectNativeLang,
  setAppearance,
} from './preferences';
import { selectInstallationId } from './session';
import { selectToast } from './toast';

const KEY = 'state/preferences';

function createServicesWith(serialized) {
  const services = createFakeServices();
  services.storage.items.set(KEY, serialized);
  return services;
}

test('takes the native language from the device on the first launch', async () => {
  const { store } = await startTestStore({ locale: 'zh-Hant-TW' });

  expect(selectNativeLang(store.getState())).toBe('zh-Hant');
});

test('keeps the installationId across a restart', async () => {
  const first = await startTestStore();
  first.stop();

  const second = await startTestStore({ services: first.services });

  expect(selectInstallationId(second.store.getState())).toBe(
    selectInstallationId(first.store.getState()),
  );
});

test('runs the migrations after the stored version', async () => {
  const services = createServicesWith(
    JSON.stringify({ version: 2, value: { theme: 'dark' } }),
  );
  const store = createStore(services);
  const migrations = [() => ({}), ({ theme }) => ({ appearance: theme })];

  await loadPersistedSlices({
    store,
    storage: services.storage,
    slices: [{ name: 'preferences', migrations }],
  });

  expect(selectAppearance(store.getState())).toBe('dark');
});

test('never overwrites a newer format', async () => {
  const serialized = JSON.stringify({ version: 99, value: {} });
  const { store, services, stop } = await startTestStore({
    services: createServicesWith(serialized),
  });

  store.dispatch(setAppearance('dark'));
  stop();

  expect(services.storage.items.get(KEY)).toBe(serialized);
});

test('keeps a copy of an unreadable value and shows a toast', async () => {
  const { store, services } = await startTestStore({
    services: createServicesWith('{"vers'),
  });

  expect(services.storage.items.get(`unreadable/${KEY}`)).toBe('{"vers');
  expect(selectToast(store.getState()).messageKey).toBe(
    'common:storage.unreadable',
  );
});

test('shows an error when the disk is full', async () => {
  const { store, services, stop } = await startTestStore();
  services.storage.setItem = () => Promise.reject(new Error('disk is full'));

  store.dispatch(setAppearance('dark'));
  stop();
  await flushPromises();

  expect(selectToast(store.getState()).messageKey).toBe(
    'common:storage.writeFailed',
  );
});

test('repeats a failed write when the app leaves the foreground', async () => {
  const { store, services } = await startTestStore();
  const setItem = jest
    .spyOn(services.storage, 'setItem')
    .mockRejectedValue(new Error('disk is full'));
  store.dispatch(setAppearance('dark'));
  services.appState.setActive(false);
  await flushPromises();
  setItem.mockRestore();

  services.appState.setActive(false);

  expect(JSON.parse(services.storage.items.get(KEY)).value.appearance).toBe(
    'dark',
  );
});

test('removes the copy of an unreadable value on sign-out', async () => {
  const { store, services } = await startTestStore({
    services: createServicesWith('{"vers'),
  });

  await store.dispatch(signOutAccount());

  expect(services.storage.items.has(`unreadable/${KEY}`)).toBe(false);
});
