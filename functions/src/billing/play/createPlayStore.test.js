import { generateKeyPair } from 'jose';
import { expect, test } from 'vitest';

import { getErrorReason } from '../../../testing/callers.js';
import { getRateLimitReference } from '../../quota/rateLimit.js';
import { DAY_MS, PERIOD_MS } from '../testing/createBillingHarness.js';
import { createPlayHarness } from '../testing/createPlayHarness.js';
import { VERIFICATION_RATE_LIMIT } from '../verifyPurchase.js';

const PURCHASES_PATH = '/androidpublisher/v3/applications/app.tolka/purchases';

async function setUp(purchaseOptions) {
  const play = await createPlayHarness();
  const buyer = await play.createBuyer();
  return {
    play,
    buyer,
    purchaseToken: play.makePurchase(buyer, purchaseOptions),
  };
}

const listRequests = ({ server }) =>
  server.requests.map(({ method, path }) => `${method} ${path}`);

test('grants Pro and then acknowledges the purchase', async () => {
  const { play, buyer, purchaseToken } = await setUp();

  const result = await play.verifyProof(buyer, purchaseToken);

  expect(result).toMatchObject({ plan: 'pro', status: 'active' });
  expect(listRequests(play)).toEqual([
    `GET ${PURCHASES_PATH}/subscriptionsv2/tokens/${purchaseToken}`,
    `POST ${PURCHASES_PATH}/subscriptions/app.tolka.pro.monthly/tokens/${purchaseToken}:acknowledge`,
  ]);
  expect(play.server.requests[0].headers.authorization).toBe(
    'Bearer test-access-token',
  );
});

test('acknowledges a purchase that only a notification reported', async () => {
  const { play, buyer, purchaseToken } = await setUp();

  await play.sendNotification(purchaseToken);

  expect((await play.readPlan(buyer)).isPro).toBe(true);
  expect(listRequests(play).at(-1)).toMatch(/:acknowledge$/);
});

test('does not acknowledge a purchase that no account holds', async () => {
  const { play, purchaseToken } = await setUp({
    externalAccountIdentifiers: undefined,
  });

  await play.sendNotification(purchaseToken);

  expect(listRequests(play)).toHaveLength(1);
});

test.each([
  ['a pending payment', { state: 'PENDING' }],
  ['another product', { productId: 'app.tolka.tip' }],
])('rejects the token of %s', async (_description, purchaseOptions) => {
  const { play, buyer, purchaseToken } = await setUp(purchaseOptions);

  const result = play.verifyProof(buyer, purchaseToken);

  expect(await getErrorReason(result)).toBe('INVALID_PURCHASE');
});

test('rejects a token that Play does not know', async () => {
  const { play, buyer } = await setUp();

  const result = play.verifyProof(buyer, 'devPurchaseId=1&planId=monthly');

  expect(await getErrorReason(result)).toBe('INVALID_PURCHASE');
});

test('refuses the token of another registered account', async () => {
  const { play, purchaseToken } = await setUp();
  const other = await play.createBuyer();

  const result = play.verifyProof(other, purchaseToken);

  expect(await getErrorReason(result)).toBe('PURCHASE_OWNED_BY_OTHER_ACCOUNT');
});

test.each([401, 503])('reports API status %i as an outage', async status => {
  const { play, buyer, purchaseToken } = await setUp();
  play.server.outageStatus = status;

  const result = play.verifyProof(buyer, purchaseToken);

  expect(await getErrorReason(result)).toBe('STORE_UNAVAILABLE');
});

test('asks for redelivery of a notification during an outage', async () => {
  const { play, purchaseToken } = await setUp();
  play.server.outageStatus = 500;

  expect(await play.sendNotification(purchaseToken)).toBe(503);
});

