import 'reflect-metadata';

import { X509Certificate } from 'node:crypto';

import {
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
} from '@peculiar/x509';
import { CompactSign } from 'jose';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const DER_NULL = Uint8Array.of(5, 0);

async function issueCertificate(subject, issuer, options) {
  const { oid, isAuthority, notAfter = new Date('2099-01-01') } = options;
  const keys = await crypto.subtle.generateKey(ALGORITHM, false, [
    'sign',
    'verify',
  ]);
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.subject ?? subject,
    notBefore: new Date('2020-01-01'),
    notAfter,
    signingAlgorithm: ALGORITHM,
    publicKey: keys.publicKey,
    signingKey: issuer?.privateKey ?? keys.privateKey,
    extensions: [
      new BasicConstraintsExtension(isAuthority),
      ...(oid ? [new Extension(oid, false, DER_NULL)] : []),
    ],
  });
  return {
    subject,
    privateKey: keys.privateKey,
    der: Buffer.from(certificate.rawData),
  };
}

/**
 * Generates a certificate chain shaped like the App Store's. `overrides.leaf` and
 * `overrides.intermediate` change the `{oid, isAuthority, notAfter}` of that certificate.
 */
export async function createAppleSigner(overrides = {}) {
  const root = await issueCertificate('CN=Test Root', null, {
    isAuthority: true,
  });
  const intermediate = await issueCertificate('CN=Test Intermediate', root, {
    isAuthority: true,
    oid: '1.2.840.113635.100.6.2.1',
    ...overrides.intermediate,
  });
  const leaf = await issueCertificate('CN=Test Leaf', intermediate, {
    isAuthority: false,
    oid: '1.2.840.113635.100.6.11.1',
    ...overrides.leaf,
  });
  const x5c = [leaf, intermediate, root].map(({ der }) =>
    der.toString('base64'),
  );
  return {
    x5c,
    rootFingerprint: new X509Certificate(root.der).fingerprint256,
    sign: (payload, header = {}) =>
      new CompactSign(Buffer.from(JSON.stringify(payload)))
        .setProtectedHeader({ alg: 'ES256', x5c, ...header })
        .sign(leaf.privateKey),
  };
}
