import { completeGuestMerge } from '../account/guestMerge';
import { selectNativeLang } from '../preferences';
import { enqueueStorageTask } from '../records/enqueueStorageTask';
import { flushRecords } from '../records/persistRecords';
import { CHECKPOINT_KEY } from '../records/storageFormat';
import { readCheckpoint } from './checkpoint';
import { pullRecords } from './pullRecords';
import { pushRecords } from './pushRecords';
import {
  adoptRecords,
  deleteDuplicateEntries,
  deleteOrphanedTurns,
} from './reconcileRecords';
import { selectActiveSyncUid } from './selectors';
import { syncActions } from './slice';

/** A run stops being current when the account changes, sync is suspended or the network is lost. */
function createRun(getState, retriesRejected) {
  const uid = selectActiveSyncUid(getState());
  const { epoch } = getState().sync;
  const isCurrent = () =>
    uid !== null &&
    selectActiveSyncUid(getState()) === uid &&
    getState().sync.epoch === epoch;
  return {
    uid,
    retriesRejected,
    isCurrent,
    assertIsCurrent() {
      if (!isCurrent()) {
        throw new Error('the sync run was superseded');
      }
    },
  };
}

/** The checkpoint is stored only after the records that it covers. */
function saveCheckpoint(run, checkpoint) {
  return async (dispatch, _getState, { storage }) => {
    if (await dispatch(flushRecords())) {
      await enqueueStorageTask(storage, () => {
        run.assertIsCurrent();
        return storage.setItem(CHECKPOINT_KEY, JSON.stringify(checkpoint));
      });
    }
  };
}

function exchangeRecords(run) {
  return async (dispatch, getState, { api, storage }) => {
    await dispatch(flushRecords());
    run.assertIsCurrent();
    dispatch(adoptRecords(run.uid));
    await dispatch(flushRecords());

    const checkpoint = await readCheckpoint(storage, run.uid);
    const cursors = await dispatch(pullRecords(run, checkpoint.cursors));
    dispatch(deleteDuplicateEntries());
    dispatch(deleteOrphanedTurns());
    await dispatch(pushRecords(run));

    const nativeLang = selectNativeLang(getState());
    if (nativeLang !== checkpoint.nativeLang) {
      await api.sync.saveProfile({ nativeLang });
    }
    await dispatch(saveCheckpoint(run, { ...checkpoint, cursors, nativeLang }));
  };
}

/** Pulls and pushes once, and resolves to whether that completed. Every step is safe to repeat. */
export function syncRecords({ retriesRejected = false } = {}) {
  return async (dispatch, getState, { clock }) => {
    const run = createRun(getState, retriesRejected);
    dispatch(syncActions.syncStarted());
    try {
      await dispatch(exchangeRecords(run));
      await dispatch(completeGuestMerge());
      run.assertIsCurrent();
      dispatch(syncActions.syncSucceeded(clock.now()));
      return true;
    } catch {
      dispatch(
        run.isCurrent() ? syncActions.syncFailed() : syncActions.syncAborted(),
      );
      return false;
    }
  };
}

/** Runs the async `task` while no sync can read or write records. */
export function runWithSyncSuspended(task) {
  return async dispatch => {
    dispatch(syncActions.syncSuspended());
    try {
      return await task();
    } finally {
      dispatch(syncActions.syncResumed());
    }
  };
}
