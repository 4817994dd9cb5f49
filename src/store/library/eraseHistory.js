import { replaceDraft, selectDraftRowId } from '../draft/draft';
import { clearHistory, selectTranslationById } from '../records';
import { requestCacheClearing } from '../translation/cacheClearing';

/** Clears History, the copies of its text in the draft and in the server's cache. */
export function eraseHistory({ includeFavourites }) {
  return async (dispatch, getState) => {
    dispatch(requestCacheClearing());
    await dispatch(clearHistory({ includeFavourites }));
    const draftRowId = selectDraftRowId(getState());
    if (draftRowId && !selectTranslationById(getState(), draftRowId)) {
      dispatch(replaceDraft({ text: '' }));
    }
  };
}
