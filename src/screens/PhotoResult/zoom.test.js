import {
  clampViewport,
  getRegionViewport,
  MAX_SCALE,
  zoomViewport,
} from './zoom';

const SIZES = {
  view: { width: 400, height: 400 },
  photo: { width: 400, height: 800 },
};
const FULL_WIDTH = { scale: 1, x: 0, y: 0 };
const CENTER = { x: 200, y: 200 };

test('keeps the point under the fingers still while zooming', () => {
  expect(zoomViewport(FULL_WIDTH, 2, { x: 300, y: 100 }, SIZES)).toEqual({
    scale: 2,
    x: -100,
    y: 100,
  });
});

test.each([
  [100, MAX_SCALE],
  [0.01, 0.5],
])('limits a zoom by %d to scale %d', (factor, expectedScale) => {
  expect(zoomViewport(FULL_WIDTH, factor, CENTER, SIZES).scale).toBe(
    expectedScale,
  );
});

test('does not pan past the edge of the photo', () => {
  expect(clampViewport({ scale: 2, x: 900, y: -900 }, SIZES)).toEqual({
    scale: 2,
    x: 200,
    y: -600,
  });
});

test('centres a small region of text and enlarges it', () => {
  const viewport = getRegionViewport(
    { left: 0.4, top: 0.2, right: 0.6, bottom: 0.3 },
    SIZES,
  );

  expect(viewport).toEqual({ scale: 1.6, x: 0, y: 320 });
});
