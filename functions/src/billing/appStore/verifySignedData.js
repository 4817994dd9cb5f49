import { X509Certificate } from 'node:crypto';

import { ErrorReason } from '@tolka/common';

import { ServiceError } from '../../callable/ServiceError.js';
import { assertValidPurchase } from '../assertValidPurchase.js';
import { hasExtension } from './hasExtension.js';

// 1.2.840.113635.100.6.11.1 marks Apple's receipt-signing certificate.
const LEAF_OID = '2a864886f76364060b01';
// 1.2.840.113635.100.6.2.1 marks the Worldwide Developer Relations authority.
const INTERMEDIATE_OID = '2a864886f76364060201';

function isSignedBy(certificate, issuer) {
  return (
    issuer.ca &&
    certificate.issuer === issuer.subject &&
    certificate.verify(issuer.publicKey)
  );
}

function isValidAt(certificate, timeMs) {
  return (
    Date.parse(certificate.validFrom) <= timeMs &&
    timeMs <= Date.parse(certificate.validTo)
  );
}

/** Returns the leaf of `x5c` if the chain was valid at `signedAtMs` and ends at the pinned root. */
function verifyChain(x5c, rootFingerprint, signedAtMs) {
  assertValidPurchase(x5c?.length === 3, 'x5c must hold 3 certificates');
  const chain = x5c.map(der => new X509Certificate(Buffer.from(der, 'base64')));
  const [leaf, intermediate, root] = chain;
  assertValidPurchase(
    root.fingerprint256 === rootFingerprint &&
      isSignedBy(intermediate, root) &&
      isSignedBy(leaf, intermediate),
    'x5c does not chain to the pinned root',
  );
  assertValidPurchase(
    hasExtension(leaf, LEAF_OID) &&
      hasExtension(intermediate, INTERMEDIATE_OID),
    'x5c lacks the App Store signing extensions',
  );
  assertValidPurchase(
    chain.every(certificate => isValidAt(certificate, signedAtMs)),
    'a certificate in x5c was not valid at signedDate',
  );
  return leaf;
}

/** Returns the payload of the App Store `jws`, or throws INVALID_PURCHASE. */
export async function verifySignedData(jws, rootFingerprint) {
  const { compactVerify, decodeJwt } = await import('jose');
  try {
    const payload = decodeJwt(jws);
    await compactVerify(
      jws,
      ({ x5c }) =>
        verifyChain(x5c, rootFingerprint, payload.signedDate).publicKey,
      { algorithms: ['ES256'] },
    );
    return payload;
  } catch (error) {
    throw new ServiceError(
      ErrorReason.INVALID_PURCHASE,
      `the signed data is invalid: ${error.message}`,
    );
  }
}
