import { ErrorReason } from '@tolka/common';

/** The server's reasons, and those that only the app can detect. */
export const FailureReason = Object.freeze({
  ...ErrorReason,
  OFFLINE: 'OFFLINE',
  UNKNOWN: 'UNKNOWN',
});

/** Whether the server may have completed, and counted, a call that failed with `reason`. */
export function isUnanswered(reason) {
  const { OFFLINE, TIMEOUT, UNKNOWN } = FailureReason;
  return [OFFLINE, TIMEOUT, UNKNOWN].includes(reason);
}

/** A failed server call. `reason` is a FailureReason; `details` holds the server's other fields. */
export class ApiError extends Error {
  constructor(reason, details = {}) {
    super(`the server call failed with reason ${reason}`);
    this.name = 'ApiError';
    this.reason = reason;
    this.details = details;
  }
}
