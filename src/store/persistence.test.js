import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { startTestStore } from '../../dev/testing/startTestStore';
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

test('keeps a copy of an unreadable value and says so', async () => {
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
  await new Promise(setImmediate);

  expect(selectToast(store.getState()).messageKey).toBe(
    'common:storage.writeFailed',
  );
});
