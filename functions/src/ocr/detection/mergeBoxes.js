import {
  fitBox,
  getAspectRatio,
  getCorners,
  getLength,
  getRelativeDistance,
  getThickness,
  isTall,
} from '../geometry.js';
import {
  getCrossOverlap,
  getInlineOverlap,
  measureFlow,
} from '../layout/measureFlow.js';

const MIN_ASPECT_RATIO = 1.5;
const MIN_CROSS_OVERLAP = 0.72;
const MAX_GAP_RATIO = 0.1;
const MAX_MARK_SIZE_RATIO = 0.9;
const MAX_MARK_DISTANCE = 1.6;
const MAX_NESTED_DISTANCE = 0.7;

function continuesLine(box, fragment) {
  const frame = { angle: box.angle, isVertical: isTall(box) };
  const extent = measureFlow(box, frame);
  const fragmentExtent = measureFlow(fragment, frame);
  const thickness = Math.max(extent.thickness, fragmentExtent.thickness);
  return (
    getAspectRatio(box) >= MIN_ASPECT_RATIO &&
    getCrossOverlap(extent, fragmentExtent) > thickness * MIN_CROSS_OVERLAP &&
    getInlineOverlap(extent, fragmentExtent) >
      -getThickness(box) * MAX_GAP_RATIO
  );
}

/** True for a box inside a line's, or one around a vowel mark or accent just outside it. */
function isPartOf(box, lineBox) {
  const distance = getRelativeDistance(lineBox, [box.centerX, box.centerY]);
  const isMark = getLength(box) < getThickness(lineBox) * MAX_MARK_SIZE_RATIO;
  return distance < (isMark ? MAX_MARK_DISTANCE : MAX_NESTED_DISTANCE);
}

/**
 * Joins the pieces of a line that the detector split, and drops a box inside another, which
 * would be read twice. `boxes` are ordered from the largest.
 */
export function mergeBoxes(boxes) {
  const pendingBoxes = [...boxes];
  const mergedBoxes = [];
  while (pendingBoxes.length > 0) {
    const box = pendingBoxes.shift();
    const index = pendingBoxes.findIndex(other => continuesLine(box, other));
    if (index === -1) {
      mergedBoxes.push(box);
    } else {
      const corners = [box, ...pendingBoxes.splice(index, 1)].flatMap(
        getCorners,
      );
      pendingBoxes.unshift(fitBox(corners, box.angle));
    }
  }
  return mergedBoxes.filter(
    (box, index) =>
      !mergedBoxes.slice(0, index).some(other => isPartOf(box, other)),
  );
}
