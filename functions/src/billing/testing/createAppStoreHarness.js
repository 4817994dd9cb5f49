import { randomUUID } from 'node:crypto';

import { APPLICATION_ID, PRODUCT_IDS } from '@tolka/common';

import { callAs } from '../../../testing/callers.js';
import { createAppStore } from '../appStore/createAppStore.js';
import { createAppleSigner } from './createAppleSigner.js';
import {
  createBillingHarness,
  PERIOD_MS,
  postRequest,
} from './createBillingHarness.js';
import { createIsolatedDependencies } from './createIsolatedDependencies.js';

/** Returns a billing harness whose App Store trusts a generated root and one subscription. */
export async function createAppStoreHarness(chainOverrides) {
  const signer = await createAppleSigner(chainOverrides);
  const appStore = createAppStore({
    rootFingerprint: signer.rootFingerprint,
    getEnvironments: () => ['Production'],
  });
  const harness = createBillingHarness({
    ...createIsolatedDependencies(),
    stores: { appStore },
  });
  const { clock, functions } = harness;
  const originalTransactionId = randomUUID();

  /** Returns the payload of a monthly period that `buyer` starts now. */
  function createTransaction(buyer, overrides = {}) {
    return {
      originalTransactionId,
      bundleId: APPLICATION_ID,
      environment: 'Production',
      productId: PRODUCT_IDS.monthly,
      appAccountToken: buyer.accountToken,
      purchaseDate: clock.now(),
      expiresDate: clock.now() + PERIOD_MS,
      signedDate: clock.now(),
      ...overrides,
    };
  }

  /** Returns the body of a notification that is signed one second after the previous event. */
  async function createNotification(transaction, renewalInfo = {}) {
    clock.advance(1000);
    const signedDate = clock.now();
    const data = {
      signedTransactionInfo: await signer.sign({ ...transaction, signedDate }),
      signedRenewalInfo: await signer.sign({
        autoRenewStatus: 1,
        ...renewalInfo,
        signedDate,
      }),
    };
    return { signedPayload: await signer.sign({ data, signedDate }) };
  }

  const postNotification = body =>
    postRequest(functions.appStoreNotifications, { body });
  const verifyProof = (caller, proof) =>
    callAs(caller, functions.verifyPurchase, { store: 'appStore', proof });

  return {
    ...harness,
    signer,
    createTransaction,
    createNotification,
    postNotification,
    sendNotification: async (transaction, renewalInfo) =>
      postNotification(await createNotification(transaction, renewalInfo)),
    verifyProof,
    verifyTransaction: async (caller, transaction) =>
      verifyProof(caller, await signer.sign(transaction)),
  };
}
