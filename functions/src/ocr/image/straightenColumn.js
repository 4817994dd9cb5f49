import { INK_THRESHOLD } from './inkMap.js';

const MIN_CELL_RATIO = 0.55;
const MAX_CELL_RATIO = 1.35;
const CUT_INK_COST = 6;
const GLYPH_GAP_RATIO = 0.08;

function countInkByPosition({ data, width }) {
  const counts = new Uint16Array(width);
  data.forEach((value, index) => {
    counts[index % width] += value > INK_THRESHOLD ? 1 : 0;
  });
  return counts;
}

/**
 * Returns the `[start, end]` ranges of the glyphs. They are the cheapest cover of the ink by
 * near-square cells, where a cell costs more the less square it is and the more ink it cuts.
 */
function findCells(inkCounts, size) {
  const { length } = inkCounts;
  const costs = new Float64Array(length + 1).fill(Infinity);
  const nextIndexes = new Int32Array(length);
  const isCellStart = new Uint8Array(length);
  costs[length] = 0;
  for (let start = length - 1; start >= 0; start--) {
    if (inkCounts[start] === 0) {
      costs[start] = costs[start + 1];
      nextIndexes[start] = start + 1;
    }
    const maxSize = size * MAX_CELL_RATIO;
    for (let cell = Math.ceil(size * MIN_CELL_RATIO); cell <= maxSize; cell++) {
      const end = Math.min(start + cell, length);
      const cutInk = end < length ? inkCounts[end] / size : 0;
      const cost =
        0.1 + (cell / size - 1) ** 2 + CUT_INK_COST * cutInk + costs[end];
      if (cost < costs[start]) {
        costs[start] = cost;
        nextIndexes[start] = end;
        isCellStart[start] = 1;
      }
    }
  }
  const cells = [];
  for (let start = 0; start < length; start = nextIndexes[start]) {
    if (isCellStart[start]) {
      cells.push([start, nextIndexes[start]]);
    }
  }
  return cells;
}

/**
 * Turns each glyph of a vertical column upright, giving a horizontal line. `inkMap` holds the
 * column from left to right, so its glyphs lie on their left side.
 */
export function straightenColumn(inkMap) {
  const size = inkMap.height;
  const inkCounts = countInkByPosition(inkMap);
  const cells = findCells(inkCounts, size);
  const advance = Math.ceil(size * (1 + GLYPH_GAP_RATIO));
  const width = Math.max(1, cells.length * advance);
  const height = Math.ceil(size * 1.1);
  const data = new Uint8ClampedArray(width * height);
  cells.forEach(([start, end], cellIndex) => {
    const cellCounts = inkCounts.subarray(start, end);
    const first = start + cellCounts.findIndex(count => count > 0);
    const last = start + cellCounts.findLastIndex(count => count > 0);
    const offsetY = Math.round((height - first - last) / 2);
    for (let position = first; position <= last; position++) {
      for (let x = 0; x < size; x++) {
        data[(position + offsetY) * width + cellIndex * advance + x] =
          inkMap.data[(size - 1 - x) * inkMap.width + position];
      }
    }
  });
  return { data, width, height };
}
