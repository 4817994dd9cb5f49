import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { createDevReceipt } from '../../dev/fakes/createDevReceipt.js';
import { createStoresFromEnvironment } from '../../functions/src/billing/createStoresFromEnvironment.js';
import { getErrorReason } from '../../functions/testing/callers.js';
import { createTestDependencies } from '../../functions/testing/createTestDependencies.js';
import { callFunction, signInGuest, signInUser } from './support/sessions.mjs';

function createProof(accountToken) {
  return createDevReceipt({
    devPurchaseId: randomUUID(),
    planId: 'monthly',
    accountToken,
    status: 'active',
    issuedAtMs: Date.now(),
  });
}

async function purchaseSubscription(session) {
  const { accountToken } = await callFunction(session, 'preparePurchase');
  const purchase = { store: 'play', proof: createProof(accountToken) };
  await callFunction(session, 'verifyPurchase', purchase);
  return purchase;
}

test('a guest keeps Pro after signing in to an existing account', async () => {
  const [guest, user] = await Promise.all([signInGuest(), signInUser()]);
  await purchaseSubscription(guest);

  await callFunction(user, 'mergeGuestAccount', {
    guestIdToken: guest.idToken,
  });

  const { firestore } = createTestDependencies();
  expect((await firestore.doc(`users/${user.uid}`).get()).get('plan')).toBe(
    'pro',
  );
});

test('a token that outlives its account cannot recreate the purchase link', async () => {
  const user = await signInUser();
  const purchase = await purchaseSubscription(user);
  await callFunction(user, 'deleteAccount');

  const reason = await getErrorReason(
    callFunction(user, 'verifyPurchase', purchase),
  );

  expect(['ACCOUNT_DELETED', 'UNAUTHENTICATED']).toContain(reason);
});

test.each(['preparePurchase', 'verifyPurchase', 'deleteAccount'])(
  '%s requires an ID token',
  async functionName => {
    const result = callFunction({ installationId: randomUUID() }, functionName);

    expect(await getErrorReason(result)).toBe('UNAUTHENTICATED');
  },
);

test('the production App Store verifier rejects a development receipt', async () => {
  const { appStore } = createStoresFromEnvironment();

  const result = appStore.readPurchase(createProof(randomUUID()));

  await expect(result).rejects.toMatchObject({ reason: 'INVALID_PURCHASE' });
});
