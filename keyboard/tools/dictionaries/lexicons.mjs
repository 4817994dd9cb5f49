import fs from 'node:fs';
import {
  checkSpelling,
  readScowlLevels,
  readTesseractWords,
} from './sources.mjs';

const VIETNAMESE_RULES_URL = new URL(
  '../../data/vietnamese.json',
  import.meta.url,
);

/** Shorter unranked words are mostly abbreviations, and would hide typos of common words. */
const MIN_UNRANKED_LENGTH = 4;
const MAX_EVERYDAY_SCOWL_LEVEL = 50;
const MAX_RANKED_SCOWL_LEVEL = 70;
const SCOWL_LEVEL_COSTS = {
  10: 115,
  20: 130,
  35: 150,
  40: 160,
  50: 165,
  55: 175,
  60: 175,
};
/** By the number of casings (lower, title, upper) in which Tesseract lists a word: common words occur in all. */
const CASING_COUNT_COSTS = { 1: 170, 2: 160, 3: 145 };

export function capitalize(word, languageCode) {
  return word[0].toLocaleUpperCase(languageCode) + word.slice(1);
}

function readWebVocabularyCosts(language) {
  const casingCounts = new Map();
  for (const word of readTesseractWords(language.tesseract)) {
    const key = word.toLocaleLowerCase(language.code);
    if (language.wordPattern.test(key)) {
      casingCounts.set(key, (casingCounts.get(key) ?? 0) + 1);
    }
  }
  return new Map(
    [...casingCounts].map(([key, count]) => [
      key,
      CASING_COUNT_COSTS[Math.min(count, 3)],
    ]),
  );
}

function createScowlLexicon(language) {
  const levels = readScowlLevels(MAX_RANKED_SCOWL_LEVEL);
  const spellings = new Map();
  const unrankedCosts = new Map();
  // The most common casing wins. A lower-case word wins a tie, and also takes priority over a name up to MAX_EVERYDAY_SCOWL_LEVEL.
  const getPriority = ([word, level]) =>
    word === word.toLowerCase() && level <= MAX_EVERYDAY_SCOWL_LEVEL
      ? 0
      : level;
  const sortedLevels = [...levels].sort(
    (first, second) => getPriority(first) - getPriority(second),
  );
  for (const [word, level] of sortedLevels) {
    const key = word.toLowerCase();
    if (spellings.has(key) || !language.wordPattern.test(key)) {
      continue;
    }
    spellings.set(key, word);
    if (key.length >= MIN_UNRANKED_LENGTH && level in SCOWL_LEVEL_COSTS) {
      unrankedCosts.set(key, SCOWL_LEVEL_COSTS[level]);
    }
  }
  return { spellings, unrankedCosts };
}

function createHunspellLexicon(language, rankedKeys) {
  const webCosts = [...readWebVocabularyCosts(language)].filter(
    ([key]) => key.length >= MIN_UNRANKED_LENGTH,
  );
  const keys = [...new Set([...rankedKeys, ...webCosts.map(([key]) => key)])];
  const lowerCaseWords = checkSpelling(keys, language.hunspell);
  // Outside German, a word that is valid only with a capital is a name, and rare names would crowd out corrections.
  const titleCaseKeys = (language.casedList ? keys : rankedKeys).filter(
    key => !lowerCaseWords.has(key),
  );
  const titleCaseWords = checkSpelling(
    titleCaseKeys.map(key => capitalize(key, language.code)),
    language.hunspell,
  );
  const spellings = new Map();
  for (const key of keys) {
    const titleCaseWord = capitalize(key, language.code);
    if (lowerCaseWords.has(key)) {
      spellings.set(key, key);
    } else if (titleCaseWords.has(titleCaseWord)) {
      spellings.set(key, titleCaseWord);
    }
  }
  return { spellings, unrankedCosts: new Map(webCosts) };
}

/** Keeps the words that consist of an onset and a rime, and respells them with modern tone placement. */
function createVietnameseLexicon(language, rankedKeys) {
  const rules = JSON.parse(fs.readFileSync(VIETNAMESE_RULES_URL, 'utf8'));
  const toneMarks = new RegExp(
    `[${Object.values(rules.toneMarks).join('')}]`,
    'g',
  );
  const rimes = rules.rimes.join(' ').split(' ');
  const syllables = new Set(
    ['', ...rules.onsets.split(' ')].flatMap(onset => {
      const isFrontOnly = rules.frontOnsets.includes(onset);
      const isBackOnly = rules.backOnsets.includes(onset);
      const agreesWithOnset = rime =>
        rules.frontVowels.includes(rime[0]) ? !isBackOnly : !isFrontOnly;
      // The last letter of gi and qu doubles as the first letter of the rime: gìn, giếng, quỳnh.
      return rimes
        .filter(agreesWithOnset)
        .map(rime => (onset + rime).replace('gii', 'gi').replace('quu', 'qu'));
    }),
  );
  const unrankedCosts = readWebVocabularyCosts(language);
  const spellings = new Map();
  for (const key of [...rankedKeys, ...unrankedCosts.keys()]) {
    const decomposed = key.normalize('NFD');
    const toneless = decomposed.replace(toneMarks, '').normalize('NFC');
    const tones = decomposed.match(toneMarks) ?? [''];
    const hasStopFinal = rules.stopFinals.some(final =>
      toneless.endsWith(final),
    );
    const hasStopTone = rules.stopTones.some(
      tone => rules.toneMarks[tone] === tones[0],
    );
    if (
      !syllables.has(toneless) ||
      tones.length > 1 ||
      (hasStopFinal && !hasStopTone)
    ) {
      continue;
    }
    const hasOpenGlide = rules.openGlideRimes.some(rime =>
      toneless.endsWith(rime),
    );
    spellings.set(
      key,
      hasOpenGlide ? (toneless + tones[0]).normalize('NFC') : key,
    );
  }
  return { spellings, unrankedCosts };
}

/**
 * Each takes a language and its ranked lower-case words (keys), and returns `spellings`, a Map from each valid key to
 * its spelling, and `unrankedCosts`, a Map from key to cost for words of which only a rough frequency is known.
 */
export const LEXICON_FACTORIES = {
  scowl: createScowlLexicon,
  hunspell: createHunspellLexicon,
  vietnamese: createVietnameseLexicon,
};
