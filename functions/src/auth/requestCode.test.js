import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { callAs, createCaller, getErrorReason } from '../../testing/callers.js';
import { getLoginCodeReference } from './loginCodes.js';
import { createAuthHarness, createEmail } from './testing/createAuthHarness.js';

function repeatConcurrently(count, action) {
  return Promise.all(Array.from({ length: count }, action));
}

test('mails the code to the normalized address', async () => {
  const { requestCode, messages, email } = await createAuthHarness();

  const code = await requestCode({ email: ` ${email.toUpperCase()} ` });

  expect(messages).toMatchObject([
    { to: email, subject: `${code} is your Tolka code` },
  ]);
});

test.each([
  ['es', 'Introduce este código'],
  ['ja', 'このコードをTolkaに入力'],
  ['vi', 'Nhập mã này'],
  ['de', 'Enter this code'],
  ['constructor', 'Enter this code'],
])(
  'writes the mail for languageCode %s',
  async (languageCode, expectedText) => {
    const { requestCode, messages } = await createAuthHarness();

    await requestCode({ languageCode });

    expect(messages[0].text).toContain(expectedText);
  },
);

test('stores only a keyed hash of the code', async () => {
  const { requestCode, dependencies, email } = await createAuthHarness();

  await requestCode();

  const snapshot = await getLoginCodeReference(dependencies, email).get();
  expect(snapshot.data()).toEqual({
    version: 1,
    codeHash: expect.stringMatching(/^[\da-f]{64}$/),
    failedAttemptCount: 0,
    expiresAt: expect.anything(),
  });
});

test('responds alike whether or not the address has an account', async () => {
  const { functions, dependencies, guest, email } = await createAuthHarness();
  await dependencies.auth.createUser({ email });

  const responses = await Promise.all([
    callAs(guest, functions.requestCode, { email }),
    callAs(guest, functions.requestCode, { email: createEmail() }),
  ]);

  expect(responses).toEqual([{}, {}]);
});

test.each([
  'traveller',
  'a@example.com, b@example.com',
  'a@example.com\nBcc: b@example.com',
  'Name <a@example.com>',
  `${'a'.repeat(250)}@example.com`,
])('refuses the address %j', async email => {
  const { requestCode } = await createAuthHarness();

  expect(await getErrorReason(requestCode({ email }))).toBe('INVALID_ARGUMENT');
});

test('limits the codes for one address across callers', async () => {
  const { requestCode } = await createAuthHarness();
  await repeatConcurrently(5, () =>
    requestCode({}, createCaller({ ipAddress: randomUUID() })),
  );

  expect(await getErrorReason(requestCode())).toBe('RATE_LIMITED');
});

test('limits the codes of one caller across addresses', async () => {
  const { requestCode } = await createAuthHarness();
  await repeatConcurrently(10, () => requestCode({ email: createEmail() }));

  expect(await getErrorReason(requestCode())).toBe('RATE_LIMITED');
});

test('keeps the previous code valid when delivery fails', async () => {
  const { requestCode, verifyCode, dependencies } = await createAuthHarness();
  const code = await requestCode();
  dependencies.mailer.send = () => Promise.reject(new Error('delivery failed'));

  await expect(requestCode()).rejects.toThrow('delivery failed');

  await expect(verifyCode(code)).resolves.toHaveProperty('customToken');
});
