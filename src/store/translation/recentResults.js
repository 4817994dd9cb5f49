import { createSlice } from '@reduxjs/toolkit';
import { CACHE_LIFETIME_MS } from '@tolka/common';

import { personalDataCleared } from '../account/personalDataCleared';
import { requestCacheClearing } from './cacheClearing';

const MAX_RESULT_COUNT = 100;

/**
 * This session's translation results, newest first. They are never written to storage. A `result`
 * is null for a request that the server may have counted although no response arrived.
 */
export const recentResultsSlice = createSlice({
  name: 'recentResults',
  initialState: [],
  reducers: {
    addRecentResult: (results, { payload }) =>
      [payload, ...results].slice(0, MAX_RESULT_COUNT),
  },
  extraReducers: builder =>
    builder
      .addCase(personalDataCleared, () => [])
      .addCase(requestCacheClearing, () => []),
});

export const { addRecentResult } = recentResultsSlice.actions;

export function selectRecentRequest(state, requestKey, timeMs) {
  return state.recentResults.find(
    recent =>
      recent.requestKey === requestKey &&
      timeMs - recent.createdAt < CACHE_LIFETIME_MS,
  );
}
