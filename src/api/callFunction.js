import { SERVICE_TIMEOUT_MS } from '@tolka/common';
import { httpsCallable } from 'firebase/functions';

import { ApiError, FailureReason } from './ApiError';

// Longer than the server's timeout, so that the server, which counts quota, decides the outcome.
const CLIENT_TIMEOUT_MS = SERVICE_TIMEOUT_MS + 2000;

const REASONS_BY_ERROR_CODE = {
  'functions/deadline-exceeded': FailureReason.TIMEOUT,
  'functions/unauthenticated': FailureReason.UNAUTHENTICATED,
};

/** Returns `callFunction(name, data, {timeoutMs})`, which rejects only with an ApiError. */
export function createCallFunction(functions) {
  return async function callFunction(
    name,
    data,
    { timeoutMs = CLIENT_TIMEOUT_MS } = {},
  ) {
    // The SDK would encode an undefined field as null, which the server's schemas reject.
    const definedFields = Object.entries(data).filter(
      ([, value]) => value !== undefined,
    );
    try {
      const callable = httpsCallable(functions, name, { timeout: timeoutMs });
      return (await callable(Object.fromEntries(definedFields))).data;
    } catch (error) {
      const { reason, ...details } = error.details ?? {};
      throw new ApiError(
        reason ?? REASONS_BY_ERROR_CODE[error.code] ?? FailureReason.UNKNOWN,
        details,
      );
    }
  };
}
