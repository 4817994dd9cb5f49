import { ErrorReason } from '@tolka/common';

import { ServiceError } from '../callable/ServiceError.js';

/** Throws INVALID_PURCHASE with `message` unless `condition` is truthy. */
export function assertValidPurchase(condition, message) {
  if (!condition) {
    throw new ServiceError(ErrorReason.INVALID_PURCHASE, message);
  }
}
