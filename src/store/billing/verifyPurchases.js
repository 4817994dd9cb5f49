import { FailureReason } from '../../api/ApiError';
import { callServer } from '../callServer';
import { selectUid, setPlan } from '../session';
import { setSubscription } from './billing';

export const Verification = Object.freeze({
  PRO: 'pro',
  OTHER_ACCOUNT: 'otherAccount',
  NO_ACCESS: 'noAccess',
});

function submitProof({ store, proof }) {
  return async (dispatch, getState) => {
    const callerUid = selectUid(getState());
    try {
      const entitlement = await dispatch(
        callServer('verifyPurchase', { store, proof }),
      );
      if (selectUid(getState()) === callerUid) {
        dispatch(setPlan(entitlement));
        dispatch(setSubscription(entitlement));
      }
      return entitlement.plan === 'pro'
        ? Verification.PRO
        : Verification.NO_ACCESS;
    } catch (error) {
      if (error.reason === FailureReason.PURCHASE_OWNED_BY_OTHER_ACCOUNT) {
        return Verification.OTHER_ACCOUNT;
      }
      throw error;
    }
  };
}

/** The store redelivers a purchase until it is finished, so only a recorded one is finished. */
function verifyPurchase(purchase) {
  return async (dispatch, _getState, { billing }) => {
    try {
      const verification = await dispatch(submitProof(purchase));
      if (!purchase.isFinished) {
        await billing.finish(purchase);
      }
      return verification;
    } catch (error) {
      if (error.reason === FailureReason.INVALID_PURCHASE) {
        return Verification.NO_ACCESS;
      }
      throw error;
    }
  };
}

/**
 * Has the server verify each of `purchases`, and resolves to the best Verification among them.
 * Rejects if the server or the store could not be reached.
 */
export function verifyPurchases(purchases) {
  return async dispatch => {
    const verifications = [];
    for (const purchase of purchases) {
      verifications.push(await dispatch(verifyPurchase(purchase)));
    }
    return (
      [Verification.PRO, Verification.OTHER_ACCOUNT].find(result =>
        verifications.includes(result),
      ) ?? Verification.NO_ACCESS
    );
  };
}
