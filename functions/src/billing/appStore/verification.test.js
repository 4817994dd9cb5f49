import { expect, test } from 'vitest';

import { getErrorReason } from '../../../testing/callers.js';
import { createStoresFromEnvironment } from '../createStoresFromEnvironment.js';
import { createAppleSigner } from '../testing/createAppleSigner.js';
import { createAppStoreHarness } from '../testing/createAppStoreHarness.js';

async function setUp(chainOverrides) {
  const store = await createAppStoreHarness(chainOverrides);
  const buyer = await store.createBuyer();
  return { store, buyer, transaction: store.createTransaction(buyer) };
}

test('grants Pro until expiresDate for a valid transaction', async () => {
  const { store, buyer, transaction } = await setUp();

  const result = await store.verifyTransaction(buyer, transaction);

  expect(result).toMatchObject({
    plan: 'pro',
    planId: 'monthly',
    planRenewsAtMs: transaction.expiresDate,
  });
  expect(await store.readPlan(buyer)).toEqual({
    isPro: true,
    status: 'active',
  });
});

test.each([
  ['another app', { bundleId: 'com.example.other' }],
  ['another product', { productId: 'app.tolka.tip' }],
  ['an environment that is not enabled', { environment: 'Sandbox' }],
  ['no expiresDate', { expiresDate: undefined }],
  ['no signedDate', { signedDate: undefined }],
])('rejects a transaction with %s', async (_description, overrides) => {
  const { store, buyer, transaction } = await setUp();

  const result = store.verifyTransaction(buyer, {
    ...transaction,
    ...overrides,
  });

  expect(await getErrorReason(result)).toBe('INVALID_PURCHASE');
  expect((await store.readPlan(buyer)).isPro).toBe(false);
});

test.each([
  ['a leaf without the signing OID', { leaf: { oid: '1.2.3.4' } }],
  ['an intermediate without its OID', { intermediate: { oid: null } }],
  ['an intermediate that is no CA', { intermediate: { isAuthority: false } }],
  ['an expired leaf', { leaf: { notAfter: new Date('2021-01-01') } }],
])('rejects a chain with %s', async (_description, chainOverrides) => {
  const { store, buyer, transaction } = await setUp(chainOverrides);

  const result = store.verifyTransaction(buyer, transaction);

  expect(await getErrorReason(result)).toBe('INVALID_PURCHASE');
});

test.each([
  ['its own chain', forged => forged],
  ['the trusted root', (forged, real) => [forged[0], forged[1], real[2]]],
  ['the trusted issuers', (forged, real) => [forged[0], real[1], real[2]]],
  ['the whole trusted chain', (_forged, real) => real],
  ['no chain', () => undefined],
])(
  'rejects a foreign signature that presents %s',
  async (_name, buildChain) => {
    const { store, buyer, transaction } = await setUp();
    const foreignSigner = await createAppleSigner();
    const x5c = buildChain(foreignSigner.x5c, store.signer.x5c);
    const proof = await foreignSigner.sign(transaction, { x5c });

    const result = store.verifyProof(buyer, proof);

    expect(await getErrorReason(result)).toBe('INVALID_PURCHASE');
  },
);

test('rejects a transaction whose payload was edited', async () => {
  const { store, buyer, transaction } = await setUp();
  const [header, , signature] = (await store.signer.sign(transaction)).split(
    '.',
  );
  const payload = Buffer.from(
    JSON.stringify({ ...transaction, expiresDate: 4e12 }),
  ).toString('base64url');

  const result = store.verifyProof(buyer, `${header}.${payload}.${signature}`);

  expect(await getErrorReason(result)).toBe('INVALID_PURCHASE');
});

test('refuses an oversized proof', async () => {
  const { store, buyer } = await setUp();

  const result = store.verifyProof(buyer, 'a'.repeat(20_001));

  expect(await getErrorReason(result)).toBe('INVALID_ARGUMENT');
});

test('production trusts no root but Apple’s', async () => {
  const { store, transaction } = await setUp();
  const proof = await store.signer.sign(transaction);

  const result = createStoresFromEnvironment().appStore.readPurchase(proof);

  await expect(result).rejects.toThrow('pinned root');
});
