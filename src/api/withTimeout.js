import { SERVICE_TIMEOUT_MS } from '@tolka/common';

import { ApiError, FailureReason } from './ApiError';

// Longer than the server's timeout, so that the server, which counts quota, decides the outcome.
export const CLIENT_TIMEOUT_MS = SERVICE_TIMEOUT_MS + 2000;

/** Rejects with TIMEOUT after `timeoutMs`. On a phone, Firebase Auth alone waits for a minute. */
export async function withTimeout(promise, timeoutMs = CLIENT_TIMEOUT_MS) {
  let timer;
  const timeout = new Promise((_resolve, reject) => {
    timer = setTimeout(
      () => reject(new ApiError(FailureReason.TIMEOUT)),
      timeoutMs,
    );
  });
  try {
    return await Promise.race([promise, timeout]);
  } finally {
    clearTimeout(timer);
  }
}
