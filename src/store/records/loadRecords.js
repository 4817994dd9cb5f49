import { splitIntoChunks } from '../../utils/splitIntoChunks';
import { Collection, COLLECTIONS } from './collections';
import { enqueueStorageTask } from './enqueueStorageTask';
import { deletePhotos } from './photos';
import { isNewerRevision } from './revisions';
import { selectRecordsById, selectStorageProblem } from './selectors';
import { recordActions } from './slice';
import {
  decodeRecord,
  getStorageKey,
  MAX_KEYS_PER_CALL,
  RECENT_KEYS_KEY,
} from './storageFormat';

function readRecordsByKey(collection, keys) {
  return async (dispatch, getState, { storage }) => {
    const records = [];
    const problems = {};
    for (const chunk of splitIntoChunks(keys, MAX_KEYS_PER_CALL)) {
      const values = await storage.getMany(chunk);
      const storedKeys = chunk.filter(key => typeof values[key] === 'string');
      for (const key of storedKeys) {
        const { record, problem } = decodeRecord(key, values[key]);
        if (problem) {
          problems[key] = problem;
        } else {
          // Freezing here spreads over the chunks the work that the reducer would do at once.
          records.push(Object.freeze(record));
        }
      }
    }
    const currentRecords = selectRecordsById(getState(), collection);
    dispatch(
      recordActions.recordsRead({
        collection,
        records: records.filter(record =>
          isNewerRevision(record, currentRecords[record.id]),
        ),
        problems,
      }),
    );
  };
}

function filterKeys(keys, collection) {
  const prefix = getStorageKey(collection, '');
  return keys.filter(key => key.startsWith(prefix));
}

async function readAllRecords(dispatch, _getState, { storage }) {
  const recentKeys = (await storage.getItem(RECENT_KEYS_KEY)) ?? '';
  await dispatch(
    readRecordsByKey(
      Collection.TRANSLATIONS,
      filterKeys(recentKeys.split('\n'), Collection.TRANSLATIONS),
    ),
  );
  const allKeys = await storage.getAllKeys();
  for (const collection of COLLECTIONS) {
    await dispatch(
      readRecordsByKey(collection, filterKeys(allKeys, collection)),
    );
  }
}

/**
 * Reads the recent translations, then the glossary, then everything else. Afterwards it deletes the
 * photos that no row refers to, such as those taken while history was off.
 */
export function loadRecords() {
  return async (dispatch, getState, { storage, photoFiles }) => {
    // Listed before reading, so that a photo taken meanwhile is not mistaken for an orphan.
    const [listing] = await Promise.allSettled([
      photoFiles.listFileNames(),
      enqueueStorageTask(storage, async () => {
        try {
          await dispatch(readAllRecords);
          dispatch(recordActions.loadFinished({ hasFailed: false }));
        } catch {
          dispatch(recordActions.loadFinished({ hasFailed: true }));
        }
      }),
    ]);
    if (listing.status === 'fulfilled' && !selectStorageProblem(getState())) {
      await dispatch(deletePhotos(listing.value));
    }
  };
}
