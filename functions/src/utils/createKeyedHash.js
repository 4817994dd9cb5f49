import { createHmac } from 'node:crypto';

/**
 * Returns the hexadecimal HMAC-SHA-256 of the JSON-serializable `parts`. The first part names the
 * purpose, so that equal values hash differently in different collections.
 */
export function createKeyedHash(hashKey, ...parts) {
  return createHmac('sha256', hashKey)
    .update(JSON.stringify(parts))
    .digest('hex');
}
