import { getSum, rankBy } from '../statistics.js';
import { isSimplifiedChinese } from './hanVariants.js';
import { isVietnameseText } from './isVietnameseText.js';
import { getRelatedModels, LATIN_MODEL, VIETNAMESE_MODEL } from './models.js';
import {
  getMatchingFraction,
  HAN_CHARACTER,
  WORD_CHARACTER,
} from './symbols.js';

// How many models stay in contention after each sample line.
const SHORTLIST_SIZES = [7, 4, 3, 2, 2];
// In line thicknesses.
const MAX_SAMPLED_LENGTH = 300;
const DECISIVE_SCORE = 0.85;
const DECISIVE_MARGIN = 0.42;
const MIN_ACCEPTED_SCORE = 0.65;
const MIN_PLAUSIBLE_SCORE = 0.5;
const HIGH_HAN_CONFIDENCE = 0.8;
const MIN_HAN_COUNT = 4;
const MIN_VIETNAMESE_LINE_COUNT = 2;
const MAX_SPURIOUS_ACCENT_FRACTION = 0.1;
const HIGH_SYMBOL_CONFIDENCE = 0.75;

const PADDLE_LETTERS = { latin: /[a-z]/i, han: HAN_CHARACTER };
const MIN_FULLY_READ_SCORE = 0.82;
const MIN_SUPPORTING_SCORE = 0.78;
const PADDLE_SUPPORT_WEIGHT = 2;
// Paddle skips kana, so a line that it reads in full is more likely Chinese than Japanese.
const JAPANESE_SUPPORT_WEIGHT = 1;

const MIN_SIGNATURE_FRACTION = 0.025;
const MISSING_SIGNATURE_WEIGHT = 0.6;
// A model without a dictionary is as sure of a non-word as of a word.
const MISSING_DICTIONARY_WEIGHT = 0.94;

function isConfident({ confidence }) {
  return confidence >= HIGH_SYMBOL_CONFIDENCE;
}

/** Returns how strongly Paddle's reading of a line points to the family of `model`. */
function getPaddleSupport({ symbols, score }, { family, hanVariant }) {
  const letters = symbols.filter(({ text }) => /\p{L}/u.test(text));
  const fraction =
    family in PADDLE_LETTERS
      ? getMatchingFraction(letters, PADDLE_LETTERS[family])
      : 0;
  const weight =
    hanVariant === 'jp' ? JAPANESE_SUPPORT_WEIGHT : PADDLE_SUPPORT_WEIGHT;
  return fraction * Math.max(0, score - MIN_SUPPORTING_SCORE) * weight;
}

function hasSignature({ signature }, symbols) {
  const matches = symbols.filter(
    symbol => isConfident(symbol) && signature?.test(symbol.text),
  );
  return !signature || matches.length > symbols.length * MIN_SIGNATURE_FRACTION;
}

function scoreModel(model, samples) {
  const readings = samples.map(({ read }) => read(model));
  const modelWeight =
    (hasSignature(model, readings.flat()) ? 1 : MISSING_SIGNATURE_WEIGHT) *
    (model.hasDictionary ? 1 : MISSING_DICTIONARY_WEIGHT);
  const weightedScores = samples.map(
    ({ paddle, weight }, index) =>
      weight *
      (modelWeight * getMatchingFraction(readings[index], WORD_CHARACTER) +
        getPaddleSupport(paddle, model)),
  );
  return getSum(weightedScores) / getSum(samples.map(({ weight }) => weight));
}

/** Favours lines that Paddle cannot read, which are the ones in another script. */
function weighUnreadFraction({ symbols, score }) {
  const isNumber = getMatchingFraction(symbols, /[\d.,]/) > 0.7;
  return isNumber ? 0.02 : 1.1 - score;
}

function weighReadFraction({ score }) {
  return 0.1 + score;
}

/** Rules out the models that Paddle's `readings` contradict, which saves running them. */
function getPlausibleModels(models, readings) {
  const symbols = readings.flatMap(reading => reading.symbols);
  const isFullyRead = readings.every(
    ({ score }) => score >= MIN_FULLY_READ_SCORE,
  );
  const hasHan = symbols.some(({ text }) => HAN_CHARACTER.test(text));
  const isSimplified = isSimplifiedChinese(symbols);
  const fitsReadScript = ({ family, resemblesLatin }) =>
    hasHan ? family === 'han' : family === 'latin' || resemblesLatin;
  const plausibleModels = models.filter(
    model =>
      (!isFullyRead || fitsReadScript(model)) &&
      !(isSimplified && model.hanVariant === 'tw'),
  );
  return plausibleModels.length > 0 ? plausibleModels : models;
}

