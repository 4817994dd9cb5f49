// Paddle copes with photos, but knows only Chinese, ASCII and little else. Tesseract knows the
// script, but needs clean print. Each character is taken from the engine likelier to be right.
import { alignSymbols, toBaseForm } from './alignSymbols.js';
import { toHanVariant } from './hanVariants.js';
import {
  getConfidence,
  getMatchingFraction,
  HAN_CHARACTER,
} from './symbols.js';

const PADDLE_CHARACTER = /[\p{sc=Han}\x21-\x7E]/u;
// Paddle reads something, if only a lookalike, at each of these.
const NEVER_SKIPPED_CHARACTER = /[\x21-\x7EÀ-ÿ„‚‘“”]/u;
// Paddle can read each of these as two characters.
const COMPOUND_LETTER = /[ươớ-ợứ-ựœæぁ-ヶ]/i;
const KANA = /[ぁ-ヶ]/;
// What Paddle reads at the kana も, り, カ, イ, ト, タ, す, に, お, エ, ロ, ハ and ニ.
const KANA_LOOKALIKE = /[毛以力个卜夕寸汇匯书工口八二]/;
const NON_PADDLE_LETTER = /[^\p{sc=Han}\p{sc=Latin}\P{L}]/u;

// Paddle's confidence on a script that it does not know stays below this.
const MIN_PADDLE_CONFIDENCE = 0.9;
const HIGH_PADDLE_SCORE = 0.93;
const LOW_TESSERACT_CONFIDENCE = 0.65;
const MIN_NATIVE_FRACTION = 0.3;
const MAX_MIXED_NATIVE_FRACTION = 0.8;
const MIN_DIACRITIC_CONFIDENCE = 0.4;
const HIGH_BASE_LETTER_CONFIDENCE = 0.9;
const TESSERACT_WEIGHT = 0.9;
// Paddle's output at a character that it does not know, a lookalike or a gap, says little.
const LOOKALIKE_WEIGHT = 0.5;
const GAP_WEIGHT = 0.97;
const UNKNOWN_GAP_SCORE = 0.15;
// Paddle lacks many Japanese and Traditional characters.
const HAN_VARIANT_WEIGHT = 0.88;

function mergeEqualSymbols(paddleSymbol, tesseractSymbol, model) {
  const { text, confidence } = tesseractSymbol;
  const hasDiacritic = text.toLowerCase() !== toBaseForm(text);
  const isTesseractPreferred = hasDiacritic
    ? model.isDenselyAccented || confidence >= MIN_DIACRITIC_CONFIDENCE
    : confidence * TESSERACT_WEIGHT > paddleSymbol.confidence;
  return {
    text: isTesseractPreferred ? text : paddleSymbol.text,
    confidence: 1 - (1 - confidence) * (1 - paddleSymbol.confidence),
  };
}

function isConfidentLetter({ text, confidence }) {
  return /[a-z]/i.test(text) && confidence >= HIGH_BASE_LETTER_CONFIDENCE;
}

/** Returns `letter` with the diacritics of `source`, or without them if no such vowel exists. */
function copyDiacritics(source, letter) {
  const accented = (letter + source.normalize('NFD').slice(1)).normalize('NFC');
  return accented.length === 1 && /[aeiouy]/i.test(letter) ? accented : letter;
}

/** Returns the score of Paddle's having read nothing where Tesseract read `text`. */
function scorePaddleGap(text, { paddle, paddleCoverage }) {
  const [, score] =
    [
      [HAN_CHARACTER, GAP_WEIGHT * paddleCoverage ** 2],
      [KANA, LOOKALIKE_WEIGHT * paddleCoverage ** 2],
      [NEVER_SKIPPED_CHARACTER, GAP_WEIGHT * paddle ** 2],
    ].find(([pattern]) => pattern.test(text)) ?? [];
  return Math.max(UNKNOWN_GAP_SCORE, score ?? 0);
}