test.each([
  ['ACTIVE', PERIOD_MS, { isPro: true, status: 'active' }],
  ['IN_GRACE_PERIOD', 3 * DAY_MS, { isPro: true, status: 'past_due' }],
  ['ON_HOLD', -DAY_MS, { isPro: false, status: 'past_due' }],
  ['CANCELED', DAY_MS, { isPro: true, status: 'canceled' }],
  ['PAUSED', -DAY_MS, { isPro: false, status: 'expired' }],
  ['EXPIRED', -DAY_MS, { isPro: false, status: 'expired' }],
])('applies the state %s', async (state, remainingMs, expectedPlan) => {
  const play = await createPlayHarness();
  const subscriber = await play.createSubscriber();
  play.clock.advance(PERIOD_MS);
  play.updateSubscription(subscriber.purchaseToken, { state, remainingMs });

  await play.sendNotification(subscriber.purchaseToken);

  expect(await play.readPlan(subscriber)).toEqual(expectedPlan);
});

test('ends Pro when a purchase is refunded and revoked', async () => {
  const play = await createPlayHarness();
  const subscriber = await play.createSubscriber();
  play.updateSubscription(subscriber.purchaseToken, { state: 'EXPIRED' });

  await play.sendNotification(subscriber.purchaseToken, {
    type: 'voidedPurchaseNotification',
  });

  expect((await play.readPlan(subscriber)).isPro).toBe(false);
});

test('credits a linked purchase to the owner of the one it replaces', async () => {
  const play = await createPlayHarness();
  const subscriber = await play.createSubscriber();
  const purchaseToken = play.makePurchase(subscriber, {
    externalAccountIdentifiers: undefined,
    linkedPurchaseToken: subscriber.purchaseToken,
    remainingMs: 12 * PERIOD_MS,
  });

  await play.sendNotification(purchaseToken);

  play.clock.advance(2 * PERIOD_MS);
  expect((await play.readPlan(subscriber)).isPro).toBe(true);
});

test('grants nothing for a token that a linked purchase replaced', async () => {
  const play = await createPlayHarness();
  const subscriber = await play.createSubscriber();
  const other = await play.createBuyer();
  const linkedPurchaseToken = subscriber.purchaseToken;
  await play.verifyProof(
    other,
    play.makePurchase(other, { linkedPurchaseToken }),
  );

  const result = await play.verifyProof(subscriber, linkedPurchaseToken);

  expect(result.plan).toBe('free');
});

test('accepts a test notification', async () => {
  const play = await createPlayHarness();

  expect(
    await play.sendNotification(undefined, { type: 'testNotification' }),
  ).toBe(200);
});

test.each([
  ['another audience', { aud: 'other' }],
  ['another service account', { email: 'other@example.com' }],
  ['an unverified address', { email_verified: false }],
  ['another issuer', { iss: 'https://example.com' }],
  ['an expiry in the past', { exp: 1 }],
])('rejects a push token with %s', async (_description, claims) => {
  const { play, purchaseToken } = await setUp();

  expect(await play.sendNotification(purchaseToken, { claims })).toBe(401);
});

test('rejects a push token with a foreign signature', async () => {
  const { play, purchaseToken } = await setUp();
  const { privateKey } = await generateKeyPair('RS256');

  expect(await play.sendNotification(purchaseToken, { privateKey })).toBe(401);
});

test.each([
  ['no message', {}],
  ['data that is not JSON', { message: { data: 'AAAA' } }],
  ['10 MB of data', { message: { data: 'A'.repeat(1e7) } }],
])(
  'drops a push with %s, so that it is not redelivered',
  async (_name, body) => {
    const { play, purchaseToken } = await setUp();

    expect(await play.sendNotification(purchaseToken, { body })).toBe(200);
    expect(listRequests(play)).toEqual([]);
  },
);

test('sends Play no proof of a caller who is past the rate limit', async () => {
  const { play, buyer, purchaseToken } = await setUp();
  const { name, limit } = VERIFICATION_RATE_LIMIT;
  await getRateLimitReference(play.dependencies, name, buyer.uid).set({
    requestCount: limit,
    expiresAt: new Date(play.clock.now() + 1000),
  });

  const verification = play.verifyProof(buyer, purchaseToken);

  expect(await getErrorReason(verification)).toBe('RATE_LIMITED');
  expect(listRequests(play)).toEqual([]);
});
