import { StoreName, SubscriptionStatus } from '@tolka/common';
import { v4 as createUuid } from 'uuid';

import { createDevReceipt } from './createDevReceipt';
import { createObservable } from './createObservable';

const SAMPLE_PLANS = [
  {
    planId: 'monthly',
    displayPrice: '$4.99',
    price: 4.99,
    currencyCode: 'USD',
  },
  {
    planId: 'yearly',
    displayPrice: '$39.99',
    price: 39.99,
    currencyCode: 'USD',
  },
];

const neverSettle = () => new Promise(() => {});

/**
 * A store account with at most one subscription. `settings.availability` is `available`,
 * `unavailable` or `stalled`, and `settings.outcome` is how a checkout ends: `purchased`, `failed`,
 * `canceled`, `pending` or `stalled`. `status` starts the account with a subscription in that state.
 */
function createFakeBilling(storeName, { status, ...initialSettings }) {
  const settings = {
    availability: 'available',
    outcome: 'purchased',
    plans: SAMPLE_PLANS,
    ...initialSettings,
  };
  const subscription = createObservable(null);
  const changeCount = createObservable(0);
  let pendingOrder = null;

  function issueReceipt(fields) {
    subscription.set({
      devPurchaseId: createUuid(),
      planId: 'monthly',
      status: SubscriptionStatus.ACTIVE,
      ...fields,
      issuedAtMs: Date.now(),
      isFinished: false,
    });
  }

  /** Changes the subscription outside a checkout, as a renewal or an approval does. */
  function reportChange(fields) {
    issueReceipt(fields);
    changeCount.set(changeCount.get() + 1);
  }

  async function connectToStore() {
    if (settings.availability === 'unavailable') {
      throw new Error('settings.availability is unavailable');
    }
    if (settings.availability === 'stalled') {
      await neverSettle();
    }
  }

  async function listPurchases() {
    await connectToStore();
    if (!subscription.get()) {
      return [];
    }
    const { isFinished, ...receiptFields } = subscription.get();
    return [
      { store: storeName, proof: createDevReceipt(receiptFields), isFinished },
    ];
  }

  const checkouts = {
    async purchased(order) {
      issueReceipt(order);
      return { outcome: 'purchased', purchase: (await listPurchases())[0] };
    },
    async pending(order) {
      pendingOrder = order;
      return { outcome: 'pending' };
    },
    canceled: async () => ({ outcome: 'canceled' }),
    failed: () => Promise.reject(new Error('settings.outcome is failed')),
    stalled: neverSettle,
  };

  if (status) {
    issueReceipt({ status });
    subscription.set({ ...subscription.get(), isFinished: true });
  }

  const billing = {
    storeName,
    getPlans: () => connectToStore().then(() => settings.plans),
    purchase: (planId, accountToken) =>
      checkouts[settings.outcome]({ planId, accountToken }),
    status: listPurchases,
    restore: listPurchases,
    async manage() {
      await connectToStore();
      billing.manageCount += 1;
    },
    finish: async () =>
      subscription.set({ ...subscription.get(), isFinished: true }),
    subscribe: changeCount.subscribe,

    settings,
    subscription,
    manageCount: 0,
    setStatus: nextStatus =>
      reportChange({ ...subscription.get(), status: nextStatus }),
    approvePendingPurchase() {
      if (pendingOrder) {
        reportChange(pendingOrder);
        pendingOrder = null;
      }
    },
  };
  return billing;
}

export function createFakeBillingServices({ platform = 'ios', billing = {} }) {
  const storeName = platform === 'ios' ? StoreName.APP_STORE : StoreName.PLAY;
  return { billing: createFakeBilling(storeName, billing) };
}
