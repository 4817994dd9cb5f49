import { APPLICATION_ID, findPlanId, PRODUCT_IDS } from '@tolka/common';
import { z } from 'zod';

import { parseJson } from '../../utils/parseJson.js';
import { assertValidPurchase } from '../assertValidPurchase.js';
import { verifyPushToken } from './verifyPushToken.js';

// The states of a purchase that was paid for. PENDING and PENDING_PURCHASE_CANCELED never were.
const PAID_STATES = {
  SUBSCRIPTION_STATE_ACTIVE: { hasAccess: true, hasPaymentProblem: false },
  SUBSCRIPTION_STATE_CANCELED: { hasAccess: true, hasPaymentProblem: false },
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: {
    hasAccess: true,
    hasPaymentProblem: true,
  },
  SUBSCRIPTION_STATE_ON_HOLD: { hasAccess: false, hasPaymentProblem: true },
  SUBSCRIPTION_STATE_PAUSED: { hasAccess: false, hasPaymentProblem: false },
  SUBSCRIPTION_STATE_EXPIRED: { hasAccess: false, hasPaymentProblem: false },
};

const changeSchema = z.object({ purchaseToken: z.string() }).optional();
const notificationSchema = z.object({
  packageName: z.literal(APPLICATION_ID),
  subscriptionNotification: changeSchema,
  voidedPurchaseNotification: changeSchema,
});

/** Returns null unless `subscription`, a SubscriptionPurchaseV2, is a paid Pro subscription. */
function toUpdate(purchaseToken, subscription, observedAtMs) {
  const state = PAID_STATES[subscription?.subscriptionState];
  const lineItem = subscription?.lineItems?.find(
    ({ productId, expiryTime }) => findPlanId(productId) && expiryTime,
  );
  if (!state || !lineItem) {
    return null;
  }
  const expiryMs = Date.parse(lineItem.expiryTime);
  return {
    storeId: purchaseToken,
    replacedStoreId: subscription.linkedPurchaseToken,
    needsAcknowledgement:
      state.hasAccess &&
      subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
    period: {
      planId: findPlanId(lineItem.productId),
      accountToken:
        subscription.externalAccountIdentifiers?.obfuscatedExternalAccountId ??
        null,
      // Play always returns the current state, so only observedAtMs orders its updates.
      startsAtMs: 0,
      endsAtMs: state.hasAccess ? expiryMs : Math.min(expiryMs, observedAtMs),
      isRevoked: false,
      observedAtMs,
    },
    renewal: {
      willRenew: lineItem.autoRenewingPlan?.autoRenewEnabled === true,
      hasPaymentProblem: state.hasPaymentProblem,
      graceEndsAtMs: 0,
      observedAtMs,
    },
  };
}

/** Returns the purchase token that a Pub/Sub push `body` reports a change to, if any. */
function readPurchaseToken(body) {
  const json = Buffer.from(String(body?.message?.data), 'base64');
  const notification = parseJson(notificationSchema, json);
  return (
    notification?.subscriptionNotification ??
    notification?.voidedPurchaseNotification
  )?.purchaseToken;
}

/**
 * Verifies Play purchase tokens and real-time developer notifications. `getPushSettings()`
 * resolves to the settings of verifyPushToken.
 */
export function createPlayStore({ api, getPushSettings, clock }) {
  async function fetchUpdate(purchaseToken) {
    // Taken before the request, so that a slow response cannot supersede a later one.
    const observedAtMs = clock.now();
    const subscription = await api.getSubscription(purchaseToken);
    return toUpdate(purchaseToken, subscription, observedAtMs);
  }

  return {
    async readPurchase(proof) {
      const update = await fetchUpdate(proof);
      assertValidPurchase(update, 'proof is not a paid Pro subscription');
      return update;
    },

    /** A notification only signals a change; the state comes from the API. */
    async readNotification({ headers, body }) {
      const settings = await getPushSettings();
      await verifyPushToken(headers.authorization, settings, clock.now());
      const purchaseToken = readPurchaseToken(body);
      return purchaseToken ? fetchUpdate(purchaseToken) : null;
    },

    acknowledgePurchase: ({ storeId, period }) =>
      api.acknowledgeSubscription(PRODUCT_IDS[period.planId], storeId),

    cancelRenewal: api.cancelSubscription,
  };
}
