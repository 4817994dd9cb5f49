import { selectIsOnline } from '../network';
import { showToast } from '../toast';
import { selectSpeechRate, selectVoice } from '../voice/voicePreferences';
import { combineStops, runSelectorEffect } from '../watchSelector';
import { loadAudio } from './audioCache';
import {
  finishUtterance,
  markAudible,
  markMissingVoiceReported,
  selectIsMissingVoiceReported,
  selectPlayingUtterance,
  stopPlayback,
} from './playback';
import { splitForSpeech } from './splitForSpeech';
import { listPhoneVoices, selectHasServerVoice } from './voices';

/** Plays each chunk while the next one loads. Resolves to the chunks that it could not play. */
function speakWithServerVoice(chunks, { languageCode, voiceId, rate, signal }) {
  return async (dispatch, _getState, { audioPlayer }) => {
    const loadChunk = text =>
      text && dispatch(loadAudio({ text, languageCode, voiceId }));
    let nextAudio = loadChunk(chunks[0]);
    for (const index of chunks.keys()) {
      const audio = await nextAudio;
      if (!audio || signal.aborted) {
        return chunks.slice(index);
      }
      nextAudio = loadChunk(chunks[index + 1]);
      dispatch(markAudible());
      try {
        await audioPlayer.play(audio, { rate, signal });
      } catch {
        return chunks.slice(index);
      }
    }
    return [];
  };
}

/** Automatic reading reports a language without a voice once, not after every result. */
function reportMissingVoice({ languageCode, isAutomatic }) {
  return (dispatch, getState) => {
    const serverProblem = selectIsOnline(getState()) ? 'failed' : 'offline';
    const problem = selectHasServerVoice(getState(), languageCode)
      ? serverProblem
      : 'noVoice';
    if (problem === 'noVoice') {
      if (
        isAutomatic &&
        selectIsMissingVoiceReported(getState(), languageCode)
      ) {
        return;
      }
      dispatch(markMissingVoiceReported(languageCode));
    }
    dispatch(
      showToast({
        messageKey: `voice:readAloud.${problem}`,
        values: { languageCode },
        tone: 'info',
      }),
    );
  };
}

function speakWithPhoneVoice(chunks, options) {
  const { languageCode, voiceId, rate, signal } = options;
  return async (dispatch, _getState, { speechSynthesizer }) => {
    const voices = await dispatch(listPhoneVoices(languageCode));
    for (const text of chunks) {
      if (signal.aborted) {
        return;
      }
      if (voices.length === 0) {
        dispatch(reportMissingVoice(options));
        return;
      }
      dispatch(markAudible());
      await speechSynthesizer.speak(text, {
        locale: voices[0].locale,
        voiceId: voices.find(voice => voice.id === voiceId)?.id,
        rate,
        signal,
      });
    }
  };
}

function speakUtterance({ text, languageCode, isAutomatic }, signal) {
  return async (dispatch, getState) => {
    const state = getState();
    const voice = selectVoice(state, languageCode);
    const options = {
      languageCode,
      isAutomatic,
      voiceId: voice?.id,
      rate: selectSpeechRate(state),
      signal,
    };
    let chunks = splitForSpeech(text);
    try {
      if (!voice?.isOnPhone && selectHasServerVoice(state, languageCode)) {
        chunks = await dispatch(speakWithServerVoice(chunks, options));
      }
      if (chunks.length > 0) {
        await dispatch(speakWithPhoneVoice(chunks, options));
      }
    } catch {
      dispatch(
        showToast({ messageKey: 'voice:readAloud.failed', tone: 'info' }),
      );
    }
    if (!signal.aborted) {
      dispatch(finishUtterance());
    }
  };
}

/** Plays the queue's first utterance until it ends, is replaced, or the app leaves the foreground. */
export function startPlayer({ store, services: { appState } }) {
  return combineStops([
    runSelectorEffect(store, selectPlayingUtterance, utterance => {
      if (!utterance) {
        return undefined;
      }
      const controller = new AbortController();
      store.dispatch(speakUtterance(utterance, controller.signal));
      return () => controller.abort();
    }),
    appState.subscribe(isActive => {
      if (!isActive) {
        store.dispatch(stopPlayback());
      }
    }),
  ]);
}
