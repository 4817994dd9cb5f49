import { ApiError, FailureReason } from '../../api/ApiError';
import { callServer } from '../callServer';
import { selectSyncUid, selectUid } from '../session';
import { showToast } from '../toast';
import { signOutAccount } from './signOut';
import { DELETION_KEY } from './storageKeys';

// The server deletes every row before it answers.
const DELETION_TIMEOUT_MS = 120_000;

function finishDeletion() {
  return async dispatch => {
    await dispatch(signOutAccount());
    dispatch(showToast({ messageKey: 'billing:deletion.done' }));
  };
}

/**
 * Finds out whether a deletion whose response never arrived took place, and if so clears the
 * phone. It never repeats the request. Resolves to whether the account was deleted.
 */
export function recoverDeletion() {
  return async (dispatch, getState, { api, storage }) => {
    const deletion = JSON.parse(await storage.getItem(DELETION_KEY));
    if (!deletion) {
      return false;
    }
    const hasSessionEnded = !(await api.account.renewSession(deletion.uid));
    // Once another account is signed in, the data on the phone belongs to that one.
    const isDeleted =
      hasSessionEnded &&
      [null, deletion.uid].includes(selectSyncUid(getState()));
    if (isDeleted) {
      await dispatch(finishDeletion());
    } else {
      await storage.removeItem(DELETION_KEY);
    }
    return isDeleted;
  };
}

/** Deletes the account on the server, and only then the data on the phone and in the keyboard. */
export function deleteAccount() {
  return async (dispatch, getState, { api, storage }) => {
    const uid = selectUid(getState());
    // recoverDeletion would take a session that had already ended for a completed deletion.
    if (!(await api.account.renewSession(uid))) {
      throw new ApiError(FailureReason.UNAUTHENTICATED);
    }
    await storage.setItem(DELETION_KEY, JSON.stringify({ version: 1, uid }));
    try {
      await dispatch(
        callServer('deleteAccount', {}, { timeoutMs: DELETION_TIMEOUT_MS }),
      );
    } catch (error) {
      if (await dispatch(recoverDeletion())) {
        return;
      }
      throw error;
    }
    await dispatch(finishDeletion());
  };
}
