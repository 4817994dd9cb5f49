import { getLanguage, LANGUAGE_CODES } from '@tolka/common';

import { findPhraseLanguage } from './commonPhrases.js';
import { findHanLanguages } from './hanVariants.js';
import { findDominantScript, getScriptGroup } from './scripts.js';

const MIN_RELIABLE_SCORE = 0.65;
const CLOSE_SCORE_MARGIN = 0.1;
const SHORT_TEXT_LENGTH = 24;
// Shorter text in a supported language is too often taken for an unsupported one.
const MIN_UNSUPPORTED_TEXT_LENGTH = 40;
// The detector's codes that stand for other codes, or for languages that it cannot tell apart.
const CODES_BY_DETECTOR_CODE = {
  no: ['nb'],
  ms: ['id', 'ms'],
  hr: ['hr', 'bs'],
};
const VIETNAMESE_LETTER = /[ơư\u1EA0-\u1EF9]/iu;

function choosePreferred(codes, preferredLangs) {
  return preferredLangs.find(code => codes.includes(code)) ?? codes[0];
}

async function scoreLanguages(text) {
  const { eld } = await import('eld/extrasmall');
  const detection = eld.detect(text);
  const scores = new Map(
    Object.entries(detection.getScores()).flatMap(([detectorCode, score]) =>
      (CODES_BY_DETECTOR_CODE[detectorCode] ?? [detectorCode]).map(code => [
        code,
        score,
      ]),
    ),
  );
  const topScore = Math.max(0, ...scores.values());
  return {
    getScore: code => scores.get(code) ?? 0,
    topScore,
    topCodes: [...scores.keys()].filter(code => scores.get(code) === topScore),
    isReliable: detection.isReliable() && topScore >= MIN_RELIABLE_SCORE,
  };
}

/** On a few words, the detector calls even a narrow lead over the user's own language reliable. */
function couldBeOwnLanguage(text, { getScore, topScore }, hints) {
  return (
    text.length < SHORT_TEXT_LENGTH &&
    hints.preferredLangs.some(
      code =>
        code !== hints.targetLang &&
        getScore(code) >= topScore - CLOSE_SCORE_MARGIN,
    )
  );
}

/**
 * Picks among `candidates` when the detector is unsure. The user's own languages win, except that
 * `targetLang` needs some evidence, since people rarely translate a text into its own language.
 */
function guessLanguage(candidates, { getScore, topScore }, hints) {
  const { preferredLangs, targetLang } = hints;
  const ownLanguages = preferredLangs.filter(
    code =>
      candidates.includes(code) &&
      (code !== targetLang || getScore(code) >= topScore - CLOSE_SCORE_MARGIN),
  );
  const rankedLanguages = (
    ownLanguages.length > 0 ? ownLanguages : candidates
  ).toSorted(
    (first, second) =>
      getScore(second) - getScore(first) ||
      (first === targetLang) - (second === targetLang),
  );
  const hasNoEvidence = ownLanguages.length === 0 && topScore === 0;
  const defaultLanguage = candidates.find(code => ['en', 'ru'].includes(code));
  return (hasNoEvidence && defaultLanguage) || rankedLanguages[0];
}

/** Returns `{code, isReliable}`. `code` is null for a language that Tolka does not support. */
export async function detectLanguage(
  text,
  { preferredLangs = [], targetLang } = {},
) {
  const script = findDominantScript(text);
  const candidates =
    script === 'Han'
      ? findHanLanguages(text)
      : LANGUAGE_CODES.filter(code => getScriptGroup(code) === script);
  if (candidates.length <= 1) {
    return { code: candidates[0] ?? null, isReliable: true };
  }
  if (script === 'Han') {
    const code = choosePreferred(candidates, preferredLangs);
    return { code, isReliable: false };
  }
  const phraseLanguage = findPhraseLanguage(text);
  if (phraseLanguage) {
    return { code: phraseLanguage, isReliable: true };
  }

  const scores = await scoreLanguages(text.normalize());
  const hints = { preferredLangs, targetLang };
  if (scores.isReliable && !couldBeOwnLanguage(text, scores, hints)) {
    const code = choosePreferred(scores.topCodes, preferredLangs);
    if (candidates.includes(code)) {
      return { code, isReliable: true };
    }
    if (!getLanguage(code) && text.length >= MIN_UNSUPPORTED_TEXT_LENGTH) {
      return { code: null, isReliable: true };
    }
  }
  const code = VIETNAMESE_LETTER.test(text.normalize())
    ? 'vi'
    : guessLanguage(candidates, scores, hints);
  return { code, isReliable: false };
}
