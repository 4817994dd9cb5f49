import { getScriptGroup, getWeightedLength } from '../detection/scripts.js';

const sentenceSegmenter = new Intl.Segmenter('en', { granularity: 'sentence' });
const wordSegmenter = new Intl.Segmenter('en', { granularity: 'word' });
// Intl.Segmenter ends a sentence after a title or an initial.
const ABBREVIATION =
  /(?:^|\s)(?:Mrs?|Ms|Dra?|Sra?|Srta|St|Prof|Mme|\p{Lu})\. $/u;
// It also ends one inside the braces of a placeholder that follows a full stop.
const PLACEHOLDER_START = /\{$/;

/** Returns the sentences of `text`, each with the whitespace that follows it. */
export function splitSentences(text) {
  const sentences = [];
  for (const { segment } of sentenceSegmenter.segment(text)) {
    const previous = sentences.at(-1) ?? '';
    if (ABBREVIATION.test(previous) || PLACEHOLDER_START.test(previous)) {
      sentences[sentences.length - 1] += segment;
    } else {
      sentences.push(segment);
    }
  }
  return sentences;
}

export function joinSentences(sentences, languageCode) {
  const separator = getScriptGroup(languageCode) === 'Han' ? '' : ' ';
  return sentences.map(sentence => sentence.trim()).join(separator);
}

/** Groups consecutive `items` so that `getSize` sums to at most `maxSize`, where it can. */
export function groupBySize(items, getSize, maxSize) {
  const groups = [];
  let groupSize = Infinity;
  for (const item of items) {
    const size = getSize(item);
    if (groupSize + size > maxSize) {
      groups.push([]);
      groupSize = 0;
    }
    groups.at(-1).push(item);
    groupSize += size;
  }
  return groups;
}

function splitWords(sentence) {
  return sentence
    .split(/(\{\{\d+\}\})/)
    .flatMap((piece, index) =>
      index % 2 === 1
        ? piece
        : Array.from(wordSegmenter.segment(piece), ({ segment }) => segment),
    );
}

/** Splits `text` into chunks of at most `maxLength`, between sentences where it has any. */
export function splitIntoChunks(text, maxLength) {
  const pieces = splitSentences(text).flatMap(sentence =>
    getWeightedLength(sentence) > maxLength ? splitWords(sentence) : sentence,
  );
  return groupBySize(pieces, getWeightedLength, maxLength).map(group =>
    group.join(''),
  );
}

/**
 * Translates `texts` piece by piece: `splitText` divides each one, `translatePieces` translates all
 * the pieces at once, and the results are joined as sentences of `targetLang`.
 */
export async function translateInPieces(
  { texts, targetLang },
  splitText,
  translatePieces,
) {
  const piecesByText = texts.map(text =>
    splitText(text)
      .map(piece => piece.trim())
      .filter(piece => piece !== ''),
  );
  // A model given only punctuation or a placeholder invents words.
  const hasLetter = piece => /\p{L}/u.test(piece);
  const outputs = [
    ...(await translatePieces(piecesByText.flat().filter(hasLetter))),
  ];
  return piecesByText.map(pieces => {
    const textOutputs = pieces.map(piece =>
      hasLetter(piece) ? outputs.shift() : piece,
    );
    // An empty result fails verification, where a result that lacks one piece might pass.
    const isComplete = textOutputs.every(output => output.trim() !== '');
    return isComplete ? joinSentences(textOutputs, targetLang) : '';
  });
}
