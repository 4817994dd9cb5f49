import fs from 'node:fs';
import { BLOCKED_PREFIX, BLOCKED_WORD } from './dictionaryFormat.mjs';

const BLOCKLIST_URL = new URL('blocklist.json', import.meta.url);

/**
 * Marks the slurs and obscenities of `languageCode` in `entries`, a Map from word to cost. A pattern of blocklist.json is
 * a lower-case word, or a prefix followed by `*`. Patterns are stored even when no source lists them, so that the
 * keyboard does not learn them either.
 */
export function applyBlocklist(entries, languageCode) {
  const blocklist = JSON.parse(fs.readFileSync(BLOCKLIST_URL, 'utf8'));
  const patterns = [...blocklist.all, ...blocklist[languageCode]]
    .join(' ')
    .split(' ');
  const words = new Set(patterns.filter(pattern => !pattern.endsWith('*')));
  const prefixes = patterns
    .filter(pattern => pattern.endsWith('*'))
    .map(pattern => pattern.slice(0, -1));
  for (const word of entries.keys()) {
    const key = word.toLocaleLowerCase(languageCode);
    if (words.has(key) || prefixes.some(prefix => key.startsWith(prefix))) {
      entries.delete(word);
    }
  }
  for (const word of words) {
    entries.set(word, BLOCKED_WORD);
  }
  for (const prefix of prefixes) {
    entries.set(prefix, BLOCKED_PREFIX);
  }
}
