import { ErrorReason, SERVICE_TIMEOUT_MS } from '@tolka/common';

import { ServiceError } from '../callable/ServiceError.js';

/**
 * Returns the result of `operation(signal)`. After `timeoutMs` it aborts `signal` and throws
 * TIMEOUT, whether or not the operation observes the signal.
 */
export async function runWithTimeout(
  operation,
  timeoutMs = SERVICE_TIMEOUT_MS,
) {
  const controller = new AbortController();
  let timer;
  const timeout = new Promise((resolve, reject) => {
    timer = setTimeout(() => {
      const error = new ServiceError(
        ErrorReason.TIMEOUT,
        `the operation did not finish within ${timeoutMs} ms`,
      );
      reject(error);
      controller.abort(error);
    }, timeoutMs);
  });
  try {
    return await Promise.race([timeout, operation(controller.signal)]);
  } finally {
    clearTimeout(timer);
  }
}
