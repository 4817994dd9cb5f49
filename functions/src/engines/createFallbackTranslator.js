import { ErrorReason } from '@tolka/common';
import { logger } from 'firebase-functions';

import { runWithTimeout } from '../utils/runWithTimeout.js';

// Leaves the fallback 5 of a request's 15 seconds.
const PRIMARY_TIMEOUT_MS = 10_000;
const OUTAGE_REASONS = [ErrorReason.ENGINE_UNAVAILABLE, ErrorReason.TIMEOUT];

/** Uses `fallback` when `primary` is down or stalled. A refusal is not an outage. */
export function createFallbackTranslator(
  primary,
  fallback,
  primaryTimeoutMs = PRIMARY_TIMEOUT_MS,
) {
  return {
    getCapabilities: () => primary.getCapabilities(),
    async translate(request, signal) {
      try {
        return await runWithTimeout(
          primarySignal =>
            primary.translate(
              request,
              AbortSignal.any([signal, primarySignal]),
            ),
          primaryTimeoutMs,
        );
      } catch (outage) {
        if (signal.aborted || !OUTAGE_REASONS.includes(outage.reason)) {
          throw outage;
        }
        logger.warn(`using the fallback translator: ${outage.message}`);
        return fallback.translate(request, signal).catch(error => {
          // The pair is supported again once the primary is back.
          throw error.reason === ErrorReason.UNSUPPORTED_LANGUAGE
            ? outage
            : error;
        });
      }
    },
  };
}
