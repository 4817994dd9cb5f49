import { createSlice } from '@reduxjs/toolkit';

import { personalDataCleared } from '../account/personalDataCleared';
import { callServer } from '../callServer';
import { requestCacheClearing } from '../translation/cacheClearing';

export const MAX_CACHE_LENGTH = 8 * 1024 * 1024;

// After this timeout the phone's own voice is used.
const SPEAK_TIMEOUT_MS = 8000;

/** `{key, audio}` entries, most recently used first. They are never written to storage. */
export const audioCacheSlice = createSlice({
  name: 'audioCache',
  initialState: [],
  reducers: {
    cacheAudio(entries, { payload: entry }) {
      let totalLength = 0;
      return [entry, ...entries.filter(({ key }) => key !== entry.key)].filter(
        ({ audio }) => {
          totalLength += audio.audioBase64.length;
          return totalLength <= MAX_CACHE_LENGTH;
        },
      );
    },
  },
  extraReducers: builder =>
    builder
      .addCase(personalDataCleared, () => [])
      .addCase(requestCacheClearing, () => []),
});

/**
 * Resolves to the server's `{audioBase64, mimeType}` for `request` (`{text, languageCode,
 * voiceId}`), or to null if it is neither cached nor available.
 */
export function loadAudio(request) {
  return async (dispatch, getState) => {
    const key = JSON.stringify(request);
    const { audioCache, session } = getState();
    const audio =
      audioCache.find(entry => entry.key === key)?.audio ??
      (await dispatch(
        callServer('speak', request, { timeoutMs: SPEAK_TIMEOUT_MS }),
      ).catch(() => null));
    const hasAccountChanged =
      session.account &&
      session.account.uid !== getState().session.account?.uid;
    if (audio && !hasAccountChanged) {
      dispatch(audioCacheSlice.actions.cacheAudio({ key, audio }));
    }
    return audio;
  };
}
