import { setImmediate } from 'node:timers/promises';

import { getAspectRatio, rotateBox } from '../geometry.js';
import { getSum } from '../statistics.js';
import { cleanText } from './cleanText.js';
import { mergeReadings } from './mergeReadings.js';
import { orientLines } from './orientLines.js';
import { getConfidence, joinSymbols, WORD_CHARACTER } from './symbols.js';

// Texture is easily read as one or two characters, so a shorter line must be surer.
// The index is the number of characters; the last value holds for any longer line.
const LINE_THRESHOLDS = [Infinity, 0.85, 0.72, 0.65, 0.6];
// An image has text only if one of its lines also reaches these.
const IMAGE_THRESHOLDS = [Infinity, 0.97, 0.92, 0.85, 0.8, 0.72];
const HIGH_PADDLE_SCORE = 0.85;
const HIGH_TESSERACT_CONFIDENCE = 0.88;
// The total length of a page's lines, in line thicknesses; about 1,500 Latin characters.
const MIN_DENSE_PAGE_LENGTH = 600;

function reachesThreshold(symbols, thresholds) {
  const characters = symbols.filter(({ text }) => WORD_CHARACTER.test(text));
  return (
    getConfidence(characters) >=
    (thresholds[characters.length] ?? thresholds.at(-1))
  );
}

async function readLine(line, model) {
  const paddle = await line.readPaddle();
  // Tesseract only adds spaces and accents to such a line, unless it has a dictionary to offer.
  const isReadByPaddle =
    paddle.score >= HIGH_PADDLE_SCORE &&
    !(
      model.family === 'latin' &&
      model.hasDictionary &&
      paddle.symbols.some(({ text }) => /\p{L}/u.test(text))
    );
  return mergeReadings(
    paddle,
    isReadByPaddle
      ? line.readTesseractOnce(model)
      : line.readTesseract(model, paddle),
    model,
  );
}

/** Takes one pass of one engine if that is sure, so that a full page is read in seconds. */
async function readLineOfDensePage(line, model) {
  const symbols = line.readTesseractOnce(model);
  return getConfidence(symbols) >= HIGH_TESSERACT_CONFIDENCE
    ? symbols
    : mergeReadings(await line.readPaddle(), symbols, model);
}

/**
 * Reads `page.boxes` with the best of `models`. Returns the lines that hold text, each as
 * `{text, box, inkBox, isVertical, textColor, backgroundColor}`; the glyphs are upright in `box`.
 */
export async function readLines(page, models, signal) {
  if (page.boxes.length === 0) {
    return [];
  }
  const { lines, model } = await orientLines(page, models);

  const isDense =
    getSum(page.boxes.map(getAspectRatio)) >= MIN_DENSE_PAGE_LENGTH;
  const read = isDense ? readLineOfDensePage : readLine;

  const textLines = [];
  let hasText = false;
  for (const line of lines) {
    // Both engines block the thread, so the timeout can only fire between lines.
    await setImmediate();
    signal?.throwIfAborted();
    const symbols = await read(line, model);
    hasText ||= reachesThreshold(symbols, IMAGE_THRESHOLDS);
    if (reachesThreshold(symbols, LINE_THRESHOLDS)) {
      textLines.push({
        text: cleanText(joinSymbols(symbols), line.isVertical),
        box: line.isVertical ? rotateBox(line.box, -1) : line.box,
        inkBox: line.getInk().box,
        isVertical: line.isVertical,
        ...line.getColors(),
      });
    }
  }
  return hasText ? textLines : [];
}
