import { randomUUID } from 'node:crypto';

import { callAs, createCaller } from '../../../testing/callers.js';
import { readUsage } from '../../quota/usage.js';
import { getSubscriptionReference } from '../billingDocuments.js';
import { createBillingFunctions } from '../createBillingFunctions.js';

export const DAY_MS = 24 * 60 * 60 * 1000;
export const PERIOD_MS = 30 * DAY_MS;

/** Runs the HTTP function `endpoint` in this process and returns the response status. */
export async function postRequest(endpoint, { headers = {}, body }) {
  const response = {
    statusCode: null,
    status: statusCode => Object.assign(response, { statusCode }),
    end() {},
  };
  await endpoint({ method: 'POST', headers, body }, response);
  return response.statusCode;
}

/** Returns the billing functions over `dependencies`, and functions that create and inspect a buyer. */
export function createBillingHarness(dependencies) {
  const { firestore, auth, clock } = dependencies;
  const functions = createBillingFunctions(dependencies);

  /** Creates an Auth user, and returns it as a caller with its accountToken. */
  async function createBuyer({ isGuest = false } = {}) {
    const { uid, email } = await auth.createUser(
      isGuest ? {} : { email: `${randomUUID()}@example.com` },
    );
    const token = { auth_time: clock.now() / 1000 };
    const caller = createCaller({ uid, isGuest, token });
    const { accountToken } = await callAs(caller, functions.preparePurchase);
    return { ...caller, email, accountToken };
  }

  /** Returns whether the quota check treats `caller` as Pro, and their Subscription status. */
  async function readPlan(caller) {
    const { isPro } = await readUsage(dependencies, caller);
    const snapshot = await getSubscriptionReference(
      firestore,
      caller.uid,
    ).get();
    return { isPro, status: snapshot.get('status') };
  }

  return { dependencies, clock, functions, createBuyer, readPlan };
}
