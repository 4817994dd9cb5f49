import { APPLICATION_ID, findPlanId } from '@tolka/common';

import { assertValidPurchase } from '../assertValidPurchase.js';
import { ASSUMED_RENEWAL } from '../purchaseState.js';
import { verifySignedData } from './verifySignedData.js';

const AUTO_RENEW_ON = 1;

function toUpdate(transaction, renewal) {
  return {
    storeId: `${transaction.environment}:${transaction.originalTransactionId}`,
    period: {
      planId: findPlanId(transaction.productId),
      accountToken: transaction.appAccountToken?.toLowerCase() ?? null,
      startsAtMs: transaction.purchaseDate,
      endsAtMs: transaction.expiresDate,
      isRevoked: transaction.revocationDate !== undefined,
      observedAtMs: transaction.signedDate,
    },
    renewal,
  };
}

function toRenewal(renewalInfo) {
  return {
    willRenew: renewalInfo.autoRenewStatus === AUTO_RENEW_ON,
    hasPaymentProblem: renewalInfo.isInBillingRetryPeriod === true,
    graceEndsAtMs: renewalInfo.gracePeriodExpiresDate ?? 0,
    observedAtMs: renewalInfo.signedDate,
  };
}

/**
 * Verifies StoreKit 2 transactions and App Store Server Notifications V2. `rootFingerprint` is the
 * SHA-256 fingerprint of the trusted root, and `getEnvironments()` lists the accepted environments.
 * Apple offers no way for a server to cancel a subscription, so there is no cancelRenewal.
 */
export function createAppStore({ rootFingerprint, getEnvironments }) {
  async function readTransaction(jws) {
    const transaction = await verifySignedData(jws, rootFingerprint);
    const { bundleId, environment, productId, expiresDate } = transaction;
    assertValidPurchase(
      bundleId === APPLICATION_ID,
      `bundleId is ${bundleId}; expected ${APPLICATION_ID}`,
    );
    assertValidPurchase(
      getEnvironments().includes(environment),
      `environment ${environment} is not in APP_STORE_ENVIRONMENTS`,
    );
    assertValidPurchase(
      findPlanId(productId) && Number.isFinite(expiresDate),
      `productId ${productId} is not a Pro subscription`,
    );
    return transaction;
  }

  return {
    async readPurchase(proof) {
      return toUpdate(await readTransaction(proof), ASSUMED_RENEWAL);
    },

    /** Returns null for a notification without a transaction, such as TEST. */
    async readNotification({ body }) {
      const { data } = await verifySignedData(
        body?.signedPayload,
        rootFingerprint,
      );
      if (!data?.signedTransactionInfo) {
        return null;
      }
      const transaction = await readTransaction(data.signedTransactionInfo);
      const renewal = data.signedRenewalInfo
        ? toRenewal(
            await verifySignedData(data.signedRenewalInfo, rootFingerprint),
          )
        : ASSUMED_RENEWAL;
      return toUpdate(transaction, renewal);
    },
  };
}
