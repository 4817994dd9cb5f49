import { APPLICATION_ID, ErrorReason } from '@tolka/common';

import { ServiceError } from '../../callable/ServiceError.js';

const REQUEST_TIMEOUT_MS = 10_000;
// Play answers 400 or 404 for an unknown token, and 410 for one that expired over 60 days ago.
const INVALID_TOKEN_STATUSES = [400, 404, 410];

/**
 * A client of the Google Play Developer API at `baseUrl`. Each method resolves to null if Play
 * rejects the purchase token, and throws STORE_UNAVAILABLE on any other failure.
 */
export function createPlayApi({ baseUrl, getAccessToken }) {
  const purchasesUrl = `${baseUrl}/androidpublisher/v3/applications/${APPLICATION_ID}/purchases`;

  async function sendRequest(method, path, body) {
    try {
      const response = await fetch(`${purchasesUrl}/${path}`, {
        method,
        headers: {
          Authorization: `Bearer ${await getAccessToken()}`,
          'Content-Type': 'application/json',
        },
        body: JSON.stringify(body),
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      const text = await response.text();
      if (INVALID_TOKEN_STATUSES.includes(response.status)) {
        return null;
      }
      if (!response.ok) {
        throw new Error(`HTTP status ${response.status}`);
      }
      return JSON.parse(text || '{}');
    } catch (error) {
      throw new ServiceError(
        ErrorReason.STORE_UNAVAILABLE,
        `the Play Developer API request failed: ${error.message}`,
      );
    }
  }

  return {
    getSubscription: purchaseToken =>
      sendRequest(
        'GET',
        `subscriptionsv2/tokens/${encodeURIComponent(purchaseToken)}`,
      ),
    acknowledgeSubscription: (productId, purchaseToken) =>
      sendRequest(
        'POST',
        `subscriptions/${productId}/tokens/${encodeURIComponent(purchaseToken)}:acknowledge`,
        {},
      ),
    cancelSubscription: purchaseToken =>
      sendRequest(
        'POST',
        `subscriptionsv2/tokens/${encodeURIComponent(purchaseToken)}:cancel`,
        {
          cancellationContext: {
            cancellationType: 'USER_REQUESTED_STOP_RENEWALS',
          },
        },
      ),
  };
}
