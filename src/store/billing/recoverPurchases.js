import { ApiError } from '../../api/ApiError';
import { selectIsOnline } from '../network';
import { selectIsPro, selectUid } from '../session';
import { combineStops, watchSelector } from '../watchSelector';
import { selectIsRenewing, selectRecoveryRequestCount } from './billing';
import { verifyPurchases } from './verifyPurchases';

export const RECOVERY_INTERVAL_MS = 30_000;

/** True when a paid period has ended and the server has not heard of its renewal. */
function selectIsRenewalOverdue(state) {
  return selectIsRenewing(state) && !selectIsPro(state);
}

function recoverPurchases() {
  return async (dispatch, getState, { billing }) => {
    const purchases = await billing.status();
    const isOverdue = selectIsRenewalOverdue(getState());
    await dispatch(
      verifyPurchases(
        purchases.filter(({ isFinished }) => isOverdue || !isFinished),
      ),
    );
  };
}

/**
 * Verifies purchases that the server may not know of: at start, and whenever one may have arrived
 * or become deliverable. A failed server call is retried; a phone without a store is not.
 */
export function startPurchaseRecovery({
  store,
  services: { billing, appState },
}) {
  let timer;
  let isStopped = false;

  async function attemptRecovery() {
    clearTimeout(timer);
    const state = store.getState();
    if (isStopped || !selectUid(state) || !selectIsOnline(state)) {
      return;
    }
    try {
      await store.dispatch(recoverPurchases());
    } catch (error) {
      if (error instanceof ApiError && !isStopped) {
        clearTimeout(timer);
        timer = setTimeout(attemptRecovery, RECOVERY_INTERVAL_MS);
      }
    }
  }

  attemptRecovery();
  return combineStops([
    billing.subscribe(attemptRecovery),
    appState.subscribe(attemptRecovery),
    ...[
      selectUid,
      selectIsOnline,
      selectIsRenewalOverdue,
      selectRecoveryRequestCount,
    ].map(selector => watchSelector(store, selector, attemptRecovery)),
    () => {
      isStopped = true;
      clearTimeout(timer);
    },
  ]);
}
