// An ink map is a one-channel image `{data, width, height}`: 0 is background and 255 is text.
import {
  getRelativeDistance,
  getThickness,
  toImagePoint,
} from '../geometry.js';
import { cropBox } from './cropBox.js';
import { findComponents } from './findComponents.js';
import { measureInk } from './measureInk.js';

export const INK_THRESHOLD = 80;
const LINE_THICKNESS = 48;
// Stacked accents and Thai vowel marks lie outside the detected box.
const CROP_MARGIN = 0.5;
// These are in line thicknesses; distances are from the centre line.
const END_CROP_MARGIN = 0.2;
const CORE_DISTANCE = 0.23;
const MAX_MARK_DISTANCE = 0.72;
const MIN_RULE_LENGTH = 1.8;
const MAX_GLYPH_HEIGHT = 1.7;
const MAX_FRAGMENT_LENGTH = 0.27;

const END_MARGIN_RATIO = 0.25;
const MIN_SHARED_RELATIVE_DISTANCE = 0.6;
const MIN_NEIGHBOR_THICKNESS_RATIO = 0.6;
const MAX_DOT_SIZE_RATIO = 0.45;

/** True for a rule, a frame, or something else that is far from the line or leaves the crop. */
function isNoise({ left, top, right, bottom }, { width, height }) {
  const distance =
    Math.max(top - height / 2, height / 2 - bottom) / LINE_THICKNESS;
  const length = (right - left) / LINE_THICKNESS;
  const touchesEdge = top === 0 || bottom === height;
  const touchesEnd = left === 0 || right === width;
  if (distance > CORE_DISTANCE) {
    return (
      touchesEdge ||
      touchesEnd ||
      length > MIN_RULE_LENGTH ||
      distance > MAX_MARK_DISTANCE
    );
  }
  const isFrame =
    bottom - top > LINE_THICKNESS * MAX_GLYPH_HEIGHT && touchesEdge;
  return (
    isFrame || (touchesEnd && (touchesEdge || length < MAX_FRAGMENT_LENGTH))
  );
}

/** Returns the box in the image that `bounds` of the crop came from. */
function toImageBox({ left, top, right, bottom }, cropRegion, scale) {
  const [centerX, centerY] = toImagePoint(cropRegion, [
    (left + right) / 2 / scale - cropRegion.width / 2,
    (top + bottom) / 2 / scale - cropRegion.height / 2,
  ]);
  return {
    centerX,
    centerY,
    width: (right - left) / scale,
    height: (bottom - top) / scale,
    angle: cropRegion.angle,
  };
}

function isInOtherLine({ centerX, centerY }, box, otherBoxes) {
  const center = [centerX, centerY];
  const distance = getRelativeDistance(box, center);
  return (
    distance > MIN_SHARED_RELATIVE_DISTANCE &&
    otherBoxes.some(
      other =>
        getThickness(other) > box.height * MIN_NEIGHBOR_THICKNESS_RATIO &&
        getRelativeDistance(other, center) < Math.min(1, distance),
    )
  );
}

export function copyRegion(inkMap, { left, top, right, bottom }) {
  const width = right - left;
  const data = new Uint8ClampedArray(width * (bottom - top));
  for (let y = top; y < bottom; y++) {
    const start = y * inkMap.width + left;
    data.set(inkMap.data.subarray(start, start + width), (y - top) * width);
  }
  return { data, width, height: bottom - top };
}

/** Returns `inkMap` with only `components` and the faint pixels around them. */
function keepComponents({ data, width, height }, components) {
  const keptData = new Uint8ClampedArray(data.length);
  const offsets = [0, 1, 2, width - 1, width, width + 1, 2 * width];
  for (const { pixelIndexes } of components) {
    for (const index of pixelIndexes) {
      for (const offset of offsets) {
        keptData[index - offset] = data[index - offset];
        keptData[index + offset] = data[index + offset];
      }
    }
  }
  return { data: keptData, width, height };
}

function isEndDot(glyph, { left, top, right, bottom }) {
  const maxSize = (bottom - top) * MAX_DOT_SIZE_RATIO;
  return (
    (glyph.left === left || glyph.right === right) &&
    Math.max(glyph.right - glyph.left, glyph.bottom - glyph.top) < maxSize
  );
}

/**
 * Returns the ink map of the text that runs along `box`, without noise or margins. The map also
 * has the `box` of that ink, and `hasEndDot`: whether a dot or comma lies at either end.
 */
export function extractInk(image, box, { colors, otherBoxes }) {
  const cropRegion = {
    ...box,
    width: box.width + box.height * 2 * END_CROP_MARGIN,
    height: box.height * (1 + 2 * CROP_MARGIN),
  };
  const scale = LINE_THICKNESS / box.height;
  const inkMap = measureInk(cropBox(image, cropRegion, scale), colors);
  const glyphs = findComponents(inkMap, INK_THRESHOLD).filter(
    component =>
      !isNoise(component, inkMap) &&
      !isInOtherLine(toImageBox(component, cropRegion, scale), box, otherBoxes),
  );
  if (glyphs.length === 0) {
    return { ...inkMap, box, hasEndDot: false };
  }
  const bounds = {
    left: Math.min(...glyphs.map(glyph => glyph.left)),
    top: Math.min(...glyphs.map(glyph => glyph.top)),
    right: Math.max(...glyphs.map(glyph => glyph.right)),
    bottom: Math.max(...glyphs.map(glyph => glyph.bottom)),
  };
  return {
    ...copyRegion(keepComponents(inkMap, glyphs), bounds),
    box: toImageBox(bounds, cropRegion, scale),
    hasEndDot: glyphs.some(glyph => isEndDot(glyph, bounds)),
  };
}

/** Returns `inkMap` as black text on white, with a margin of `marginRatio` of its height. */
export function renderInk(inkMap, marginRatio) {
  const marginY = Math.round(inkMap.height * marginRatio);
  const marginX = Math.round(inkMap.height * END_MARGIN_RATIO);
  const width = inkMap.width + 2 * marginX;
  const height = inkMap.height + 2 * marginY;
  const data = new Uint8Array(width * height).fill(255);
  for (let y = 0; y < inkMap.height; y++) {
    for (let x = 0; x < inkMap.width; x++) {
      data[(y + marginY) * width + x + marginX] =
        255 - inkMap.data[y * inkMap.width + x];
    }
  }
  return { data, width, height };
}
