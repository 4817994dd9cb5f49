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
  const timeout = new Promise((_resolve, reject) => {
    timer = setTimeout(() => {
      reject(
        new ServiceError(
          ErrorReason.TIMEOUT,
          `the operation did not finish within ${timeoutMs} ms`,
        ),
      );
    }, timeoutMs);
  });
  try {
    return await Promise.race([timeout, operation(controller.signal)]);
  } catch (error) {
    // Stops any parallel work that the failed operation left running.
    controller.abort(error);
    throw error;
  } finally {
    clearTimeout(timer);
  }
}