/** Returns the `models` that stay in contention after `samples`, the best first. */
function eliminateModels(models, samples) {
  const results = rankBy(
    models.map(model => ({ model, score: scoreModel(model, samples) })),
    ({ score }) => score,
  );
  const minScore =
    results[0].score >= DECISIVE_SCORE ? results[0].score - DECISIVE_MARGIN : 0;
  return results
    .filter(({ score }) => score >= minScore)
    .slice(0, SHORTLIST_SIZES[samples.length - 1])
    .map(({ model }) => model);
}

/** Returns `{model, score}` for the one of `models` that reads a sample of `lines` best. */
export async function compareModels(
  lines,
  models,
  weighReading = weighUnreadFraction,
) {
  const candidates = await Promise.all(
    lines.map(async line => {
      const paddle = await line.readPaddle();
      const length = Math.min(8, line.box.width / line.box.height);
      // A few models are close relatives, which only an entire line tells apart.
      const read =
        models.length > 2 ? line.probeTesseract : line.readTesseractOnce;
      return { read, paddle, weight: length * weighReading(paddle) };
    }),
  );
  const samples = rankBy(candidates, ({ weight }) => weight).slice(
    0,
    SHORTLIST_SIZES.length,
  );
  let shortlist = getPlausibleModels(
    models,
    samples.map(({ paddle }) => paddle),
  );
  for (let count = 1; count <= samples.length; count++) {
    shortlist = eliminateModels(shortlist, samples.slice(0, count));
  }
  return { model: shortlist[0], score: scoreModel(shortlist[0], samples) };
}

/** Returns the `models` for the Han characters that Paddle is sure of in `readings`, if any. */
function selectHanModels(models, readings) {
  const confidentTexts = readings
    .flatMap(({ symbols }) => symbols)
    .filter(({ confidence }) => confidence >= HIGH_HAN_CONFIDENCE)
    .map(({ text }) => text);
  if (
    confidentTexts.filter(text => HAN_CHARACTER.test(text)).length <
    MIN_HAN_COUNT
  ) {
    return [];
  }
  // の is the only kana that Paddle knows.
  return models.filter(({ family, hanVariant }) =>
    confidentTexts.includes('の') ? hanVariant === 'jp' : family === 'han',
  );
}

async function chooseScriptModel(lines, models, readings) {
  const result = await compareModels(lines, models);
  if (result.score >= MIN_ACCEPTED_SCORE) {
    return result.model;
  }
  // Tesseract reads stylized Han text worse than it hallucinates other scripts in it.
  const hanModels = selectHanModels(models, readings);
  if (result.score < MIN_PLAUSIBLE_SCORE && hanModels.length > 0) {
    return (await compareModels(lines, hanModels, weighReadFraction)).model;
  }
  // No model reads what Paddle could not, so those lines were blurred, or not text at all.
  const secondResult = await compareModels(lines, models, weighReadFraction);
  return (secondResult.score > result.score ? secondResult : result).model;
}

/** Returns every nth of `lines`, so that their total length is about MAX_SAMPLED_LENGTH at most. */
function selectEvenly(lines) {
  const length = getSum(lines.map(({ box }) => box.width / box.height));
  const stride = Math.ceil(length / MAX_SAMPLED_LENGTH);
  return lines.filter((_line, index) => index % stride === 0);
}

function hasAccent(line, model) {
  return line
    .readTesseractOnce(model)
    .some(symbol => isConfident(symbol) && /[À-žơưƠƯẠ-ỹ]/.test(symbol.text));
}

function findAccentedLines(lines) {
  const accentedLines = lines.filter(line => hasAccent(line, LATIN_MODEL));
  // A spurious accent in an English text is a misreading.
  return accentedLines.length > lines.length * MAX_SPURIOUS_ACCENT_FRACTION
    ? accentedLines
    : [];
}

/** Tells Vietnamese from romanized Thai or Chinese, which has the same syllables but no diacritics. */
function hasVietnameseAccents(lines, readings) {
  const accentedLines = lines.filter(
    (line, index) =>
      readings[index].score >= MIN_FULLY_READ_SCORE &&
      hasAccent(line, VIETNAMESE_MODEL),
  );
  return accentedLines.length >= MIN_VIETNAMESE_LINE_COUNT;
}

/** Returns the one of `models` for the script of `pageLines`, or a model for their own language. */
export async function chooseModel(pageLines, models) {
  if (models.length === 1) {
    return models[0];
  }
  const lines = selectEvenly(pageLines);
  const readings = await Promise.all(lines.map(line => line.readPaddle()));
  if (isVietnameseText(readings) && hasVietnameseAccents(lines, readings)) {
    return VIETNAMESE_MODEL;
  }
  const model = await chooseScriptModel(lines, models, readings);
  const relatedModels = getRelatedModels(model);
  const sampleLines = model === LATIN_MODEL ? findAccentedLines(lines) : lines;
  if (relatedModels.length === 0 || sampleLines.length === 0) {
    return model;
  }
  return (await compareModels(sampleLines, [model, ...relatedModels])).model;
}
