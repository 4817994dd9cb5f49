import { deleteRecords } from './changeRecords';
import { Collection } from './collections';
import { flushRecords } from './persistRecords';
import { deletePhotos } from './photos';
import {
  selectAllTurns,
  selectConversationSessions,
  selectTranslations,
} from './selectors';

function getIds(records) {
  return records.map(record => record.id);
}

/** Deletes translations, their photos and all conversations. It cannot be undone. */
export function clearHistory({ includeFavourites }) {
  return async (dispatch, getState) => {
    // Waits for loading, so that no stored row is missed.
    await dispatch(flushRecords());

    const state = getState();
    const rows = selectTranslations(state).filter(
      row => includeFavourites || !row.favourite,
    );
    dispatch(deleteRecords(Collection.TRANSLATIONS, getIds(rows)));
    dispatch(
      deleteRecords(
        Collection.SESSIONS,
        getIds(selectConversationSessions(state)),
      ),
    );
    dispatch(deleteRecords(Collection.TURNS, getIds(selectAllTurns(state))));
    await dispatch(flushRecords());
    await dispatch(deletePhotos(rows.map(row => row.imageUri).filter(Boolean)));
  };
}
