import {
  ACCOUNT_TOKEN,
  createBillingHandlers,
  createFailingHandler,
} from '../../../dev/testing/billingHandlers';
import { startTestStore } from '../../../dev/testing/startTestStore';
import { selectIsPro } from '../session';
import { Outcome, purchasePlan, restorePurchases } from './checkout';

function startBilling({ handlers, ...options } = {}) {
  return startTestStore({
    handlers: createBillingHandlers(handlers),
    ...options,
  });
}

test('attaches the account’s token to the purchase and finishes it once verified', async () => {
  const { store, services } = await startBilling();

  const outcome = await store.dispatch(purchasePlan('yearly'));

  expect(outcome).toBe(Outcome.PURCHASED);
  expect(selectIsPro(store.getState())).toBe(true);
  expect(services.billing.subscription.get()).toMatchObject({
    planId: 'yearly',
    accountToken: ACCOUNT_TOKEN,
    isFinished: true,
  });
});

test.each(['TIMEOUT', 'STORE_UNAVAILABLE', 'INVALID_PURCHASE'])(
  'leaves a paid purchase unfinished when verification fails with %s',
  async reason => {
    const { store, services } = await startBilling({
      handlers: { verifyPurchase: createFailingHandler(reason) },
    });

    const outcome = await store.dispatch(purchasePlan('monthly'));

    expect(outcome).toBe(Outcome.UNCONFIRMED);
    expect(selectIsPro(store.getState())).toBe(false);
    expect(services.billing.subscription.get().isFinished).toBe(false);
  },
);

test('takes no payment when the server cannot be reached', async () => {
  const { store, services } = await startBilling({
    handlers: { preparePurchase: createFailingHandler('TIMEOUT') },
  });

  const outcome = await store.dispatch(purchasePlan('monthly'));

  expect(outcome).toBe(Outcome.PURCHASE_FAILED);
  expect(services.billing.subscription.get()).toBeNull();
});

test('restores an existing subscription instead of selling a second one', async () => {
  const { store, services } = await startBilling({
    billing: { status: 'active' },
  });

  const outcome = await store.dispatch(purchasePlan('yearly'));

  expect(outcome).toBe(Outcome.RESTORED);
  expect(services.billing.subscription.get().planId).toBe('monthly');
});

test('sells a plan to a former subscriber', async () => {
  const { store } = await startBilling({ billing: { status: 'expired' } });

  expect(await store.dispatch(purchasePlan('yearly'))).toBe(Outcome.PURCHASED);
});

test.each([
  [Outcome.RESTORED, { billing: { status: 'active' } }],
  [Outcome.NOTHING_TO_RESTORE, {}],
  [Outcome.NOTHING_TO_RESTORE, { billing: { status: 'expired' } }],
  [Outcome.RESTORE_FAILED, { billing: { availability: 'unavailable' } }],
  [Outcome.OFFLINE, { billing: { status: 'active' }, isOnline: false }],
])('a restore ends in %s given %j', async (expectedOutcome, options) => {
  const { store } = await startBilling(options);

  expect(await store.dispatch(restorePurchases())).toBe(expectedOutcome);
});
