import { toImagePoint } from '../geometry.js';
import { getMedian, getSum, rankBy } from '../statistics.js';
import { cropBox } from './cropBox.js';

const SAMPLE_HEIGHT = 24;
const SEGMENT_ASPECT_RATIO = 2;
const MAX_SEGMENT_COUNT = 5;
// A tight box has strokes along its edges, so the sample reaches a little outside it.
const GROWTH_RATIO = 0.15;
const EDGE_RATIO = 0.2;
// Stroke centres are about this fraction of a line's pixels; the rest blend into the background.
const STROKE_PIXEL_FRACTION = 0.12;
const CLEAR_PIXEL_FRACTION = 0.7;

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

function sampleSegment(image, box) {
  const { data, width } = cropBox(image, box, SAMPLE_HEIGHT / box.height);
  const colors = Array.from({ length: data.length / 3 }, (_, index) => [
    data[index * 3],
    data[index * 3 + 1],
    data[index * 3 + 2],
  ]);
  const edgeLength = Math.round(SAMPLE_HEIGHT * EDGE_RATIO) * width;
  const edgeColors = [
    ...colors.slice(0, edgeLength),
    ...colors.slice(-edgeLength),
  ];
  const textColor = getContrastingColor(
    colors.slice(edgeLength, -edgeLength),
    getMedianColor(edgeColors),
    STROKE_PIXEL_FRACTION,
  );
  return {
    textColor,
    backgroundColor: getContrastingColor(
      edgeColors,
      textColor,
      CLEAR_PIXEL_FRACTION,
    ),
  };
}

/**
 * Returns `{textColor, backgroundColor}`, each `[red, green, blue]`, of the text that runs along
 * `box`. They come from its most typical segment, so that a shadow across the line does not count.
 */
export function sampleColors(image, box) {
  const width = Math.min(box.width, box.height * SEGMENT_ASPECT_RATIO);
  const segmentCount = Math.min(
    MAX_SEGMENT_COUNT,
    Math.round(box.width / width),
  );
  const samples = Array.from({ length: segmentCount }, (_, index) => {
    const [centerX, centerY] = toImagePoint(box, [
      ((index + 0.5) / segmentCount - 0.5) * box.width,
      0,
    ]);
    return sampleSegment(image, {
      ...box,
      centerX,
      centerY,
      width,
      height: box.height * (1 + GROWTH_RATIO),
    });
  });
  const getContrast = ({ textColor, backgroundColor }) =>
    getSum(textColor) - getSum(backgroundColor);
  const polarity = Math.sign(getSum(samples.map(getContrast)));
  return rankBy(samples, sample => polarity * getContrast(sample))[
    Math.floor((segmentCount - 1) / 2)
  ];
}
