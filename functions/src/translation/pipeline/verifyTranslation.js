import { containsTargetTerm, normalizeTerm } from '@tolka/common';

import { countForeignHanCharacters } from '../detection/hanVariants.js';
import {
  findDominantScript,
  getScriptGroup,
  getWeightedLength,
  hasScript,
} from '../detection/scripts.js';
import { hasSamePlaceholders, removePlaceholders } from './protectedSpans.js';

// Length ratios between languages stay well inside these bounds once a text is a sentence long.
const MIN_LENGTH_RATIO = 0.2;
const MAX_LENGTH_RATIO = 4;
const SENTENCE_LENGTH = 60;
const MIN_PHRASE_WORD_COUNT = 3;
const MIN_PHRASE_LENGTH = 24;
const MAX_NAME_WORD_COUNT = 5;
const MAX_UNIT_LENGTH = 2;
// Whole sentences can be spelled alike in the languages of one group.
const CLOSE_LANGUAGE_GROUPS = [
  ['bs', 'hr', 'sr'],
  ['id', 'ms'],
  ['da', 'nb'],
  ['cs', 'sk'],
  ['zh-Hans', 'zh-Hant'],
];
// One untranslated line outweighs any number of missing terms, and a term outweighs a question.
const PENALTIES = { untranslated: 10_000, missingTerm: 2, lostQuestion: 1 };

const OTHER_CHINESE_VARIANT = { 'zh-Hans': 'zh-Hant', 'zh-Hant': 'zh-Hans' };
const QUESTION_MARK = /[?？؟;\u037E]|[かの]。?$/;

/** Names, brands and abbreviations have capitals, and like units such as "kg" may stay unchanged. */
function isNameOrUnit(words) {
  return (
    words.length <= MAX_NAME_WORD_COUNT &&
    words.every(
      word =>
        /\p{Lu}/u.test(word) || getWeightedLength(word) <= MAX_UNIT_LENGTH,
    )
  );
}

function isUntranslated(sourceText, output, { sourceLang, targetLang }) {
  const words = sourceText.match(/[\p{L}\p{M}]+/gu) ?? [];
  const targetScript = getScriptGroup(targetLang);
  if (isNameOrUnit(words)) {
    return false;
  }
  if (/\p{L}/u.test(output) && !hasScript(output, targetScript)) {
    // Serbian is written in both alphabets, and any language may keep a Latin word such as "wifi".
    const isSingleLoanword = words.length === 1 && output !== sourceText;
    return targetLang !== 'sr' && !isSingleLoanword;
  }
  const areLanguagesClose = CLOSE_LANGUAGE_GROUPS.some(
    group => group.includes(sourceLang) && group.includes(targetLang),
  );
  const isPhrase =
    words.length >= MIN_PHRASE_WORD_COUNT ||
    getWeightedLength(sourceText) >= MIN_PHRASE_LENGTH ||
    findDominantScript(sourceText) !== targetScript ||
    /\p{sc=Hira}/u.test(sourceText);
  return (
    isPhrase &&
    !areLanguagesClose &&
    normalizeTerm(output) === normalizeTerm(sourceText)
  );
}

function hasImplausibleLength(sourceText, output) {
  const sourceLength = getWeightedLength(sourceText);
  const outputLength = getWeightedLength(output);
  const isTruncated =
    sourceLength >= SENTENCE_LENGTH &&
    outputLength < sourceLength * MIN_LENGTH_RATIO;
  return (
    isTruncated ||
    outputLength > sourceLength * MAX_LENGTH_RATIO + SENTENCE_LENGTH
  );
}

function isInOtherChineseVariant(sourceText, output, languages) {
  const { sourceLang, targetLang } = languages;
  const otherVariant = OTHER_CHINESE_VARIANT[targetLang];
  if (!otherVariant) {
    return false;
  }
  // A Japanese name may keep its characters.
  const ownText = [...output]
    .filter(character => sourceLang !== 'ja' || !sourceText.includes(character))
    .join('');
  return (
    countForeignHanCharacters(ownText, targetLang) >
    countForeignHanCharacters(ownText, otherVariant)
  );
}

/**
 * Checks an engine's `output` for one masked line, `{text, terms}`. A corrupt output is never shown.
 * An untranslated one is shown only beside translated lines, and the rest only cause a retry.
 */
export function verifyTranslation({ text, terms }, output, languages) {
  const sourceWords = removePlaceholders(text).trim();
  const outputWords = removePlaceholders(output).trim();
  return {
    output,
    isCorrupt:
      outputWords === '' ||
      /[\r\n]/.test(output) ||
      !hasSamePlaceholders(text, output) ||
      hasImplausibleLength(sourceWords, outputWords) ||
      isInOtherChineseVariant(sourceWords, outputWords, languages),
    isUntranslated: isUntranslated(sourceWords, outputWords, languages),
    missingTerms: terms.filter(
      ({ targetTerm }) => !containsTargetTerm(output, targetTerm),
    ),
    // A question that became a statement has probably been answered. Thai has no question mark.
    isQuestionLost:
      /[?？؟]$/.test(text) &&
      languages.targetLang !== 'th' &&
      !QUESTION_MARK.test(output),
  };
}

/** Orders two verified outputs of one line: the lower penalty is better, and 0 needs no retry. */
export function getPenalty(verification) {
  const { isCorrupt, isUntranslated, missingTerms, isQuestionLost } =
    verification;
  if (isCorrupt) {
    return Infinity;
  }
  return (
    (isUntranslated ? PENALTIES.untranslated : 0) +
    (isQuestionLost ? PENALTIES.lostQuestion : 0) +
    missingTerms.length * PENALTIES.missingTerm
  );
}
