import { ErrorReason } from '@tolka/common';
import { onRequest } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';

import { REGION } from '../callable/defineCallable.js';
import { ServiceError } from '../callable/ServiceError.js';
import { recordPurchase } from './recordPurchase.js';

// Both stores redeliver a notification until they get a 2xx status.
const HTTP_STATUSES = {
  [ErrorReason.INVALID_PURCHASE]: 400,
  [ErrorReason.UNAUTHENTICATED]: 401,
  [ErrorReason.STORE_UNAVAILABLE]: 503,
};

/** Builds the HTTP function that receives the server notifications of the store `storeName`. */
export function defineNotificationEndpoint(dependencies, storeName, options) {
  async function handleNotification(request, response) {
    try {
      const update =
        await dependencies.stores[storeName].readNotification(request);
      if (update) {
        await recordPurchase(dependencies, { storeName, update });
      }
      response.status(200).end();
    } catch (error) {
      if (!(error instanceof ServiceError)) {
        throw error;
      }
      logger.warn(`${storeName} notification rejected: ${error.message}`);
      response.status(HTTP_STATUSES[error.reason]).end();
    }
  }
  return onRequest({ region: REGION, ...options }, handleNotification);
}
