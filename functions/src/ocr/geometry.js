// A box is `{centerX, centerY, width, height, angle}` in image pixels. `angle` is the clockwise
// rotation in radians about the centre.
import { getSum } from './statistics.js';

/** Returns the point's coordinates along the axes of a frame rotated by `angle`. */
function projectPoint([x, y], angle) {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  return [x * cos + y * sin, y * cos - x * sin];
}

/** Returns the image point at `offset` from the centre of `box`, along the box's own axes. */
export function toImagePoint({ centerX, centerY, angle }, offset) {
  const [x, y] = projectPoint(offset, -angle);
  return [centerX + x, centerY + y];
}

export function getCorners(box) {
  const { width, height } = box;
  return [
    [-width / 2, -height / 2],
    [width / 2, -height / 2],
    [width / 2, height / 2],
    [-width / 2, height / 2],
  ].map(corner => toImagePoint(box, corner));
}

/** Returns `{left, top, right, bottom}` of `points` in a frame rotated by `angle`. */
export function getBounds(points, angle) {
  const bounds = {
    left: Infinity,
    top: Infinity,
    right: -Infinity,
    bottom: -Infinity,
  };
  for (const point of points) {
    const [x, y] = projectPoint(point, angle);
    bounds.left = Math.min(bounds.left, x);
    bounds.right = Math.max(bounds.right, x);
    bounds.top = Math.min(bounds.top, y);
    bounds.bottom = Math.max(bounds.bottom, y);
  }
  return bounds;
}

/** Returns the smallest box with this `angle` that contains `points`. */
export function fitBox(points, angle) {
  const { left, top, right, bottom } = getBounds(points, angle);
  const [centerX, centerY] = projectPoint(
    [(left + right) / 2, (top + bottom) / 2],
    -angle,
  );
  return { centerX, centerY, width: right - left, height: bottom - top, angle };
}

/** Returns the same region, described in a frame turned clockwise by `quarterTurns` right angles. */
export function rotateBox(box, quarterTurns) {
  const isSwapped = quarterTurns % 2 !== 0;
  return {
    ...box,
    width: isSwapped ? box.height : box.width,
    height: isSwapped ? box.width : box.height,
    angle: normalizeAngle(box.angle + (quarterTurns * Math.PI) / 2),
  };
}

/** Returns the equivalent angle from -π to π. */
export function normalizeAngle(angle) {
  return Math.atan2(Math.sin(angle), Math.cos(angle));
}

/** Returns how far `point` is from the centre line of `box`: 0 on that line and 1 on the edge. */
export function getRelativeDistance(box, [x, y]) {
  const [offsetX, offsetY] = projectPoint(
    [x - box.centerX, y - box.centerY],
    box.angle,
  );
  const halfThickness = getThickness(box) / 2;
  const getAxisDistance = (offset, size) =>
    1 + (Math.abs(offset) - size / 2) / halfThickness;
  return Math.max(
    getAxisDistance(offsetX, box.width),
    getAxisDistance(offsetY, box.height),
  );
}

export function getLength(box) {
  return Math.max(box.width, box.height);
}

export function getThickness(box) {
  return Math.min(box.width, box.height);
}

export function getAspectRatio(box) {
  return getLength(box) / getThickness(box);
}

export function isTall(box) {
  return box.height > box.width;
}

/** Returns the fraction, from 0 to 1, of the text in `boxes` that runs down the image. */
export function getTallFraction(boxes) {
  const getExtent = group => getSum(group.map(box => getAspectRatio(box) - 1));
  return getExtent(boxes.filter(isTall)) / Math.max(1, getExtent(boxes));
}
