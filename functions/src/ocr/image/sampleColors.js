import { getThickness } from '../geometry.js';
import { getMedian, rankBy } from '../statistics.js';
import { cropBox } from './cropBox.js';

const SAMPLE_THICKNESS = 28;
// A tight box has strokes along its edges, so the sample reaches a little outside it.
const GROWTH_RATIO = 0.15;
const CLEAR_PIXEL_SHARE = 0.7;
// Stroke centres are about this share of a line's pixels; the rest blend into the background.
const STROKE_PIXEL_SHARE = 0.12;

function getMedianColor(colors) {
  return [0, 1, 2].map(channel =>
    getMedian(colors.map(color => color[channel])),
  );
}

export function getColorDistance(first, second) {
  return Math.sqrt(
    (first[0] - second[0]) ** 2 +
      (first[1] - second[1]) ** 2 +
      (first[2] - second[2]) ** 2,
  );
}

/** Returns the median of the `share` of `colors` that lie farthest from `baseColor`. */
function getContrastingColor(colors, baseColor, share) {
  const rankedColors = rankBy(colors, color =>
    getColorDistance(color, baseColor),
  );
  return getMedianColor(
    rankedColors.slice(0, Math.ceil(colors.length * share)),
  );
}

/** Returns a line's `{textColor, backgroundColor}` as `[red, green, blue]`. */
export function sampleColors(image, box) {
  const growth = getThickness(box) * GROWTH_RATIO;
  const { data, width, height } = cropBox(
    image,
    { ...box, width: box.width + growth, height: box.height + growth },
    Math.min(1, SAMPLE_THICKNESS / getThickness(box)),
  );
  const margin = Math.min(width, height) * 0.2;
  const outerColors = [];
  const innerColors = [];
  for (let index = 0; index < width * height; index++) {
    const x = index % width;
    const y = Math.floor(index / width);
    const edgeDistance = Math.min(x, y, width - 1 - x, height - 1 - y);
    const color = [data[index * 3], data[index * 3 + 1], data[index * 3 + 2]];
    (edgeDistance < margin ? outerColors : innerColors).push(color);
  }
  const textColor = getContrastingColor(
    innerColors,
    getMedianColor(outerColors),
    STROKE_PIXEL_SHARE,
  );
  return {
    textColor,
    backgroundColor: getContrastingColor(
      outerColors,
      textColor,
      CLEAR_PIXEL_SHARE,
    ),
  };
}
