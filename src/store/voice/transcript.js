import { createSlice } from '@reduxjs/toolkit';

import { personalDataCleared } from '../account/personalDataCleared';
import { selectTranslationById } from '../records';
import { requestCacheClearing } from '../translation/cacheClearing';

const initialState = {
  // Text that was spoken or corrected and is not translated yet.
  pendingText: null,
  // The History row that holds the translation.
  rowId: null,
  // Set for speech of this session; its corrections share the draft's count and History row.
  draftId: null,
  isDraftCounted: false,
  requestId: null,
  failureReason: null,
};

/** What the Voice tab shows. */
export const transcriptSlice = createSlice({
  name: 'transcript',
  initialState,
  reducers: {
    replaceTranscript: (_state, { payload }) => ({
      ...initialState,
      ...payload,
    }),
    updateTranscript: (state, { payload }) => ({ ...state, ...payload }),
    editTranscript: (state, { payload: pendingText }) => ({
      ...state,
      pendingText,
      requestId: null,
      failureReason: null,
    }),
  },
  extraReducers: builder =>
    builder
      .addCase(personalDataCleared, () => initialState)
      .addCase(requestCacheClearing, state => ({
        ...initialState,
        rowId: state.rowId,
      })),
});

export const { replaceTranscript, updateTranscript, editTranscript } =
  transcriptSlice.actions;

export function selectTranscript(state) {
  return state.transcript;
}

export function selectTranscriptRow(state) {
  return selectTranslationById(state, state.transcript.rowId);
}

/** Returns the text in the transcript card, or null before anything was said. */
export function selectTranscriptText(state) {
  return (
    state.transcript.pendingText ??
    selectTranscriptRow(state)?.sourceText ??
    null
  );
}
