// Bergamot takes no glossary, so a term is written into the source in a form that the model copies.
import { findTermOccurrences, normalizeTerm } from '@tolka/common';

import { getScriptGroup } from '../../translation/detection/scripts.js';

/** Returns an invented name such as "Zabix", which a model treats as a proper noun. */
function createTermName(index) {
  const consonants = 'bdfgkmnpqrstvw';
  const letters = [...index.toString(consonants.length)].map(
    digit => consonants[parseInt(digit, consonants.length)],
  );
  return `Za${letters.join('a')}ix`;
}

function replaceOccurrences(sentence, occurrences, getReplacement) {
  return occurrences.reduceRight(
    (text, occurrence, index) =>
      text.slice(0, occurrence.start) +
      getReplacement(occurrence, index) +
      text.slice(occurrence.end),
    sentence,
  );
}

// A strategy's `decode` returns the final text, or null if a term did not come back.
const TARGET_TERM_STRATEGY = {
  encode: (sentence, occurrences) =>
    replaceOccurrences(sentence, occurrences, ({ entry }) => entry.targetTerm),
  decode(output, occurrences) {
    const terms = occurrences.map(({ entry }) =>
      normalizeTerm(entry.targetTerm),
    );
    const isComplete = terms.every(
      term =>
        normalizeTerm(output).split(term).length - 1 >=
        terms.filter(other => other === term).length,
    );
    return isComplete ? output : null;
  },
};

const NAME_STRATEGY = {
  encode: (sentence, occurrences) =>
    replaceOccurrences(sentence, occurrences, (_occurrence, index) =>
      createTermName(index),
    ),
  decode(output, occurrences) {
    let text = output;
    for (const [index, { entry }] of occurrences.entries()) {
      const pieces = text.split(new RegExp(createTermName(index), 'i'));
      if (pieces.length !== 2) {
        return null;
      }
      text = pieces.join(entry.targetTerm);
    }
    return text;
  },
};

const PLAIN_STRATEGY = {
  encode: sentence => sentence,
  decode: output => output,
};

/** The target term lets the model inflect around it, but only a model that reads its script. */
function orderStrategies({ sourceLang, targetLang }) {
  return getScriptGroup(sourceLang) === getScriptGroup(targetLang)
    ? [TARGET_TERM_STRATEGY, NAME_STRATEGY, PLAIN_STRATEGY]
    : [NAME_STRATEGY, TARGET_TERM_STRATEGY, PLAIN_STRATEGY];
}

/**
 * Translates `sentences` with `translateSentences`, applying `request.terms`. A sentence whose terms
 * survive neither strategy is translated as written, so that no invented name reaches the user.
 */
export async function translateWithTerms(
  sentences,
  request,
  translateSentences,
) {
  const items = sentences.map(sentence => ({
    sentence,
    occurrences: findTermOccurrences(sentence, request.terms),
    output: null,
  }));
  for (const { encode, decode } of orderStrategies(request)) {
    const pendingItems = items.filter(({ output }) => output === null);
    const outputs = await translateSentences(
      pendingItems.map(item => encode(item.sentence, item.occurrences)),
    );
    pendingItems.forEach((item, index) => {
      item.output = decode(outputs[index], item.occurrences);
    });
  }
  return items.map(({ output }) => output);
}
