// A viewport is `{scale, x, y}`: the photo's zoom, where 1 is the width of the view, and its offset
// from the centre of the view. `sizes` is `{photo, view}`, with the photo measured at scale 1.

export const MAX_SCALE = 6;
const MAX_AUTOMATIC_SCALE = 1.6;
const REGION_MARGIN = 28;

function clamp(value, min, max) {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Returns the scale at which the entire photo is visible. */
export function getMinScale({ photo, view }) {
  'worklet';
  return Math.min(1, view.height / photo.height);
}

/** Keeps the photo centred along an axis where it fits, and covering the view where it does not. */
export function clampViewport({ scale, x, y }, { photo, view }) {
  'worklet';
  const maxX = Math.max(0, (photo.width * scale - view.width) / 2);
  const maxY = Math.max(0, (photo.height * scale - view.height) / 2);
  return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
}

/** Zooms by `factor`, keeping still the point `focus` of the view. */
export function zoomViewport({ scale, x, y }, factor, focus, sizes) {
  'worklet';
  const nextScale = clamp(scale * factor, getMinScale(sizes), MAX_SCALE);
  const focusX = focus.x - sizes.view.width / 2;
  const focusY = focus.y - sizes.view.height / 2;
  const viewport = {
    scale: nextScale,
    x: focusX + ((x - focusX) * nextScale) / scale,
    y: focusY + ((y - focusY) * nextScale) / scale,
  };
  return clampViewport(viewport, sizes);
}

/** Returns the viewport that shows `region`, whose edges are fractions of the photo's size. */
export function getRegionViewport({ left, top, right, bottom }, sizes) {
  const { photo, view } = sizes;
  const fittingScale = Math.min(
    (view.width - 2 * REGION_MARGIN) / ((right - left) * photo.width),
    (view.height - 2 * REGION_MARGIN) / ((bottom - top) * photo.height),
  );
  const scale = clamp(fittingScale, getMinScale(sizes), MAX_AUTOMATIC_SCALE);
  const viewport = {
    scale,
    x: (0.5 - (left + right) / 2) * photo.width * scale,
    y: (0.5 - (top + bottom) / 2) * photo.height * scale,
  };
  return clampViewport(viewport, sizes);
}
