import { getLanguage, LANGUAGE_CODES } from '@tolka/common';

import { findPhraseLanguage } from './commonPhrases.js';
import { getFrequentWordRatio, isWidespreadLanguage } from './frequentWords.js';
import { findHanLanguages } from './hanVariants.js';
import { findDominantScript, getScriptGroup } from './scripts.js';

const MIN_RELIABLE_SCORE = 0.65;
const MIN_OWN_LANGUAGE_SCORE = 0.55;
const OWN_LANGUAGE_BONUS = 0.13;
const TARGET_BONUS = 0.04;
const WIDESPREAD_LANGUAGE_BONUS = 0.02;
const FREQUENT_WORD_BONUS = 0.15;
const TYPICAL_LETTER_COUNT = 12;
// These win a tie.
const DEFAULT_CODES = ['en', 'ru'];
// Shorter text in a supported language is too often taken for an unsupported one.
const MIN_UNSUPPORTED_TEXT_LENGTH = 40;
// The detector's codes that stand for other codes, or for languages that it cannot tell apart.
const CODES_BY_DETECTOR_CODE = {
  no: ['nb'],
  ms: ['id', 'ms'],
  hr: ['hr', 'bs'],
};
// Characters that only one of the supported languages uses.
const LANGUAGE_MARKS = { vi: /[ơư\u1EA0-\u1EF9]/iu, es: /[¿¡ñ]/iu, de: /ß/ };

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
    topCodes: [...scores.keys()].filter(code => scores.get(code) === topScore),
    isReliable: detection.isReliable() && topScore >= MIN_RELIABLE_SCORE,
  };
}

/** Returns the bonus of `code` in a text of TYPICAL_LETTER_COUNT letters. */
function getPrior(code, { preferredLangs, targetLang }) {
  // People rarely translate a text into its own language.
  const ownBonus = code === targetLang ? TARGET_BONUS : OWN_LANGUAGE_BONUS;
  return (
    (preferredLangs.includes(code) ? ownBonus : 0) +
    (isWidespreadLanguage(code) ? WIDESPREAD_LANGUAGE_BONUS : 0)
  );
}

/** Adds frequent words and a prior to the detector's scores. Both count for less in longer text. */
function chooseLanguage(words, candidates, { getScore }, hints) {
  const letters = words.join('');
  const weight = Math.sqrt(TYPICAL_LETTER_COUNT / letters.length);
  const ratios = new Map(
    candidates.map(code => [code, getFrequentWordRatio(words, code)]),
  );
  function getTotalScore(code) {
    const isOwn =
      hints.preferredLangs.includes(code) && code !== hints.targetLang;
    // Missing n-grams and a missing word list are no evidence against the user's own language.
    const minimumScore =
      isOwn && /^[a-z]+$/.test(letters) ? MIN_OWN_LANGUAGE_SCORE : 0;
    const ratio =
      isOwn && !isWidespreadLanguage(code)
        ? Math.max(...ratios.values())
        : ratios.get(code);
    return (
      Math.max(getScore(code), minimumScore) +
      weight * (getPrior(code, hints) + FREQUENT_WORD_BONUS * ratio)
    );
  }
  return candidates.toSorted(
    (first, second) =>
      getTotalScore(second) - getTotalScore(first) ||
      DEFAULT_CODES.includes(second) - DEFAULT_CODES.includes(first),
  )[0];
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
    const code =
      preferredLangs.find(lang => candidates.includes(lang)) ?? candidates[0];
    return { code, isReliable: false };
  }
  const composedText = text.normalize();
  const words = composedText.toLowerCase().match(/\p{L}+/gu) ?? [text];
  const phraseLanguage = findPhraseLanguage(words);
  if (phraseLanguage) {
    return { code: phraseLanguage, isReliable: true };
  }

  const scores = await scoreLanguages(composedText);
  const { isReliable, topCodes } = scores;
  if (
    isReliable &&
    !topCodes.some(getLanguage) &&
    text.length >= MIN_UNSUPPORTED_TEXT_LENGTH
  ) {
    return { code: null, isReliable };
  }
  const markedCode = Object.keys(LANGUAGE_MARKS).find(code =>
    LANGUAGE_MARKS[code].test(composedText),
  );
  const code =
    !isReliable && markedCode
      ? markedCode
      : chooseLanguage(words, candidates, scores, {
          preferredLangs,
          targetLang,
        });
  return { code, isReliable: isReliable && topCodes.includes(code) };
}
