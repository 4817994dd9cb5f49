import {
  getAspectRatio,
  getLength,
  getTallShare,
  isTall,
} from '../geometry.js';
import { getMean, rankBy } from '../statistics.js';
import { compareModels } from './chooseModel.js';
import { createLine } from './createLine.js';

// The ways that text can lie in a box, likeliest first. `prior` is added to a reading's score.
const WIDE_ORIENTATIONS = [
  { turnCount: 0, isVertical: false, prior: 0.15 },
  { turnCount: 2, isVertical: false, prior: 0 },
  { turnCount: 0, isVertical: true, prior: -0.05 },
  { turnCount: 2, isVertical: true, prior: -0.05 },
];
const TALL_ORIENTATIONS = [
  { turnCount: 1, isVertical: true, prior: 0.1 },
  { turnCount: 1, isVertical: false, prior: 0 },
  { turnCount: 3, isVertical: false, prior: 0 },
];

const SAMPLE_LINE_COUNT = 3;
const CONCLUSIVE_SCORE = 0.87;
// A box this close to a square has no direction of its own, and follows the rest of the page.
const MIN_DIRECTED_ASPECT_RATIO = 1.6;

function canBeVertical(model) {
  return model.family === 'han' || model.code === 'kor';
}

async function scoreOrientation(lines, models) {
  const readings = await Promise.all(lines.map(line => line.readPaddle()));
  const paddleScore = getMean(readings.map(({ score }) => score));
  if (!lines[0].isVertical && paddleScore >= CONCLUSIVE_SCORE) {
    return paddleScore;
  }
  return (await compareModels(lines, models)).score;
}

async function orientGroup(page, boxes, orientations, models) {
  if (boxes.length === 0) {
    return [];
  }
  const longestBoxes = rankBy(boxes, getLength);
  const results = [];
  for (const orientation of orientations) {
    const candidates = orientation.isVertical
      ? models.filter(canBeVertical)
      : models;
    if (candidates.length === 0) {
      continue;
    }
    const lines = longestBoxes.map(box => createLine(page, box, orientation));
    const score =
      orientation.prior +
      (await scoreOrientation(lines.slice(0, SAMPLE_LINE_COUNT), candidates));
    if (score >= CONCLUSIVE_SCORE) {
      return lines;
    }
    results.push({ lines, score });
  }
  return rankBy(results, ({ score }) => score)[0].lines;
}

/** Returns a line for each of `page.boxes`, turned so that its text reads along its width. */
export async function orientLines(page, models) {
  const { boxes } = page;
  const isPageTall = getTallShare(boxes) > 0.5;
  const isInTallGroup = box =>
    getAspectRatio(box) >= MIN_DIRECTED_ASPECT_RATIO ? isTall(box) : isPageTall;

  const wideBoxes = boxes.filter(box => !isInTallGroup(box));
  const tallBoxes = boxes.filter(isInTallGroup);
  return [
    ...(await orientGroup(page, wideBoxes, WIDE_ORIENTATIONS, models)),
    ...(await orientGroup(page, tallBoxes, TALL_ORIENTATIONS, models)),
  ];
}
