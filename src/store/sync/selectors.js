import { createSelector } from '@reduxjs/toolkit';

import { selectIsOnline } from '../network';
import { Collection, COLLECTIONS } from '../records/collections';
import { selectGlossaryCapacity } from '../records/glossary';
import { SyncState } from '../records/revisions';
import { selectRecordsById } from '../records/selectors';
import { selectSyncUid } from '../session';

export const SyncStatus = Object.freeze({
  SYNCED: 'synced',
  SYNCING: 'syncing',
  OFFLINE: 'offline',
  FAILED: 'failed',
  REJECTED: 'rejected',
  UPDATE_REQUIRED: 'updateRequired',
});

// One selector a collection, so that a change scans only its own collection.
const outboxSelectors = COLLECTIONS.map(collection =>
  createSelector(
    state => selectRecordsById(state, collection),
    recordsById =>
      Object.values(recordsById)
        .filter(
          record =>
            record.syncState !== SyncState.SYNCED && !record.isSessionOnly,
        )
        .map(record => ({ collection, record })),
  ),
);

/** Returns `{collection, record}` for every stored change that the server does not have. */
export const selectOutbox = createSelector(outboxSelectors, (...outboxes) =>
  outboxes.flat(),
);

export const selectRejectedChanges = createSelector(selectOutbox, outbox =>
  outbox.filter(({ record }) => record.syncState === SyncState.REJECTED),
);

export function selectPendingChangeCount(state) {
  return selectOutbox(state).length - selectRejectedChanges(state).length;
}

/** Returns whether the free plan's glossary limit explains a rejected change. */
export function selectIsGlossaryOverLimit(state) {
  return (
    selectGlossaryCapacity(state) === 0 &&
    selectRejectedChanges(state).some(
      ({ collection }) => collection === Collection.GLOSSARY,
    )
  );
}

/** Returns the uid to sync with now, or null while sync cannot run. */
export function selectActiveSyncUid(state) {
  // Pulled records could overwrite stored ones that were never read.
  const canSync =
    selectIsOnline(state) &&
    !state.sync.isSuspended &&
    !state.records.hasReadFailed;
  return canSync ? selectSyncUid(state) : null;
}

export function selectSyncStatus(state) {
  const { isRunning, hasFailed, hasNewerDocuments, lastSyncedAtMs } =
    state.sync;
  if (!selectIsOnline(state)) {
    return SyncStatus.OFFLINE;
  }
  if (!isRunning && (hasFailed || state.records.hasReadFailed)) {
    return SyncStatus.FAILED;
  }
  if (
    isRunning ||
    lastSyncedAtMs === null ||
    selectPendingChangeCount(state) > 0
  ) {
    return SyncStatus.SYNCING;
  }
  if (hasNewerDocuments) {
    return SyncStatus.UPDATE_REQUIRED;
  }
  return selectRejectedChanges(state).length > 0
    ? SyncStatus.REJECTED
    : SyncStatus.SYNCED;
}

export function selectLastSyncedAtMs(state) {
  return state.sync.lastSyncedAtMs;
}

/** Returns whether a guest sees the records of an account whose session was ended elsewhere. */
export const selectHasSessionEnded = createSelector(
  [selectSyncUid, state => state.records.collections],
  (uid, collections) =>
    uid === null &&
    Object.values(collections).some(recordsById =>
      Object.values(recordsById).some(record => record.userId !== null),
    ),
);
