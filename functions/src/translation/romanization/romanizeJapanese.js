import { createRequire } from 'node:module';

import KuromojiAnalyzer from 'kuroshiro-analyzer-kuromoji';

import { correctReadings, isMultiplier } from './correctReadings.js';

// kuroshiro is transpiled CommonJS, whose default export Node and Vitest import differently.
const Kuroshiro = createRequire(import.meta.url)('kuroshiro').default;
const { kanaToRomaji, hasKanji } = Kuroshiro.Util;

// Parts of speech, as the IPA dictionary names them.
const AUXILIARY_VERB = '助動詞';
const PREFIX = '接頭詞';
const SUFFIX = '接尾';
const CONJUNCTIVE_PARTICLE = '接続助詞';
const INFLECTED_PARTS = ['動詞', '形容詞', AUXILIARY_VERB];

const analyzer = new KuromojiAnalyzer();
await analyzer.init();

/** Hepburn writes inflections and affixes as part of their word, and particles apart. */
function isAttached(token, previousToken) {
  const isCopula = ['です', 'だ'].includes(token.basic_form);
  const isInflection =
    INFLECTED_PARTS.includes(previousToken.pos) &&
    ((token.pos === AUXILIARY_VERB && !isCopula) ||
      (token.pos_detail_1 === CONJUNCTIVE_PARTICLE &&
        ['て', 'で', 'ば'].includes(token.surface_form)));
  return (
    isInflection ||
    isMultiplier(token, previousToken) ||
    token.pos_detail_1 === SUFFIX ||
    previousToken.pos === PREFIX ||
    previousToken.surface_form.endsWith('っ')
  );
}

function getSeparator(token, previousToken) {
  if (!previousToken) {
    return '';
  }
  if (!isAttached(token, previousToken)) {
    return ' ';
  }
  return /\d$/.test(previousToken.surface_form) ? '-' : '';
}

function getPronunciation(token, previousToken) {
  if (token.surface_form === 'を') {
    return 'オ';
  }
  // The volitional う only lengthens the vowel before it: ましょう is "mashō".
  if (
    previousToken &&
    token.pos === AUXILIARY_VERB &&
    token.basic_form === 'う'
  ) {
    return 'ー';
  }
  return token.pronunciation ?? token.surface_form;
}

/** Returns Hepburn for a run of kana and kanji, or null if a kanji's reading is unknown. */
export async function romanizeJapanese(text) {
  const tokens = correctReadings(await analyzer.parse(text));
  const kana = tokens
    .map((token, index) => {
      const previousToken = tokens[index - 1];
      return (
        getSeparator(token, previousToken) +
        getPronunciation(token, previousToken)
      );
    })
    .join('');
  return hasKanji(kana) ? null : kanaToRomaji(kana, 'hepburn');
}
