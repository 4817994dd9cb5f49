import { COLLECTIONS } from '../records/collections';
import { applyDocuments } from './applyDocuments';
import { advanceCursor, INITIAL_CURSOR } from './checkpoint';

function pullCollection(run, collection, cursor) {
  return async (dispatch, _getState, { api, clock }) => {
    const startedAtMs = clock.now();
    let latestMs = 0;
    await api.sync.pullDocuments({
      uid: run.uid,
      collectionName: collection,
      afterMs: cursor.afterMs,
      onPage(documents) {
        run.assertIsCurrent();
        dispatch(applyDocuments(collection, documents));
        latestMs = documents.at(-1)?.syncedAtMs ?? latestMs;
      },
    });
    return advanceCursor(cursor, {
      latestMs,
      startedAtMs,
      finishedAtMs: clock.now(),
    });
  };
}

/** Applies what changed on the server after `cursors`, and resolves to the advanced cursors. */
export function pullRecords(run, cursors) {
  return async dispatch => {
    const nextCursors = {};
    for (const collection of COLLECTIONS) {
      const cursor = cursors[collection] ?? INITIAL_CURSOR;
      nextCursors[collection] = await dispatch(
        pullCollection(run, collection, cursor),
      );
    }
    return nextCursors;
  };
}
