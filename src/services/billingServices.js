import { findPlanId, PRODUCT_IDS, StoreName } from '@tolka/common';
import { NativeEventEmitter, NativeModules, Platform } from 'react-native';

/**
 * The Billing interface over StoreKit 2 or Play Billing. A purchase is
 * `{store, proof, isFinished}`, where `proof` is what the verifyPurchase function checks.
 */
function createBilling(nativeModule) {
  const emitter = new NativeEventEmitter(nativeModule);
  return {
    storeName: Platform.OS === 'ios' ? StoreName.APP_STORE : StoreName.PLAY,

    /** Resolves to `[{planId, displayPrice, price, currencyCode}]`. On iOS 15 `currencyCode` can be null. */
    async getPlans() {
      const products = await nativeModule.getProducts(
        Object.values(PRODUCT_IDS),
      );
      return products.map(({ productId, ...pricing }) => ({
        planId: findPlanId(productId),
        ...pricing,
      }));
    },

    /** Resolves to `{outcome, purchase}`; `outcome` is `purchased`, `pending` or `canceled`. */
    purchase: (planId, accountToken) =>
      nativeModule.purchase(PRODUCT_IDS[planId], accountToken),

    /** Resolves to the store account's current and unfinished purchases, without any prompt. */
    status: () => nativeModule.getPurchases(),

    /** Like `status`, after a refresh for which the store may ask the user to sign in. */
    restore: () => nativeModule.restorePurchases(),

    manage: () => nativeModule.manageSubscriptions(),

    /** Tells the store that `purchase` was delivered. The server does this for Play. */
    async finish(purchase) {
      if (purchase.store === StoreName.APP_STORE) {
        await nativeModule.finishTransaction(purchase.transactionId);
      }
    },

    /** Calls `onChange` when a purchase arrives outside a checkout, such as an approved one. */
    subscribe(onChange) {
      const subscription = emitter.addListener(
        'TolkaPurchasesChanged',
        onChange,
      );
      return () => subscription.remove();
    },
  };
}

export function createBillingServices() {
  return { billing: createBilling(NativeModules.TolkaBilling) };
}
