import { act, screen, userEvent } from '@testing-library/react-native';
import { getQuotaResetTime } from '@tolka/common';

import {
  createBillingHandlers,
  createFailingHandler,
} from '../../../dev/testing/billingHandlers';
import { renderApp } from '../../../dev/testing/renderApp';
import { formatTime } from '../../i18n/formatDate';
import { setSubscription } from '../../store/billing/billing';

const YEARLY_LABEL = 'Subscribe for $39.99 a year';

async function openPaywall({
  limitName,
  handlers,
  subscription,
  ...options
} = {}) {
  const app = await renderApp({
    handlers: createBillingHandlers(handlers),
    ...options,
  });
  if (subscription) {
    await app.dispatch(
      setSubscription({ store: 'appStore', planId: 'yearly', ...subscription }),
    );
  }
  await app.navigate('Paywall', { limitName });
  return app;
}

const getButton = name => screen.getByRole('button', { name });
const pressButton = name => userEvent.press(getButton(name));

test('says which limit was reached and when it resets in local time', async () => {
  await openPaywall({ limitName: 'writeTools' });

  const resetTime = formatTime(getQuotaResetTime(Date.now()), 'en');
  expect(
    screen.getByText(
      `You’ve used today’s free write tools. They come back at ${resetTime}.`,
    ),
  ).toBeOnTheScreen();
  expect(screen.getByText('5/5 used today')).toBeOnTheScreen();
});

test('preselects the yearly plan with its saving and renewal terms', async () => {
  await openPaywall();

  expect(screen.getByRole('radio', { name: /Yearly/ })).toBeChecked();
  expect(screen.getByText('Save 33%')).toBeOnTheScreen();
  expect(
    screen.getByText('Renews every year until you cancel in the App Store.'),
  ).toBeOnTheScreen();
});

test('offers the monthly plan when the store has no other', async () => {
  const plans = [
    {
      planId: 'monthly',
      displayPrice: '￥700',
      price: 700,
      currencyCode: 'JPY',
    },
  ];

  await openPaywall({ billing: { plans } });

  expect(getButton('Subscribe for ￥700 a month')).toBeEnabled();
});

test('disables the purchase while prices load', async () => {
  await openPaywall({ billing: { availability: 'stalled' } });

  expect(screen.getAllByLabelText('Loading prices')).toHaveLength(2);
  expect(getButton('Subscribe')).toBeDisabled();
});

test('loads the prices on Retry after the store was unavailable', async () => {
  const { services } = await openPaywall({
    billing: { availability: 'unavailable' },
  });
  expect(screen.getByText('The store isn’t available')).toBeOnTheScreen();
  services.billing.settings.availability = 'available';

  await pressButton('Retry');

  expect(getButton(YEARLY_LABEL)).toBeEnabled();
});

test('buys the chosen plan and returns on Continue', async () => {
  const { services, getRouteName } = await openPaywall();
  await userEvent.press(screen.getByRole('radio', { name: /Monthly/ }));

  await pressButton('Subscribe for $4.99 a month');
  expect(screen.getByText('Welcome to Tolka Pro')).toBeOnTheScreen();
  await pressButton('Continue');

  expect(services.billing.subscription.get().planId).toBe('monthly');
  expect(getRouteName()).toBe('Translate');
});

test('blocks other store actions during a purchase', async () => {
  await openPaywall({ billing: { outcome: 'stalled' } });

  await pressButton(YEARLY_LABEL);

  expect(getButton('Completing your purchase')).toBeBusy();
  expect(getButton('Restore')).toBeDisabled();
});

test.each([
  ['Purchase cancelled', { billing: { outcome: 'canceled' } }],
  ['The purchase didn’t go through', { billing: { outcome: 'failed' } }],
  ['Reconnect, then try again.', { isOnline: false }],
])('shows "%s" and allows another attempt', async (expectedText, options) => {
  await openPaywall(options);

  await pressButton(YEARLY_LABEL);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(getButton(YEARLY_LABEL)).toBeEnabled();
});

test.each([
  ['Waiting for approval', { billing: { outcome: 'pending' } }],
  [
    'Confirming your payment',
    { handlers: { verifyPurchase: createFailingHandler('TIMEOUT') } },
  ],
])(
  'shows "%s" and prevents a second payment',
  async (expectedText, options) => {
    await openPaywall(options);

    await pressButton(YEARLY_LABEL);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(getButton(YEARLY_LABEL)).toBeDisabled();
  },
);

test('turns to success when a pending purchase is approved', async () => {
  const { services } = await openPaywall({ billing: { outcome: 'pending' } });
  await pressButton(YEARLY_LABEL);

  await act(async () => services.billing.approvePendingPurchase());

  expect(screen.getByText('Welcome to Tolka Pro')).toBeOnTheScreen();
});

test.each([
  ['Welcome to Tolka Pro', { billing: { status: 'active' } }],
  ['Nothing to restore', {}],
  [
    'Pro is on another account',
    {
      billing: { status: 'active' },
      handlers: {
        verifyPurchase: createFailingHandler('PURCHASE_OWNED_BY_OTHER_ACCOUNT'),
      },
    },
  ],
])('shows "%s" after Restore', async (expectedText, options) => {
  await openPaywall(options);

  await pressButton('Restore');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['active', 'Renews on'],
  ['canceled', 'Pro ends on'],
])('tells a subscriber with status %s "%s"', async (status, expectedText) => {
  await openPaywall({ isPro: true, subscription: { status } });

  expect(screen.getByText('You have Tolka Pro')).toBeOnTheScreen();
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([true, false])(
  'opens the store to fix a payment problem when isPro is %s',
  async isPro => {
    const { services } = await openPaywall({
      isPro,
      subscription: { status: 'past_due' },
    });

    await pressButton('Update payment method');

    expect(services.billing.manageCount).toBe(1);
  },
);

test('points to the other store for a subscription bought there', async () => {
  await openPaywall({
    isPro: true,
    subscription: { status: 'active', store: 'play' },
  });

  expect(
    screen.getByText(/open Google Play on the phone where you subscribed/),
  ).toBeOnTheScreen();
});

test.each([
  ['Terms', 'termsUrl'],
  ['Privacy', 'privacyUrl'],
])('opens the %s page', async (name, settingName) => {
  const { services } = await openPaywall();

  await userEvent.press(screen.getByRole('link', { name }));

  expect(services.device.openedUrls).toEqual([
    services.configuration[settingName],
  ]);
});
