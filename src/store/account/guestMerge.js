import { FailureReason } from '../../api/ApiError';
import { callServer } from '../callServer';
import { selectUid } from '../session';

export const GUEST_MERGE_KEY = 'account/guestMerge';

/** Stores the guest's token before a sign-in, so that the merge survives an interruption. */
export function prepareGuestMerge() {
  return async (dispatch, getState, { api, storage }) => {
    const guest = await api.account.getGuestCredentials();
    if (guest) {
      await storage.setItem(
        GUEST_MERGE_KEY,
        JSON.stringify({ version: 1, ...guest }),
      );
    }
  };
}

/** Moves the former guest's purchase and usage to the signed-in account, if that is still due. */
export function completeGuestMerge() {
  return async (dispatch, getState, { storage }) => {
    const guest = JSON.parse(await storage.getItem(GUEST_MERGE_KEY));
    if (!guest) {
      return;
    }
    try {
      // A guest who was linked to a new address already is the account.
      if (guest.uid !== selectUid(getState())) {
        await dispatch(
          callServer('mergeGuestAccount', { guestIdToken: guest.idToken }),
        );
      }
    } catch (error) {
      // An invalid token stays invalid: the guest was already merged, or the token expired.
      if (error.reason !== FailureReason.INVALID_ARGUMENT) {
        throw error;
      }
    }
    await storage.removeItem(GUEST_MERGE_KEY);
  };
}
