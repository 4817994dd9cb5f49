import { weakMapMemoize } from '@reduxjs/toolkit';
import { FREE_GLOSSARY_ENTRY_COUNT, normalizeTerm } from '@tolka/common';

import { selectIsPro } from '../session';
import { deleteRecords, restoreRecords, saveRecords } from './changeRecords';
import { Collection } from './collections';
import { selectGlossaryEntries, selectGlossaryEntryById } from './selectors';

export const GlossaryError = Object.freeze({
  DUPLICATE: 'DUPLICATE',
  LIMIT: 'LIMIT',
});

/** Two entries with the same key are duplicates. */
export const getTermKey = weakMapMemoize(
  ({ sourceLang, targetLang, sourceTerm }) =>
    `${sourceLang} ${targetLang} ${normalizeTerm(sourceTerm)}`,
);

function hasDuplicate(state, entry) {
  const termKey = getTermKey(entry);
  return selectGlossaryEntries(state).some(
    other => other.id !== entry.id && getTermKey(other) === termKey,
  );
}

/** Returns how many more entries the plan allows: Infinity for Pro. */
export function selectGlossaryCapacity(state) {
  return selectIsPro(state)
    ? Infinity
    : Math.max(
        0,
        FREE_GLOSSARY_ENTRY_COUNT - selectGlossaryEntries(state).length,
      );
}

/** Adds an entry, or updates the one with `entry.id`. Returns `{entry}` or `{error}`. */
export function saveGlossaryEntry(entry) {
  return (dispatch, getState) => {
    const state = getState();
    const previous = selectGlossaryEntryById(state, entry.id);
    if (hasDuplicate(state, { ...previous, ...entry })) {
      return { error: GlossaryError.DUPLICATE };
    }
    if (!previous && selectGlossaryCapacity(state) === 0) {
      return { error: GlossaryError.LIMIT };
    }
    const [record] = dispatch(saveRecords(Collection.GLOSSARY, [entry]));
    return { entry: record };
  };
}

/** Returns what importing `entries` would do: `{accepted: [entry], rejected: [{entry, error}]}`. */
export function planGlossaryImport(state, entries) {
  const termKeys = new Set(
    selectGlossaryEntries(state).map(entry => getTermKey(entry)),
  );
  const capacity = selectGlossaryCapacity(state);
  const accepted = [];
  const rejected = [];
  for (const entry of entries) {
    if (termKeys.has(getTermKey(entry))) {
      rejected.push({ entry, error: GlossaryError.DUPLICATE });
    } else if (accepted.length >= capacity) {
      rejected.push({ entry, error: GlossaryError.LIMIT });
    } else {
      termKeys.add(getTermKey(entry));
      accepted.push(entry);
    }
  }
  return { accepted, rejected };
}

/** Adds the entries that planGlossaryImport accepts and returns that plan. */
export function importGlossaryEntries(entries) {
  return (dispatch, getState) => {
    const plan = planGlossaryImport(getState(), entries);
    dispatch(saveRecords(Collection.GLOSSARY, plan.accepted));
    return plan;
  };
}

/** Returns the deleted entry, for restoreGlossaryEntry. */
export function deleteGlossaryEntry(id) {
  return dispatch => dispatch(deleteRecords(Collection.GLOSSARY, [id]))[0];
}

/** Undoes a deletion, even above the free limit. Returns `{entry}` or `{error: 'DUPLICATE'}`. */
export function restoreGlossaryEntry(entry) {
  return (dispatch, getState) => {
    if (hasDuplicate(getState(), entry)) {
      return { error: GlossaryError.DUPLICATE };
    }
    const [record] = dispatch(restoreRecords(Collection.GLOSSARY, [entry]));
    return { entry: record };
  };
}
