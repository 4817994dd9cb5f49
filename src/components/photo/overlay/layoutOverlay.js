import { weakMapMemoize } from '@reduxjs/toolkit';

import { findFreeExtent } from './findFreeExtent';
import { getBlockFrame, getExtent, toFrame } from './frames';
import { splitIntoUnits, wrapUnits } from './wrapText';

export const LINE_HEIGHT_RATIO = 1.18;
// Font sizes as shares of the line's thickness. A column is as thick as a whole square glyph.
const FONT_SIZE_RATIO = 0.8;
const VERTICAL_FONT_SIZE_RATIO = 0.66;
const MAX_PEER_THICKNESS_RATIO = 1.3;
// A font size, as a share of the image's long side.
const LARGE_FONT_SHARE = 0.036;
const FONT_SIZE_STEP = 0.94;
// The space, in ems, between the text and each end of its patch.
export const INSET_RATIO = 0.15;

export function isPainted({ text, translation }) {
  return Boolean(translation) && translation !== text;
}

/** Returns the largest setting of `units`, up to `maxFontSize`, that fits in `extent`. */
function fitText(units, { left, top, right, bottom }, maxFontSize) {
  for (let fontSize = maxFontSize; ; fontSize *= FONT_SIZE_STEP) {
    const maxWidth = (right - left) / fontSize - 2 * INSET_RATIO;
    const { lines, width } = wrapUnits(units, maxWidth);
    const height = lines.length * fontSize * LINE_HEIGHT_RATIO;
    if ((width <= maxWidth && height <= bottom - top) || fontSize < 1) {
      return {
        lines,
        fontSize,
        width: (width + 2 * INSET_RATIO) * fontSize,
        height,
      };
    }
  }
}

function getMaxGrowth({ boundingBox, isVertical, alignment, lineThickness }) {
  if (isVertical) {
    // Horizontal words need more width than a column or two has.
    const growth = Math.max(0, lineThickness * 3.2 - boundingBox.width) / 2;
    return { left: growth, right: growth, top: 0, bottom: 0 };
  }
  const isOneLine = boundingBox.height < lineThickness * 1.5;
  const growth = isOneLine
    ? Math.max(boundingBox.width * 0.9, lineThickness * 3)
    : boundingBox.width * 0.1;
  const leftShare = { left: 0, center: 0.5, right: 1 }[alignment];
  return {
    left: growth * leftShare,
    right: growth * (1 - leftShare),
    top: lineThickness * 0.25,
    bottom: lineThickness * 0.25,
  };
}

/** Returns the range of at least `size` that contains `ownRange` and lies in `freeRange`. */
function growRange([ownStart, ownEnd], [freeStart, freeEnd], size) {
  const growth = Math.max(0, size - (ownEnd - ownStart));
  const startGrowth = Math.min(
    ownStart - freeStart,
    Math.max(growth / 2, growth - (freeEnd - ownEnd)),
  );
  return [ownStart - startGrowth, ownEnd + growth - startGrowth];
}

/** A line's thickness varies with its ascenders and accents, so similar lines share one size. */
function getFontSize({ lineThickness, isVertical }, blocks) {
  const peerThicknesses = blocks
    .map(block => block.lineThickness)
    .filter(
      thickness =>
        Math.max(thickness, lineThickness) <=
        Math.min(thickness, lineThickness) * MAX_PEER_THICKNESS_RATIO,
    )
    .sort((first, second) => first - second);
  const thickness = peerThicknesses[Math.floor(peerThicknesses.length / 2)];
  return thickness * (isVertical ? VERTICAL_FONT_SIZE_RATIO : FONT_SIZE_RATIO);
}

function layoutPatch(block, maxFontSize, surroundings) {
  const frame = getBlockFrame(block);
  const own = getExtent(frame, frame);
  const free = findFreeExtent(frame, getMaxGrowth(block), {
    ...surroundings,
    lineThickness: block.lineThickness,
  });
  const units = splitIntoUnits(block.translation);
  const freeText = fitText(units, free, maxFontSize);
  const ownText = fitText(units, own, maxFontSize);
  // Covering more of the photo must buy visibly larger type, where it is not large already.
  const { width: imageWidth, height: imageHeight } = surroundings.imageSize;
  const sufficientSize = Math.min(
    freeText.fontSize * FONT_SIZE_STEP,
    Math.max(imageWidth, imageHeight) * LARGE_FONT_SHARE,
  );
  const { lines, fontSize, width, height } =
    ownText.fontSize >= sufficientSize ? ownText : freeText;
  const [left, right] = growRange(
    [own.left, own.right],
    [free.left, free.right],
    width,
  );
  const [top, bottom] = growRange(
    [own.top, own.bottom],
    [free.top, free.bottom],
    height,
  );
  return {
    frame: toFrame(frame, { left, top, right, bottom }),
    lines,
    fontSize,
  };
}

/**
 * Returns a patch `{blockIndex, frame, lines, fontSize}`, in image pixels, for each block whose
 * translation differs from its text. A patch covers its block and stays clear of the others.
 */
export const layoutOverlay = weakMapMemoize((blocks, imageSize) => {
  const frames = blocks.map(getBlockFrame);
  const patches = [];
  blocks.forEach((block, blockIndex) => {
    if (isPainted(block)) {
      const otherFrames = frames.filter(
        (_frame, index) => index !== blockIndex,
      );
      const patch = layoutPatch(block, getFontSize(block, blocks), {
        otherFrames,
        imageSize,
      });
      frames[blockIndex] = patch.frame;
      patches.push({ ...patch, blockIndex });
    }
  });
  return patches;
});

/** Returns the edges of the part of the photo with text or patches, as fractions of its size. */
export function getTextRegion(blocks, imageSize) {
  const origin = { x: 0, y: 0, width: 0, height: 0, rotationDegrees: 0 };
  const extents = [
    ...blocks.map(getBlockFrame),
    ...layoutOverlay(blocks, imageSize).map(({ frame }) => frame),
  ].map(frame => getExtent(origin, frame));
  const getEdges = side => extents.map(extent => extent[side]);
  return {
    left: Math.min(...getEdges('left')) / imageSize.width,
    top: Math.min(...getEdges('top')) / imageSize.height,
    right: Math.max(...getEdges('right')) / imageSize.width,
    bottom: Math.max(...getEdges('bottom')) / imageSize.height,
  };
}
