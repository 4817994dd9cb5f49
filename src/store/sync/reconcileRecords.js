import { deleteRecords, putRecords } from '../records/changeRecords';
import { Collection, COLLECTIONS } from '../records/collections';
import { getTermKey } from '../records/glossary';
import { deletePhotos } from '../records/photos';
import {
  selectAllTurns,
  selectGlossaryEntries,
  selectRecordsById,
} from '../records/selectors';
import { recordActions } from '../records/slice';

/**
 * Assigns a guest's records to `uid`, and removes those of another account, which remain when a
 * session was ended elsewhere and somebody else signs in.
 */
export function adoptRecords(uid) {
  return (dispatch, getState) => {
    for (const collection of COLLECTIONS) {
      const records = Object.values(selectRecordsById(getState(), collection));
      const foreignRecords = records.filter(
        ({ userId }) => userId !== null && userId !== uid,
      );
      if (foreignRecords.length > 0) {
        dispatch(
          recordActions.recordsRemoved({
            collection,
            ids: foreignRecords.map(({ id }) => id),
          }),
        );
        dispatch(
          deletePhotos(
            foreignRecords.map(({ imageUri }) => imageUri).filter(Boolean),
          ),
        );
      }
      const adoptedRecords = records
        .filter(
          record =>
            record.userId === null &&
            !record.isDeleted &&
            !record.isSessionOnly,
        )
        .map(record => ({ ...record, userId: uid }));
      dispatch(putRecords(collection, adoptedRecords));
    }
  };
}

/** The entry added last is kept. That order never changes, so no two devices keep different ones. */
function findDuplicateEntryIds(state) {
  const termKeys = new Set();
  const duplicateIds = [];
  for (const entry of selectGlossaryEntries(state)) {
    if (termKeys.has(getTermKey(entry))) {
      duplicateIds.push(entry.id);
    }
    termKeys.add(getTermKey(entry));
  }
  return duplicateIds;
}

/** Deletes the second of two equal terms that were added on different devices. */
export function deleteDuplicateEntries() {
  return (dispatch, getState) => {
    dispatch(
      deleteRecords(Collection.GLOSSARY, findDuplicateEntryIds(getState())),
    );
  };
}

/**
 * Deletes turns that one device added to a session while another deleted that session. A restored
 * turn is left alone, because its session's restoration may simply not have arrived yet.
 */
export function deleteOrphanedTurns() {
  return (dispatch, getState) => {
    const sessionsById = selectRecordsById(getState(), Collection.SESSIONS);
    const orphanIds = selectAllTurns(getState())
      .filter(
        turn =>
          turn.generation === 0 && sessionsById[turn.sessionId]?.isDeleted,
      )
      .map(turn => turn.id);
    dispatch(deleteRecords(Collection.TURNS, orphanIds));
  };
}
