import { RECORD_FORMAT_VERSION } from '../records/collections';
import { CHECKPOINT_KEY } from '../records/storageFormat';

// A write can become visible after one with a later server timestamp, so the newest writes are
// read again until this much time has passed.
export const OVERLAP_MS = 60_000;

export const INITIAL_CURSOR = { afterMs: 0, latestMs: 0, observedAtMs: 0 };

/**
 * Returns the cursor after reading up to the server time `latestMs`, in a pull that began at the
 * device time `startedAtMs`. The two clocks are never compared with each other.
 */
export function advanceCursor(cursor, { latestMs, startedAtMs, finishedAtMs }) {
  if (latestMs > cursor.latestMs) {
    const afterMs = Math.max(cursor.afterMs, latestMs - OVERLAP_MS);
    return { afterMs, latestMs, observedAtMs: finishedAtMs };
  }
  return startedAtMs - cursor.observedAtMs > OVERLAP_MS
    ? { ...cursor, afterMs: cursor.latestMs }
    : cursor;
}

/** A checkpoint is derived data: one that is unreadable or not ours only costs a full pull. */
export async function readCheckpoint(storage, uid) {
  const emptyCheckpoint = {
    version: RECORD_FORMAT_VERSION,
    uid,
    cursors: {},
    nativeLang: null,
  };
  try {
    const stored = JSON.parse(await storage.getItem(CHECKPOINT_KEY));
    const isUsable =
      stored?.uid === uid && stored.version === RECORD_FORMAT_VERSION;
    return isUsable ? stored : emptyCheckpoint;
  } catch {
    return emptyCheckpoint;
  }
}
