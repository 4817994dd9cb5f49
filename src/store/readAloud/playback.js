import { createSlice } from '@reduxjs/toolkit';

import { personalDataCleared } from '../account/personalDataCleared';

function replaceQueue(state, queue) {
  state.queue = queue;
  state.isAudible = false;
}

/** An utterance is `{id, text, languageCode}`. The first in `queue` plays. */
export const playbackSlice = createSlice({
  name: 'playback',
  initialState: {
    queue: [],
    // False while the first utterance's audio is loading.
    isAudible: false,
    isMicrophoneOpen: false,
    // The features (`voice`, `conversation`) whose screens are in front.
    focusedFeatures: [],
    // The language codes for which this run has shown that there is no voice.
    reportedMissingVoices: {},
  },
  reducers: {
    playUtterance(state, { payload: utterance }) {
      replaceQueue(state, [utterance]);
    },
    /** Reads a new result in its turn, unless the user has left the screen of `feature`. */
    enqueueUtterance(state, { payload: { feature, ...utterance } }) {
      if (state.focusedFeatures.includes(feature)) {
        state.queue.push({ ...utterance, isAutomatic: true });
      }
    },
    markMissingVoiceReported(state, { payload: languageCode }) {
      state.reportedMissingVoices[languageCode] = true;
    },
    markAudible(state) {
      state.isAudible = true;
    },
    finishUtterance(state) {
      replaceQueue(state, state.queue.slice(1));
    },
    stopUtterance(state, { payload: id }) {
      if (state.queue[0]?.id === id) {
        replaceQueue(state, []);
      }
    },
    stopPlayback(state) {
      replaceQueue(state, []);
    },
    /** Opening the microphone stops playback, and later utterances wait until it closes. */
    setMicrophoneOpen(state, { payload: isOpen }) {
      state.isMicrophoneOpen = isOpen;
      if (isOpen) {
        replaceQueue(state, []);
      }
    },
    focusFeature(state, { payload: feature }) {
      state.focusedFeatures.push(feature);
    },
    blurFeature(state, { payload: feature }) {
      state.focusedFeatures.splice(state.focusedFeatures.indexOf(feature), 1);
      replaceQueue(state, []);
    },
  },
  extraReducers: builder =>
    builder.addCase(personalDataCleared, state => replaceQueue(state, [])),
  selectors: {
    selectPlayingUtterance: state =>
      state.isMicrophoneOpen ? undefined : state.queue[0],
    selectIsMissingVoiceReported: (state, languageCode) =>
      languageCode in state.reportedMissingVoices,
    /** Returns `idle`, `loading` or `playing`. */
    selectUtteranceStatus(state, id) {
      if (state.queue[0]?.id !== id) {
        return 'idle';
      }
      return state.isAudible ? 'playing' : 'loading';
    },
  },
});

export const {
  playUtterance,
  enqueueUtterance,
  markMissingVoiceReported,
  markAudible,
  finishUtterance,
  stopUtterance,
  stopPlayback,
  setMicrophoneOpen,
  focusFeature,
  blurFeature,
} = playbackSlice.actions;

export const {
  selectPlayingUtterance,
  selectIsMissingVoiceReported,
  selectUtteranceStatus,
} = playbackSlice.selectors;

/** Returns the utterance for `text`. Controls for the same text share its id, and so its status. */
export function createUtterance(text, languageCode) {
  return { id: `${languageCode}/${text}`, text, languageCode };
}
