import { DRAFT_LIFETIME_MS } from '@tolka/common';
import { v4 as createUuid } from 'uuid';

import { selectSourceLang, selectTargetLang } from '../preferences';
import { selectHasTranslationQuota } from '../session';
import { translateText } from '../translation/translateText';
import {
  finishRequest,
  selectDraft,
  selectIsDraftTooLong,
  startRequest,
} from './draft';
import { isSameDraft } from './isSameDraft';
import { recordDraftResult } from './recordDraftResult';

/** Returns the next request, which continues the previous request's draft if it can. */
function selectNextRequest(state, timeMs) {
  const { text, lastRequest } = selectDraft(state);
  const input = {
    text: text.trim(),
    sourceLang: selectSourceLang(state),
    targetLang: selectTargetLang(state),
  };
  const continuesDraft =
    lastRequest?.sourceLang === input.sourceLang &&
    lastRequest.targetLang === input.targetLang &&
    isSameDraft(lastRequest.text, input.text);

  if (
    continuesDraft &&
    lastRequest.isCounted &&
    timeMs - lastRequest.startedAt < DRAFT_LIFETIME_MS
  ) {
    return { ...lastRequest, ...input };
  }
  return {
    ...input,
    draftId: continuesDraft ? lastRequest.draftId : createUuid(),
    startedAt: timeMs,
    isCounted: selectHasTranslationQuota(state),
  };
}

/** Translates the draft now. A response that a later edit or request has outdated is dropped. */
export function translateDraft() {
  return async (dispatch, getState, { clock }) => {
    const request = selectNextRequest(getState(), clock.now());
    const { text, sourceLang, targetLang, draftId, isCounted } = request;
    if (text === '' || selectIsDraftTooLong(getState())) {
      return;
    }
    const requestId = createUuid();
    const isOutdated = () =>
      selectDraft(getState()).pendingRequestId !== requestId;
    dispatch(startRequest({ requestId, request }));

    let response;
    try {
      response = await dispatch(
        translateText({
          text,
          sourceLang,
          targetLang,
          kind: 'text',
          draftId,
          isDraftCounted: isCounted,
        }),
      );
    } catch (error) {
      if (!isOutdated()) {
        const failure = {
          reason: error.reason,
          detectedLang: error.details?.detectedLang ?? null,
        };
        dispatch(finishRequest({ result: null, failure }));
      }
      return;
    }
    if (!isOutdated()) {
      const result = { sourceText: text, sourceLang, targetLang, ...response };
      dispatch(
        finishRequest({
          result,
          ...dispatch(recordDraftResult(draftId, result)),
        }),
      );
    }
  };
}
