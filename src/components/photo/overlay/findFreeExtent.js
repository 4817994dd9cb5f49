import { getExtent, toImagePoint } from './frames';

// A box includes a margin around its glyphs, so neighbours may share this much of a line.
const OVERLAP_TOLERANCE = 0.25;
const CLEARANCE = 0.15;
const SHRINK_STEP_COUNT = 8;

const OPPOSITE_SIDES = {
  left: 'right',
  right: 'left',
  top: 'bottom',
  bottom: 'top',
};
const SIGNS = { left: -1, top: -1, right: 1, bottom: 1 };

function isInsideImage(frame, offset, { width, height }) {
  const [x, y] = toImagePoint(frame, offset);
  return x >= 0 && y >= 0 && x <= width && y <= height;
}

/** Returns where `side` of `extent` lies after moving outwards by up to `maxGrowth`. */
function growSide(
  extent,
  side,
  maxGrowth,
  { frame, obstacles, imageSize, lineThickness },
) {
  const isHorizontal = side === 'left' || side === 'right';
  const [start, end] = isHorizontal ? ['top', 'bottom'] : ['left', 'right'];
  const sign = SIGNS[side];
  const tolerance = lineThickness * OVERLAP_TOLERANCE;
  let growth = maxGrowth;
  for (const obstacle of obstacles) {
    const isAlongside =
      obstacle[end] > extent[start] + tolerance &&
      obstacle[start] < extent[end] - tolerance;
    if (isAlongside && sign * obstacle[side] > sign * extent[side]) {
      const gap = sign * (obstacle[OPPOSITE_SIDES[side]] - extent[side]);
      growth = Math.min(growth, Math.max(0, gap - lineThickness * CLEARANCE));
    }
  }
  const middle = (extent[start] + extent[end]) / 2;
  for (let step = SHRINK_STEP_COUNT; step > 0; step--) {
    const position = extent[side] + (sign * growth * step) / SHRINK_STEP_COUNT;
    if (
      isInsideImage(
        frame,
        isHorizontal ? [position, middle] : [middle, position],
        imageSize,
      )
    ) {
      return position;
    }
  }
  return extent[side];
}

/**
 * Returns the extent of `frame`, grown on each side by up to `maxGrowth[side]`, without leaving
 * the image or reaching one of `otherFrames`.
 */
export function findFreeExtent(
  frame,
  maxGrowth,
  { otherFrames, ...surroundings },
) {
  const obstacles = otherFrames.map(other => getExtent(frame, other));
  const extent = getExtent(frame, frame);
  for (const side of ['left', 'right', 'top', 'bottom']) {
    extent[side] = growSide(extent, side, maxGrowth[side], {
      ...surroundings,
      frame,
      obstacles,
    });
  }
  return extent;
}
