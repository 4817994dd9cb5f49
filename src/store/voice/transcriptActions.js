import { v4 as createUuid } from 'uuid';

import { createUtterance, stopPlayback } from '../readAloud/playback';
import { readAutomatically } from '../readAloud/readAutomatically';
import { saveTranslation, selectTranslationById } from '../records';
import { translateText } from '../translation/translateText';
import { SpeechProblem } from './dictation';
import {
  replaceTranscript,
  selectTranscript,
  selectTranscriptRow,
  selectTranscriptText,
  updateTranscript,
} from './transcript';
import { selectVoicePair, setVoicePair } from './voicePreferences';

/** A correction replaces its own History row, but never a favourite or a reopened one. */
function selectReplaceableRowId(state, targetLang) {
  const row = selectTranscriptRow(state);
  const isReplaceable =
    selectTranscript(state).draftId &&
    row?.targetLang === targetLang &&
    !row.favourite;
  return isReplaceable ? row.id : undefined;
}

/** Translates the transcript, reads the result aloud and records it in History. */
export function translateTranscript() {
  return async (dispatch, getState) => {
    const text = selectTranscriptText(getState())?.trim();
    if (!text) {
      return;
    }
    const languagePair = selectVoicePair(getState());
    const { draftId, isDraftCounted } = selectTranscript(getState());
    const requestId = createUuid();
    const isCurrent = () =>
      selectTranscript(getState()).requestId === requestId;
    dispatch(
      updateTranscript({ pendingText: text, requestId, failureReason: null }),
    );

    let result;
    try {
      result = await dispatch(
        translateText({
          text,
          ...languagePair,
          kind: 'voice',
          draftId,
          isDraftCounted,
        }),
      );
    } catch ({ reason }) {
      if (isCurrent()) {
        dispatch(updateTranscript({ requestId: null, failureReason: reason }));
      }
      return;
    }
    if (isCurrent()) {
      dispatch(stopPlayback());
      dispatch(
        readAutomatically(
          'voice',
          createUtterance(result.resultText, languagePair.targetLang),
        ),
      );
      const row = dispatch(
        saveTranslation({
          id: selectReplaceableRowId(getState(), languagePair.targetLang),
          kind: 'voice',
          sourceText: text,
          ...languagePair,
          ...result,
        }),
      );
      dispatch(
        updateTranscript({
          pendingText: null,
          rowId: row.id,
          requestId: null,
          isDraftCounted: Boolean(draftId),
        }),
      );
    }
  };
}

/** Shows a Microphone's speech, and translates it unless it was interrupted. */
export function submitSpeech({
  text,
  draftId,
  isDraftCounted = false,
  isInterrupted,
}) {
  return async dispatch => {
    const failureReason = isInterrupted ? SpeechProblem.INTERRUPTED : null;
    dispatch(
      replaceTranscript({
        pendingText: text,
        draftId,
        isDraftCounted,
        failureReason,
      }),
    );
    if (!isInterrupted) {
      await dispatch(translateTranscript());
    }
  };
}

/** A new target translates the transcript again; a new spoken language leaves its result in History. */
export function changeVoicePair(languagePair) {
  return async (dispatch, getState) => {
    const previousPair = selectVoicePair(getState());
    dispatch(setVoicePair(languagePair));
    if (languagePair.sourceLang !== previousPair.sourceLang) {
      dispatch(
        replaceTranscript({
          pendingText: selectTranscript(getState()).pendingText,
        }),
      );
    } else if (languagePair.targetLang !== previousPair.targetLang) {
      await dispatch(translateTranscript());
    }
  };
}

/** Shows the History row `rowId` on the Voice tab, without a request. */
export function openVoiceTranslation(rowId) {
  return (dispatch, getState) => {
    const row = selectTranslationById(getState(), rowId);
    if (row) {
      dispatch(
        setVoicePair({
          sourceLang: row.detectedLang ?? row.sourceLang,
          targetLang: row.targetLang,
        }),
      );
      dispatch(replaceTranscript({ rowId }));
    }
  };
}
