import { createSlice } from '@reduxjs/toolkit';
import { AUTO_LANGUAGE } from '@tolka/common';

const MAX_RECENT_LANGUAGE_COUNT = 4;

function recordRecentLanguage(state, code) {
  if (code !== AUTO_LANGUAGE) {
    const others = state.recentLangs.filter(recent => recent !== code);
    state.recentLangs = [code, ...others].slice(0, MAX_RECENT_LANGUAGE_COUNT);
  }
}

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: {
    nativeLang: 'en',
    frequentLang: 'es',
    sourceLang: AUTO_LANGUAGE,
    targetLang: 'es',
    recentLangs: [],
    isHistoryEnabled: true,
    appearance: 'system',
  },
  reducers: {
    /** Sets the user's own language. If it was the frequent target, the two are swapped. */
    setNativeLang(state, { payload: code }) {
      if (code === state.frequentLang) {
        state.frequentLang = state.nativeLang;
      }
      state.nativeLang = code;
      state.sourceLang = AUTO_LANGUAGE;
      state.targetLang = state.frequentLang;
    },
    setFrequentLang(state, { payload: code }) {
      if (code === state.nativeLang) {
        state.nativeLang = state.frequentLang;
      }
      state.frequentLang = code;
      state.sourceLang = AUTO_LANGUAGE;
      state.targetLang = code;
      recordRecentLanguage(state, code);
    },
    /** Sets the language pair of the Translate screen. */
    setLanguagePair(state, { payload: { sourceLang, targetLang } }) {
      state.sourceLang = sourceLang;
      state.targetLang = targetLang;
    },
    addRecentLanguage(state, { payload: code }) {
      recordRecentLanguage(state, code);
    },
    setHistoryEnabled(state, { payload }) {
      state.isHistoryEnabled = payload;
    },
    setAppearance(state, { payload }) {
      state.appearance = payload;
    },
  },
  selectors: {
    selectNativeLang: state => state.nativeLang,
    selectFrequentLang: state => state.frequentLang,
    selectSourceLang: state => state.sourceLang,
    selectTargetLang: state => state.targetLang,
    selectRecentLangs: state => state.recentLangs,
    selectIsHistoryEnabled: state => state.isHistoryEnabled,
    selectAppearance: state => state.appearance,
  },
});

export const {
  setNativeLang,
  setFrequentLang,
  setLanguagePair,
  addRecentLanguage,
  setHistoryEnabled,
  setAppearance,
} = preferencesSlice.actions;

export const {
  selectNativeLang,
  selectFrequentLang,
  selectSourceLang,
  selectTargetLang,
  selectRecentLangs,
  selectIsHistoryEnabled,
  selectAppearance,
} = preferencesSlice.selectors;

/** Returns the user's own language, or their frequent target if `code` is their own. */
export function selectCounterpartLang(state, code) {
  return code === selectNativeLang(state)
    ? selectFrequentLang(state)
    : selectNativeLang(state);
}

/** Returns the Translate screen's pair, with the counterpart of its target in place of `auto`. */
export function selectExplicitLanguagePair(state) {
  const sourceLang = selectSourceLang(state);
  const targetLang = selectTargetLang(state);
  return {
    sourceLang:
      sourceLang === AUTO_LANGUAGE
        ? selectCounterpartLang(state, targetLang)
        : sourceLang,
    targetLang,
  };
}
