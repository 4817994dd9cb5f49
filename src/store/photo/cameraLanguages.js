import { createSlice } from '@reduxjs/toolkit';
import { AUTO_LANGUAGE } from '@tolka/common';

import { selectNativeLang, setNativeLang } from '../preferences';

// A null targetLang follows the user's own language.
const initialState = { sourceLang: AUTO_LANGUAGE, targetLang: null };

export const cameraLanguagesSlice = createSlice({
  name: 'cameraLanguages',
  initialState,
  reducers: {
    setCameraLanguages: (_state, { payload: { sourceLang, targetLang } }) => ({
      sourceLang,
      targetLang,
    }),
  },
  extraReducers: builder => builder.addCase(setNativeLang, () => initialState),
});

export const { setCameraLanguages } = cameraLanguagesSlice.actions;

export function selectCameraSourceLang(state) {
  return state.cameraLanguages.sourceLang;
}

export function selectCameraTargetLang(state) {
  return state.cameraLanguages.targetLang ?? selectNativeLang(state);
}
