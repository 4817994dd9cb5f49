import { configureStore } from '@reduxjs/toolkit';

import { createMemoryStorage } from '../fakes/createMemoryStorage';
import { networkSlice } from '../../src/store/network';
import { preferencesSlice } from '../../src/store/preferences';
import { sessionSlice, setAccount } from '../../src/store/session';
import { syncSlice } from '../../src/store/sync/slice';
import { toastSlice } from '../../src/store/toast';
import {
  flushRecords,
  recordReducers,
  startRecords,
} from '../../src/store/records';

const SLICES = [
  networkSlice,
  preferencesSlice,
  sessionSlice,
  syncSlice,
  toastSlice,
];

export const GUEST = { uid: 'guest', isGuest: true, email: null };
export const ACCOUNT = {
  uid: 'account',
  isGuest: false,
  email: 'traveller@example.com',
};

export function createTranslation(overrides) {
  return {
    targetLang: 'es',
    sourceText: 'Good morning',
    resultText: 'Buenos días',
    ...overrides,
  };
}

export function createEntry(sourceTerm, overrides) {
  return {
    sourceLang: 'en',
    targetLang: 'ja',
    sourceTerm,
    targetTerm: 'スライド',
    ...overrides,
  };
}

export function createEntries(count, prefix = 'term') {
  return Array.from({ length: count }, (_, index) =>
    createEntry(`${prefix} ${index}`),
  );
}

/** Returns a store with only the slices that records and sync need, over in-memory services. */
export function createDevice({
  account = GUEST,
  api,
  clock = Date,
  ...disk
} = {}) {
  const storedValues = new Map(disk.storedValues);
  const fileNames = new Set(disk.fileNames);
  const services = {
    api,
    clock,
    storage: createMemoryStorage(storedValues),
    appState: { subscribe: () => () => {} },
    documents: { deleteSharedFiles: async () => {} },
    photoFiles: {
      listFileNames: async () => [...fileNames],
      deleteFile: async fileName => fileNames.delete(fileName),
    },
  };
  const store = configureStore({
    reducer: {
      ...recordReducers,
      ...Object.fromEntries(SLICES.map(slice => [slice.name, slice.reducer])),
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  store.dispatch(setAccount(account));

  const device = {
    store,
    services,
    storedValues,
    fileNames,
    dispatch: store.dispatch,
    select: (selector, ...parameters) =>
      selector(store.getState(), ...parameters),

    async start() {
      startRecords({ store });
      await store.dispatch(flushRecords());
      return device;
    },

    /** Resolves to the device after its process was killed: only what is on disk now remains. */
    crash(overrides) {
      const currentAccount = store.getState().session.account;
      return createDevice({
        account: currentAccount,
        api,
        clock,
        storedValues,
        fileNames,
        ...overrides,
      }).start();
    },

    async restart(overrides) {
      await store.dispatch(flushRecords());
      return device.crash(overrides);
    },
  };
  return device;
}

export function startDevice(options) {
  return createDevice(options).start();
}
