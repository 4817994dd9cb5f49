import fs from 'node:fs';
import { expect, test } from 'vitest';
import { applyBlocklist } from './blocklist.mjs';
import {
  BLOCKED_PREFIX,
  decodeDictionary,
  encodeDictionary,
} from './dictionaryFormat.mjs';

const LANGUAGE_CODES = fs
  .readdirSync(new URL('languages', import.meta.url))
  .map(name => name.replace('.json', ''));

test('decodes the entries that it encoded', () => {
  const entries = new Map([
    ['cat', 80],
    ['cats', 95],
    ['Über', 70],
    ['я', 30],
    ['bad', BLOCKED_PREFIX],
  ]);

  expect(decodeDictionary(encodeDictionary(entries))).toEqual(entries);
});

test('stores identical subtrees once', () => {
  const sharedFile = encodeDictionary([
    ['walking', 90],
    ['talking', 90],
  ]);
  const unsharedFile = encodeDictionary([
    ['walking', 90],
    ['talking', 91],
  ]);

  expect(sharedFile.length).toBeLessThan(unsharedFile.length);
});

test('removes the inflections and capitalized forms of a blocked prefix', () => {
  const entries = new Map([
    ['Schlampen', 90],
    ['Schlamm', 100],
  ]);

  applyBlocklist(entries, 'de');

  expect([entries.has('Schlampen'), entries.has('Schlamm')]).toEqual([
    false,
    true,
  ]);
});

test.each(LANGUAGE_CODES)(
  'the built %s dictionary reflects the current blocklist',
  languageCode => {
    const file = fs.readFileSync(
      new URL(`../../data/dictionaries/${languageCode}.bin`, import.meta.url),
    );
    const entries = decodeDictionary(file);
    const filteredEntries = new Map(entries);

    applyBlocklist(filteredEntries, languageCode);

    expect(
      [...entries].filter(
        ([word, value]) => filteredEntries.get(word) !== value,
      ),
    ).toEqual([]);
    expect(filteredEntries.size).toBe(entries.size);
  },
  30_000,
);
