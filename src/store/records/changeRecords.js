import { v7 as createTimeOrderedUuid } from 'uuid';

import { selectSyncUid } from '../session';
import { findMissingField, resolveFields } from './collections';
import { flushRecords } from './persistRecords';
import { schedulePhotoDeletion } from './photos';
import { createRevision, createTombstone, SyncState } from './revisions';
import { selectLiveRecord, selectRecordsById } from './selectors';
import { recordActions } from './slice';

/** Puts `records` in the state as they are, and stores them in the background. */
export function putRecords(collection, records) {
  return (dispatch, getState) => {
    if (records.length === 0) {
      return;
    }
    const previousRecords = selectRecordsById(getState(), collection);
    dispatch(recordActions.recordsChanged({ collection, records }));
    dispatch(
      schedulePhotoDeletion(records.map(({ id }) => previousRecords[id])),
    );
    dispatch(flushRecords());
  };
}

/**
 * Creates or updates one record for each of `rows` and returns the records. A row with
 * `isSessionOnly` is neither stored nor synced.
 */
export function saveRecords(collection, rows) {
  return (dispatch, getState, { clock }) => {
    const state = getState();
    const timeMs = clock.now();
    const records = rows.map(row => {
      const { id = createTimeOrderedUuid(), isSessionOnly = false } = row;
      const previous = selectRecordsById(state, collection)[id];
      const fields = resolveFields(collection, row, {
        fallback: previous,
        timeMs,
      });
      const missingField = findMissingField(collection, fields);
      if (missingField) {
        throw new TypeError(`${collection} record ${id} lacks ${missingField}`);
      }
      return {
        id,
        ...fields,
        ...createRevision(previous, { isDeleted: false, timeMs }),
        userId:
          previous?.userId ?? (isSessionOnly ? null : selectSyncUid(state)),
        syncState: SyncState.LOCAL,
        ...(isSessionOnly && { isSessionOnly }),
      };
    });
    dispatch(putRecords(collection, records));
    return records;
  };
}

/** Replaces the records with tombstones and returns them as they were, for restoreRecords. */
export function deleteRecords(collection, ids) {
  return (dispatch, getState, { clock }) => {
    const records = ids
      .map(id => selectLiveRecord(getState(), collection, id))
      .filter(Boolean);
    const tombstones = records.map(record =>
      createTombstone(record, clock.now()),
    );
    dispatch(putRecords(collection, tombstones));
    return records;
  };
}

/** Undoes deleteRecords. A record without a tombstone, as after a sign-out, is not restored. */
export function restoreRecords(collection, records) {
  return (dispatch, getState) => {
    const recordsById = selectRecordsById(getState(), collection);
    const deletedRecords = records.filter(
      ({ id }) => recordsById[id]?.isDeleted,
    );
    return dispatch(saveRecords(collection, deletedRecords));
  };
}