function chooseSymbol(
  [paddleSymbol, tesseractSymbol],
  previousText,
  reliability,
  model,
) {
  if (!tesseractSymbol) {
    const isFragment =
      COMPOUND_LETTER.test(previousText) &&
      !HAN_CHARACTER.test(paddleSymbol.text);
    const isKanaLookalike =
      model.hanVariant === 'jp' && KANA_LOOKALIKE.test(paddleSymbol.text);
    const weight = isFragment || isKanaLookalike ? LOOKALIKE_WEIGHT : 1;
    const gapScore = TESSERACT_WEIGHT * reliability.tesseract ** 2;
    return paddleSymbol.confidence * weight >= gapScore
      ? paddleSymbol
      : undefined;
  }
  const { text, confidence } = tesseractSymbol;
  const score =
    TESSERACT_WEIGHT * confidence * Math.sqrt(reliability.tesseract);
  if (!paddleSymbol) {
    return score > scorePaddleGap(text, reliability)
      ? tesseractSymbol
      : undefined;
  }
  if (toBaseForm(paddleSymbol.text) === toBaseForm(text)) {
    return mergeEqualSymbols(paddleSymbol, tesseractSymbol, model);
  }
  if (model.isDenselyAccented && isConfidentLetter(paddleSymbol)) {
    return { ...paddleSymbol, text: copyDiacritics(text, paddleSymbol.text) };
  }
  // On a line that Tesseract reads badly, Paddle's character is less likely to be a lookalike.
  const weight = PADDLE_CHARACTER.test(text)
    ? 1
    : Math.max(LOOKALIKE_WEIGHT, 1.15 - reliability.tesseract);
  return paddleSymbol.confidence * weight >= score
    ? paddleSymbol
    : tesseractSymbol;
}

function mergeSymbols(paddle, tesseractSymbols, model) {
  const reliability = {
    paddle: getConfidence(paddle.symbols),
    paddleCoverage: paddle.score,
    tesseract: getConfidence(tesseractSymbols),
  };
  const isSpacedByPaddle =
    paddle.score >= MIN_PADDLE_CONFIDENCE &&
    reliability.tesseract < (model.isDenselyAccented ? 0.92 : 0.8);
  const symbols = [];
  let hasPendingSpace = false;
  for (const pair of alignSymbols(paddle.symbols, tesseractSymbols)) {
    hasPendingSpace ||= pair[isSpacedByPaddle ? 0 : 1]?.isAfterSpace ?? false;
    const symbol = chooseSymbol(
      pair,
      symbols.at(-1)?.text ?? '',
      reliability,
      model,
    );
    if (symbol) {
      symbols.push({ ...symbol, isAfterSpace: hasPendingSpace });
      hasPendingSpace = false;
    }
  }
  return symbols;
}

function convertReading({ symbols, score }, hanVariant) {
  return {
    symbols: symbols.map(symbol => ({
      ...symbol,
      text: toHanVariant(symbol.text, hanVariant),
      confidence: symbol.confidence * HAN_VARIANT_WEIGHT,
    })),
    score: score * HAN_VARIANT_WEIGHT ** 2,
  };
}

/** Returns a line's symbols from Paddle's reading `{symbols, score}` and Tesseract's symbols. */
export function mergeReadings(paddle, tesseractSymbols, model) {
  if (model.family === 'other' || model.family === 'rightToLeft') {
    // Such a line is in the model's script or in Latin letters; few mix them.
    const nativeFraction = getMatchingFraction(
      tesseractSymbols,
      NON_PADDLE_LETTER,
    );
    if (
      paddle.score >= HIGH_PADDLE_SCORE &&
      getConfidence(tesseractSymbols) < LOW_TESSERACT_CONFIDENCE
    ) {
      return paddle.symbols;
    }
    if (
      getConfidence(paddle.symbols) < MIN_PADDLE_CONFIDENCE ||
      nativeFraction > MAX_MIXED_NATIVE_FRACTION
    ) {
      return tesseractSymbols;
    }
    // Paddle reads from left to right, so its symbols cannot be aligned with these.
    if (model.family === 'rightToLeft') {
      return nativeFraction < MIN_NATIVE_FRACTION
        ? paddle.symbols
        : tesseractSymbols;
    }
  }
  return mergeSymbols(
    model.hanVariant ? convertReading(paddle, model.hanVariant) : paddle,
    tesseractSymbols,
    model,
  );
}
