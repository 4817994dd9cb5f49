import { findFreeExtent } from './findFreeExtent';
import { getBlockFrame, getExtent, toFrame } from './frames';
import { splitIntoUnits, wrapUnits } from './wrapText';

export const LINE_HEIGHT_RATIO = 1.18;
const FONT_SIZE_RATIO = 0.72;
const FONT_SIZE_STEP = 0.94;
// The space, in ems, between the text and each end of its patch.
export const INSET_RATIO = 0.15;
// A translation that needs smaller type than this share of the original's takes free space too.
const MIN_SIZE_SHARE = 0.78;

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
    const growth = Math.max(0, lineThickness * 3.6 - boundingBox.width) / 2;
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

function layoutPatch(block, surroundings) {
  const frame = getBlockFrame(block);
  const units = splitIntoUnits(block.translation);
  const maxFontSize = block.lineThickness * FONT_SIZE_RATIO;
  const own = getExtent(frame, frame);
  const ownText = fitText(units, own, maxFontSize);
  if (ownText.fontSize >= maxFontSize * MIN_SIZE_SHARE) {
    return { frame, lines: ownText.lines, fontSize: ownText.fontSize };
  }

  const free = findFreeExtent(frame, getMaxGrowth(block), {
    ...surroundings,
    lineThickness: block.lineThickness,
  });
  const { lines, fontSize, width, height } = fitText(
    units,
    free,
    maxFontSize * MIN_SIZE_SHARE,
  );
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
export function layoutOverlay(blocks, imageSize) {
  const frames = blocks.map(getBlockFrame);
  const patches = [];
  blocks.forEach((block, blockIndex) => {
    if (isPainted(block)) {
      const otherFrames = frames.filter(
        (_frame, index) => index !== blockIndex,
      );
      const patch = layoutPatch(block, { otherFrames, imageSize });
      frames[blockIndex] = patch.frame;
      patches.push({ ...patch, blockIndex });
    }
  });
  return patches;
}
