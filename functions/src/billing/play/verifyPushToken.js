import { ErrorReason } from '@tolka/common';

import { ServiceError } from '../../callable/ServiceError.js';

const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

/**
 * Throws UNAUTHENTICATED unless `authorization` holds the OIDC token that Pub/Sub signs for
 * `serviceAccount` and `audience`. `keySet` resolves Google's public keys.
 */
export async function verifyPushToken(authorization, settings, timeMs) {
  const { keySet, audience, serviceAccount } = settings;
  const { jwtVerify } = await import('jose');
  try {
    if (!audience || !serviceAccount) {
      throw new Error(
        'PLAY_PUSH_AUDIENCE and PLAY_PUSH_SERVICE_ACCOUNT must be set',
      );
    }
    const token = authorization?.replace(/^Bearer /, '');
    const { payload } = await jwtVerify(token, keySet, {
      algorithms: ['RS256'],
      issuer: GOOGLE_ISSUERS,
      audience,
      currentDate: new Date(timeMs),
    });
    if (payload.email !== serviceAccount || payload.email_verified !== true) {
      throw new Error('email is not PLAY_PUSH_SERVICE_ACCOUNT');
    }
  } catch (error) {
    throw new ServiceError(
      ErrorReason.UNAUTHENTICATED,
      `the push token is invalid: ${error.message}`,
    );
  }
}
