import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import {
  createBillingHandlers,
  createFailingHandler,
} from '../../../dev/testing/billingHandlers';
import { startTestStore } from '../../../dev/testing/startTestStore';
import { selectIsPro } from '../session';
import { setSubscription } from './billing';
import { purchasePlan } from './checkout';
import { RECOVERY_INTERVAL_MS } from './recoverPurchases';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

async function startBilling({
  handlers,
  hasUnfinishedPurchase = false,
  ...options
} = {}) {
  const services = createFakeServices({
    handlers: createBillingHandlers(handlers),
    ...options,
  });
  if (hasUnfinishedPurchase) {
    await services.billing.purchase('monthly');
  }
  const { store } = await startTestStore({ services });
  await flushPromises();
  return { store, services, isPro: () => selectIsPro(store.getState()) };
}

test('verifies and finishes at start a purchase that the last run left unfinished', async () => {
  const { services, isPro } = await startBilling({
    hasUnfinishedPurchase: true,
  });

  expect(isPro()).toBe(true);
  expect(services.billing.subscription.get().isFinished).toBe(true);
});

test('verifies an unfinished purchase when the connection returns', async () => {
  const { services, isPro } = await startBilling({
    hasUnfinishedPurchase: true,
    isOnline: false,
  });

  services.network.setOnline(true);
  await flushPromises();

  expect(isPro()).toBe(true);
});

test('retries a paid purchase until the server answers', async () => {
  const { store, services, isPro } = await startBilling({
    handlers: { verifyPurchase: createFailingHandler('TIMEOUT') },
  });
  await store.dispatch(purchasePlan('monthly'));
  await flushPromises();
  Object.assign(services.api.handlers, createBillingHandlers());

  await jest.advanceTimersByTimeAsync(RECOVERY_INTERVAL_MS);

  expect(isPro()).toBe(true);
});

test('finishes a renewal that the server recorded for another account', async () => {
  const { services, isPro } = await startBilling({
    hasUnfinishedPurchase: true,
    handlers: {
      verifyPurchase: createFailingHandler('PURCHASE_OWNED_BY_OTHER_ACCOUNT'),
    },
  });

  expect(isPro()).toBe(false);
  expect(services.billing.subscription.get().isFinished).toBe(true);
});

test('does not claim a finished purchase without a restore', async () => {
  const { services } = await startBilling({ billing: { status: 'active' } });

  expect(services.api.getRequests('verifyPurchase')).toEqual([]);
});

test('reports a renewal that no notification brought to the server', async () => {
  const { store, isPro } = await startBilling({
    billing: { status: 'active' },
  });

  store.dispatch(
    setSubscription({ status: 'active', store: 'appStore', planId: 'monthly' }),
  );
  await flushPromises();

  expect(isPro()).toBe(true);
});
