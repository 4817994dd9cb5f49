import { EMOJI } from './protectedSpans.js';

// Line breaks and tabs, and emoji that stand between two sentences.
const SEPARATOR = new RegExp(
  `([\\r\\n\\t\\u2028\\u2029]+|(?<=[.!?。！？]) *${EMOJI.source})`,
);
const LIST_MARKER = /^(?:(?:[-*>–]|\d{1,3}\)) |[•・●■])/;
const NUMBERED_ITEM_MARKER = /^\d{1,3}\. /;

function findPrefixLength(line, hasSeveralLines) {
  const indentLength = line.length - line.trimStart().length;
  const content = line.slice(indentLength);
  // On a line of its own, "3. " may be an ordinal, as in the German "3. Mai".
  const marker =
    LIST_MARKER.exec(content) ??
    (hasSeveralLines ? NUMBERED_ITEM_MARKER.exec(content) : null);
  const markerEnd = indentLength + (marker?.[0].length ?? 0);
  return line.length - line.slice(markerEnd).trimStart().length;
}

/** Emoji that end a line take no part in its grammar. */
function findContentEnd(line) {
  let end = line.trimEnd().length;
  for (const emoji of [...line.matchAll(EMOJI)].reverse()) {
    if (emoji.index + emoji[0].length === end) {
      end = line.slice(0, emoji.index).trimEnd().length;
    }
  }
  return end;
}

/**
 * Splits `text` into `{prefix, content, suffix}` parts that concatenate to it. Only `content` goes
 * to an engine, so line breaks, indents, list markers and closing emoji cannot be lost.
 */
export function splitLayout(text) {
  const pieces = text.split(SEPARATOR);
  const hasSeveralLines = /[\r\n]/.test(text.trim());
  const parts = [];
  for (let index = 0; index < pieces.length; index += 2) {
    const line = pieces[index];
    const start = findPrefixLength(line, hasSeveralLines);
    const end = Math.max(start, findContentEnd(line));
    parts.push({
      prefix: line.slice(0, start),
      content: line.slice(start, end),
      suffix: line.slice(end) + (pieces[index + 1] ?? ''),
    });
  }
  return parts;
}
