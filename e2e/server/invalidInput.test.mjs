// Bad input to the account, billing and deletion functions. languageHandlers.test.mjs has the rest.
import { expect, test } from 'vitest';

import { createDevStores } from '../../dev/functions/createDevStores.js';
import { createFunctions } from '../../functions/src/createFunctions.js';
import {
  callAs,
  createCaller,
  getErrorReason,
} from '../../functions/testing/callers.js';
import { createTestDependencies } from '../../functions/testing/createTestDependencies.js';

const functions = createFunctions(
  createTestDependencies({ stores: createDevStores() }),
);
const CALLABLE_NAMES = Object.keys(functions).filter(
  name => functions[name].__endpoint.callableTrigger,
);
const OVERSIZED_TEXT = 'a'.repeat(1e7);
const LOGIN = { email: 'traveller@example.com', code: '123456' };

function callWithBody(functionName, auth, data) {
  return functions[functionName].run({ auth, data, rawRequest: {} });
}

test.each(CALLABLE_NAMES)('%s rejects a call without a user', async name => {
  expect(await getErrorReason(callWithBody(name, undefined, {}))).toBe(
    'UNAUTHENTICATED',
  );
});

test.each(
  CALLABLE_NAMES.flatMap(name => [
    [name, 'null', null],
    [name, 'an array', []],
    [name, 'a 10 MB installationId', { installationId: OVERSIZED_TEXT }],
  ]),
)('%s rejects %s as its data', async (name, _description, data) => {
  const auth = { uid: 'uid', token: { firebase: {} } };

  expect(await getErrorReason(callWithBody(name, auth, data))).toBe(
    'INVALID_ARGUMENT',
  );
});

test.each([
  ['requestCode', 'an array as email', { email: [LOGIN.email] }],
  ['requestCode', 'a 10 MB email', { email: `${OVERSIZED_TEXT}@example.com` }],
  [
    'requestCode',
    'a 10 MB language',
    { ...LOGIN, languageCode: OVERSIZED_TEXT },
  ],
  ['verifyCode', 'a number as code', { ...LOGIN, code: 123456 }],
  ['verifyCode', 'a 10 MB code', { ...LOGIN, code: '1'.repeat(1e7) }],
  ['verifyCode', 'a 10 MB password', { ...LOGIN, password: OVERSIZED_TEXT }],
  ['mergeGuestAccount', 'an object as token', { guestIdToken: {} }],
  ['mergeGuestAccount', 'a 10 MB token', { guestIdToken: OVERSIZED_TEXT }],
  ['verifyPurchase', 'an unknown store', { store: 'other', proof: 'a' }],
  ['verifyPurchase', 'an empty proof', { store: 'play', proof: '' }],
  ['verifyPurchase', 'a lone surrogate', { store: 'play', proof: '\uD83D' }],
  ['verifyPurchase', 'a 10 MB proof', { store: 'play', proof: OVERSIZED_TEXT }],
  ['commitPreview', 'a 10 MB previewId', { previewId: OVERSIZED_TEXT }],
])('%s rejects %s', async (name, _description, data) => {
  const response = callAs(createCaller(), functions[name], data);

  expect(await getErrorReason(response)).toBe('INVALID_ARGUMENT');
});
