import { getSum } from '../statistics.js';
import { copyRegion, INK_THRESHOLD } from './inkMap.js';

// A row with less ink than this fraction of the fullest row separates two bands.
const GAP_INK_FRACTION = 0.1;
const MAX_BAND_HEIGHT_FRACTION = 0.88;
const MIN_BAND_HEIGHT_FRACTION = 0.4;

/**
 * Returns the horizontal band of `inkMap` with the most ink, which leaves out furigana and the
 * artwork around a speech bubble. Returns `inkMap` itself when no band stands out.
 */
export function trimToMainBand(inkMap) {
  const { data, width, height } = inkMap;
  const rowCounts = new Uint16Array(height);
  data.forEach((value, index) => {
    rowCounts[Math.floor(index / width)] += value > INK_THRESHOLD ? 1 : 0;
  });
  const gapCount = Math.max(...rowCounts) * GAP_INK_FRACTION;

  let mainBand = { top: 0, bottom: height, inkCount: 0 };
  let top = 0;
  for (let y = 0; y <= height; y++) {
    if (y === height || rowCounts[y] <= gapCount) {
      const inkCount = getSum(rowCounts.subarray(top, y));
      if (inkCount > mainBand.inkCount) {
        mainBand = { top, bottom: y, inkCount };
      }
      top = y + 1;
    }
  }
  const heightFraction = (mainBand.bottom - mainBand.top) / height;
  if (
    heightFraction < MIN_BAND_HEIGHT_FRACTION ||
    heightFraction > MAX_BAND_HEIGHT_FRACTION
  ) {
    return inkMap;
  }
  return copyRegion(inkMap, {
    left: 0,
    right: width,
    top: Math.max(0, mainBand.top - 1),
    bottom: Math.min(height, mainBand.bottom + 1),
  });
}
