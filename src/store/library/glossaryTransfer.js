import { weakMapMemoize } from '@reduxjs/toolkit';

import { planGlossaryImport, selectGlossaryEntries } from '../records';
import { showToast } from '../toast';
import {
  formatGlossaryFile,
  MAX_FILE_SIZE,
  parseGlossaryFile,
} from './glossaryFile';

/** Lets the user pick a file. Resolves to parseGlossaryFile's result plus `fileName`, or null if cancelled. */
export function pickGlossaryFile() {
  return async (_dispatch, _getState, { documents }) => {
    try {
      const file = await documents.pickTextFile();
      if (file?.size > MAX_FILE_SIZE) {
        return { error: 'TOO_LARGE' };
      }
      return (
        file && {
          fileName: file.name,
          ...parseGlossaryFile(await file.readText()),
        }
      );
    } catch {
      return { error: 'NOT_TEXT' };
    }
  };
}

/** Splits parsed `rows` into `acceptedRows` and `rejectedRows`, giving `languagePair` to rows with none. */
export const selectImportPlan = weakMapMemoize((state, rows, languagePair) => {
  const completeRows = rows.map(row => ({
    ...row,
    id: String(row.rowNumber),
    entry: { ...languagePair, ...row.entry },
  }));
  const validEntries = completeRows
    .filter(row => !row.error)
    .map(row => row.entry);
  const errorsByEntry = new Map(
    planGlossaryImport(state, validEntries).rejected.map(({ entry, error }) => [
      entry,
      error,
    ]),
  );
  const checkedRows = completeRows.map(row => ({
    ...row,
    error: row.error ?? errorsByEntry.get(row.entry),
  }));
  return {
    acceptedRows: checkedRows.filter(row => !row.error),
    rejectedRows: checkedRows.filter(row => row.error),
  };
});

export function exportGlossary() {
  return async (dispatch, getState, { documents }) => {
    const text = formatGlossaryFile(selectGlossaryEntries(getState()));
    try {
      await documents.shareTextFile({
        fileName: 'tolka-glossary.csv',
        mimeType: 'text/csv',
        text,
      });
    } catch {
      dispatch(
        showToast({ messageKey: 'glossary:exportFailed', tone: 'danger' }),
      );
    }
  };
}
