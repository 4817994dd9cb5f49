import {
  getAspectRatio,
  getLength,
  getTallFraction,
  isTall,
} from '../geometry.js';
import { getMean, rankBy } from '../statistics.js';
import { chooseModel, compareModels } from './chooseModel.js';
import { createLine } from './createLine.js';
import { getMatchingFraction, HAN_CHARACTER } from './symbols.js';

// The ways that text can lie in a box, likeliest first. `prior` is added to a reading's score.
const WIDE_ORIENTATIONS = [
  { quarterTurns: 0, isVertical: false, prior: 0.15 },
  { quarterTurns: 2, isVertical: false, prior: 0 },
  { quarterTurns: 0, isVertical: true, prior: -0.05 },
  { quarterTurns: 2, isVertical: true, prior: -0.05 },
];
const TALL_ORIENTATIONS = [
  { quarterTurns: 1, isVertical: true, prior: 0.2 },
  { quarterTurns: 1, isVertical: false, prior: 0 },
  { quarterTurns: 3, isVertical: false, prior: 0 },
];

const PADDLE_WEIGHT = 0.65;
const SAMPLE_LINE_COUNT = 3;
const HIGH_LATIN_SCORE = 0.97;
const MIN_LATIN_LETTER_COUNT = 12;
const CONCLUSIVE_SCORE = 0.87;
// A box this close to a square has no direction of its own, and follows the rest of the page.
const MIN_DIRECTED_ASPECT_RATIO = 1.6;

function canBeVertical(model) {
  return model.family === 'han' || model.code === 'kor';
}

/** A long line that Paddle is sure of settles the orientation without trying any script. */
async function isLatinText(line) {
  const { symbols, score } = await line.readPaddle();
  const letters = symbols.filter(({ text }) => /[a-z]/i.test(text));
  return score >= HIGH_LATIN_SCORE && letters.length >= MIN_LATIN_LETTER_COUNT;
}

async function scoreOrientation(lines, models) {
  const readings = await Promise.all(lines.map(line => line.readPaddle()));
  const paddleScore = getMean(readings.map(({ score }) => score));
  // Paddle reads Han characters whether they stand upright or lie on their side.
  const isHan =
    getMatchingFraction(
      readings.flatMap(({ symbols }) => symbols),
      HAN_CHARACTER,
    ) > 0.5;
  const [{ box, isVertical }] = lines;
  const isAmbiguous =
    isVertical || (isHan && Math.abs(box.angle) > Math.PI / 4);
  if (!isAmbiguous && paddleScore >= CONCLUSIVE_SCORE) {
    return paddleScore;
  }
  const { score } = await compareModels(lines, models);
  // Paddle's score decides for print that Tesseract cannot read in any orientation.
  const isPaddleRelevant = !isAmbiguous || (isHan && isVertical);
  return Math.max(score, isPaddleRelevant ? paddleScore * PADDLE_WEIGHT : 0);
}

async function orientGroup(page, boxes, orientations, models) {
  if (boxes.length === 0) {
    return [];
  }
  const longestBoxes = rankBy(boxes, getLength);
  const options = orientations
    .map(orientation => ({
      ...orientation,
      lines: longestBoxes.map(box => createLine(page, box, orientation)),
      candidates: orientation.isVertical
        ? models.filter(canBeVertical)
        : models,
    }))
    .filter(({ candidates }) => candidates.length > 0);

  for (const { isVertical, lines } of options) {
    if (!isVertical && (await isLatinText(lines[0]))) {
      return lines;
    }
    // Text that Paddle reads well upright is not worth reading upside down.
    if (
      !isTall(longestBoxes[0]) &&
      (await lines[0].readPaddle()).score >= CONCLUSIVE_SCORE
    ) {
      break;
    }
  }

  const results = [];
  for (const { prior, lines, candidates } of options) {
    const score =
      prior +
      (await scoreOrientation(lines.slice(0, SAMPLE_LINE_COUNT), candidates));
    if (score >= CONCLUSIVE_SCORE) {
      return lines;
    }
    results.push({ lines, score });
  }
  return rankBy(results, ({ score }) => score)[0].lines;
}

/** Returns `{lines, model}`: `page.boxes` turned to read along their width, and the best of `models`. */
export async function orientLines(page, models) {
  const isPageTall = getTallFraction(page.boxes) > 0.5;
  const isCrosswise = box =>
    getAspectRatio(box) >= MIN_DIRECTED_ASPECT_RATIO &&
    isTall(box) !== isPageTall;
  const [mainOrientations, crosswiseOrientations] = isPageTall
    ? [TALL_ORIENTATIONS, WIDE_ORIENTATIONS]
    : [WIDE_ORIENTATIONS, TALL_ORIENTATIONS];

  const mainLines = await orientGroup(
    page,
    page.boxes.filter(box => !isCrosswise(box)),
    mainOrientations,
    models,
  );
  const model = await chooseModel(mainLines, models);
  const crosswiseLines = await orientGroup(
    page,
    page.boxes.filter(isCrosswise),
    crosswiseOrientations,
    [model],
  );
  return { lines: [...mainLines, ...crosswiseLines], model };
}
