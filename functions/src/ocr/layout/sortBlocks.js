import { getBounds, getCorners } from '../geometry.js';
import { rankBy } from '../statistics.js';
import { isRightToLeft } from './joinText.js';

// Boxes include a margin, so neighbours may overlap by this fraction of a line and still be apart.
const OVERLAP_TOLERANCE = 0.25;

/** Splits `items` into runs, in order, wherever none of them spans a gap along one axis. */
function splitAtGaps(items, startKey, endKey) {
  const runs = [];
  let runEnd = -Infinity;
  for (const item of rankBy(items, entry => -entry[startKey])) {
    if (item[startKey] >= runEnd) {
      runs.push([]);
    }
    runs.at(-1).push(item);
    runEnd = Math.max(runEnd, item[endKey]);
  }
  return runs;
}

/** Columns of paragraphs are read one after another; any other columns are a table's. */
function isProseColumn(items) {
  return items.some(({ block }) => block.lines.length > 2 && !block.isVertical);
}

function cutRecursively(items, isLeftward) {
  const rows = splitAtGaps(items, 'top', 'bottom');
  const columns = splitAtGaps(items, 'left', 'right');
  if (rows.length === 1 && columns.length === 1) {
    return rows[0];
  }
  const isCutByColumn =
    rows.length === 1 || (columns.length > 1 && columns.every(isProseColumn));
  const orderedColumns = isLeftward ? columns.reverse() : columns;
  return (isCutByColumn ? orderedColumns : rows).flatMap(part =>
    cutRecursively(part, isLeftward),
  );
}

/** Returns `blocks` in reading order, by recursive cuts in the frame of the longest block. */
export function sortBlocks(blocks) {
  if (blocks.length === 0) {
    return [];
  }
  const [longestBlock] = rankBy(blocks, ({ text }) => text.length);
  const items = blocks.map(block => {
    const { left, top, right, bottom } = getBounds(
      getCorners(block.box),
      longestBlock.box.angle,
    );
    const inset = block.lineThickness * OVERLAP_TOLERANCE;
    return {
      block,
      left: left + inset,
      top: top + inset,
      right: right - inset,
      bottom: bottom - inset,
    };
  });
  const isLeftward =
    longestBlock.isVertical || isRightToLeft(longestBlock.text);
  return cutRecursively(items, isLeftward).map(({ block }) => block);
}
