import { AUTO_LANGUAGE, ErrorReason } from '@tolka/common';

import { ServiceError } from '../../callable/ServiceError.js';
import { removeProtectedSpans } from '../pipeline/protectedSpans.js';
import { detectLanguage } from './detectLanguage.js';
import { findDominantScript, getScriptGroup } from './scripts.js';

// A currency that is written in letters, before or after an amount.
const CURRENCY_NAME =
  /(?<=\d\s?)(?:[円元원đk]|บาท|kr|zł|kč|ft|lei|руб|грн)(?!\p{L})|\b(?:rp|rm|rs|r(?=\$)|usd|eur|gbp|jpy|cny|krw|vnd|thb|chf)(?!\p{L})/giu;

function hasWords(text) {
  return /\p{L}/u.test(removeProtectedSpans(text));
}

function isNumberOrPrice(segment) {
  return /\d/.test(segment) && !hasWords(segment.replace(CURRENCY_NAME, ''));
}

function createSameLanguageError(languageCode) {
  return new ServiceError(
    ErrorReason.SAME_LANGUAGE,
    `the text is already in targetLang ${languageCode}`,
    { detectedLang: languageCode },
  );
}

/** Returns the code of the language of `text`, or throws UNSUPPORTED_LANGUAGE. */
export async function detectSupportedLanguage(text, hints) {
  const { code } = await detectLanguage(removeProtectedSpans(text), hints);
  if (code === null) {
    throw new ServiceError(
      ErrorReason.UNSUPPORTED_LANGUAGE,
      'the detected language is not supported',
    );
  }
  return code;
}

async function resolveTextSource(request) {
  const { text, sourceLang } = request;
  const isAuto = sourceLang === AUTO_LANGUAGE;
  if (!hasWords(text)) {
    return { sourceLang: isAuto ? null : sourceLang, texts: [] };
  }
  return {
    sourceLang: isAuto
      ? await detectSupportedLanguage(text, request)
      : sourceLang,
    texts: [text],
  };
}

async function describeSegment(text, targetLang) {
  const words = removeProtectedSpans(text);
  const { code, isReliable } = await detectLanguage(words);
  return {
    text,
    isInTargetScript: findDominantScript(words) === getScriptGroup(targetLang),
    isInTargetLanguage: isReliable && code === targetLang,
  };
}

/** On a bilingual sign, the source is the language that the user cannot read. */
async function detectSegmentsLanguage(segments, request) {
  const candidateGroups = [
    segments,
    segments.filter(segment => !segment.isInTargetScript),
  ];
  for (const group of candidateGroups.filter(({ length }) => length > 0)) {
    const text = group.map(segment => segment.text).join('\n');
    const code = await detectSupportedLanguage(text, request);
    if (code !== request.targetLang) {
      return code;
    }
  }
  return request.targetLang;
}

async function resolveSegmentsSource(request) {
  const { targetLang } = request;
  const wordSegments = [...new Set(request.segments)].filter(
    segment => hasWords(segment) && !isNumberOrPrice(segment),
  );
  if (wordSegments.length === 0) {
    throw new ServiceError(ErrorReason.NO_TEXT, 'segments contain no words');
  }
  const segments = (
    await Promise.all(
      wordSegments.map(text => describeSegment(text, targetLang)),
    )
  ).filter(segment => !segment.isInTargetLanguage);
  const sourceLang =
    request.sourceLang === AUTO_LANGUAGE
      ? await detectSegmentsLanguage(segments, request)
      : request.sourceLang;
  const hasSharedScript =
    getScriptGroup(sourceLang) === getScriptGroup(targetLang);
  const texts = segments
    .filter(segment => hasSharedScript || !segment.isInTargetScript)
    .map(segment => segment.text);
  if (texts.length === 0) {
    throw createSameLanguageError(targetLang);
  }
  return { sourceLang, texts };
}

/**
 * Returns `{sourceLang, texts}`: the chosen or detected language of a `translate` request, and
 * those of its texts that need translating. Throws SAME_LANGUAGE if that language is the target.
 */
export async function resolveSource(request) {
  const source = request.segments
    ? await resolveSegmentsSource(request)
    : await resolveTextSource(request);
  if (source.sourceLang === request.targetLang) {
    throw createSameLanguageError(request.targetLang);
  }
  return source;
}
