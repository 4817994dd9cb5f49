import { turnBox } from '../geometry.js';
import { copyRegion, extractInk, renderInk } from '../image/inkMap.js';
import { sampleColors } from '../image/sampleColors.js';
import { straightenColumn } from '../image/straightenColumn.js';
import { trimToMainBand } from '../image/trimToMainBand.js';
import { getSum, rankBy } from '../statistics.js';
import { getConfidence, HAN_CHARACTER, trimEndDots } from './symbols.js';

// Tesseract is sensitive to the margin around a line, so an unsure reading is retried with others.
const MARGIN_RATIO = 0.12;
const RETRY_MARGIN_RATIOS = [0.25, 0.03];
const PROBE_ASPECT_RATIO = 6;
const SURE_CONFIDENCE = 0.93;
const MIN_LENGTH_SHARE = 0.7;

function memoize(compute) {
  const results = new Map();
  return key => {
    if (!results.has(key)) {
      results.set(key, compute(key));
    }
    return results.get(key);
  };
}

/** Paddle skips what it cannot read, so its confidence is scaled by the length it accounts for. */
function scorePaddleReading(symbols, box) {
  const readLength = getSum(
    symbols.map(({ text }) => (HAN_CHARACTER.test(text) ? 0.95 : 0.62)),
  );
  const lineLength = Math.max(0.5, box.width / box.height - 0.3);
  return getConfidence(symbols) * Math.min(1, readLength / lineLength);
}

/**
 * Returns one way to read `detectedBox`: after `turnCount` clockwise right angles the text runs
 * along the width of `box`. Readings are computed on demand, once.
 */
export function createLine(page, detectedBox, { turnCount, isVertical }) {
  const { image, boxes, readWithPaddle, readWithTesseract } = page;
  const box = turnBox(detectedBox, turnCount);
  const getColors = memoize(() => sampleColors(image, box));
  const otherBoxes = boxes.filter(other => other !== detectedBox);
  const getInk = memoize(() =>
    extractInk(image, box, { colors: getColors(), otherBoxes }),
  );

  function readInk(model, inkMap, marginRatio) {
    const verticalModel = isVertical ? model.verticalModel : undefined;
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
    readInk(model, getInk(), MARGIN_RATIO),
  );

  /** Reads only the start of a long line, which is enough to compare models. */
  const probeTesseract = memoize(model => {
    const { width, height } = getInk();
    const right = height * PROBE_ASPECT_RATIO;
    return width < right * 1.3
      ? readTesseractOnce(model)
      : readInk(
          model,
          copyRegion(getInk(), { left: 0, top: 0, right, bottom: height }),
          MARGIN_RATIO,
        );
  });

  return {
    box,
    isVertical,
    getColors,
    getInk,
    probeTesseract,
    readTesseractOnce,

    readPaddle: memoize(async () => {
      const symbols = await readWithPaddle(image, box);
      return { symbols, score: scorePaddleReading(symbols, box) };
    }),

    readTesseract(model) {
      const inkMap = getInk();
      const mainInk = model.family === 'han' ? trimToMainBand(inkMap) : inkMap;
      const retries = [
        ...(mainInk === inkMap ? [] : [[mainInk, MARGIN_RATIO]]),
        ...RETRY_MARGIN_RATIOS.map(marginRatio => [mainInk, marginRatio]),
      ];
      const readings = [readTesseractOnce(model)];
      for (const [retryInk, marginRatio] of retries) {
        if (getConfidence(readings.at(-1)) >= SURE_CONFIDENCE) {
          break;
        }
        readings.push(readInk(model, retryInk, marginRatio));
      }
      // A reading of only a part of the line can be sure, but is not the better one.
      const maxLength = Math.max(1, ...readings.map(symbols => symbols.length));
      return rankBy(
        readings,
        symbols =>
          getConfidence(symbols) *
          Math.min(1, symbols.length / (maxLength * MIN_LENGTH_SHARE)),
      )[0];
    },
  };
}
