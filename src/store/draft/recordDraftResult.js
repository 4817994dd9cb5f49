import { DRAFT_LIFETIME_MS } from '@tolka/common';
import { v4 as createUuid } from 'uuid';

import {
  saveTranslation,
  selectTranslationById,
  selectTranslations,
} from '../records';
import { selectDraft } from './draft';

/** Returns the row of this draft's previous result, unless the user has saved it or moved on. */
function selectOverwritableRow(state, draftId, timeMs) {
  const { rowId, rowDraftId } = selectDraft(state);
  const row =
    rowDraftId === draftId ? selectTranslationById(state, rowId) : undefined;
  return row && !row.favourite && timeMs - row.createdAt < DRAFT_LIFETIME_MS
    ? row
    : undefined;
}

function selectDuplicateRow(state, { sourceText, resultText, targetLang }) {
  return selectTranslations(state).find(
    row =>
      row.kind === 'text' &&
      row.sourceText === sourceText &&
      row.resultText === resultText &&
      row.targetLang === targetLang,
  );
}

/** Writes `result` to History, one row a draft, and returns `{rowId, rowDraftId}`. */
export function recordDraftResult(draftId, result) {
  return (dispatch, getState, { clock }) => {
    const createdAt = clock.now();
    const ownRow = selectOverwritableRow(getState(), draftId, createdAt);
    const duplicateRow = ownRow
      ? undefined
      : selectDuplicateRow(getState(), result);
    const row = ownRow ?? duplicateRow ?? { id: createUuid(), kind: 'text' };
    dispatch(saveTranslation({ ...row, ...result, createdAt }));
    return { rowId: row.id, rowDraftId: duplicateRow ? null : draftId };
  };
}
