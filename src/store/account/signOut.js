import { removeUnreadableSlices } from '../persistence';
import { eraseRecords } from '../records';
import { runWithSyncSuspended } from '../sync/syncRecords';
import { personalDataCleared } from './personalDataCleared';
import { DELETION_KEY, GUEST_MERGE_KEY } from './storageKeys';

/** Removes this person's data from the phone and the keyboard. Nothing is deleted on the server. */
function clearPersonalData() {
  return async (dispatch, _getState, { documents, storage }) => {
    dispatch(personalDataCleared());
    await dispatch(eraseRecords());
    await documents.deleteSharedFiles();
    await removeUnreadableSlices(storage);
    await storage.removeMany([GUEST_MERGE_KEY, DELETION_KEY]);
  };
}

/** Clears first, so that an interruption never leaves one person's data to the next. */
export function signOutAccount() {
  return (dispatch, _getState, { api }) =>
    dispatch(
      runWithSyncSuspended(async () => {
        await dispatch(clearPersonalData());
        await api.account.signOut();
      }),
    );
}
