/**
 * An expected failure. `reason` is an ErrorReason, and `details` holds further fields for the
 * client. Neither `message` nor `details` may contain user text.
 */
export class ServiceError extends Error {
  constructor(reason, message, details = {}) {
    super(message);
    this.name = 'ServiceError';
    this.reason = reason;
    this.details = details;
  }
}
