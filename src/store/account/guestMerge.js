import { FailureReason } from '../../api/ApiError';
import { callServer } from '../callServer';
import { selectUid } from '../session';
import { GUEST_MERGE_KEY } from './storageKeys';

/** Stores the guest's credentials before a sign-in, so that the merge survives an interruption. */
export function prepareGuestMerge() {
  return async (_dispatch, _getState, { api, storage }) => {
    const guest = await api.account.getGuestCredentials();
    if (guest) {
      await storage.setItem(
        GUEST_MERGE_KEY,
        JSON.stringify({ version: 1, ...guest }),
      );
    }
  };
}

function mergeGuest({ refreshToken }) {
  return async (dispatch, _getState, { api, configuration }) => {
    const guestIdToken = await api.account.exchangeRefreshToken(
      configuration.endpoints.tokenUrl,
      refreshToken,
    );
    try {
      if (guestIdToken) {
        await dispatch(callServer('mergeGuestAccount', { guestIdToken }));
      }
    } catch (error) {
      // A new token is refused only if its user was already merged or is no longer a guest.
      if (error.reason !== FailureReason.INVALID_ARGUMENT) {
        throw error;
      }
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
    // A guest who was linked to a new address already is the account.
    if (guest.uid !== selectUid(getState())) {
      await dispatch(mergeGuest(guest));
    }
    await storage.removeItem(GUEST_MERGE_KEY);
  };
}
