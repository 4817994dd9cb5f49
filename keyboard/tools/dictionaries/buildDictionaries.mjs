/**
 * Builds keyboard/data/dictionaries/CODE.bin and CODE-trigrams.bin from languages/CODE.json, for the given language codes or for all.
 * Needs the Debian packages scowl, hunspell and tesseract-ocr, and those that the language files name.
 */
import fs from 'node:fs';
import path from 'node:path';
import { applyBlocklist } from './blocklist.mjs';
import { encodeDictionary } from './dictionaryFormat.mjs';
import { getTrigramProbabilities } from './getTrigramProbabilities.mjs';
import { capitalize, LEXICON_FACTORIES } from './lexicons.mjs';
import { RANKED_LIST_READERS } from './sources.mjs';

const LANGUAGE_DIRECTORY = path.join(import.meta.dirname, 'languages');
const OUTPUT_DIRECTORY = path.join(
  import.meta.dirname,
  '../../data/dictionaries',
);

const MAX_WORD_LENGTH = 24;
/** Messages resemble dialogue more than they resemble an encyclopedia. */
const LIST_WEIGHTS = { subtitles: 2, mostCommonWords: 1, wikipedia: 1 };
const DEMOTED_WORD_COST = 160;

/** Zipf's law, with the steeper slope that corpora show beyond the core vocabulary. */
const getRankProbability = rank => 0.1 / ((rank + 2) * (1 + rank / 10000));
const toCost = probability => Math.round(-10 * Math.log(probability));
const toProbability = cost => Math.exp(-cost / 10);

function readLanguage(code) {
  const language = JSON.parse(
    fs.readFileSync(path.join(LANGUAGE_DIRECTORY, `${code}.json`), 'utf8'),
  );
  const wordPattern = new RegExp(
    `^(?!')[${language.letters}]{2,${MAX_WORD_LENGTH}}(?<!')$`,
  );
  return { ...language, code, wordPattern };
}

/** Returns a Map from lower-case word to its probability in the weighted mixture of the language's ranked lists. */
function mixRankedLists(language) {
  const lists = Object.entries(language.rankedLists);
  const totalWeight = lists.reduce(
    (sum, [kind]) => sum + LIST_WEIGHTS[kind],
    0,
  );
  const probabilities = new Map();
  for (const [kind, name] of lists) {
    RANKED_LIST_READERS[kind](name).forEach((word, rank) => {
      const key = word.normalize('NFC').toLocaleLowerCase(language.code);
      if (!language.wordPattern.test(key)) {
        return;
      }
      const probability =
        (getRankProbability(rank) * LIST_WEIGHTS[kind]) / totalWeight;
      probabilities.set(key, (probabilities.get(key) ?? 0) + probability);
    });
  }
  return probabilities;
}

/** Moves the frequency of a word to its capitalized form where `casedList` has only that: Haus, not the verb haus. */
function promoteCapitalizedNouns(entries, language) {
  const casedWords = new Set(
    RANKED_LIST_READERS.mostCommonWords(language.casedList),
  );
  for (const [word, cost] of [...entries]) {
    const noun = capitalize(word, language.code);
    if (casedWords.has(noun) && !casedWords.has(word)) {
      entries.set(noun, cost).set(word, DEMOTED_WORD_COST);
    }
  }
}

/** Returns a Map from word to cost. */
function buildEntries(language) {
  const rankedProbabilities = mixRankedLists(language);
  const lexicon = LEXICON_FACTORIES[language.lexicon](language, [
    ...rankedProbabilities.keys(),
  ]);
  const probabilities = new Map();
  for (const [key, word] of lexicon.spellings) {
    const unrankedProbability = toProbability(
      lexicon.unrankedCosts.get(key) ?? Infinity,
    );
    const probability =
      (rankedProbabilities.get(key) ?? 0) + unrankedProbability;
    if (probability > 0) {
      probabilities.set(word, (probabilities.get(word) ?? 0) + probability);
    }
  }
  const entries = new Map(
    [...probabilities].map(([word, probability]) => [
      word,
      toCost(probability),
    ]),
  );
  if (language.casedList) {
    promoteCapitalizedNouns(entries, language);
  }
  for (const word of language.removedWords?.split(' ') ?? []) {
    entries.delete(word);
  }
  for (const [rank, words] of Object.entries(language.wordsByRank)) {
    for (const word of words.split(' ')) {
      entries.set(word, toCost(getRankProbability(Number(rank))));
    }
  }
  applyBlocklist(entries, language.code);
  return entries;
}

function writeDictionary(name, entries) {
  const file = encodeDictionary(entries);
  fs.writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.bin`), file);
  console.log(
    `${name}: ${entries.size} entries, ${Math.round(file.length / 1024)} KiB`,
  );
}

const allCodes = fs
  .readdirSync(LANGUAGE_DIRECTORY)
  .map(name => path.parse(name).name);
const requestedCodes = process.argv.slice(2);
for (const code of requestedCodes.length > 0 ? requestedCodes : allCodes) {
  const entries = buildEntries(readLanguage(code));
  const trigrams = getTrigramProbabilities(
    [...entries.keys()].map(word => word.toLocaleLowerCase(code)),
  );
  writeDictionary(code, entries);
  writeDictionary(
    `${code}-trigrams`,
    new Map(
      [...trigrams].map(([trigram, probability]) => [
        trigram,
        toCost(probability),
      ]),
    ),
  );
}
