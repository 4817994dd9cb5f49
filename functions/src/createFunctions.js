import { createAuthFunctions } from './auth/createAuthFunctions.js';
import { createBillingFunctions } from './billing/createBillingFunctions.js';
import { createDeletionFunctions } from './deletion/createDeletionFunctions.js';
import { createOcrFunctions } from './ocr/createOcrFunctions.js';
import { createSpeechFunctions } from './speech/createSpeechFunctions.js';
import { createTranslationFunctions } from './translation/createTranslationFunctions.js';
import { createWritingFunctions } from './writing/createWritingFunctions.js';

/**
 * Builds every Cloud Function. An entry point hands in `dependencies`:
 * `{firestore, auth, clock, hashKey, engines, mailer, stores}`.
 */
export function createFunctions(dependencies) {
  return {
    ...createTranslationFunctions(dependencies),
    ...createWritingFunctions(dependencies),
    ...createSpeechFunctions(dependencies),
    ...createOcrFunctions(dependencies),
    ...createAuthFunctions(dependencies),
    ...createBillingFunctions(dependencies),
    ...createDeletionFunctions(dependencies),
  };
}
