import { createSlice } from '@reduxjs/toolkit';

import { COLLECTIONS } from './collections';
import { getStorageKey } from './storageFormat';

const initialState = {
  // Collection name → id → record. Tombstones are included.
  collections: Object.fromEntries(COLLECTIONS.map(name => [name, {}])),
  // Storage key → change number, for records that differ from their stored value.
  dirtyKeys: {},
  changeCount: 0,
  // Storage key → StorageProblem, for stored values that must not be overwritten.
  protectedKeys: {},
  isLoaded: false,
  hasReadFailed: false,
  hasWriteFailed: false,
};

function markDirty(state, collection, ids) {
  state.changeCount += 1;
  for (const id of ids) {
    state.dirtyKeys[getStorageKey(collection, id)] = state.changeCount;
  }
}

function putRecords(state, { collection, records }) {
  for (const record of records) {
    state.collections[collection][record.id] = record;
  }
}

export const recordsSlice = createSlice({
  name: 'records',
  initialState,
  reducers: {
    recordsRead(state, { payload }) {
      putRecords(state, payload);
      Object.assign(state.protectedKeys, payload.problems);
    },
    loadFinished(state, { payload }) {
      state.isLoaded = true;
      state.hasReadFailed = payload.hasFailed;
    },
    recordsChanged(state, { payload }) {
      putRecords(state, payload);
      markDirty(
        state,
        payload.collection,
        payload.records.map(record => record.id),
      );
    },
    recordsRemoved(state, { payload: { collection, ids } }) {
      for (const id of ids) {
        delete state.collections[collection][id];
      }
      markDirty(state, collection, ids);
    },
    writeSucceeded(state, { payload: writtenKeys }) {
      for (const [key, changeNumber] of Object.entries(writtenKeys)) {
        if (state.dirtyKeys[key] === changeNumber) {
          delete state.dirtyKeys[key];
        }
      }
      state.hasWriteFailed = false;
    },
    writeFailed(state) {
      state.hasWriteFailed = true;
    },
    protectedKeysDiscarded(state) {
      state.protectedKeys = {};
    },
    recordsErased: () => ({ ...initialState, isLoaded: true }),
  },
});

export const recordActions = recordsSlice.actions;
