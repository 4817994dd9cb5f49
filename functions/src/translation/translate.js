import {
  AUTO_LANGUAGE,
  findMatchingEntries,
  FREE_GLOSSARY_ENTRY_COUNT,
} from '@tolka/common';

import {
  runMeteredRequest,
  runPreviewRequest,
} from '../quota/meteredRequest.js';
import { Counter, getQuota, readUsage } from '../quota/usage.js';
import { createKeyedHash } from '../utils/createKeyedHash.js';
import { resolveSource } from './detection/resolveSource.js';
import { translateTexts } from './pipeline/translateTexts.js';
import { createPreviewId } from './previews.js';
import { romanizeText } from './romanization/romanizeText.js';
import { assertTranslateLimits } from './translateRequest.js';

function selectTerms(glossary, { sourceLang, texts }) {
  const entries = glossary.filter(entry => entry.sourceLang === sourceLang);
  return findMatchingEntries(texts.join('\n'), entries).map(
    ({ sourceTerm, targetTerm }) => ({ sourceTerm, targetTerm }),
  );
}

async function buildResult(request, source, { resultTexts, missingTerms }) {
  const { text, segments, targetLang, isPreview } = request;
  const translations = new Map(
    source.texts.map((sourceText, index) => [sourceText, resultTexts[index]]),
  );
  if (segments) {
    const resultSegments = segments.map(
      segment => translations.get(segment) ?? segment,
    );
    return { resultSegments, romanization: null, missingTerms };
  }
  const resultText = translations.get(text) ?? text;
  const romanization = isPreview
    ? null
    : await romanizeText(resultText, targetLang);
  return { resultText, romanization, missingTerms };
}

export async function translate(dependencies, request, caller) {
  assertTranslateLimits(request);
  const { engines, hashKey } = dependencies;
  const { text, segments, targetLang, draftId } = request;
  const source = await resolveSource(request);
  const { sourceLang, texts } = source;
  const detectedLang = request.sourceLang === AUTO_LANGUAGE ? sourceLang : null;
  const terms = selectTerms(request.glossary, source);
  const cacheKey = createKeyedHash(hashKey, 'translate', caller.uid, {
    input: text ?? segments,
    sourceLang,
    targetLang,
    terms,
  });

  async function compute({ isPro, signal }) {
    const allowedTerms = isPro
      ? terms
      : terms.slice(0, FREE_GLOSSARY_ENTRY_COUNT);
    const translation = await translateTexts(
      engines.translator,
      {
        texts,
        sourceLang,
        targetLang,
        terms: allowedTerms,
        canStoreText: request.canStoreText && !request.isPreview,
      },
      signal,
    );
    return buildResult(request, source, translation);
  }

  if (request.isPreview) {
    const preview = await runPreviewRequest(dependencies, caller, {
      cacheKey,
      compute,
    });
    return { ...preview, detectedLang, previewId: createPreviewId(cacheKey) };
  }
  if (texts.length === 0) {
    // A bare number or URL reaches no engine, so it uses no quota.
    const usage = await readUsage(dependencies, caller);
    return { ...(await compute(usage)), detectedLang, quota: getQuota(usage) };
  }
  const languagePair = `${request.sourceLang}>${targetLang}`;
  const response = await runMeteredRequest(dependencies, caller, {
    counter: Counter.TRANSLATIONS,
    cacheKey,
    canStoreText: request.canStoreText,
    draft: draftId && { id: draftId, languagePair },
    compute,
  });
  return { ...response, detectedLang };
}
