import { createSelector, createSlice, isAnyOf } from '@reduxjs/toolkit';

import {
  selectFrequentLang,
  selectNativeLang,
  setFrequentLang,
  setNativeLang,
} from '../preferences';

export const voicePreferencesSlice = createSlice({
  name: 'voicePreferences',
  initialState: {
    isAutoReadEnabled: true,
    speechRate: 1,
    // Language code → `{id, name, isOnPhone}`. A language without an entry uses its default voice.
    voicesByLang: {},
    // `{sourceLang, targetLang}`, or null to follow the default languages.
    voicePair: null,
    conversationPair: null,
  },
  reducers: {
    setAutoReadEnabled(state, { payload }) {
      state.isAutoReadEnabled = payload;
    },
    setSpeechRate(state, { payload }) {
      state.speechRate = payload;
    },
    setVoice(state, { payload: { languageCode, voice } }) {
      state.voicesByLang[languageCode] = voice;
    },
    setVoicePair(state, { payload }) {
      state.voicePair = payload;
    },
    setConversationPair(state, { payload }) {
      state.conversationPair = payload;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isAnyOf(setNativeLang, setFrequentLang), state => {
      state.voicePair = null;
      state.conversationPair = null;
    }),
  selectors: {
    selectIsAutoReadEnabled: state => state.isAutoReadEnabled,
    selectSpeechRate: state => state.speechRate,
    selectVoice: (state, languageCode) =>
      state.voicesByLang[languageCode] ?? null,
  },
});

export const {
  setAutoReadEnabled,
  setSpeechRate,
  setVoice,
  setVoicePair,
  setConversationPair,
} = voicePreferencesSlice.actions;

export const { selectIsAutoReadEnabled, selectSpeechRate, selectVoice } =
  voicePreferencesSlice.selectors;

const selectDefaultPair = createSelector(
  [selectNativeLang, selectFrequentLang],
  (sourceLang, targetLang) => ({ sourceLang, targetLang }),
);

export function selectVoicePair(state) {
  return state.voicePreferences.voicePair ?? selectDefaultPair(state);
}

export function selectConversationPair(state) {
  return state.voicePreferences.conversationPair ?? selectDefaultPair(state);
}
