import { getSum, rankBy } from '../statistics.js';
import { isSimplifiedChinese } from './hanVariants.js';
import { getRelatedModels, LATIN_MODEL } from './models.js';
import { getMatchingShare, HAN_CHARACTER, WORD_CHARACTER } from './symbols.js';

// How many models stay in contention after each sample line.
const SURVIVOR_COUNTS = [7, 4, 3, 2, 2];
// In line thicknesses.
const MAX_SAMPLED_LENGTH = 300;
const DECISIVE_SCORE = 0.85;
const DECISIVE_LEAD = 0.42;
const MIN_CONVINCING_SCORE = 0.65;
const MAX_STRAY_ACCENT_SHARE = 0.1;
const SURE_SYMBOL_CONFIDENCE = 0.75;

const PADDLE_LETTERS = { latin: /[a-z]/i, han: HAN_CHARACTER };
const MIN_FULLY_READ_SCORE = 0.82;
const MIN_SUPPORTING_SCORE = 0.78;
const PADDLE_SUPPORT_WEIGHT = 2;

const MIN_SIGNATURE_SHARE = 0.025;
const MISSING_SIGNATURE_WEIGHT = 0.6;
// A model without a dictionary is as sure of a non-word as of a word.
const MISSING_DICTIONARY_WEIGHT = 0.94;

function isSure({ confidence }) {
  return confidence >= SURE_SYMBOL_CONFIDENCE;
}

/** Returns how strongly Paddle's reading of a line points to the family of `model`. */
function getPaddleSupport({ symbols, score }, { family }) {
  const letters = symbols.filter(({ text }) => /\p{L}/u.test(text));
  const share =
    family in PADDLE_LETTERS
      ? getMatchingShare(letters, PADDLE_LETTERS[family])
      : 0;
  return (
    share * Math.max(0, score - MIN_SUPPORTING_SCORE) * PADDLE_SUPPORT_WEIGHT
  );
}

function hasSignature({ signature }, symbols) {
  const matches = symbols.filter(
    symbol => isSure(symbol) && signature?.test(symbol.text),
  );
  return !signature || matches.length > symbols.length * MIN_SIGNATURE_SHARE;
}

function scoreModel(model, samples) {
  const readings = samples.map(({ read }) => read(model));
  const modelWeight =
    (hasSignature(model, readings.flat()) ? 1 : MISSING_SIGNATURE_WEIGHT) *
    (model.hasDictionary ? 1 : MISSING_DICTIONARY_WEIGHT);
  const weightedScores = samples.map(
    ({ paddle, weight }, index) =>
      weight *
      (modelWeight * getMatchingShare(readings[index], WORD_CHARACTER) +
        getPaddleSupport(paddle, model)),
  );
  return getSum(weightedScores) / getSum(samples.map(({ weight }) => weight));
}

/** Favours lines that Paddle cannot read, which are the ones in another script. */
function weighUnreadShare({ symbols, score }) {
  const isNumber = getMatchingShare(symbols, /[\d.,]/) > 0.7;
  return isNumber ? 0.02 : 1.1 - score;
}

function weighReadShare({ score }) {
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
    results[0].score >= DECISIVE_SCORE ? results[0].score - DECISIVE_LEAD : 0;
  return results
    .filter(({ score }) => score >= minScore)
    .slice(0, SURVIVOR_COUNTS[samples.length - 1])
    .map(({ model }) => model);
}

/** Returns `{model, score}` for the one of `models` that reads a sample of `lines` best. */
export async function compareModels(
  lines,
  models,
  weighReading = weighUnreadShare,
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
    SURVIVOR_COUNTS.length,
  );
  let survivors = getPlausibleModels(
    models,
    samples.map(({ paddle }) => paddle),
  );
  for (let count = 1; count <= samples.length; count++) {
    survivors = eliminateModels(survivors, samples.slice(0, count));
  }
  return { model: survivors[0], score: scoreModel(survivors[0], samples) };
}

async function chooseScriptModel(lines, models) {
  const result = await compareModels(lines, models);
  if (result.score >= MIN_CONVINCING_SCORE) {
    return result.model;
  }
  // No model reads what Paddle could not, so those lines were blurred, or not text at all.
  const secondResult = await compareModels(lines, models, weighReadShare);
  return (secondResult.score > result.score ? secondResult : result).model;
}

/** Returns every nth of `lines`, so that their total length is about MAX_SAMPLED_LENGTH at most. */
function selectEvenly(lines) {
  const length = getSum(lines.map(({ box }) => box.width / box.height));
  const stride = Math.ceil(length / MAX_SAMPLED_LENGTH);
  return lines.filter((_line, index) => index % stride === 0);
}

function findAccentedLines(lines) {
  const accentedLines = lines.filter(line =>
    line
      .readTesseractOnce(LATIN_MODEL)
      .some(symbol => isSure(symbol) && /[À-ž]/.test(symbol.text)),
  );
  // A stray accent in an English text is a misreading.
  return accentedLines.length > lines.length * MAX_STRAY_ACCENT_SHARE
    ? accentedLines
    : [];
}

/** Returns the one of `models` for the script of `pageLines`, or a model for their own language. */
export async function chooseModel(pageLines, models) {
  if (models.length === 1) {
    return models[0];
  }
  const lines = selectEvenly(pageLines);
  const model = await chooseScriptModel(lines, models);
  const relatedModels = getRelatedModels(model);
  const sampleLines = model === LATIN_MODEL ? findAccentedLines(lines) : lines;
  if (relatedModels.length === 0 || sampleLines.length === 0) {
    return model;
  }
  return (await compareModels(sampleLines, [model, ...relatedModels])).model;
}
