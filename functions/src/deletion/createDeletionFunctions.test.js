import { Timestamp } from 'firebase-admin/firestore';
import { expect, test, vi } from 'vitest';

import { callAs, getErrorReason } from '../../testing/callers.js';
import { storeLoginCode } from '../auth/loginCodes.js';
import { DAY_MS } from '../billing/testing/createBillingHarness.js';
import { createPlayHarness } from '../billing/testing/createPlayHarness.js';
import {
  Counter,
  incrementCounter,
  readUsage,
  updateUsage,
} from '../quota/usage.js';
import { createDeletionFunctions } from './createDeletionFunctions.js';
import { MAX_SIGN_IN_AGE_MS } from './deleteAccount.js';
import { MARKER_LIFETIME_MS } from './finishDeletions.js';
import { EXPIRING_COLLECTIONS, PAGE_SIZE } from './purgeExpiredDocuments.js';

const USER_DOCUMENT_PATHS = [
  'translations/1',
  'glossaryEntries/1',
  'conversationSessions/1/turns/1',
  'cacheEntries/1',
  'quotas/2027-01-01',
];

async function setUp(buyerOptions) {
  const play = await createPlayHarness();
  const { firestore, auth } = play.dependencies;
  const user = await play.createSubscriber(buyerOptions);
  await Promise.all(
    USER_DOCUMENT_PATHS.map(path =>
      firestore.doc(`users/${user.uid}/${path}`).set({}),
    ),
  );
  const functions = createDeletionFunctions(play.dependencies);
  return {
    ...play,
    firestore,
    auth,
    user,
    deleteAccount: () => callAs(user, functions.deleteAccount),
    runPurge: () => functions.purgeExpiredData.run({}),
  };
}

async function listDocuments(parent) {
  const documents = [];
  for (const collection of await parent.listCollections()) {
    for (const reference of await collection.listDocuments()) {
      const data = (await reference.get()).data();
      documents.push({ path: reference.path, data });
      documents.push(...(await listDocuments(reference)));
    }
  }
  return documents;
}

/** Returns the path of each sign-in, login code and document that still refers to the user. */
async function listRemainingData({ firestore, auth, user }) {
  const pattern = new RegExp(
    `${user.uid}|${user.accountToken}|${user.purchaseToken}|loginCodes/`,
  );
  const documents = await listDocuments(firestore);
  const { users } = await auth.getUsers([{ uid: user.uid }]);
  return [
    ...users.map(({ uid }) => `auth/${uid}`),
    ...documents
      .filter(document => pattern.test(JSON.stringify(document)))
      .map(({ path }) => path),
  ];
}

function seedExpiredDocuments(collection, documentCount) {
  const batch = collection.firestore.batch();
  for (let index = 0; index < documentCount; index++) {
    batch.set(collection.doc(), { expiresAt: Timestamp.fromMillis(0) });
  }
  return batch.commit();
}

const getPlayState = ({ server, user }) =>
  server.subscriptions.get(user.purchaseToken).subscriptionState;

test('leaves only the deletion marker', async () => {
  const context = await setUp();
  await storeLoginCode(context.dependencies, context.user.email, '123456');

  const result = await context.deleteAccount();

  expect(result).toEqual({ isComplete: true });
  expect(await listRemainingData(context)).toEqual([
    `accountDeletions/${context.user.uid}`,
  ]);
});

test('cancels the Play subscription', async () => {
  const context = await setUp();

  await context.deleteAccount();

  expect(getPlayState(context)).toBe('SUBSCRIPTION_STATE_CANCELED');
});

test('leaves other accounts intact', async () => {
  const context = await setUp();
  const other = await context.createSubscriber();

  await context.deleteAccount();
  await context.runPurge();

  expect((await context.readPlan(other)).isPro).toBe(true);
});

