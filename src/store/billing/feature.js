import { selectUid } from '../session';
import { combineStops, runSelectorEffect } from '../watchSelector';
import { billingSlice, setSubscription } from './billing';
import { startPurchaseRecovery } from './recoverPurchases';

function watchSubscription({ store, services: { api } }) {
  return runSelectorEffect(store, selectUid, uid =>
    uid
      ? api.session.watchSubscription(uid, subscription =>
          store.dispatch(setSubscription(subscription)),
        )
      : undefined,
  );
}

export const billingFeature = {
  reducers: { billing: billingSlice.reducer },
  start: context =>
    combineStops([watchSubscription(context), startPurchaseRecovery(context)]),
};
