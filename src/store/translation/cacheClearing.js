import { createSlice } from '@reduxjs/toolkit';

import { callServer } from '../callServer';
import { selectIsOnline } from '../network';
import { setHistoryEnabled } from '../preferences';
import { runSelectorEffect } from '../watchSelector';

const RETRY_DELAY_MS = 30_000;

/** Remembers, across restarts, that the server's cache of the user's text is to be cleared. */
export const cacheClearingSlice = createSlice({
  name: 'cacheClearing',
  initialState: { isPending: false },
  reducers: {
    requestCacheClearing(state) {
      state.isPending = true;
    },
    finishCacheClearing(state) {
      state.isPending = false;
    },
  },
  extraReducers: builder =>
    builder.addCase(setHistoryEnabled, (state, { payload: isEnabled }) => {
      state.isPending ||= !isEnabled;
    }),
});

export const { requestCacheClearing } = cacheClearingSlice.actions;

export function startCacheClearing(store) {
  const selectCanClear = state =>
    state.cacheClearing.isPending && selectIsOnline(state);
  return runSelectorEffect(store, selectCanClear, canClear => {
    if (!canClear) {
      return undefined;
    }
    function clearCache() {
      store.dispatch(callServer('clearCache')).then(
        () => store.dispatch(cacheClearingSlice.actions.finishCacheClearing()),
        // The interval repeats the call.
        () => {},
      );
    }
    clearCache();
    const timer = setInterval(clearCache, RETRY_DELAY_MS);
    return () => clearInterval(timer);
  });
}
