import { RENEWAL_LEEWAY_MS } from '@tolka/common';
import { expect, test } from 'vitest';

import { createAppleSigner } from '../testing/createAppleSigner.js';
import { createAppStoreHarness } from '../testing/createAppStoreHarness.js';
import { DAY_MS, PERIOD_MS } from '../testing/createBillingHarness.js';

const ACTIVE = { isPro: true, status: 'active' };
const EXPIRED = { isPro: false, status: 'expired' };

async function setUpSubscription() {
  const store = await createAppStoreHarness();
  const buyer = await store.createBuyer();
  const transaction = store.createTransaction(buyer);
  await store.verifyTransaction(buyer, transaction);
  return { store, buyer, transaction };
}

test('grants Pro to the buyer when the app never reported the purchase', async () => {
  const store = await createAppStoreHarness();
  const buyer = await store.createBuyer();

  const status = await store.sendNotification(store.createTransaction(buyer));

  expect(status).toBe(200);
  expect(await store.readPlan(buyer)).toEqual(ACTIVE);
});

test('extends Pro on renewal', async () => {
  const { store, buyer } = await setUpSubscription();
  store.clock.advance(PERIOD_MS);

  await store.sendNotification(store.createTransaction(buyer));

  expect(await store.readPlan(buyer)).toEqual(ACTIVE);
});

test('keeps Pro until the period ends after a cancellation', async () => {
  const { store, buyer, transaction } = await setUpSubscription();

  await store.sendNotification(transaction, { autoRenewStatus: 0 });

  expect(await store.readPlan(buyer)).toEqual({
    isPro: true,
    status: 'canceled',
  });
});

test('keeps a cancellation when the app restores the purchase afterwards', async () => {
  const { store, buyer, transaction } = await setUpSubscription();
  await store.sendNotification(transaction, { autoRenewStatus: 0 });
  const signedDate = store.clock.now() + 1;

  await store.verifyTransaction(buyer, { ...transaction, signedDate });

  expect((await store.readPlan(buyer)).status).toBe('canceled');
});

test('keeps Pro during the grace period', async () => {
  const { store, buyer, transaction } = await setUpSubscription();
  store.clock.advance(PERIOD_MS);

  await store.sendNotification(transaction, {
    isInBillingRetryPeriod: true,
    gracePeriodExpiresDate: transaction.expiresDate + 16 * DAY_MS,
  });

  expect(await store.readPlan(buyer)).toEqual({
    isPro: true,
    status: 'past_due',
  });
});

test('ends Pro on a failed renewal without a grace period', async () => {
  const { store, buyer, transaction } = await setUpSubscription();
  store.clock.advance(PERIOD_MS);

  await store.sendNotification(transaction, { isInBillingRetryPeriod: true });

  expect(await store.readPlan(buyer)).toEqual({
    isPro: false,
    status: 'past_due',
  });
});

test('ends Pro on expiry', async () => {
  const { store, buyer, transaction } = await setUpSubscription();
  store.clock.advance(PERIOD_MS);

  await store.sendNotification(transaction, { autoRenewStatus: 0 });

  expect(await store.readPlan(buyer)).toEqual(EXPIRED);
});

test('keeps Pro while the notification of a renewal is on its way', async () => {
  const { store, buyer } = await setUpSubscription();

  store.clock.advance(PERIOD_MS + RENEWAL_LEEWAY_MS - 1);

  expect(await store.readPlan(buyer)).toEqual(ACTIVE);
});

test('ends Pro after the period when no notification arrives', async () => {
  const { store, buyer } = await setUpSubscription();

  store.clock.advance(PERIOD_MS + RENEWAL_LEEWAY_MS);

  expect((await store.readPlan(buyer)).isPro).toBe(false);
});

test('does not restore Pro for a proof replayed after its refund', async () => {
  const { store, buyer, transaction } = await setUpSubscription();
  await store.sendNotification({
    ...transaction,
    revocationDate: store.clock.now(),
  });

  await store.verifyTransaction(buyer, transaction);

  expect(await store.readPlan(buyer)).toEqual(EXPIRED);
});

test('keeps the current period when an earlier one is refunded', async () => {
  const { store, buyer, transaction } = await setUpSubscription();
  store.clock.advance(PERIOD_MS);
  await store.sendNotification(store.createTransaction(buyer));

  await store.sendNotification({
    ...transaction,
    revocationDate: store.clock.now(),
  });

  expect(await store.readPlan(buyer)).toEqual(ACTIVE);
});

test('ignores an older notification that arrives after a refund', async () => {
  const { store, buyer, transaction } = await setUpSubscription();
  const delayedNotification = await store.createNotification(transaction);
  await store.sendNotification({
    ...transaction,
    revocationDate: store.clock.now(),
  });

  await store.postNotification(delayedNotification);

  expect(await store.readPlan(buyer)).toEqual(EXPIRED);
});

test('accepts a notification that has no transaction', async () => {
  const store = await createAppStoreHarness();
  const signedPayload = await store.signer.sign({
    notificationType: 'TEST',
    signedDate: store.clock.now(),
  });

  expect(await store.postNotification({ signedPayload })).toBe(200);
});

test('rejects a notification from a foreign signer', async () => {
  const store = await createAppStoreHarness();
  const foreignSigner = await createAppleSigner();
  const signedPayload = await foreignSigner.sign({ signedDate: Date.now() });

  expect(await store.postNotification({ signedPayload })).toBe(400);
});

test.each([
  ['no body', undefined],
  ['an object as signedPayload', { signedPayload: {} }],
  ['a 10 MB signedPayload', { signedPayload: 'a'.repeat(1e7) }],
])('rejects a request with %s', async (_description, body) => {
  const store = await createAppStoreHarness();

  expect(await store.postNotification(body)).toBe(400);
});
