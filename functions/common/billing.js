export const StoreName = Object.freeze({
  APP_STORE: 'appStore',
  PLAY: 'play',
});

export const SubscriptionStatus = Object.freeze({
  NONE: 'none',
  ACTIVE: 'active',
  PAST_DUE: 'past_due',
  CANCELED: 'canceled',
  EXPIRED: 'expired',
});

/** The iOS bundle id and the Android package name. */
export const APPLICATION_ID = 'app.tolka';

/** The subscription product of each plan. Both stores use the same ids. */
export const PRODUCT_IDS = Object.freeze({
  yearly: 'app.tolka.pro.yearly',
  monthly: 'app.tolka.pro.monthly',
});

/** Returns the planId that sells `productId`, or undefined for any other product. */
export function findPlanId(productId) {
  return Object.keys(PRODUCT_IDS).find(
    planId => PRODUCT_IDS[planId] === productId,
  );
}
