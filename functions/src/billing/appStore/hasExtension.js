const EXTENSIONS_TAG = 0xa3;
const LONG_LENGTH_FLAG = 0x80;

/** Splits `bytes` into consecutive DER elements, each `{tag, content}`. */
function readElements(bytes) {
  const elements = [];
  let offset = 0;
  while (offset < bytes.length) {
    const tag = bytes[offset];
    let length = bytes[offset + 1];
    offset += 2;
    if (length & LONG_LENGTH_FLAG) {
      const lengthByteCount = length - LONG_LENGTH_FLAG;
      length = bytes.readUIntBE(offset, lengthByteCount);
      offset += lengthByteCount;
    }
    elements.push({ tag, content: bytes.subarray(offset, offset + length) });
    offset += length;
  }
  return elements;
}

/**
 * Returns whether the X509Certificate has the extension whose DER-encoded OID is `oidHex`.
 * node:crypto exposes no list of extensions, so this follows the structure in RFC 5280, 4.1.
 */
export function hasExtension(certificate, oidHex) {
  const [signedCertificate] = readElements(certificate.raw);
  const [tbsCertificate] = readElements(signedCertificate.content);
  return readElements(tbsCertificate.content)
    .filter(({ tag }) => tag === EXTENSIONS_TAG)
    .flatMap(({ content }) => readElements(content))
    .flatMap(({ content }) => readElements(content))
    .map(({ content }) => readElements(content)[0])
    .some(oid => oid.content.toString('hex') === oidHex);
}
