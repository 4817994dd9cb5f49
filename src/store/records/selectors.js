import { createSelector } from '@reduxjs/toolkit';

import { groupBy } from '../../utils/groupBy';
import { Collection } from './collections';
import { StorageProblem } from './storageFormat';

const NO_TURNS = Object.freeze([]);

/** Returns id → record for `collection`, tombstones included. */
export function selectRecordsById(state, collection) {
  return state.records.collections[collection];
}

export function selectLiveRecord(state, collection, id) {
  const record = selectRecordsById(state, collection)[id];
  return record?.isDeleted ? undefined : record;
}

function createNewestFirstSelector(collection, timeField) {
  return createSelector(
    state => selectRecordsById(state, collection),
    recordsById =>
      Object.values(recordsById)
        .filter(record => !record.isDeleted)
        .sort(
          (first, second) =>
            second[timeField] - first[timeField] ||
            (second.id > first.id ? 1 : -1),
        ),
  );
}

export const selectTranslations = createNewestFirstSelector(
  Collection.TRANSLATIONS,
  'createdAt',
);

export const selectGlossaryEntries = createNewestFirstSelector(
  Collection.GLOSSARY,
  'createdAt',
);

export const selectConversationSessions = createNewestFirstSelector(
  Collection.SESSIONS,
  'startedAt',
);

export const selectAllTurns = createNewestFirstSelector(
  Collection.TURNS,
  'createdAt',
);

const selectTurnsBySessionId = createSelector(selectAllTurns, turns =>
  groupBy([...turns].reverse(), turn => turn.sessionId),
);

/** Returns the turns of one session, oldest first. */
export function selectConversationTurns(state, sessionId) {
  return selectTurnsBySessionId(state).get(sessionId) ?? NO_TURNS;
}

export function selectTranslationById(state, id) {
  return selectLiveRecord(state, Collection.TRANSLATIONS, id);
}

export function selectGlossaryEntryById(state, id) {
  return selectLiveRecord(state, Collection.GLOSSARY, id);
}

export function selectConversationSessionById(state, id) {
  return selectLiveRecord(state, Collection.SESSIONS, id);
}

export const selectPhotoFileNames = createSelector(
  selectTranslations,
  rows => new Set(rows.map(row => row.imageUri).filter(Boolean)),
);

export function selectAreRecordsLoaded(state) {
  return state.records.isLoaded;
}

export function selectUnreadableRecordCount(state) {
  return Object.keys(state.records.protectedKeys).length;
}

/** Returns the most urgent StorageProblem, or null. */
export const selectStorageProblem = createSelector(
  state => state.records.hasWriteFailed,
  state => state.records.hasReadFailed,
  state => state.records.protectedKeys,
  (hasWriteFailed, hasReadFailed, protectedKeys) => {
    const problems = Object.values(protectedKeys);
    if (hasWriteFailed) {
      return StorageProblem.WRITE_FAILED;
    }
    if (problems.includes(StorageProblem.NEWER_FORMAT)) {
      return StorageProblem.NEWER_FORMAT;
    }
    return hasReadFailed || problems.length > 0
      ? StorageProblem.UNREADABLE
      : null;
  },
);
