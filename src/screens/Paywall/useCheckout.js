import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { purchasePlan, restorePurchases } from '../../store/billing/checkout';

/**
 * Runs one purchase or restore at a time. `activity` is `purchasing`, `restoring` or null, and
 * `outcome` is the Outcome of the last one.
 */
export function useCheckout() {
  const dispatch = useDispatch();
  const [state, setState] = useState({ activity: null, outcome: null });

  async function runActivity(activity, thunk) {
    setState({ activity, outcome: null });
    setState({ activity: null, outcome: await dispatch(thunk) });
  }

  return {
    ...state,
    purchase: planId => runActivity('purchasing', purchasePlan(planId)),
    restore: () => runActivity('restoring', restorePurchases()),
  };
}
