import { fitBox } from '../geometry.js';
import { rankBy } from '../statistics.js';

const MAX_TILT_DEGREES = 45;

/** Returns the ends of each pixel row of the region, which include its convex hull. */
export function getOutline({ pixelIndexes, top, bottom }, mapWidth) {
  const rows = Array.from({ length: bottom - top }, () => [Infinity, 0]);
  for (const index of pixelIndexes) {
    const row = rows[Math.floor(index / mapWidth) - top];
    row[0] = Math.min(row[0], index % mapWidth);
    row[1] = Math.max(row[1], (index % mapWidth) + 1);
  }
  return rows.flatMap(([left, right], rowIndex) => [
    [left, top + rowIndex + 0.5],
    [right, top + rowIndex + 0.5],
  ]);
}

function fitSmallestBox(outline, centerDegrees, stepDegrees, stepCount) {
  const steps = [0];
  for (let step = 1; step <= stepCount; step++) {
    steps.push(step, -step);
  }
  return rankBy(
    steps.map(step =>
      fitBox(outline, ((centerDegrees + step * stepDegrees) * Math.PI) / 180),
    ),
    box => -box.width * box.height,
  )[0];
}

/** Returns the minimum-area box around `outline`, tilted by about 45° at most. */
export function fitRegionBox(outline) {
  const { angle } = fitSmallestBox(outline, 0, 3, MAX_TILT_DEGREES / 3);
  return fitSmallestBox(outline, (angle * 180) / Math.PI, 0.2, 10);
}
