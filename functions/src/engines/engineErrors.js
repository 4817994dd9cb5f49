import { ErrorReason } from '@tolka/common';

import { ServiceError } from '../callable/ServiceError.js';

/** The engine answered, but its output is cut off or malformed. One retry may succeed. */
export class InvalidOutputError extends ServiceError {
  constructor(message) {
    super(ErrorReason.REFUSED, message);
  }
}

export class EngineUnavailableError extends ServiceError {
  constructor(message) {
    super(ErrorReason.ENGINE_UNAVAILABLE, message);
  }
}
