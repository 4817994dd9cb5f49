import { createSlice } from '@reduxjs/toolkit';

import { setAccount } from '../session';

const NEVER_SYNCED = {
  isRunning: false,
  hasFailed: false,
  hasNewerDocuments: false,
  lastSyncedAtMs: null,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState: {
    ...NEVER_SYNCED,
    isSuspended: false,
    // Rises with each suspension, which invalidates the run in progress.
    epoch: 0,
    requestCount: 0,
  },
  reducers: {
    /** Asks for an immediate sync that also retries rejected records. */
    requestSync(state) {
      state.requestCount += 1;
    },
    syncSuspended(state) {
      state.isSuspended = true;
      state.epoch += 1;
    },
    syncResumed(state) {
      state.isSuspended = false;
    },
    syncStarted(state) {
      state.isRunning = true;
    },
    syncSucceeded(state, { payload: timeMs }) {
      Object.assign(state, {
        isRunning: false,
        hasFailed: false,
        lastSyncedAtMs: timeMs,
      });
    },
    syncFailed(state) {
      Object.assign(state, { isRunning: false, hasFailed: true });
    },
    syncAborted(state) {
      state.isRunning = false;
    },
    newerDocumentFound(state) {
      state.hasNewerDocuments = true;
    },
  },
  extraReducers: builder =>
    builder.addCase(setAccount, state => ({
      ...state,
      ...NEVER_SYNCED,
    })),
});

export const syncActions = syncSlice.actions;
export const { requestSync } = syncSlice.actions;
