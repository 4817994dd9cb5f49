import { getBounds, getCorners, getLength } from '../geometry.js';

/**
 * Returns the extent of `box` in the writing frame of `{angle, isVertical}`: text runs from
 * `start` to `end`, and lines advance from `before` to `after`. Columns advance leftwards.
 */
export function measureFlow(box, { angle, isVertical }) {
  const { left, top, right, bottom } = getBounds(
    getCorners(box),
    isVertical ? angle + Math.PI / 2 : angle,
  );
  return {
    start: left,
    end: right,
    before: top,
    after: bottom,
    length: right - left,
    thickness: bottom - top,
  };
}

/** Returns the extents of two lines in the writing frame of the longer one. */
export function measurePair(first, second) {
  const longer = getLength(first.box) >= getLength(second.box) ? first : second;
  const frame = { angle: longer.box.angle, isVertical: longer.isVertical };
  return [measureFlow(first.box, frame), measureFlow(second.box, frame)];
}

/** Returns how far two extents overlap along the text; a gap is negative. */
export function getInlineOverlap(first, second) {
  return Math.min(first.end, second.end) - Math.max(first.start, second.start);
}

/** Returns how far two extents overlap across the text; a gap is negative. */
export function getCrossOverlap(first, second) {
  return (
    Math.min(first.after, second.after) - Math.max(first.before, second.before)
  );
}

export function getLineThickness({ box, isVertical }) {
  return isVertical ? box.width : box.height;
}
