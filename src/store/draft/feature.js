import { FailureReason } from '../../api/ApiError';
import { selectIsOnline } from '../network';
import { selectIsHistoryEnabled } from '../preferences';
import { selectHasTranslationQuota } from '../session';
import { combineStops, watchSelector } from '../watchSelector';
import { clearDeletedDraft } from './clearDeletedDraft';
import {
  draftSlice,
  selectDraft,
  selectDraftFailure,
  selectDraftText,
} from './draft';
import { translateDraft } from './translateDraft';

export const TYPING_PAUSE_MS = 600;

function selectNeedsTranslation(state) {
  const { text, result, pendingRequestId } = selectDraft(state);
  return pendingRequestId === null && result?.sourceText !== text.trim();
}

/** Translates after a pause in typing, and again when what blocked a translation has ended. */
function startAutomaticTranslation(store) {
  let timer;
  function scheduleTranslation() {
    clearTimeout(timer);
    timer = setTimeout(() => {
      if (selectNeedsTranslation(store.getState())) {
        store.dispatch(translateDraft());
      }
    }, TYPING_PAUSE_MS);
  }

  function retryWhenUnblocked(selectIsUnblocked, reason) {
    return watchSelector(store, selectIsUnblocked, isUnblocked => {
      if (
        isUnblocked &&
        selectDraftFailure(store.getState())?.reason === reason
      ) {
        store.dispatch(translateDraft());
      }
    });
  }

  // A restored draft may have been left before its translation arrived.
  scheduleTranslation();
  return combineStops([
    watchSelector(store, selectDraftText, scheduleTranslation),
    // A request made on demand replaces the scheduled one.
    watchSelector(
      store,
      state => selectDraft(state).lastRequest,
      request => request && clearTimeout(timer),
    ),
    retryWhenUnblocked(selectIsOnline, FailureReason.OFFLINE),
    retryWhenUnblocked(selectHasTranslationQuota, FailureReason.QUOTA_EXCEEDED),
    () => clearTimeout(timer),
  ]);
}

function selectStoredDraft(state) {
  const { text, result, lastRequest, rowId, rowDraftId } = selectDraft(state);
  return selectIsHistoryEnabled(state)
    ? { text, result, lastRequest, rowId, rowDraftId }
    : null;
}

export const draftFeature = {
  reducers: { draft: draftSlice.reducer },
  persistedSlices: [{ name: 'draft', selectStoredState: selectStoredDraft }],
  start: ({ store }) =>
    combineStops([clearDeletedDraft(store), startAutomaticTranslation(store)]),
};
