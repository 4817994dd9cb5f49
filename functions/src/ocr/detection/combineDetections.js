import { getAspectRatio, getRelativeDistance, isTall } from '../geometry.js';

const MIN_ASPECT_RATIO = 2;

function containsCenter(box, { centerX, centerY }) {
  return getRelativeDistance(box, [centerX, centerY]) < 1;
}

function overlaps(box, other) {
  return containsCenter(box, other) || containsCenter(other, box);
}

/** True when `box` covers at least one glyph less than `column`. */
function isFragmentOf(box, column) {
  return column.height - box.height > column.width;
}

/**
 * Each detection pass misses or truncates some columns. Returns `rotatedBoxes`, from the pass over
 * the rotated image, completed with the columns of `uprightBoxes`.
 */
export function combineDetections(rotatedBoxes, uprightBoxes) {
  const missedColumns = uprightBoxes.filter(column => {
    const overlappingBoxes = rotatedBoxes.filter(box => overlaps(box, column));
    return (
      isTall(column) &&
      getAspectRatio(column) >= MIN_ASPECT_RATIO &&
      overlappingBoxes.every(box => isFragmentOf(box, column))
    );
  });
  return [
    ...rotatedBoxes.filter(
      box => !missedColumns.some(column => overlaps(box, column)),
    ),
    ...missedColumns,
  ];
}
