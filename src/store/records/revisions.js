import { v4 as createUuid } from 'uuid';

export const SyncState = Object.freeze({
  LOCAL: 'local',
  SYNCED: 'synced',
  REJECTED: 'rejected',
});

/**
 * Orders two revisions of one record, identically on every device. `generation` rises with each
 * deletion and each restoration, so a deletion beats any concurrent edit and an Undo beats the
 * deletion. Within a generation the last edit wins.
 */
export function isNewerRevision(candidate, current) {
  if (!current) {
    return true;
  }
  const difference =
    candidate.generation - current.generation ||
    candidate.updatedAt - current.updatedAt;
  return difference === 0
    ? candidate.revisionId > current.revisionId
    : difference > 0;
}

/** Returns the metadata of the revision that follows `previous`, which is absent for a new record. */
export function createRevision(previous, { isDeleted, timeMs }) {
  const isNewGeneration = previous && previous.isDeleted !== isDeleted;
  return {
    isDeleted,
    generation: (previous?.generation ?? 0) + (isNewGeneration ? 1 : 0),
    // Stays ahead of `previous` even when the device that wrote it has a faster clock.
    updatedAt: Math.max(timeMs, (previous?.updatedAt ?? 0) + 1),
    revisionId: createUuid(),
  };
}

/** Returns the marker that replaces a deleted record. It holds none of the record's text. */
export function createTombstone(record, timeMs) {
  return {
    id: record.id,
    ...(record.sessionId && { sessionId: record.sessionId }),
    ...createRevision(record, { isDeleted: true, timeMs }),
    userId: record.userId,
    // A record without a userId was never uploaded, so the server needs no tombstone.
    syncState: record.userId === null ? SyncState.SYNCED : SyncState.LOCAL,
  };
}
