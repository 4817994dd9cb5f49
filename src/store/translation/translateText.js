import {
  CACHE_LIFETIME_MS,
  countCodePoints,
  MAX_TEXT_LENGTH,
} from '@tolka/common';

import { ApiError, FailureReason, isUnanswered } from '../../api/ApiError';
import { callServer } from '../callServer';
import {
  selectFrequentLang,
  selectIsHistoryEnabled,
  selectNativeLang,
} from '../preferences';
import {
  flushRecords,
  selectAreRecordsLoaded,
  selectTranslations,
} from '../records';
import { selectHasTranslationQuota } from '../session';
import { addRecentResult, selectRecentRequest } from './recentResults';
import { selectGlossaryPairs } from './selectGlossaryPairs';

/** Returns the fields of a `translate` request that come from the user's settings. */
export function selectRequestSettings(state, { text, sourceLang, targetLang }) {
  return {
    glossary: selectGlossaryPairs(state, { text, sourceLang, targetLang }),
    preferredLangs: [selectNativeLang(state), selectFrequentLang(state)],
    canStoreText: selectIsHistoryEnabled(state),
  };
}

function toResult({
  resultText,
  detectedLang = null,
  romanization = null,
  missingTerms = [],
}) {
  return { resultText, detectedLang, romanization, missingTerms };
}

function selectIdenticalRow(state, { text, sourceLang, targetLang }, timeMs) {
  return selectTranslations(state).find(
    row =>
      row.sourceText === text &&
      row.sourceLang === sourceLang &&
      row.targetLang === targetLang &&
      timeMs - row.createdAt < CACHE_LIFETIME_MS,
  );
}

/**
 * Translates `{text, sourceLang, targetLang, kind, draftId}` and resolves to
 * `{resultText, detectedLang, romanization, missingTerms}`, or rejects with an ApiError.
 * At the daily limit no request is sent, unless `isDraftCounted` says that the server has
 * already counted this `draftId`, or an identical request went unanswered.
 */
export function translateText({ isDraftCounted = false, ...request }) {
  return async (dispatch, getState, { clock }) => {
    if (countCodePoints(request.text) > MAX_TEXT_LENGTH) {
      throw new ApiError(FailureReason.TEXT_TOO_LONG);
    }
    // A share or a restored draft can arrive before the glossary has been read.
    if (!selectAreRecordsLoaded(getState())) {
      await dispatch(flushRecords());
    }
    const state = getState();
    const settings = selectRequestSettings(state, request);
    const { text, sourceLang, targetLang } = request;
    const requestKey = JSON.stringify([
      text,
      sourceLang,
      targetLang,
      settings.glossary,
    ]);
    const recentRequest = selectRecentRequest(state, requestKey, clock.now());
    if (recentRequest?.result) {
      return recentRequest.result;
    }

    if (
      !isDraftCounted &&
      !recentRequest &&
      !selectHasTranslationQuota(state)
    ) {
      const identicalRow = selectIdenticalRow(state, request, clock.now());
      if (identicalRow) {
        return toResult(identicalRow);
      }
      throw new ApiError(FailureReason.QUOTA_EXCEEDED);
    }

    const recordResult = result =>
      dispatch(addRecentResult({ requestKey, result, createdAt: clock.now() }));
    try {
      const result = toResult(
        await dispatch(callServer('translate', { ...request, ...settings })),
      );
      recordResult(result);
      return result;
    } catch (error) {
      if (isUnanswered(error.reason)) {
        recordResult(null);
      }
      throw error;
    }
  };
}
