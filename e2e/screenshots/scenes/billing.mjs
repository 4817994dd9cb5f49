const YEARLY_LABEL = 'Subscribe for $39.99 a year';

async function openPaywall(phone, limitName) {
  await phone.getUid();
  await phone.navigate('Paywall', { limitName });
}

async function setStoreStatus(phone, status) {
  await phone.getUid();
  await phone.page.evaluate(
    value => window.tolka.services.billing.setStatus(value),
    status,
  );
  await phone.page.waitForFunction(
    expected =>
      window.tolka.store.getState().billing.subscription.status === expected,
    status,
  );
}

/** A paywall scene that taps `buttonLabel`, if given, and waits for `expectedText`. */
function definePaywallScene(
  expectedText,
  { limitName, buttonLabel, fault, status, ...billing } = {},
) {
  return {
    options: { billing: { ...billing, status } },
    async prepare(phone) {
      await phone.setFault('verifyPurchase', fault);
      await openPaywall(phone, limitName);
      if (buttonLabel) {
        await phone.tapButton(buttonLabel);
      }
      await phone.findText(expectedText);
    },
  };
}

function defineCheckoutScene(expectedText, settings) {
  return definePaywallScene(expectedText, {
    buttonLabel: YEARLY_LABEL,
    ...settings,
  });
}

function defineRestoreScene(expectedText, settings) {
  return definePaywallScene(expectedText, {
    buttonLabel: 'Restore',
    ...settings,
  });
}

function defineSubscriberScene(status, afterSubscribing) {
  return {
    async prepare(phone) {
      await setStoreStatus(phone, status);
      await afterSubscribing?.(phone);
      await openPaywall(phone);
    },
  };
}

function defineDeletionScene({
  status,
  fault,
  buttonLabels = [],
  ...options
} = {}) {
  return {
    options,
    async prepare(phone) {
      if (status) {
        await setStoreStatus(phone, status);
      }
      await phone.setFault('deleteAccount', fault);
      await phone.navigate('DeleteAccount');
      for (const label of buttonLabels) {
        await phone.tapButton(label);
      }
    },
  };
}

const CONFIRMATION_LABELS = ['Delete account', 'Delete permanently'];

export const scenes = {
  'paywall-translation-limit': definePaywallScene('Save 33%', {
    limitName: 'translations',
  }),
  'paywall-write-tool-limit': definePaywallScene('Save 33%', {
    limitName: 'writeTools',
  }),
  'paywall-glossary-limit': definePaywallScene('Save 33%', {
    limitName: 'glossary',
  }),
  'paywall-offer': definePaywallScene('Save 33%'),
  'paywall-loading': definePaywallScene('Glossary terms', {
    availability: 'stalled',
  }),
  'paywall-store-unavailable': definePaywallScene('isn’t available', {
    availability: 'unavailable',
  }),
  'paywall-purchasing': defineCheckoutScene('Completing', {
    outcome: 'stalled',
  }),
  'paywall-pending': defineCheckoutScene('Waiting', { outcome: 'pending' }),
  'paywall-cancelled': defineCheckoutScene('cancelled', {
    outcome: 'canceled',
  }),
  'paywall-failed': defineCheckoutScene('didn’t go through', {
    outcome: 'failed',
  }),
  'paywall-unconfirmed': defineCheckoutScene('Confirming', {
    fault: 'TIMEOUT',
  }),
  'paywall-success': defineCheckoutScene('Welcome'),
  'paywall-nothing-to-restore': defineRestoreScene('Nothing to restore'),
  'paywall-other-account': defineRestoreScene('another account', {
    status: 'active',
    fault: 'PURCHASE_OWNED_BY_OTHER_ACCOUNT',
  }),
  'paywall-already-pro': defineSubscriberScene('active'),
  'paywall-pro-ending': defineSubscriberScene('canceled'),
  'paywall-payment-problem': defineSubscriberScene('past_due'),
  'paywall-on-hold': defineSubscriberScene('past_due', async phone => {
    await phone.setFault('verifyPurchase', 'STALL');
    await phone.setPlan('free');
  }),
  'delete-guest': defineDeletionScene(),
  'delete-app-store': defineDeletionScene({ status: 'active' }),
  'delete-play': defineDeletionScene({ status: 'active', platform: 'android' }),
  'delete-offline': defineDeletionScene({ isOnline: false }),
  'delete-confirmation': defineDeletionScene({
    buttonLabels: ['Delete account'],
  }),
  'delete-in-progress': defineDeletionScene({
    fault: 'STALL',
    buttonLabels: CONFIRMATION_LABELS,
  }),
  'delete-failed': defineDeletionScene({
    fault: 'TIMEOUT',
    buttonLabels: CONFIRMATION_LABELS,
  }),
  'delete-sign-in-required': defineDeletionScene({
    fault: 'RECENT_SIGN_IN_REQUIRED',
    buttonLabels: CONFIRMATION_LABELS,
  }),
};
