// Paddle copes with photos, but knows only Chinese, ASCII and little else. Tesseract knows the
// script, but needs clean print. Each character is taken from the engine likelier to be right.
import { alignSymbols, toBaseForm } from './alignSymbols.js';
import { toHanVariant } from './hanVariants.js';
import { getConfidence, getMatchingShare } from './symbols.js';

const PADDLE_CHARACTER = /[\p{sc=Han}\x21-\x7E]/u;
const NON_PADDLE_LETTER = /[^\p{sc=Han}\p{sc=Latin}\P{L}]/u;

// Paddle's confidence on a script that it does not know stays below this.
const MIN_PADDLE_CONFIDENCE = 0.9;
const MIN_DIACRITIC_CONFIDENCE = 0.4;
const TESSERACT_WEIGHT = 0.9;
// Paddle's output at a character that it does not know, a lookalike or a gap, says little.
const LOOKALIKE_WEIGHT = 0.5;
const UNKNOWN_GAP_SCORE = 0.15;
// Paddle lacks many Japanese and Traditional characters.
const HAN_VARIANT_WEIGHT = 0.88;

function mergeEqualSymbols(paddleSymbol, tesseractSymbol) {
  const { text, confidence } = tesseractSymbol;
  const hasDiacritic = text.toLowerCase() !== toBaseForm(text);
  const isTesseractPreferred = hasDiacritic
    ? confidence >= MIN_DIACRITIC_CONFIDENCE
    : confidence * TESSERACT_WEIGHT > paddleSymbol.confidence;
  return {
    text: isTesseractPreferred ? text : paddleSymbol.text,
    confidence: 1 - (1 - confidence) * (1 - paddleSymbol.confidence),
  };
}

function chooseSymbol([paddleSymbol, tesseractSymbol], reliability) {
  if (
    paddleSymbol &&
    tesseractSymbol &&
    toBaseForm(paddleSymbol.text) === toBaseForm(tesseractSymbol.text)
  ) {
    return mergeEqualSymbols(paddleSymbol, tesseractSymbol);
  }
  const isKnownToPaddle =
    !tesseractSymbol || PADDLE_CHARACTER.test(tesseractSymbol.text);
  const tesseractScore =
    TESSERACT_WEIGHT *
    (tesseractSymbol
      ? tesseractSymbol.confidence * Math.sqrt(reliability.tesseract)
      : reliability.tesseract ** 2);
  const gapScore = isKnownToPaddle
    ? Math.max(UNKNOWN_GAP_SCORE, 0.9 * reliability.paddle ** 2)
    : UNKNOWN_GAP_SCORE;
  const paddleScore = paddleSymbol
    ? paddleSymbol.confidence * (isKnownToPaddle ? 1 : LOOKALIKE_WEIGHT)
    : gapScore;
  return paddleScore >= tesseractScore ? paddleSymbol : tesseractSymbol;
}

function mergeSymbols(paddle, tesseractSymbols) {
  const reliability = {
    paddle: paddle.score,
    tesseract: getConfidence(tesseractSymbols),
  };
  const isSpacedByPaddle =
    reliability.paddle >= MIN_PADDLE_CONFIDENCE && reliability.tesseract < 0.8;
  const symbols = [];
  let hasPendingSpace = false;
  for (const pair of alignSymbols(paddle.symbols, tesseractSymbols)) {
    hasPendingSpace ||= pair[isSpacedByPaddle ? 0 : 1]?.isAfterSpace ?? false;
    const symbol = chooseSymbol(pair, reliability);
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
  const isPaddleConfident =
    getConfidence(paddle.symbols) >= MIN_PADDLE_CONFIDENCE;
  const nativeShare = getMatchingShare(tesseractSymbols, NON_PADDLE_LETTER);
  if (
    paddle.score >= 0.93 &&
    model.family !== 'latin' &&
    model.family !== 'han' &&
    getConfidence(tesseractSymbols) < 0.75
  ) {
    return paddle.symbols;
  }
  if (model.family === 'rightToLeft') {
    return isPaddleConfident && nativeShare < 0.3
      ? paddle.symbols
      : tesseractSymbols;
  }
  if (model.family === 'other' && (!isPaddleConfident || nativeShare > 0.8)) {
    return tesseractSymbols;
  }
  return mergeSymbols(
    model.hanVariant ? convertReading(paddle, model.hanVariant) : paddle,
    tesseractSymbols,
  );
}
