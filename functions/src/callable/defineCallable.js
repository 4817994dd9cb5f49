import { ErrorReason } from '@tolka/common';
import { HttpsError, onCall } from 'firebase-functions/https';
import { z } from 'zod';

import { ServiceError } from './ServiceError.js';

export const REGION = 'us-central1';

const STATUS_CODES = {
  [ErrorReason.UNAUTHENTICATED]: 'unauthenticated',
  [ErrorReason.ACCOUNT_DELETED]: 'unauthenticated',
  [ErrorReason.INVALID_ARGUMENT]: 'invalid-argument',
  [ErrorReason.TEXT_TOO_LONG]: 'invalid-argument',
  [ErrorReason.IMAGE_UNREADABLE]: 'invalid-argument',
  [ErrorReason.IMAGE_TOO_LARGE]: 'invalid-argument',
  [ErrorReason.QUOTA_EXCEEDED]: 'resource-exhausted',
  [ErrorReason.RATE_LIMITED]: 'resource-exhausted',
  [ErrorReason.TIMEOUT]: 'deadline-exceeded',
  [ErrorReason.ENGINE_UNAVAILABLE]: 'unavailable',
  [ErrorReason.MAIL_UNAVAILABLE]: 'unavailable',
  [ErrorReason.STORE_UNAVAILABLE]: 'unavailable',
};

const envelopeSchema = z.object({ installationId: z.uuid() });

/** Returns the parsed `data`, or throws INVALID_ARGUMENT with the path of the first bad field. */
function parseRequest(schema, data) {
  const result = schema.safeParse(data);
  if (!result.success) {
    const [issue] = result.error.issues;
    const path = issue.path.join('.') || 'request';
    throw new ServiceError(
      ErrorReason.INVALID_ARGUMENT,
      `${path}: ${issue.message}`,
    );
  }
  return result.data;
}

function identifyCaller({ auth, data, rawRequest }) {
  if (!auth) {
    throw new ServiceError(
      ErrorReason.UNAUTHENTICATED,
      'the request has no valid ID token',
    );
  }
  return {
    uid: auth.uid,
    token: auth.token,
    isGuest: auth.token.firebase.sign_in_provider === 'anonymous',
    installationId: parseRequest(envelopeSchema, data).installationId,
    ipAddress: rawRequest.ip,
  };
}

/**
 * Builds a callable that requires an ID token, parses the request with the zod `schema`, and
 * calls `handler(request, caller)`. `options` are the function's runtime options.
 */
export function defineCallable({ options, schema, handler }) {
  return onCall({ region: REGION, ...options }, async request => {
    try {
      const caller = identifyCaller(request);
      return await handler(parseRequest(schema, request.data), caller);
    } catch (error) {
      if (error instanceof ServiceError) {
        const statusCode = STATUS_CODES[error.reason] ?? 'failed-precondition';
        throw new HttpsError(statusCode, error.message, {
          ...error.details,
          reason: error.reason,
        });
      }
      throw error;
    }
  });
}
