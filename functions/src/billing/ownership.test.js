import { expect, test } from 'vitest';

import { callAs, getErrorReason } from '../../testing/callers.js';
import { deleteUserData } from '../deletion/deleteUserData.js';
import { moveSubscription } from './moveSubscription.js';
import { createAppStoreHarness } from './testing/createAppStoreHarness.js';
import { PERIOD_MS } from './testing/createBillingHarness.js';

async function setUp(buyerOptions) {
  const store = await createAppStoreHarness();
  const buyer = await store.createBuyer(buyerOptions);
  const other = await store.createBuyer();
  const transaction = store.createTransaction(buyer);
  const readProFlags = async () => ({
    buyer: (await store.readPlan(buyer)).isPro,
    other: (await store.readPlan(other)).isPro,
  });
  return { store, buyer, other, transaction, readProFlags };
}

async function setUpSubscription(buyerOptions) {
  const context = await setUp(buyerOptions);
  await context.store.verifyTransaction(context.buyer, context.transaction);
  return context;
}

test('gives an account the same accountToken for every purchase', async () => {
  const { store, buyer } = await setUpSubscription();

  const result = await callAs(buyer, store.functions.preparePurchase);

  expect(result.accountToken).toBe(buyer.accountToken);
});

test('refuses the proof of another registered account', async () => {
  const { store, other, transaction, readProFlags } = await setUpSubscription();

  const reason = await getErrorReason(
    store.verifyTransaction(other, transaction),
  );

  expect(reason).toBe('PURCHASE_OWNED_BY_OTHER_ACCOUNT');
  expect(await readProFlags()).toEqual({ buyer: true, other: false });
});

test('credits the buyer when another account presents the proof first', async () => {
  const { store, other, transaction, readProFlags } = await setUp();

  await getErrorReason(store.verifyTransaction(other, transaction));

  expect(await readProFlags()).toEqual({ buyer: true, other: false });
});

test('moves a guest’s purchase to the account that restores it', async () => {
  const { store, other, transaction, readProFlags } = await setUpSubscription({
    isGuest: true,
  });

  await store.verifyTransaction(other, transaction);

  expect(await readProFlags()).toEqual({ buyer: false, other: true });
});

test('renews a moved purchase for its new owner', async () => {
  const { store, buyer, other, transaction, readProFlags } =
    await setUpSubscription({
      isGuest: true,
    });
  await store.verifyTransaction(other, transaction);
  store.clock.advance(PERIOD_MS);

  await store.sendNotification(store.createTransaction(buyer));

  expect(await readProFlags()).toEqual({ buyer: false, other: true });
});

test('does not move a guest’s purchase for the proof of an earlier period', async () => {
  const { store, buyer, other, transaction, readProFlags } =
    await setUpSubscription({
      isGuest: true,
    });
  store.clock.advance(PERIOD_MS);
  await store.sendNotification(store.createTransaction(buyer));

  await getErrorReason(store.verifyTransaction(other, transaction));

  expect(await readProFlags()).toEqual({ buyer: true, other: false });
});

test('restores the purchase of a deleted account', async () => {
  const { store, buyer, other, transaction } = await setUpSubscription();
  await deleteUserData(store.dependencies, buyer.uid);

  const result = await store.verifyTransaction(other, transaction);

  expect(result.plan).toBe('pro');
});

test('keeps a purchase restored after a deletion from returning to the guest who bought it', async () => {
  const { store, buyer, other, transaction, readProFlags } =
    await setUpSubscription({
      isGuest: true,
    });
  const deleted = await store.createBuyer();
  await store.verifyTransaction(deleted, transaction);
  await store.sendNotification(transaction);
  await deleteUserData(store.dependencies, deleted.uid);
  await store.verifyTransaction(other, transaction);
  store.clock.advance(PERIOD_MS);

  await store.sendNotification(store.createTransaction(buyer));

  expect(await readProFlags()).toEqual({ buyer: false, other: true });
});

test('remembers a refund after the account is deleted', async () => {
  const { store, buyer, other, transaction } = await setUpSubscription();
  await store.sendNotification({
    ...transaction,
    revocationDate: store.clock.now(),
  });
  await deleteUserData(store.dependencies, buyer.uid);

  const result = await store.verifyTransaction(other, transaction);

  expect(result.plan).toBe('free');
});

test('credits the account that resubscribes with the same Apple Account', async () => {
  const { store, other, readProFlags } = await setUpSubscription();
  store.clock.advance(2 * PERIOD_MS);

  await store.verifyTransaction(other, store.createTransaction(other));

  expect(await readProFlags()).toEqual({ buyer: false, other: true });
});

test('binds a purchase without an accountToken to one of two concurrent claimants', async () => {
  const { store, buyer, other, transaction, readProFlags } = await setUp();
  const anonymousTransaction = { ...transaction, appAccountToken: undefined };

  await Promise.allSettled([
    store.verifyTransaction(buyer, anonymousTransaction),
    store.verifyTransaction(other, anonymousTransaction),
  ]);

  expect(Object.values(await readProFlags()).sort()).toEqual([false, true]);
});

test('moveSubscription moves Pro from a guest to an account', async () => {
  const { store, buyer, other, readProFlags } = await setUpSubscription({
    isGuest: true,
  });

  await moveSubscription(store.dependencies, {
    fromUid: buyer.uid,
    toUid: other.uid,
  });

  expect(await readProFlags()).toEqual({ buyer: false, other: true });
});

test('moveSubscription keeps the longer plan of the two', async () => {
  const { store, buyer, other } = await setUpSubscription({ isGuest: true });
  await store.verifyTransaction(
    other,
    store.createTransaction(other, {
      originalTransactionId: other.uid,
      expiresDate: store.clock.now() + 12 * PERIOD_MS,
    }),
  );

  await moveSubscription(store.dependencies, {
    fromUid: buyer.uid,
    toUid: other.uid,
  });

  store.clock.advance(2 * PERIOD_MS);
  expect((await store.readPlan(other)).isPro).toBe(true);
});
