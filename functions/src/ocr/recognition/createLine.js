import { rotateBox } from '../geometry.js';
import { copyRegion, extractInk, renderInk } from '../image/inkMap.js';
import { sampleColors } from '../image/sampleColors.js';
import { straightenColumn } from '../image/straightenColumn.js';
import { memoize } from '../memoize.js';
import { getSum } from '../statistics.js';
import { generateInkVariants } from './generateInkVariants.js';
import { getConfidence, HAN_CHARACTER, trimEndDots } from './symbols.js';
import { voteOnReadings } from './voteOnReadings.js';

const MARGIN_RATIO = 0.12;
// Advances, in line thicknesses.
const HAN_ADVANCE = 0.95;
const LETTER_ADVANCE = 0.62;
const PROBE_ASPECT_RATIO = 6;
const HIGH_CONFIDENCE = 0.93;

/** Paddle skips what it cannot read, so its confidence is scaled by the length it accounts for. */
function scorePaddleReading(symbols, box) {
  const readLength = getSum(
    symbols.map(({ text }) =>
      HAN_CHARACTER.test(text) ? HAN_ADVANCE : LETTER_ADVANCE,
    ),
  );
  const lineLength = Math.max(0.5, box.width / box.height - 0.3);
  return getConfidence(symbols) * Math.min(1, readLength / lineLength);
}

/**
 * Returns one way to read `detectedBox`: after `quarterTurns` clockwise right angles the text runs
 * along the width of `box`. Readings are computed on demand, once.
 */
export function createLine(page, detectedBox, { quarterTurns, isVertical }) {
  const { image, boxes, readWithPaddle, readWithTesseract } = page;
  const box = rotateBox(detectedBox, quarterTurns);
  const getColors = memoize(() => sampleColors(image, box));
  const otherBoxes = boxes.filter(other => other !== detectedBox);
  const getInk = memoize(() =>
    extractInk(image, box, { colors: getColors(), otherBoxes }),
  );

  function readInk(
    model,
    { inkMap, marginRatio = MARGIN_RATIO, isStraightened },
  ) {
    const verticalModel =
      isVertical && !isStraightened ? model.verticalModel : undefined;
    const lineInk =
      isVertical && !verticalModel ? straightenColumn(inkMap) : inkMap;
    const symbols = readWithTesseract(
      renderInk(lineInk, marginRatio),
      verticalModel ?? model,
    );
    // Tesseract tends to read a full stop or a quotation mark into the blank margin.
    return getInk().hasEndDot ? symbols : trimEndDots(symbols);
  }

  const readTesseractOnce = memoize(model =>
    readInk(model, { inkMap: getInk() }),
  );

  /** Reads only the start of a long line, which is enough to compare models. */
  const probeTesseract = memoize(model => {
    const { width, height } = getInk();
    const right = height * PROBE_ASPECT_RATIO;
    return width < right * 1.3
      ? readTesseractOnce(model)
      : readInk(model, {
          inkMap: copyRegion(getInk(), {
            left: 0,
            top: 0,
            right,
            bottom: height,
          }),
        });
  });

  return {
    box,
    isVertical,
    getColors,
    getInk,
    probeTesseract,
    readTesseractOnce,

    readPaddle: memoize(async () => {
      const symbols = await readWithPaddle(box);
      return { symbols, score: scorePaddleReading(symbols, box) };
    }),

    /** Retries an unsure reading on variants of the ink, and returns the readings' consensus. */
    readTesseract(model, paddle) {
      const readings = [readTesseractOnce(model)];
      const context = { model, isVertical, letterCount: paddle.symbols.length };
      for (const variant of generateInkVariants(getInk(), context)) {
        if (getConfidence(readings.at(-1)) >= HIGH_CONFIDENCE) {
          break;
        }
        readings.push(readInk(model, variant));
      }
      return voteOnReadings(readings);
    },
  };
}
