import { createSlice } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { personalDataCleared } from '../account/personalDataCleared';

/** The defaults of KeyboardPrefs.kt and KeyboardPrefs.swift. */
export const DEFAULT_KEYBOARD_PREFS = {
  enabledLayouts: ['en'],
  activeLayout: 'en',
  translateOn: false,
  targetLang: null,
  vietnameseMethod: 'telex',
  tonePlacement: 'modern',
  isAutocorrectEnabled: true,
  isHapticsEnabled: true,
  isSoundEnabled: false,
  isBackTranslationEnabled: false,
  learnedWordsResetAtMs: 0,
};

export const extensionsSlice = createSlice({
  name: 'extensions',
  initialState: {
    // Null until the platform has answered.
    keyboardStatus: null,
    keyboardPrefs: DEFAULT_KEYBOARD_PREFS,
    openRequest: null,
    clearCount: 0,
  },
  reducers: {
    setKeyboardStatus(state, { payload: status }) {
      if (!shallowEqual(status, state.keyboardStatus)) {
        state.keyboardStatus = status;
      }
    },
    setKeyboardPrefs(state, { payload: storedPrefs }) {
      const prefs = { ...DEFAULT_KEYBOARD_PREFS, ...storedPrefs };
      if (JSON.stringify(prefs) !== JSON.stringify(state.keyboardPrefs)) {
        state.keyboardPrefs = prefs;
      }
    },
    /** `openRequest` is `{translationId}`, or `{text, sourceLang, targetLang}` for a draft. */
    setOpenRequest(state, { payload: openRequest }) {
      state.openRequest = openRequest;
    },
    clearOpenRequest(state) {
      state.openRequest = null;
    },
  },
  extraReducers: builder =>
    builder.addCase(personalDataCleared, state => {
      state.openRequest = null;
      state.clearCount += 1;
    }),
  selectors: {
    selectKeyboardStatus: state => state.keyboardStatus,
    selectIsKeyboardReady: ({ keyboardStatus: status }) =>
      status !== null &&
      status.isEnabled &&
      status.isSelected !== false &&
      status.hasFullAccess,
    selectKeyboardPrefs: state => state.keyboardPrefs,
    selectOpenRequest: state => state.openRequest,
    selectClearCount: state => state.clearCount,
  },
});

export const {
  setKeyboardStatus,
  setKeyboardPrefs,
  setOpenRequest,
  clearOpenRequest,
} = extensionsSlice.actions;

export const {
  selectKeyboardStatus,
  selectIsKeyboardReady,
  selectKeyboardPrefs,
  selectOpenRequest,
  selectClearCount,
} = extensionsSlice.selectors;
