import { randomUUID } from 'node:crypto';

import { callAs, createCaller } from '../../../testing/callers.js';
import { createTestDependencies } from '../../../testing/createTestDependencies.js';
import { createAuthFunctions } from '../createAuthFunctions.js';

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

/** Returns the auth functions for one new address and guest, with a mailer that records messages. */
export async function createAuthHarness() {
  const messages = [];
  const dependencies = createTestDependencies({
    mailer: { send: async message => messages.push(message) },
  });
  const functions = createAuthFunctions(dependencies);
  const email = createEmail();
  const { uid } = await dependencies.auth.createUser({});
  const guest = createCaller({ uid, isGuest: true, ipAddress: randomUUID() });

  /** Resolves to the code that was mailed. */
  async function requestCode(data = {}, caller = guest) {
    await callAs(caller, functions.requestCode, { email, ...data });
    return messages.at(-1).text.match(/\d{6}/)[0];
  }

  function verifyCode(code, data = {}, caller = guest) {
    return callAs(caller, functions.verifyCode, { email, code, ...data });
  }

  return {
    dependencies,
    functions,
    messages,
    email,
    guest,
    requestCode,
    verifyCode,
  };
}
