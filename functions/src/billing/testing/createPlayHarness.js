import { randomUUID } from 'node:crypto';

import { APPLICATION_ID, PRODUCT_IDS } from '@tolka/common';
import { generateKeyPair, SignJWT } from 'jose';

import { callAs } from '../../../testing/callers.js';
import { startLoopbackServer } from '../../../testing/startLoopbackServer.js';
import { createPlayApi } from '../play/createPlayApi.js';
import { createPlayStore } from '../play/createPlayStore.js';
import {
  createBillingHarness,
  PERIOD_MS,
  postRequest,
} from './createBillingHarness.js';
import { createIsolatedDependencies } from './createIsolatedDependencies.js';

const AUDIENCE = 'play-notifications';
const SERVICE_ACCOUNT = 'push@example.com';
const pushKeys = await generateKeyPair('RS256');

/** Serves the three Play Developer API methods in use. `outageStatus` makes all of them fail. */
async function startPlayServer() {
  const play = { subscriptions: new Map(), outageStatus: null };
  const server = await startLoopbackServer(({ path }) => {
    const [purchaseToken, method] = path.split('/tokens/')[1].split(':');
    const subscription = play.subscriptions.get(purchaseToken);
    if (play.outageStatus || !subscription) {
      return Response.json({}, { status: play.outageStatus ?? 400 });
    }
    if (method === 'acknowledge') {
      subscription.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
    }
    if (method === 'cancel') {
      subscription.subscriptionState = 'SUBSCRIPTION_STATE_CANCELED';
    }
    return method ? new Response('') : Response.json(subscription);
  });
  return Object.assign(play, server);
}

function signPushToken(clock, claims, privateKey = pushKeys.privateKey) {
  return new SignJWT({
    iss: 'https://accounts.google.com',
    aud: AUDIENCE,
    email: SERVICE_ACCOUNT,
    email_verified: true,
    exp: clock.now() / 1000 + 3600,
    ...claims,
  })
    .setProtectedHeader({ alg: 'RS256' })
    .sign(privateKey);
}

/** Returns a billing harness whose Play store talks to a loopback Play Developer API. */
export async function createPlayHarness() {
  const server = await startPlayServer();
  const dependencies = createIsolatedDependencies();
  const { clock } = dependencies;
  const play = createPlayStore({
    api: createPlayApi({
      baseUrl: server.url,
      getAccessToken: async () => 'test-access-token',
    }),
    getPushSettings: async () => ({
      keySet: pushKeys.publicKey,
      audience: AUDIENCE,
      serviceAccount: SERVICE_ACCOUNT,
    }),
    clock,
  });
  const harness = createBillingHarness({ ...dependencies, stores: { play } });

  /** Sets what Play reports for `purchaseToken`. */
  function updateSubscription(purchaseToken, options) {
    const { state = 'ACTIVE', remainingMs = PERIOD_MS, ...fields } = options;
    const { productId = PRODUCT_IDS.monthly, ...topLevelFields } = fields;
    const lineItem = {
      productId,
      expiryTime: new Date(clock.now() + remainingMs).toISOString(),
      autoRenewingPlan: { autoRenewEnabled: state !== 'CANCELED' },
    };
    server.subscriptions.set(purchaseToken, {
      ...server.subscriptions.get(purchaseToken),
      subscriptionState: `SUBSCRIPTION_STATE_${state}`,
      lineItems: [lineItem],
      ...topLevelFields,
    });
  }

  /** Makes an unacknowledged purchase as `buyer` and returns its purchase token. */
  function makePurchase(buyer, options = {}) {
    const purchaseToken = randomUUID();
    updateSubscription(purchaseToken, {
      acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
      externalAccountIdentifiers: {
        obfuscatedExternalAccountId: buyer.accountToken,
      },
      ...options,
    });
    return purchaseToken;
  }

  async function sendNotification(purchaseToken, options = {}) {
    const { claims, privateKey, type = 'subscriptionNotification' } = options;
    const message = { packageName: APPLICATION_ID, [type]: { purchaseToken } };
    const data = Buffer.from(JSON.stringify(message)).toString('base64');
    const pushToken = await signPushToken(clock, claims, privateKey);
    return postRequest(harness.functions.playNotifications, {
      headers: { authorization: `Bearer ${pushToken}` },
      body: options.body ?? { message: { data } },
    });
  }

  const verifyProof = (caller, proof) =>
    callAs(caller, harness.functions.verifyPurchase, { store: 'play', proof });

  /** Creates a buyer with a verified, active subscription. */
  async function createSubscriber(buyerOptions) {
    const buyer = await harness.createBuyer(buyerOptions);
    const purchaseToken = makePurchase(buyer);
    await verifyProof(buyer, purchaseToken);
    return { ...buyer, purchaseToken };
  }

  return {
    ...harness,
    server,
    makePurchase,
    updateSubscription,
    sendNotification,
    verifyProof,
    createSubscriber,
  };
}
