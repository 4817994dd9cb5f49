import { expect, test } from 'vitest';

import { createAuthFunctions } from '../../functions/src/auth/createAuthFunctions.js';
import { findUser } from '../../functions/src/users/authUsers.js';
import {
  readCounts,
  seedCounts,
} from '../../functions/testing/accountState.js';
import {
  callAs,
  createCaller,
  getErrorReason,
} from '../../functions/testing/callers.js';
import { createTestDependencies } from '../../functions/testing/createTestDependencies.js';
import { signInGuest, signInUser } from './support/sessions.mjs';

const dependencies = createTestDependencies();
const { mergeGuestAccount } = createAuthFunctions(dependencies);

function mergeGuestInto(caller, { idToken }) {
  return callAs(caller, mergeGuestAccount, { guestIdToken: idToken });
}

test('adds the usage of the guest to the account, and deletes the guest', async () => {
  const [guest, caller] = [await signInGuest(), createCaller()];
  await seedCounts(dependencies, guest.uid, { translationsUsed: 7 });
  await seedCounts(dependencies, caller.uid, { translationsUsed: 2 });

  const { quota } = await mergeGuestInto(caller, guest);

  expect(quota.translationsUsed).toBe(9);
  expect(await findUser(dependencies.auth, guest.uid)).toBeUndefined();
});

test('adds the usage once when the merge is repeated', async () => {
  const [guest, caller] = [await signInGuest(), createCaller()];
  await seedCounts(dependencies, guest.uid, { translationsUsed: 7 });

  await mergeGuestInto(caller, guest);
  await Promise.allSettled([mergeGuestInto(caller, guest)]);

  expect((await readCounts(dependencies, caller.uid)).translationsUsed).toBe(7);
});

test('refuses the token of a registered account', async () => {
  const user = await signInUser();

  expect(await getErrorReason(mergeGuestInto(createCaller(), user))).toBe(
    'INVALID_ARGUMENT',
  );
});

test('refuses the token of a guest who has since been linked', async () => {
  const guest = await signInGuest();
  await dependencies.auth.updateUser(guest.uid, {
    email: `${guest.installationId}@example.com`,
  });

  expect(await getErrorReason(mergeGuestInto(createCaller(), guest))).toBe(
    'INVALID_ARGUMENT',
  );
});

test('refuses a guest as the caller', async () => {
  const merge = mergeGuestInto(
    createCaller({ isGuest: true }),
    await signInGuest(),
  );

  expect(await getErrorReason(merge)).toBe('INVALID_ARGUMENT');
});

test('refuses a malformed token', async () => {
  const merge = mergeGuestInto(createCaller(), { idToken: 'malformed' });

  expect(await getErrorReason(merge)).toBe('INVALID_ARGUMENT');
});
