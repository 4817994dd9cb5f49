import { stretchInk } from '../image/stretchInk.js';
import { trimToMainBand } from '../image/trimToMainBand.js';

// Tesseract is sensitive to the margin around a line.
const MARGIN_RATIOS = [0.25, 0.03];
// A regular typeface's advance per letter, spaces included, divided by the line's height.
const LETTER_ASPECT_RATIO = 0.58;
const MIN_STRETCH_FACTOR = 1.2;

/**
 * Yields the inputs `{inkMap, marginRatio?, isStraightened?}` on which to retry a line of about
 * `letterCount` letters, likeliest first.
 */
export function* generateInkVariants(
  lineInk,
  { model, isVertical, letterCount },
) {
  const inkMap = model.family === 'han' ? trimToMainBand(lineInk) : lineInk;
  if (inkMap !== lineInk) {
    yield { inkMap };
  }
  // Tesseract misreads condensed typefaces, which are common on menus.
  const stretchFactor =
    (letterCount * LETTER_ASPECT_RATIO * inkMap.height) / inkMap.width;
  if (model.family === 'latin' && stretchFactor > MIN_STRETCH_FACTOR) {
    yield { inkMap: stretchInk(inkMap, stretchFactor) };
  }
  // The horizontal model makes other mistakes than the vertical one.
  if (isVertical && model.verticalModel) {
    yield { inkMap, isStraightened: true };
  }
  yield* MARGIN_RATIOS.map(marginRatio => ({ inkMap, marginRatio }));
}
