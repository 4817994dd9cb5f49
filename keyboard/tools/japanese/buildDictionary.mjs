/*
 * Builds dictionary.bin, associations.bin and romaji.json in keyboard/data/japanese
 * from Debian 13's mozc source package (2.29.5160.102):
 *
 *   apt-get source mozc/trixie
 *   node keyboard/tools/japanese/buildDictionary.mjs mozc-2.29.5160.102+dfsg
 */
import { readFileSync, writeFileSync } from 'node:fs';
import { createNumberEntries } from './createNumberEntries.mjs';
import { createRecords } from './createRecords.mjs';
import { createRomajiTable } from './createRomajiTable.mjs';
import { encodeAssociations } from './encodeAssociations.mjs';
import { encodeDictionary } from './encodeDictionary.mjs';
import { STORABLE_READING } from './readingCodes.mjs';
import { readMozcSource } from './readMozcSource.mjs';
import { trainKatakanaModel } from './trainKatakanaModel.mjs';

const outputDirectory = new URL('../../data/japanese/', import.meta.url);
const readJson = url => JSON.parse(readFileSync(url, 'utf8'));

const [sourceDirectory] = process.argv.slice(2);
if (!sourceDirectory) {
  console.error('Usage: node buildDictionary.mjs MOZC_SOURCE_DIRECTORY');
  process.exit(2);
}

const slurs = readJson(new URL('slurs.json', outputDirectory));
const isSlur = text =>
  slurs.words.includes(text) ||
  slurs.substrings.some(substring => text.includes(substring));
const vulgarPattern = new RegExp(
  readJson(new URL('vulgarPatterns.json', import.meta.url)).join('|'),
);

const source = readMozcSource(sourceDirectory);
const entries = [
  ...source.entries,
  ...createNumberEntries(source.classNames),
].filter(
  ({ reading, text }) => STORABLE_READING.test(reading) && !isSlur(text),
);
const records = createRecords(
  entries,
  source,
  text => !vulgarPattern.test(text),
);
const dictionary = encodeDictionary(
  records,
  source,
  trainKatakanaModel(entries),
);

writeFileSync(new URL('dictionary.bin', outputDirectory), dictionary);
writeFileSync(
  new URL('associations.bin', outputDirectory),
  encodeAssociations(entries, source.classNames),
);
writeFileSync(
  new URL('romaji.json', outputDirectory),
  `${JSON.stringify(createRomajiTable(source.romajiRules), null, 2)}\n`,
);
console.log(`${records.length} readings, ${dictionary.length} bytes`);
