import { splitIntoChunks } from '../../utils/splitIntoChunks';
import { showToast } from '../toast';
import { Collection } from './collections';
import { enqueueStorageTask } from './enqueueStorageTask';
import { SyncState } from './revisions';
import { selectRecordsById, selectTranslations } from './selectors';
import { recordActions } from './slice';
import {
  CHECKPOINT_KEY,
  encodeRecord,
  getStorageKey,
  MAX_KEYS_PER_CALL,
  parseStorageKey,
  RECENT_KEYS_KEY,
  RECORD_KEY_PREFIX,
} from './storageFormat';

const RECENT_KEY_COUNT = 30;

async function removeKeys(storage, keys) {
  for (const chunk of splitIntoChunks(keys, MAX_KEYS_PER_CALL)) {
    await storage.removeMany(chunk);
  }
}

function encodeRecentKeys(state) {
  return selectTranslations(state)
    .slice(0, RECENT_KEY_COUNT)
    .filter(row => !row.isSessionOnly)
    .map(row => getStorageKey(Collection.TRANSLATIONS, row.id))
    .join('\n');
}

function planWrites(state) {
  const { dirtyKeys, protectedKeys } = state.records;
  const entries = [];
  const obsoleteKeys = [];
  for (const key of Object.keys(dirtyKeys)) {
    const { collection, id } = parseStorageKey(key);
    const record = selectRecordsById(state, collection)[id];
    if (protectedKeys[key] || record?.isSessionOnly) {
      continue;
    }
    if (
      !record ||
      (record.isDeleted && record.syncState === SyncState.SYNCED)
    ) {
      obsoleteKeys.push(key);
    } else {
      entries.push([key, encodeRecord(record)]);
    }
  }
  const translationPrefix = getStorageKey(Collection.TRANSLATIONS, '');
  if (entries.some(([key]) => key.startsWith(translationPrefix))) {
    entries.push([RECENT_KEYS_KEY, encodeRecentKeys(state)]);
  }
  return { entries, obsoleteKeys };
}

async function writeDirtyRecords(dispatch, getState, { storage }) {
  const { dirtyKeys, hasWriteFailed } = getState().records;
  if (Object.keys(dirtyKeys).length === 0) {
    return true;
  }
  const { entries, obsoleteKeys } = planWrites(getState());
  try {
    // Removals come first because they free space on a full disk.
    await removeKeys(storage, obsoleteKeys);
    for (const chunk of splitIntoChunks(entries, MAX_KEYS_PER_CALL)) {
      await storage.setMany(Object.fromEntries(chunk));
    }
  } catch {
    dispatch(recordActions.writeFailed());
    if (!hasWriteFailed) {
      dispatch(
        showToast({
          messageKey: 'common:storage.writeFailed',
          tone: 'danger',
        }),
      );
    }
    return false;
  }
  dispatch(recordActions.writeSucceeded(dirtyKeys));
  return true;
}

/**
 * Waits for loading, stores every changed record and resolves to whether that succeeded. After a
 * failure the records stay in memory and the next call retries them.
 */
export function flushRecords() {
  return (dispatch, _getState, { storage }) =>
    enqueueStorageTask(storage, () => dispatch(writeDirtyRecords));
}

/** Removes the stored values that this release cannot read. Only the user may ask for this. */
export function discardUnreadableRecords() {
  return (dispatch, getState, { storage }) =>
    enqueueStorageTask(storage, async () => {
      const keys = Object.keys(getState().records.protectedKeys);
      await removeKeys(storage, [CHECKPOINT_KEY, ...keys]);
      dispatch(recordActions.protectedKeysDiscarded());
    });
}

/** Removes every record and photo from the device without deleting anything on the server. */
export function eraseRecords() {
  return (dispatch, _getState, { storage, photoFiles }) =>
    enqueueStorageTask(storage, async () => {
      const allKeys = await storage.getAllKeys();
      await removeKeys(
        storage,
        allKeys.filter(key => key.startsWith(RECORD_KEY_PREFIX)),
      );
      dispatch(recordActions.recordsErased());
      const fileNames = await photoFiles.listFileNames();
      await Promise.all(fileNames.map(name => photoFiles.deleteFile(name)));
    });
}
