import { selectIsHistoryEnabled } from '../preferences';
import { deleteRecords, restoreRecords, saveRecords } from './changeRecords';
import { Collection } from './collections';
import { selectTranslationById } from './selectors';

/** Creates or updates the row with `row.id` and returns it. Omitted fields keep their values. */
export function saveTranslation(row) {
  return (dispatch, getState) => {
    const isSessionOnly = !selectIsHistoryEnabled(getState());
    const [record] = dispatch(
      saveRecords(Collection.TRANSLATIONS, [{ ...row, isSessionOnly }]),
    );
    return record;
  };
}

export function setTranslationFavourite({ id, favourite }) {
  return (dispatch, getState) => {
    const row = selectTranslationById(getState(), id);
    if (row) {
      const isSessionOnly =
        row.isSessionOnly && !selectIsHistoryEnabled(getState());
      dispatch(
        saveRecords(Collection.TRANSLATIONS, [
          { id, favourite, isSessionOnly },
        ]),
      );
    }
  };
}

/** Returns the deleted rows, for restoreTranslations. */
export function deleteTranslations(ids) {
  return deleteRecords(Collection.TRANSLATIONS, ids);
}

export function restoreTranslations(rows) {
  return restoreRecords(Collection.TRANSLATIONS, rows);
}
