import { findMatchingEntries } from '@tolka/common';

import { ServiceError } from '../../callable/ServiceError.js';
import { InvalidOutputError } from '../../engines/engineErrors.js';
import { runWithTimeout } from '../../utils/runWithTimeout.js';
import { cleanOutput } from './cleanOutput.js';
import {
  maskProtectedSpans,
  removePlaceholders,
  restoreProtectedSpans,
} from './protectedSpans.js';
import { splitLayout } from './splitLayout.js';
import { getPenalty, verifyTranslation } from './verifyTranslation.js';

const OPTIONAL_RETRY_TIMEOUT_MS = 3000;

/** Returns the distinct lines that have words, each masked and with the terms that occur in it. */
function collectLines(layouts, terms) {
  const contents = new Set(layouts.flat().map(({ content }) => content));
  return [...contents]
    .map(content => ({ content, ...maskProtectedSpans(content) }))
    .filter(({ text }) => /\p{L}/u.test(text))
    .map(line => ({
      ...line,
      terms: findMatchingEntries(removePlaceholders(line.text), terms),
    }));
}

/** Returns a verification for each line. If the whole response is invalid, each one is corrupt. */
async function attemptTranslation(translator, lines, options, signal) {
  let outputs = [];
  try {
    outputs = await translator.translate(
      {
        ...options,
        texts: lines.map(({ text }) => text),
        terms: [...new Set(lines.flatMap(({ terms }) => terms))],
      },
      signal,
    );
  } catch (error) {
    if (!(error instanceof InvalidOutputError)) {
      throw error;
    }
  }
  return lines.map((line, index) => {
    const output = cleanOutput(outputs[index] ?? '', line.text);
    return { line, ...verifyTranslation(line, output, options) };
  });
}

function isUsable(verifications) {
  return (
    !verifications.some(({ isCorrupt }) => isCorrupt) &&
    !verifications.every(({ isUntranslated }) => isUntranslated)
  );
}

/** A retry that could only improve a usable result must not fail it, or use up its time. */
async function attemptOptionalRetry(attemptRetry, signal) {
  try {
    return await runWithTimeout(
      retrySignal => attemptRetry(AbortSignal.any([signal, retrySignal])),
      OPTIONAL_RETRY_TIMEOUT_MS,
    );
  } catch (error) {
    if (error instanceof ServiceError) {
      return [];
    }
    throw error;
  }
}

/** Translates `lines`, retries those with a defect once, and keeps the better output of each. */
async function translateLines(translator, lines, options, signal) {
  const firstResults = await attemptTranslation(
    translator,
    lines,
    { ...options, isRetry: false },
    signal,
  );
  const defectiveLines = firstResults
    .filter(result => getPenalty(result) > 0)
    .map(({ line }) => line);
  if (defectiveLines.length === 0) {
    return firstResults;
  }
  const attemptRetry = retrySignal =>
    attemptTranslation(
      translator,
      defectiveLines,
      { ...options, isRetry: true },
      retrySignal,
    );
  const retries = isUsable(firstResults)
    ? await attemptOptionalRetry(attemptRetry, signal)
    : await attemptRetry(signal);
  const results = firstResults.map(result => {
    const retry = retries.find(({ line }) => line === result.line);
    return retry && getPenalty(retry) < getPenalty(result) ? retry : result;
  });
  if (!isUsable(results)) {
    throw new InvalidOutputError(
      'the translation was incomplete or untranslated in both attempts',
    );
  }
  return results;
}

/**
 * The pipeline around every engine. Returns `{resultTexts, missingTerms}`: one result for each of
 * `texts`, with its layout and protected spans intact, and the `terms` that the engine did not use.
 *
 * `translator.translate({texts, sourceLang, targetLang, terms, canStoreText, isRetry}, signal)` takes
 * single lines with {{N}} placeholders, and resolves to one string for each.
 */
export async function translateTexts(translator, request, signal) {
  const { texts, terms, ...options } = request;
  const layouts = texts.map(splitLayout);
  const lines = collectLines(layouts, terms);
  const results =
    lines.length > 0
      ? await translateLines(translator, lines, options, signal)
      : [];
  const translations = new Map(
    results.map(({ line, output }) => [
      line.content,
      restoreProtectedSpans(output, line.spans),
    ]),
  );
  return {
    resultTexts: layouts.map(parts =>
      parts
        .map(
          ({ prefix, content, suffix }) =>
            prefix + (translations.get(content) ?? content) + suffix,
        )
        .join(''),
    ),
    missingTerms: [...new Set(results.flatMap(result => result.missingTerms))],
  };
}
