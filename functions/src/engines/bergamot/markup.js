// In HTML mode Bergamot returns each <img> exactly once, so an image carries a placeholder.
import { decodeEntities } from '../../translation/pipeline/cleanOutput.js';
import {
  listPlaceholders,
  PLACEHOLDER,
} from '../../translation/pipeline/protectedSpans.js';

/** Returns the worker's input for `sentence`: plain text, or HTML if it has a placeholder. */
export function encodeSentence(sentence) {
  if (listPlaceholders(sentence).length === 0) {
    return { text: sentence, html: false };
  }
  const text = sentence
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replace(PLACEHOLDER, '<img id="$1">');
  return { text, html: true };
}

export function decodeSentence(output, { html }) {
  if (!html) {
    return output;
  }
  // Bergamot can put a tag against a word, where a restored URL would run into it.
  const text = output
    .replace(/(?<=[\p{sc=Latn}\p{sc=Cyrl}\p{sc=Grek}\d>])(?=<img)/gu, ' ')
    .replace(/(?<=>)(?=[\p{sc=Latn}\p{sc=Cyrl}\p{sc=Grek}\d])/gu, ' ')
    .replace(/<img id="(\d+)">/g, '{{$1}}');
  return decodeEntities(text);
}
