import { createSlice } from '@reduxjs/toolkit';
import { SubscriptionStatus } from '@tolka/common';

import { personalDataCleared } from '../account/personalDataCleared';

const INITIAL_STATE = {
  // The account's Subscription document. Whether the account is Pro is `selectIsPro`.
  subscription: { status: SubscriptionStatus.NONE, store: null, planId: null },
  recoveryRequestCount: 0,
};

export const billingSlice = createSlice({
  name: 'billing',
  initialState: INITIAL_STATE,
  reducers: {
    setSubscription(state, { payload: { status, store, planId } }) {
      state.subscription = { status, store, planId };
    },
    /** Hands a paid but unverified purchase to startPurchaseRecovery. */
    requestRecovery(state) {
      state.recoveryRequestCount += 1;
    },
  },
  extraReducers: builder =>
    builder.addCase(personalDataCleared, () => INITIAL_STATE),
  selectors: {
    selectSubscription: state => state.subscription,
    /** True while the store will charge again, or is retrying a charge. */
    selectIsRenewing: ({ subscription: { status } }) =>
      status === SubscriptionStatus.ACTIVE ||
      status === SubscriptionStatus.PAST_DUE,
    selectRecoveryRequestCount: state => state.recoveryRequestCount,
  },
});

export const { setSubscription, requestRecovery } = billingSlice.actions;
export const {
  selectSubscription,
  selectIsRenewing,
  selectRecoveryRequestCount,
} = billingSlice.selectors;
