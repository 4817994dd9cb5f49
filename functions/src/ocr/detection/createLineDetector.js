import sharp from 'sharp';

import {
  fitBox,
  getAspectRatio,
  getTallFraction,
  getThickness,
} from '../geometry.js';
import { findComponents } from '../image/findComponents.js';
import { loadPaddleModel } from '../onnx.js';
import { getMean, getMedian, rankBy } from '../statistics.js';
import { combineDetections } from './combineDetections.js';
import { extendBox } from './extendBox.js';
import { fitRegionBox, getOutline } from './fitRegionBox.js';
import { mergeBoxes } from './mergeBoxes.js';

const MAX_INPUT_SIDE = 1280;
const MAX_ENLARGEMENT = 1.5;
const MODEL_STRIDE = 32;
const PIXEL_THRESHOLD = 0.3;
const REGION_THRESHOLD = 0.6;
const MIN_REGION_THICKNESS = 2;
// In pixels of the image. Neither engine reads a smaller glyph.
const MIN_BOX_THICKNESS = 7;
const UNCLIP_RATIO = 1.6;
const MIN_TALL_FRACTION = 0.3;
const MIN_GLYPH_COUNT = 3;
const MAX_LINE_COUNT = 400;
// A shorter region's own angle is unreliable, so it takes the angle of the page.
const MIN_DIRECTED_ASPECT_RATIO = 3;

async function resizeForModel({ data, width, height }) {
  const scale = Math.min(
    MAX_ENLARGEMENT,
    MAX_INPUT_SIDE / Math.max(width, height),
  );
  const [scaledWidth, scaledHeight] = [width, height].map(side =>
    Math.ceil(side * scale),
  );
  const getPadding = side =>
    (MODEL_STRIDE - (side % MODEL_STRIDE)) % MODEL_STRIDE;
  const resized = await sharp(data, { raw: { width, height, channels: 3 } })
    .resize(scaledWidth, scaledHeight, { fit: 'fill' })
    .extend({
      right: getPadding(scaledWidth),
      bottom: getPadding(scaledHeight),
      extendWith: 'copy',
    })
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { input: { ...resized.info, data: resized.data }, scale };
}

async function rotateImageLeft({ data, width, height }) {
  const rotatedData = await sharp(data, { raw: { width, height, channels: 3 } })
    .rotate(-90)
    .raw()
    .toBuffer();
  return { data: rotatedData, width: height, height: width };
}

function findRegions(probabilityMap) {
  return findComponents(probabilityMap, PIXEL_THRESHOLD)
    .filter(
      ({ pixelIndexes }) =>
        getMean(pixelIndexes.map(index => probabilityMap.data[index])) >=
        REGION_THRESHOLD,
    )
    .map(component => getOutline(component, probabilityMap.width))
    .map(outline => ({ outline, box: fitRegionBox(outline) }))
    .filter(({ box }) => getThickness(box) >= MIN_REGION_THICKNESS);
}

/** The model marks a shrunken core of each line; this restores the line's full size. */
function unclipBox({ centerX, centerY, width, height, angle }, scale) {
  const growth = (width * height * UNCLIP_RATIO) / (width + height);
  return {
    centerX: centerX / scale,
    centerY: centerY / scale,
    width: (width + growth) / scale,
    height: (height + growth) / scale,
    angle,
  };
}

/** True when no box is a line, as when the model cuts a widely spaced column into its glyphs. */
function areSeparateGlyphs(boxes) {
  return (
    boxes.length >= MIN_GLYPH_COUNT &&
    boxes.every(box => getAspectRatio(box) < MIN_DIRECTED_ASPECT_RATIO)
  );
}

function selectLargest(boxes) {
  return rankBy(boxes, box => box.width * box.height).slice(0, MAX_LINE_COUNT);
}

/** Loads the DBNet text detector as a function from an RGB image to the boxes of its lines. */
export async function createLineDetector(modelPath) {
  const runModel = await loadPaddleModel(modelPath);

  async function detectBoxes(image) {
    const { input, scale } = await resizeForModel(image);
    const { data } = await runModel(input);
    const regions = findRegions({ data, width: input.width });
    const isDirected = ({ box }) =>
      getAspectRatio(box) >= MIN_DIRECTED_ASPECT_RATIO;
    const pageAngle =
      getMedian(regions.filter(isDirected).map(({ box }) => box.angle)) ?? 0;
    const boxes = regions.map(region =>
      unclipBox(
        isDirected(region) ? region.box : fitBox(region.outline, pageAngle),
        scale,
      ),
    );
    return mergeBoxes(
      selectLargest(
        boxes.filter(box => getThickness(box) >= MIN_BOX_THICKNESS),
      ),
    );
  }

  async function detectRowsOrColumns(image) {
    const boxes = await detectBoxes(image);
    const hasColumns = getTallFraction(boxes) >= MIN_TALL_FRACTION;
    if (!hasColumns && !areSeparateGlyphs(boxes)) {
      return boxes;
    }
    // The model prefers rows, and cuts across close columns unless they are turned into rows.
    const rotatedBoxes = await detectBoxes(await rotateImageLeft(image));
    const columnBoxes = rotatedBoxes.map(box => ({
      centerX: image.width - box.centerY,
      centerY: box.centerX,
      width: box.height,
      height: box.width,
      angle: box.angle,
    }));
    return hasColumns || getTallFraction(columnBoxes) > 0.5
      ? selectLargest(combineDetections(columnBoxes, boxes))
      : boxes;
  }

  return async function detectLines(image) {
    const boxes = await detectRowsOrColumns(image);
    return mergeBoxes(
      boxes.map(box =>
        extendBox(
          image,
          box,
          boxes.filter(other => other !== box),
        ),
      ),
    );
  };
}
