import { readFileSync } from 'node:fs';
import path from 'node:path';
import { NAMED_CLASSES } from './wordClasses.mjs';

const LEXICON_FILE_COUNT = 10;

// Phone fonts lack most of these symbols, such as the historical kana.
const SUPPLEMENTARY_CHARACTER = /[\u{10000}-\u{10ffff}]/u;

/** Entries from this cost up are offered only when they cover the whole reading. The cores hold the same value. */
export const RARE_WORD_COST = 12000;
const SINGLE_KANJI_COST = RARE_WORD_COST + 1000;

/**
 * Reads the data files of an unpacked Mozc source tree.
 *
 * An entry is `{reading, leftClass, rightClass, cost, text}`. A class is an index into `classNames`, and a cost is
 * -500 ln(probability). `connectionCosts[rightClass * classNames.length + leftClass]` joins two adjacent words.
 */
export function readMozcSource(sourceDirectory) {
  const readLines = file =>
    readFileSync(path.join(sourceDirectory, 'src/data', file), 'utf8')
      .split('\n')
      .filter(line => line !== '' && !line.startsWith('#'));
  const readRows = file => readLines(file).map(line => line.split('\t'));

  const classNames = readLines('dictionary_oss/id.def').map(
    line => line.split(' ')[1],
  );
  const nounClass = classNames.indexOf(NAMED_CLASSES.noun);
  const createNoun = (reading, text, cost) => ({
    reading,
    leftClass: nounClass,
    rightClass: nounClass,
    cost,
    text,
  });

  const words = Array.from({ length: LEXICON_FILE_COUNT }, (_, index) =>
    readRows(`dictionary_oss/dictionary0${index}.txt`),
  )
    .flat()
    .map(([reading, leftClass, rightClass, cost, text]) => ({
      reading,
      leftClass: Number(leftClass),
      rightClass: Number(rightClass),
      cost: Number(cost),
      text,
    }));
  const symbols = readRows('symbol/symbol.tsv')
    .filter(([, text]) => !SUPPLEMENTARY_CHARACTER.test(text))
    .flatMap(([, text, readings = '']) =>
      readings
        .split(' ')
        .map(reading => createNoun(reading, text, RARE_WORD_COST)),
    );
  const singleKanji = readRows('single_kanji/single_kanji.tsv').flatMap(
    ([reading, characters]) =>
      [...characters].map((text, index) =>
        createNoun(reading, text, SINGLE_KANJI_COST + index),
      ),
  );

  return {
    classNames,
    connectionCosts: Uint16Array.from(
      readLines('dictionary_oss/connection_single_column.txt').slice(1),
      Number,
    ),
    entries: [...words, ...symbols, ...singleKanji],
    romajiRules: readRows('preedit/romanji-hiragana.tsv'),
  };
}
