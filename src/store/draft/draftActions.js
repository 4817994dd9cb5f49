import { AUTO_LANGUAGE } from '@tolka/common';

import {
  selectCounterpartLang,
  selectSourceLang,
  selectTargetLang,
  setLanguagePair,
} from '../preferences';
import { saveTranslation, selectTranslationById } from '../records';
import { showToast } from '../toast';
import { setFavourite } from '../translation/setFavourite';
import { replaceDraft, selectDraft, updateDraft } from './draft';
import { translateDraft } from './translateDraft';

/** Returns the language detected in the draft, or null. */
export function selectDetectedLang(state) {
  const { result, failure } = selectDraft(state);
  if (selectSourceLang(state) !== AUTO_LANGUAGE) {
    return null;
  }
  return failure?.detectedLang ?? result?.detectedLang ?? null;
}

/** Sets the language pair and translates the draft again. */
export function changeLanguagePair(languagePair) {
  return dispatch => {
    dispatch(setLanguagePair(languagePair));
    return dispatch(translateDraft());
  };
}

/** Reverses the language pair. A finished translation becomes the text to translate. */
export function swapLanguages() {
  return (dispatch, getState) => {
    const state = getState();
    const { text, result } = selectDraft(state);
    const sourceLang = selectTargetLang(state);
    const previousSourceLang =
      selectDetectedLang(state) ?? selectSourceLang(state);
    const targetLang = [AUTO_LANGUAGE, sourceLang].includes(previousSourceLang)
      ? selectCounterpartLang(state, sourceLang)
      : previousSourceLang;
    if (result?.sourceText === text.trim()) {
      dispatch(replaceDraft({ text: result.resultText }));
    }
    return dispatch(changeLanguagePair({ sourceLang, targetLang }));
  };
}

/** Starts a new draft with `text` and translates it at once. */
export function openText(text) {
  return dispatch => {
    dispatch(replaceDraft({ text }));
    return dispatch(translateDraft());
  };
}

export function pasteAndTranslate() {
  return async (dispatch, _getState, { clipboard }) => {
    const text = await clipboard.getText();
    if (text.trim() === '') {
      dispatch(
        showToast({ messageKey: 'translate:clipboardEmpty', tone: 'info' }),
      );
      return;
    }
    await dispatch(openText(text));
  };
}

/** Shows a History row on the Translate screen, without a request. */
export function openTranslation(row) {
  const { sourceText, sourceLang, targetLang, resultText, detectedLang } = row;
  const { romanization = null, missingTerms = [] } = row;
  const result = {
    sourceText,
    sourceLang,
    targetLang,
    resultText,
    detectedLang,
    romanization,
    missingTerms,
  };
  return dispatch => {
    dispatch(setLanguagePair({ sourceLang, targetLang }));
    dispatch(replaceDraft({ text: sourceText, result, rowId: row.id }));
  };
}

/** Changes fields of the shown result and of its History row, as Replace and its Undo do. */
export function updateDraftResult(changes) {
  return (dispatch, getState) => {
    const { result, rowId } = selectDraft(getState());
    if (!result) {
      return;
    }
    dispatch(updateDraft({ result: { ...result, ...changes } }));
    const row = selectTranslationById(getState(), rowId);
    if (row) {
      dispatch(saveTranslation({ ...row, ...changes }));
    }
  };
}

/** Saves the shown result to the phrasebook, or removes it. */
export function setDraftFavourite(favourite) {
  return (dispatch, getState) =>
    dispatch(setFavourite(selectDraft(getState()).rowId, favourite));
}
