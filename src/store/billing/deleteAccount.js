import { signOutAccount } from '../account';
import { callServer } from '../callServer';
import { showToast } from '../toast';

// The server deletes every row before it answers.
const DELETION_TIMEOUT_MS = 120_000;

/** Deletes the account on the server, and only then the data on the phone and in the keyboard. */
export function deleteAccount() {
  return async dispatch => {
    await dispatch(
      callServer('deleteAccount', {}, { timeoutMs: DELETION_TIMEOUT_MS }),
    );
    await dispatch(signOutAccount());
    dispatch(showToast({ messageKey: 'billing:deletion.done' }));
  };
}
