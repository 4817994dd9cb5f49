import { selectAreRecordsLoaded, selectTranslationById } from '../records';
import { runSelectorEffect } from '../watchSelector';
import { replaceDraft, selectDraft, updateDraft } from './draft';

function selectIsRowDeleted(state) {
  const { rowId } = selectDraft(state);
  return (
    rowId !== null &&
    selectAreRecordsLoaded(state) &&
    !selectTranslationById(state, rowId)
  );
}

/**
 * Removes the draft's copy of a History row that was deleted, here or on another phone. Text that
 * was edited since that row was saved stays.
 */
export function clearDeletedDraft(store) {
  return runSelectorEffect(store, selectIsRowDeleted, isRowDeleted => {
    if (isRowDeleted) {
      const { text, result } = selectDraft(store.getState());
      store.dispatch(
        result?.sourceText === text.trim()
          ? replaceDraft({ text: '' })
          : updateDraft({ result: null, rowId: null }),
      );
    }
  });
}
