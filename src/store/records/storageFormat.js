import { findMissingField, RECORD_FORMAT_VERSION } from './collections';

export const StorageProblem = Object.freeze({
  UNREADABLE: 'UNREADABLE',
  NEWER_FORMAT: 'NEWER_FORMAT',
  WRITE_FAILED: 'WRITE_FAILED',
});

export const RECORD_KEY_PREFIX = 'records/';

/** A derived list of storage keys that lets start-up read the newest translations first. */
export const RECENT_KEYS_KEY = `${RECORD_KEY_PREFIX}recentKeys`;

/** How far sync has read. Removing it makes the next sync read everything again. */
export const CHECKPOINT_KEY = `${RECORD_KEY_PREFIX}syncCheckpoint`;

// Android's SQLite binds at most 999 variables in one statement.
export const MAX_KEYS_PER_CALL = 500;

export function getStorageKey(collection, id) {
  return `${RECORD_KEY_PREFIX}${collection}/${id}`;
}

export function parseStorageKey(key) {
  const [, collection, id] = key.split('/');
  return { collection, id };
}

export function encodeRecord(record) {
  return JSON.stringify({ version: RECORD_FORMAT_VERSION, record });
}

function isValidRecord(key, record) {
  const { collection, id } = parseStorageKey(key);
  return (
    record.id === id &&
    Number.isInteger(record.generation) &&
    (record.isDeleted || !findMissingField(collection, record))
  );
}

/** Returns `{record}`, or `{problem}` when this release cannot read the value stored at `key`. */
export function decodeRecord(key, json) {
  try {
    const { version, record } = JSON.parse(json);
    if (version > RECORD_FORMAT_VERSION) {
      return { problem: StorageProblem.NEWER_FORMAT };
    }
    return version === RECORD_FORMAT_VERSION && isValidRecord(key, record)
      ? { record }
      : { problem: StorageProblem.UNREADABLE };
  } catch {
    return { problem: StorageProblem.UNREADABLE };
  }
}
