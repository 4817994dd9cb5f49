import {
  AUTO_LANGUAGE,
  MAX_PREVIEW_LENGTH,
  MAX_SEGMENT_COUNT,
  MAX_SEGMENTS_LENGTH,
  MAX_TEXT_LENGTH,
  TRANSLATION_KINDS,
} from '@tolka/common';
import { z } from 'zod';

import {
  assertKnownLanguage,
  assertTextLength,
  draftIdSchema,
  languageSchema,
  MAX_TERM_COUNT,
  termSchema,
  textSchema,
  withDefault,
} from '../callable/requestFields.js';

const MAX_PREFERRED_LANGUAGE_COUNT = 60;

const glossaryEntrySchema = z.object({
  sourceLang: languageSchema,
  sourceTerm: termSchema,
  targetTerm: termSchema,
});

export const translateSchema = z
  .object({
    text: withDefault(textSchema, null),
    segments: withDefault(
      z.array(z.string()).min(1).max(MAX_SEGMENT_COUNT),
      null,
    ),
    sourceLang: languageSchema,
    targetLang: languageSchema,
    kind: z.enum(TRANSLATION_KINDS),
    glossary: withDefault(z.array(glossaryEntrySchema).max(MAX_TERM_COUNT), []),
    preferredLangs: withDefault(
      z.array(languageSchema).max(MAX_PREFERRED_LANGUAGE_COUNT),
      [],
    ),
    draftId: withDefault(draftIdSchema, null),
    isPreview: withDefault(z.boolean(), false),
    canStoreText: withDefault(z.boolean(), false),
  })
  .refine(
    ({ text, segments }) => (text === null) !== (segments === null),
    'exactly one of text and segments is required',
  )
  .refine(
    ({ segments, isPreview }) => !(segments && isPreview),
    'a preview takes text, not segments',
  );

/** Checks the limits that have their own error reason, which the schema cannot report. */
export function assertTranslateLimits(request) {
  const { text, segments, sourceLang, targetLang, isPreview } = request;
  if (segments) {
    assertTextLength('segments', segments.join(''), MAX_SEGMENTS_LENGTH);
  } else {
    const maxLength = isPreview ? MAX_PREVIEW_LENGTH : MAX_TEXT_LENGTH;
    assertTextLength('text', text, maxLength);
  }
  assertKnownLanguage('targetLang', targetLang);
  if (sourceLang !== AUTO_LANGUAGE) {
    assertKnownLanguage('sourceLang', sourceLang);
  }
}
