import { FailureReason } from '../../api/ApiError';
import { callServer } from '../callServer';
import { showToast } from '../toast';
import { requestRecovery } from './billing';
import { Verification, verifyPurchases } from './verifyPurchases';

/** How a purchase or a restore ended. */
export const Outcome = Object.freeze({
  PURCHASED: 'purchased',
  RESTORED: 'restored',
  PENDING: 'pending',
  CANCELED: 'canceled',
  UNCONFIRMED: 'unconfirmed',
  OTHER_ACCOUNT: 'otherAccount',
  NOTHING_TO_RESTORE: 'nothingToRestore',
  OFFLINE: 'offline',
  PURCHASE_FAILED: 'purchaseFailed',
  RESTORE_FAILED: 'restoreFailed',
});

const RESTORE_OUTCOMES = {
  [Verification.PRO]: Outcome.RESTORED,
  [Verification.OTHER_ACCOUNT]: Outcome.OTHER_ACCOUNT,
  [Verification.NO_ACCESS]: Outcome.NOTHING_TO_RESTORE,
};

// The user has paid, so no result of the verification is reported as a failed purchase.
const PAID_OUTCOMES = {
  [Verification.PRO]: Outcome.PURCHASED,
  [Verification.OTHER_ACCOUNT]: Outcome.OTHER_ACCOUNT,
  [Verification.NO_ACCESS]: Outcome.UNCONFIRMED,
};

function confirmPayment(purchase) {
  return async dispatch => {
    try {
      return PAID_OUTCOMES[await dispatch(verifyPurchases([purchase]))];
    } catch {
      dispatch(requestRecovery());
      return Outcome.UNCONFIRMED;
    }
  };
}

/** Buys `planId` and resolves to an Outcome. */
export function purchasePlan(planId) {
  return async (dispatch, _getState, { billing }) => {
    try {
      const { accountToken } = await dispatch(callServer('preparePurchase'));
      // Play would sell a second plan to a subscriber who reinstalled and did not restore.
      const existing = await dispatch(verifyPurchases(await billing.status()));
      if (existing !== Verification.NO_ACCESS) {
        return RESTORE_OUTCOMES[existing];
      }
      const { outcome, purchase } = await billing.purchase(
        planId,
        accountToken,
      );
      return purchase ? await dispatch(confirmPayment(purchase)) : outcome;
    } catch (error) {
      return error.reason === FailureReason.OFFLINE
        ? Outcome.OFFLINE
        : Outcome.PURCHASE_FAILED;
    }
  };
}

/** Binds the store account's purchases to this account, and resolves to an Outcome. */
export function restorePurchases() {
  return async (dispatch, _getState, { billing }) => {
    try {
      const purchases = await billing.restore();
      return RESTORE_OUTCOMES[await dispatch(verifyPurchases(purchases))];
    } catch (error) {
      return error.reason === FailureReason.OFFLINE
        ? Outcome.OFFLINE
        : Outcome.RESTORE_FAILED;
    }
  };
}

/** Opens the store's subscription settings. */
export function manageSubscription() {
  return async (dispatch, _getState, { billing }) => {
    try {
      await billing.manage();
    } catch {
      dispatch(
        showToast({ messageKey: 'billing:manageFailed', tone: 'danger' }),
      );
    }
  };
}
