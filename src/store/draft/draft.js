import { createSlice } from '@reduxjs/toolkit';
import { countCodePoints, MAX_TEXT_LENGTH } from '@tolka/common';

import { personalDataCleared } from '../account/personalDataCleared';

const EMPTY_DRAFT = {
  text: '',
  // The request whose response is awaited, if any. Other responses are outdated.
  pendingRequestId: null,
  // `{sourceText, sourceLang, targetLang, resultText, detectedLang, romanization, missingTerms}`
  result: null,
  // `{reason, detectedLang}`
  failure: null,
  // `{draftId, text, sourceLang, targetLang, startedAt, isCounted}` of the latest request
  lastRequest: null,
  // The History row that shows `result`, and the draftId whose later results may overwrite it.
  rowId: null,
  rowDraftId: null,
};

/** The text on the Translate screen and its translation. */
export const draftSlice = createSlice({
  name: 'draft',
  initialState: { ...EMPTY_DRAFT, paywallShownDay: null },
  reducers: {
    editDraft(state, { payload: text }) {
      if (text.trim() === '') {
        Object.assign(state, EMPTY_DRAFT);
      }
      state.text = text;
      state.pendingRequestId = null;
    },
    /** Starts a new draft with `{text}`, and optionally an existing `result` and its `rowId`. */
    replaceDraft(state, { payload }) {
      Object.assign(state, EMPTY_DRAFT, payload);
    },
    startRequest(state, { payload: { requestId, request } }) {
      state.pendingRequestId = requestId;
      state.lastRequest = request;
      state.failure = null;
    },
    finishRequest(state, { payload }) {
      Object.assign(state, payload, { pendingRequestId: null });
    },
    updateDraft(state, { payload }) {
      Object.assign(state, payload);
    },
    markPaywallShown(state, { payload: day }) {
      state.paywallShownDay = day;
    },
  },
  extraReducers: builder =>
    builder.addCase(personalDataCleared, state => {
      Object.assign(state, EMPTY_DRAFT);
    }),
  selectors: {
    selectDraft: state => state,
    selectDraftText: state => state.text,
    selectHasDraftText: state => state.text.trim() !== '',
    selectIsDraftTooLong: state =>
      countCodePoints(state.text) > MAX_TEXT_LENGTH,
    selectIsTranslating: state => state.pendingRequestId !== null,
    selectDraftResult: state => state.result,
    selectDraftFailure: state => state.failure,
    selectDraftRowId: state => state.rowId,
    selectPaywallShownDay: state => state.paywallShownDay,
  },
});

export const {
  editDraft,
  replaceDraft,
  startRequest,
  finishRequest,
  updateDraft,
  markPaywallShown,
} = draftSlice.actions;

export const {
  selectDraft,
  selectDraftText,
  selectHasDraftText,
  selectIsDraftTooLong,
  selectIsTranslating,
  selectDraftResult,
  selectDraftFailure,
  selectDraftRowId,
  selectPaywallShownDay,
} = draftSlice.selectors;
