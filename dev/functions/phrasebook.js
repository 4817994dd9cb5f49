// The fakes' sentences: model-written, one row a sentence and one column a language.
import { readdirSync, readFileSync } from 'node:fs';

const PHRASES_DIRECTORY = new URL('./phrases/', import.meta.url);

function readRows(fileName) {
  const [codes, ...rows] = readFileSync(
    new URL(fileName, PHRASES_DIRECTORY),
    'utf8',
  )
    .trim()
    .split('\n')
    .map(line => line.split('\t'));
  return rows.map(cells =>
    Object.fromEntries(codes.map((code, index) => [code, cells[index]])),
  );
}

/** Case, spacing and punctuation do not matter to a lookup. */
export function getLookupKey(text) {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\p{P}\s]/gu, '');
}

const rows = readdirSync(PHRASES_DIRECTORY).flatMap(readRows);

export const PHRASE_LANGUAGES = Object.keys(rows[0]);

// The rows are reversed so that the first of two rows with the same text wins.
const rowIndexes = new Map(
  PHRASE_LANGUAGES.map(code => [
    code,
    new Map(rows.toReversed().map(row => [getLookupKey(row[code]), row])),
  ]),
);

/** Returns the row that has `text` in `languageCode`, or else in any language, or undefined. */
export function findPhrase(text, languageCode) {
  const key = getLookupKey(text);
  return [languageCode, ...PHRASE_LANGUAGES]
    .map(code => rowIndexes.get(code)?.get(key))
    .find(Boolean);
}

/** Marks output that no engine produced. */
export function markAsSample(label, text) {
  return `[sample ${label}] ${text}`;
}
