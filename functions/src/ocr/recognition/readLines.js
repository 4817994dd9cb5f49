import { setImmediate } from 'node:timers/promises';

import { turnBox } from '../geometry.js';
import { chooseModel } from './chooseModel.js';
import { mergeReadings } from './mergeReadings.js';
import { orientLines } from './orientLines.js';
import { getConfidence, joinSymbols, WORD_CHARACTER } from './symbols.js';

// Texture is easily read as one or two characters, so a shorter line must be surer.
const MIN_CONFIDENCE_BY_LENGTH = [Infinity, 0.85, 0.72, 0.65, 0.6];
const DOT_LEADER = /^[.·\s]{2,}|[.·\s]{2,}$/g;
const SURE_PADDLE_SCORE = 0.85;

function isText(symbols) {
  const characters = symbols.filter(({ text }) => WORD_CHARACTER.test(text));
  return (
    getConfidence(characters) >=
    (MIN_CONFIDENCE_BY_LENGTH[characters.length] ??
      MIN_CONFIDENCE_BY_LENGTH.at(-1))
  );
}

async function readLine(line, model) {
  const paddle = await line.readPaddle();
  // Tesseract only adds spaces and accents to such a line, unless it has a dictionary to offer.
  const isReadByPaddle =
    paddle.score >= SURE_PADDLE_SCORE &&
    !(model.family === 'latin' && model.hasDictionary);
  return mergeReadings(
    paddle,
    isReadByPaddle ? line.probeTesseract(model) : line.readTesseract(model),
    model,
  );
}

/**
 * Reads `page.boxes` with the best of `models`. Returns the lines that hold text, each as
 * `{text, box, isVertical, textColor, backgroundColor}`; the glyphs are upright in `box`.
 */
export async function readLines(page, models, signal) {
  if (page.boxes.length === 0) {
    return [];
  }
  const lines = await orientLines(page, models);
  const model = await chooseModel(lines, models);

  const textLines = [];
  for (const line of lines) {
    // Both engines block the thread, so the timeout can only fire between lines.
    await setImmediate();
    signal?.throwIfAborted();
    const symbols = await readLine(line, model);
    if (isText(symbols)) {
      textLines.push({
        text: joinSymbols(symbols).replace(DOT_LEADER, ''),
        box: line.isVertical ? turnBox(line.box, -1) : line.box,
        isVertical: line.isVertical,
        ...line.getColors(),
      });
    }
  }
  return textLines;
}
