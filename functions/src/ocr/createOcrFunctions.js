import { AUTO_LANGUAGE, ErrorReason, LANGUAGE_CODES } from '@tolka/common';
import { z } from 'zod';

import { defineCallable } from '../callable/defineCallable.js';
import { ServiceError } from '../callable/ServiceError.js';
import { enforceRateLimit } from '../quota/rateLimit.js';
import { runWithTimeout } from '../utils/runWithTimeout.js';
import { assertQuotaRemains, Counter, readUsage } from '../quota/usage.js';

const MAX_IMAGE_BYTES = 7_000_000;
// A cold start and a full page of small print together exceed the usual 15 s.
const TIMEOUT_MS = 40_000;
const RATE_LIMIT = { name: 'ocr', limit: 200, windowMs: 60 * 60 * 1000 };

// Recognition takes both CPUs, so an instance serves one request at a time.
const OPTIONS = { memory: '2GiB', cpu: 2, concurrency: 1, maxInstances: 50 };

const schema = z.object({
  imageBase64: z.string(),
  sourceLang: z.enum([AUTO_LANGUAGE, ...LANGUAGE_CODES]),
});

// The modules below are imported on first use, so that no other function's cold start loads them.
async function decodeRequestImage(imageBase64) {
  const byteCount = Buffer.byteLength(imageBase64, 'base64');
  if (byteCount > MAX_IMAGE_BYTES) {
    throw new ServiceError(
      ErrorReason.IMAGE_TOO_LARGE,
      `the image has ${byteCount} bytes; the limit is ${MAX_IMAGE_BYTES}`,
    );
  }
  const { decodeImage } = await import('./image/decodeImage.js');
  return decodeImage(Buffer.from(imageBase64, 'base64'));
}

async function loadRecognizer() {
  const { createRecognizer } = await import('./createRecognizer.js');
  return createRecognizer();
}

export function createOcrFunctions(dependencies) {
  let recognizerPromise;

  /** Needs quota to remain but uses none: the `translate` call that follows counts the photo. */
  async function handleOcr({ imageBase64, sourceLang }, caller) {
    const usage = await readUsage(dependencies, caller);
    assertQuotaRemains(usage, Counter.TRANSLATIONS);
    await enforceRateLimit(dependencies, {
      ...RATE_LIMIT,
      subject: caller.uid,
    });

    const image = await decodeRequestImage(imageBase64);
    const blocks = await runWithTimeout(async signal => {
      recognizerPromise ??= loadRecognizer().catch(error => {
        // The next request loads the models again.
        recognizerPromise = undefined;
        throw error;
      });
      const recognizeText = await recognizerPromise;
      return recognizeText(image, sourceLang, signal);
    }, dependencies.timeoutMs ?? TIMEOUT_MS);
    if (blocks.length === 0) {
      throw new ServiceError(ErrorReason.NO_TEXT, 'the image has no text');
    }
    return { width: image.width, height: image.height, blocks };
  }

  return {
    ocr: defineCallable({ options: OPTIONS, schema, handler: handleOcr }),
  };
}
