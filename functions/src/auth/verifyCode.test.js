import { decodeJwt } from 'jose';
import { describe, expect, test, vi } from 'vitest';

import { seedAccountDeletion } from '../../testing/accountState.js';
import { createCaller, getErrorReason } from '../../testing/callers.js';
import { countOutcomes, runConcurrently } from '../../testing/concurrency.js';
import { getLoginCodeReference, LOGIN_CODE_LIFETIME_MS } from './loginCodes.js';
import { createAuthHarness, createEmail } from './testing/createAuthHarness.js';

function getWrongCode(code) {
  return code.slice(0, -1) + ((Number(code.at(-1)) + 1) % 10);
}

function getTokenUid({ customToken }) {
  return decodeJwt(customToken).uid;
}

describe('a code', () => {
  test('is accepted once among concurrent attempts', async () => {
    const { requestCode, verifyCode } = await createAuthHarness();
    const code = await requestCode();

    const results = await runConcurrently(6, () =>
      verifyCode(code, {}, createCaller()),
    );

    expect(countOutcomes(results)).toEqual({ fulfilled: 1, INVALID_CODE: 5 });
  });

  test('expires after 10 minutes', async () => {
    const { requestCode, verifyCode, dependencies } = await createAuthHarness();
    const code = await requestCode();

    dependencies.clock.advance(LOGIN_CODE_LIFETIME_MS);

    expect(await getErrorReason(verifyCode(code))).toBe('INVALID_CODE');
  });

  test('is accepted after 4 wrong attempts', async () => {
    const { requestCode, verifyCode } = await createAuthHarness();
    const code = await requestCode();

    await runConcurrently(4, () => verifyCode(getWrongCode(code)));

    await expect(verifyCode(code)).resolves.toHaveProperty('customToken');
  });

  test('is refused after 5 wrong attempts', async () => {
    const { requestCode, verifyCode } = await createAuthHarness();
    const code = await requestCode();

    await runConcurrently(5, () => verifyCode(getWrongCode(code)));

    expect(await getErrorReason(verifyCode(code))).toBe('INVALID_CODE');
  });

  test('is compared with only 5 of 20 concurrent attempts', async () => {
    const { requestCode, verifyCode, dependencies, email } =
      await createAuthHarness();
    const code = await requestCode();

    await runConcurrently(20, () =>
      verifyCode(getWrongCode(code), {}, createCaller()),
    );

    const snapshot = await getLoginCodeReference(dependencies, email).get();
    expect(snapshot.get('failedAttemptCount')).toBe(5);
  });

  test('is refused for another address', async () => {
    const { requestCode, verifyCode } = await createAuthHarness();
    const code = await requestCode();

    expect(
      await getErrorReason(verifyCode(code, { email: createEmail() })),
    ).toBe('INVALID_CODE');
  });

  test('is not used up by a password that is too short', async () => {
    const { requestCode, verifyCode } = await createAuthHarness();
    const code = await requestCode();

    const reason = await getErrorReason(
      verifyCode(code, { password: 'short' }),
    );

    expect(reason).toBe('INVALID_ARGUMENT');
    await expect(verifyCode(code)).resolves.toHaveProperty('customToken');
  });
});

describe('the account', () => {
  test('of a new address is the linked guest', async () => {
    const { requestCode, verifyCode, dependencies, guest, email } =
      await createAuthHarness();

    const response = await verifyCode(await requestCode());

    expect(getTokenUid(response)).toBe(guest.uid);
    expect(await dependencies.auth.getUser(guest.uid)).toMatchObject({
      email,
      emailVerified: true,
    });
  });

  test('of a known address is the existing one', async () => {
    const { requestCode, verifyCode, dependencies, email } =
      await createAuthHarness();
    const { uid } = await dependencies.auth.createUser({
      email,
      emailVerified: true,
    });

    expect(getTokenUid(await verifyCode(await requestCode()))).toBe(uid);
  });

  test('of a guest who was already linked keeps its address', async () => {
    const { requestCode, verifyCode, dependencies, guest } =
      await createAuthHarness();
    await dependencies.auth.updateUser(guest.uid, { email: createEmail() });

    expect(getTokenUid(await verifyCode(await requestCode()))).not.toBe(
      guest.uid,
    );
  });

  test.each([
    ['loses its sessions if it was unconfirmed', false, undefined, 1],
    [
      'loses its sessions when its password is reset',
      true,
      'a new password',
      1,
    ],
    ['keeps its sessions otherwise', true, undefined, 0],
  ])('%s', async (_description, emailVerified, password, expectedCount) => {
    const { requestCode, verifyCode, dependencies, email } =
      await createAuthHarness();
    await dependencies.auth.createUser({
      email,
      emailVerified,
      password: 'old password',
    });
    const revokeRefreshTokens = vi
      .spyOn(dependencies.auth, 'revokeRefreshTokens')
      .mockClear();

    await verifyCode(await requestCode(), { password });

    expect(revokeRefreshTokens).toHaveBeenCalledTimes(expectedCount);
  });

  test('is refused while it is being deleted', async () => {
    const { requestCode, verifyCode, dependencies, email } =
      await createAuthHarness();
    const { uid } = await dependencies.auth.createUser({
      email,
      emailVerified: true,
    });
    await seedAccountDeletion(dependencies, uid);

    expect(await getErrorReason(verifyCode(await requestCode()))).toBe(
      'ACCOUNT_DELETED',
    );
  });
});
