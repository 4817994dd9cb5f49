// Fields and checks that the language functions' requests share.
import {
  countCodePoints,
  ErrorReason,
  getLanguage,
  MAX_TERM_LENGTH,
} from '@tolka/common';
import { z } from 'zod';

import { ServiceError } from './ServiceError.js';

export const MAX_TERM_COUNT = 1000;

export const languageSchema = z.string().max(35);
export const draftIdSchema = z.string().min(1).max(128);
export const textSchema = z.string().regex(/\S/, 'must not be blank');
export const termSchema = textSchema.refine(
  term => countCodePoints(term) <= MAX_TERM_LENGTH,
  `must have at most ${MAX_TERM_LENGTH} characters`,
);

/** The callable protocol sends `undefined` as null, so an optional field accepts both. */
export function withDefault(schema, defaultValue) {
  return schema.nullish().transform(value => value ?? defaultValue);
}

export function assertTextLength(fieldName, text, maxLength) {
  const length = countCodePoints(text);
  if (length > maxLength) {
    throw new ServiceError(
      ErrorReason.TEXT_TOO_LONG,
      `${fieldName} has ${length} characters; the limit is ${maxLength}`,
      { maxLength },
    );
  }
}

export function assertKnownLanguage(fieldName, languageCode) {
  if (!getLanguage(languageCode)) {
    throw new ServiceError(
      ErrorReason.UNSUPPORTED_LANGUAGE,
      `${fieldName} is not a supported language code`,
    );
  }
}
