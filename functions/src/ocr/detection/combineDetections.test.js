import { expect, test } from 'vitest';

import { combineDetections } from './combineDetections.js';

const column = { centerX: 50, centerY: 100, width: 20, height: 200, angle: 0 };

test('a column that only the upright pass found is added', () => {
  const missedColumn = { ...column, centerX: 80 };
  expect(combineDetections([column], [missedColumn])).toEqual([
    column,
    missedColumn,
  ]);
});

test('a truncated column is replaced by the complete one', () => {
  const fragment = { ...column, centerY: 150, height: 100 };
  expect(combineDetections([fragment], [column])).toEqual([column]);
});

test('a column that both passes found is kept once', () => {
  expect(combineDetections([column], [{ ...column, height: 204 }])).toEqual([
    column,
  ]);
});
