import { containsTargetTerm } from '@tolka/common';

import { ApiError, FailureReason } from '../../api/ApiError';
import { callServer } from '../callServer';
import { selectIsHistoryEnabled, selectNativeLang } from '../preferences';
import { selectGlossaryEntries } from '../records';
import { selectHasWriteToolQuota } from '../session';

function selectProtectedTerms(state, { text, languageCode }) {
  const terms = selectGlossaryEntries(state)
    .filter(entry => entry.enabled)
    .flatMap(entry => [
      entry.sourceLang === languageCode && entry.sourceTerm,
      entry.targetLang === languageCode && entry.targetTerm,
    ]);
  return [...new Set(terms)].filter(
    term => term && containsTargetTerm(text, term),
  );
}

/**
 * Returns the `{text, languageCode}` that `mode` works on. A translation into the user's own
 * language is of a message that they received, so replies answer the original, in its language.
 */
export function getWritingInput(result, mode, nativeLang) {
  return mode === 'reply' && result.targetLang === nativeLang
    ? {
        text: result.sourceText,
        languageCode: result.detectedLang ?? result.sourceLang,
      }
    : { text: result.resultText, languageCode: result.targetLang };
}

/**
 * Resolves to `[{text, meaning}]`, where `meaning` may be null, or rejects with an ApiError.
 * At the daily limit only the repeat of an unanswered request is sent: it may be counted already.
 */
export function requestWriting(
  { mode, tone, text, languageCode },
  isRepeatOfUnanswered,
) {
  return async (dispatch, getState) => {
    const state = getState();
    if (!isRepeatOfUnanswered && !selectHasWriteToolQuota(state)) {
      throw new ApiError(FailureReason.QUOTA_EXCEEDED);
    }
    const { outputs, outputTranslations } = await dispatch(
      callServer('writeTool', {
        mode,
        tone,
        inputText: text,
        languageCode,
        protectedTerms: selectProtectedTerms(state, { text, languageCode }),
        nativeLang: selectNativeLang(state),
        canStoreText: selectIsHistoryEnabled(state),
      }),
    );
    return outputs.map((output, index) => ({
      text: output,
      meaning: outputTranslations?.[index] ?? null,
    }));
  };
}
