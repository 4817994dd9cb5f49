import { createAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { showToast } from './toast';

/**
 * A persisted slice is `{name, migrations, selectStoredState}`. It is stored under `state/NAME`
 * as `{version, value}`. `migrations[i]` converts a value of version i + 1 to version i + 2, so
 * the current version is `migrations.length + 1`. `selectStoredState(rootState)` returns the
 * fields to store, or null to store nothing; by default the entire slice is stored.
 */

const WRITE_DELAY_MS = 300;
const UNREADABLE_KEY_PREFIX = 'unreadable/';

/** Merges `{sliceName: storedFields}` into the root state. */
export const restoreState = createAction('persistence/restoreState');

function getStorageKey({ name }) {
  return `state/${name}`;
}

function getCurrentVersion({ migrations = [] }) {
  return migrations.length + 1;
}

function selectStoredValue(slice, state) {
  return slice.selectStoredState
    ? slice.selectStoredState(state)
    : state[slice.name];
}

/** Returns `{value}`, or `{problem}` where `problem` is `newerFormat` or `unreadable`. */
function decodeSlice(slice, serialized) {
  try {
    const { version, value } = JSON.parse(serialized);
    if (version > getCurrentVersion(slice)) {
      return { problem: 'newerFormat' };
    }
    if (!Number.isInteger(version) || typeof value !== 'object') {
      return { problem: 'unreadable' };
    }
    const pendingMigrations = (slice.migrations ?? []).slice(version - 1);
    return {
      value: pendingMigrations.reduce(
        (migrated, migrate) => migrate(migrated),
        value,
      ),
    };
  } catch {
    return { problem: 'unreadable' };
  }
}

function reportProblem(store, problem) {
  store.dispatch(
    showToast({ messageKey: `common:storage.${problem}`, tone: 'danger' }),
  );
}

/**
 * Restores the stored slices and returns `{restoredNames, writableSlices}`. A newer format is left
 * in place and is not writable; an unreadable value is copied to `unreadable/KEY` first.
 */
export async function loadPersistedSlices({ store, storage, slices }) {
  const valuesByName = {};
  const writableSlices = [];
  try {
    const serializedByKey = await storage.getMany(slices.map(getStorageKey));
    for (const slice of slices) {
      const key = getStorageKey(slice);
      const serialized = serializedByKey[key];
      const { value, problem } = serialized
        ? decodeSlice(slice, serialized)
        : {};
      if (value) {
        valuesByName[slice.name] = value;
      }
      if (problem) {
        reportProblem(store, problem);
      }
      if (problem === 'unreadable') {
        await storage.setItem(UNREADABLE_KEY_PREFIX + key, serialized);
      }
      if (problem !== 'newerFormat') {
        writableSlices.push(slice);
      }
    }
  } catch {
    reportProblem(store, 'unreadable');
  }
  store.dispatch(restoreState(valuesByName));
  return { restoredNames: Object.keys(valuesByName), writableSlices };
}

/** Removes the copies of unreadable slices, which can hold the user's text. */
export async function removeUnreadableSlices(storage) {
  const keys = await storage.getAllKeys();
  await storage.removeMany(
    keys.filter(key => key.startsWith(UNREADABLE_KEY_PREFIX)),
  );
}

/**
 * Writes each slice shortly after it changes, and at once when the app leaves the foreground. A
 * write that failed is repeated at the next of those occasions.
 */
export function startPersistence({
  store,
  services: { storage, appState },
  slices,
}) {
  const writtenValues = new Map(
    slices.map(slice => [slice, selectStoredValue(slice, store.getState())]),
  );
  const failedSlices = new Set();
  let timer = null;

  async function writeSlice(slice) {
    const value = selectStoredValue(slice, store.getState());
    if (shallowEqual(value, writtenValues.get(slice))) {
      return;
    }
    writtenValues.set(slice, value);
    const key = getStorageKey(slice);
    try {
      if (value === null) {
        await storage.removeItem(key);
      } else {
        const version = getCurrentVersion(slice);
        await storage.setItem(key, JSON.stringify({ version, value }));
      }
      failedSlices.delete(slice);
    } catch {
      writtenValues.delete(slice);
      // Reporting changes the store, which schedules another write, so it happens only once.
      if (!failedSlices.has(slice)) {
        failedSlices.add(slice);
        reportProblem(store, 'writeFailed');
      }
    }
  }

  function flushWrites() {
    clearTimeout(timer);
    timer = null;
    slices.forEach(writeSlice);
  }

  const unsubscribeFromStore = store.subscribe(() => {
    timer ??= setTimeout(flushWrites, WRITE_DELAY_MS);
  });
  const unsubscribeFromAppState = appState.subscribe(flushWrites);
  return () => {
    unsubscribeFromStore();
    unsubscribeFromAppState();
    flushWrites();
  };
}
