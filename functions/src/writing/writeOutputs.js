import { containsTargetTerm, findMatchingEntries } from '@tolka/common';

import { InvalidOutputError } from '../engines/engineErrors.js';
import { detectLanguage } from '../translation/detection/detectLanguage.js';
import { getScriptGroup, hasScript } from '../translation/detection/scripts.js';
import { cleanOutput } from '../translation/pipeline/cleanOutput.js';
import {
  hasSamePlaceholders,
  listPlaceholders,
  maskProtectedSpans,
  removePlaceholders,
  restoreProtectedSpans,
} from '../translation/pipeline/protectedSpans.js';
import { splitIntoChunks } from '../translation/pipeline/sentences.js';

const REPLY_COUNT = 3;
const MIN_DETECTABLE_LENGTH = 40;
// A chunk and its rewrite must fit a context of 4,096 tokens.
const MAX_CHUNK_LENGTH = 2500;

/** Returns those of `terms` that occur in `text`. */
export function findTermsInText(text, terms) {
  const entries = terms.map(sourceTerm => ({ sourceTerm }));
  return findMatchingEntries(text, entries).map(entry => entry.sourceTerm);
}

/** The input may itself differ from `languageCode`, so only a change of language counts. */
async function hasChangedLanguage(output, { text, languageCode }) {
  const script = getScriptGroup(languageCode);
  if (hasScript(text, script) && !hasScript(output, script)) {
    return true;
  }
  if (output.length < MIN_DETECTABLE_LENGTH) {
    return false;
  }
  const hints = { preferredLangs: [languageCode] };
  const [before, after] = await Promise.all(
    [text, output].map(value =>
      detectLanguage(removePlaceholders(value), hints),
    ),
  );
  return (
    after.isReliable &&
    ![null, languageCode, before.code].includes(after.code) &&
    getScriptGroup(after.code) === script
  );
}

async function isValidRewrite([output], request) {
  const { text, protectedTerms } = request;
  return (
    output !== '' &&
    hasSamePlaceholders(text, output) &&
    protectedTerms.every(term => containsTargetTerm(output, term)) &&
    !(await hasChangedLanguage(output, request))
  );
}

async function areValidReplies(outputs, request) {
  const allReplies = outputs.join('\n');
  return (
    new Set(outputs.filter(Boolean)).size === REPLY_COUNT &&
    listPlaceholders(allReplies).every(placeholder =>
      request.text.includes(placeholder),
    ) &&
    !(await hasChangedLanguage(allReplies, request))
  );
}

async function writeWithRetry(writer, request, areValid, signal) {
  async function attemptWrite(isRetry) {
    const outputs = (await writer.write({ ...request, isRetry }, signal)).map(
      output => cleanOutput(output, request.text),
    );
    if (!(await areValid(outputs, request))) {
      throw new InvalidOutputError(
        'the output is incomplete, in another language, or lacks a protected term or link',
      );
    }
    return outputs;
  }
  return attemptWrite(false).catch(error => {
    if (error instanceof InvalidOutputError) {
      return attemptWrite(true);
    }
    throw error;
  });
}

async function rewriteChunk(writer, request, chunk, signal) {
  const text = chunk.trim();
  if (text === '') {
    return chunk;
  }
  const protectedTerms = findTermsInText(
    removePlaceholders(text),
    request.protectedTerms,
  );
  const [output] = await writeWithRetry(
    writer,
    { ...request, text, protectedTerms, outputCount: 1 },
    isValidRewrite,
    signal,
  );
  return chunk.replace(text, () => output);
}

/**
 * Returns one rewrite of `request.text`, or three replies to it, with links and terms intact.
 *
 * `writer.write({mode, tone, text, languageCode, protectedTerms, outputCount, isRetry}, signal)`
 * takes text with {{N}} placeholders, and resolves to `outputCount` strings.
 */
export async function writeOutputs(writer, request, signal) {
  // A change of tone may add or drop emoji.
  const { text, spans } = maskProtectedSpans(request.text, {
    shouldMaskEmoji: false,
  });
  const chunks = splitIntoChunks(text, MAX_CHUNK_LENGTH);
  if (request.mode === 'reply') {
    // Of a message that overflows the context, a reply needs the end.
    const replies = await writeWithRetry(
      writer,
      {
        ...request,
        text: chunks.slice(-2).join('').trim(),
        outputCount: REPLY_COUNT,
      },
      areValidReplies,
      signal,
    );
    return replies.map(reply => restoreProtectedSpans(reply, spans));
  }
  const rewrites = await Promise.all(
    chunks.map(chunk => rewriteChunk(writer, request, chunk, signal)),
  );
  return [restoreProtectedSpans(rewrites.join(''), spans)];
}
