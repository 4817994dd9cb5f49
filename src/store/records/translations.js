import { selectIsHistoryEnabled } from '../preferences';
import { deleteRecords, restoreRecords, saveRecords } from './changeRecords';
import { Collection } from './collections';
import { selectTranslationById } from './selectors';

/** Creates or updates each of `rows` by its id and returns them. Omitted fields keep their values. */
export function saveTranslations(rows) {
  return (dispatch, getState) => {
    const isSessionOnly = !selectIsHistoryEnabled(getState());
    return dispatch(
      saveRecords(
        Collection.TRANSLATIONS,
        rows.map(row => ({ ...row, isSessionOnly })),
      ),
    );
  };
}

export function saveTranslation(row) {
  return dispatch => dispatch(saveTranslations([row]))[0];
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