test('requires a recent sign-in from a registered account', async () => {
  const context = await setUp();
  context.clock.advance(MAX_SIGN_IN_AGE_MS + 1000);

  const reason = await getErrorReason(context.deleteAccount());

  expect(reason).toBe('RECENT_SIGN_IN_REQUIRED');
  expect((await context.readPlan(context.user)).isPro).toBe(true);
});

test('deletes a guest however old the sign-in is', async () => {
  const context = await setUp({ isGuest: true });
  context.clock.advance(10 * DAY_MS);

  expect(await context.deleteAccount()).toEqual({ isComplete: true });
});

test('refuses a purchase from a token that outlived its account', async () => {
  const context = await setUp();
  const { user } = context;
  await context.deleteAccount();

  const result = context.verifyProof(user, user.purchaseToken);

  expect(await getErrorReason(result)).toBe('ACCOUNT_DELETED');
});

test('does not recreate the account for a later store notification', async () => {
  const context = await setUp();
  await context.deleteAccount();

  await context.sendNotification(context.user.purchaseToken);

  const user = await context.firestore.doc(`users/${context.user.uid}`).get();
  expect(user.exists).toBe(false);
});

test.each([
  ['reading the sign-in', ({ auth }) => [auth, 'getUsers']],
  ['deleting the sign-in', ({ auth }) => [auth, 'deleteUser']],
  ['deleting the rows', ({ firestore }) => [firestore, 'recursiveDelete']],
  [
    'cancelling the plan',
    ({ dependencies }) => [dependencies.stores.play, 'cancelRenewal'],
  ],
])('finishes a deletion interrupted while %s', async (step, getMethod) => {
  const context = await setUp();
  await storeLoginCode(context.dependencies, context.user.email, '123456');
  vi.spyOn(...getMethod(context)).mockRejectedValueOnce(new Error(step));
  const result = await context.deleteAccount();

  await context.runPurge();

  expect(result).toEqual({ isComplete: false });
  expect(getPlayState(context)).toBe('SUBSCRIPTION_STATE_CANCELED');
  expect(await listRemainingData(context)).toEqual([
    `accountDeletions/${context.user.uid}`,
  ]);
});

test('removes late writes and the marker once every token has expired', async () => {
  const context = await setUp();
  await context.deleteAccount();
  await context.firestore.doc(`users/${context.user.uid}/quotas/1`).set({});
  context.clock.advance(MARKER_LIFETIME_MS);

  await context.runPurge();

  expect(await listRemainingData(context)).toEqual([]);
});

test.each(EXPIRING_COLLECTIONS)(
  'purges only the expired documents of %s',
  async collectionId => {
    const { firestore, clock, runPurge } = await setUp();
    const collection = firestore.collection(`parents/1/${collectionId}`);
    const createExpiry = durationMs => ({
      expiresAt: Timestamp.fromMillis(clock.now() + durationMs),
    });
    await collection.doc('expired').set(createExpiry(-1));
    await collection.doc('current').set(createExpiry(1));
    await collection.doc('permanent').set({ expiresAt: null });

    await runPurge();

    const { docs } = await collection.get();
    expect(docs.map(({ id }) => id)).toEqual(['current', 'permanent']);
  },
);

test('purges the usage counters of earlier days', async () => {
  const { firestore, clock, user, runPurge } = await setUp();
  const dependencies = { firestore, clock };
  const usage = await readUsage(dependencies, user);
  await updateUsage(dependencies, user, usage, batch =>
    incrementCounter(batch, usage, Counter.TRANSLATIONS),
  );
  clock.advance(DAY_MS);

  await runPurge();

  expect((await usage.counterSnapshots[0].ref.get()).exists).toBe(false);
});

test('purges more than one page of documents', async () => {
  const { firestore, runPurge } = await setUp();
  const collection = firestore.collection('loginCodes');
  await seedExpiredDocuments(collection, PAGE_SIZE + 1);

  await runPurge();

  expect((await collection.get()).size).toBe(0);
});
