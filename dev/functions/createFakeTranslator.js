import {
  containsTargetTerm,
  findMatchingEntries,
  findTermOccurrences,
  getLanguage,
  LANGUAGE_CODES,
} from '@tolka/common';

import {
  joinSentences,
  splitSentences,
} from '../../functions/src/translation/pipeline/sentences.js';
import { findPhrase, markAsSample } from './phrasebook.js';

// In each language's template, # stands for the words.
const ENDINGS = {
  statement: { pattern: /[.。]$/, ja: '#。', default: '#.' },
  exclamation: {
    pattern: /[!！]$/,
    ja: '#！',
    es: '¡#!',
    fr: '# !',
    default: '#!',
  },
  question: {
    pattern: /[?？]$/,
    ja: '#？',
    es: '¿#?',
    fr: '# ?',
    default: '#?',
  },
};

function findEnding(text) {
  return Object.values(ENDINGS).find(({ pattern }) => pattern.test(text));
}

/** A question stays one; any other phrase ends as `sourceText` does. */
function followPunctuation(phrase, sourceText, targetLang) {
  if (findEnding(phrase) === ENDINGS.question) {
    return phrase;
  }
  const words = phrase.replace(/^¡| ?[.。!！]$/g, '');
  const ending = findEnding(sourceText);
  return ending
    ? (ending[targetLang] ?? ending.default).replace('#', words)
    : words;
}

function followCapitalization(phrase, sourceText) {
  if (/\p{Lu}{2}/u.test(sourceText) && !/[\p{Ll}\p{Lo}]/u.test(sourceText)) {
    return phrase.toUpperCase();
  }
  return /^\P{L}*\p{Ll}/u.test(sourceText)
    ? phrase.replace(/\p{L}/u, letter => letter.toLowerCase())
    : phrase;
}

/** Replaces the term or its usual translation, and appends the term where neither is found. */
function applyTerm(text, term, { sourceLang, targetLang }) {
  if (containsTargetTerm(text, term.targetTerm)) {
    return text;
  }
  const usualTerm = findPhrase(term.sourceTerm, sourceLang)?.[targetLang];
  const [occurrence] = findTermOccurrences(text, [
    term,
    { sourceTerm: usualTerm ?? '' },
  ]);
  return occurrence
    ? text.slice(0, occurrence.start) +
        term.targetTerm +
        text.slice(occurrence.end)
    : `${text} (${term.targetTerm})`;
}

function translateSentence(sentence, request) {
  const { sourceLang, targetLang, terms } = request;
  const phrase = findPhrase(sentence, sourceLang)?.[targetLang];
  const translation = phrase
    ? followCapitalization(
        followPunctuation(phrase, sentence, targetLang),
        sentence,
      )
    : sentence;
  return {
    isKnown: Boolean(phrase),
    text: findMatchingEntries(sentence, terms).reduce(
      (text, term) => applyTerm(text, term, request),
      translation,
    ),
  };
}

function translateLine(line, request) {
  const { targetLang } = request;
  const results = splitSentences(line).map(sentence =>
    translateSentence(sentence.trim(), request),
  );
  const sentences = results.map(({ text }) => text);
  return results.every(({ isKnown }) => isKnown)
    ? joinSentences(sentences, targetLang)
    : markAsSample(getLanguage(targetLang).nativeName, sentences.join(' '));
}

/** Translates the phrasebook's sentences, and returns any other line marked as sample output. */
export function createFakeTranslator() {
  return {
    getCapabilities: async () => ({
      engineName: 'Sample phrases',
      languages: LANGUAGE_CODES,
    }),
    translate: async request =>
      request.texts.map(line => translateLine(line, request)),
  };
}
