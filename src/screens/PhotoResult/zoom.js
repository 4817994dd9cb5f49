// A viewport is `{scale, x, y}`: the photo's zoom, and its offset from the centre of the view.

export const MAX_ZOOM = 6;

function clamp(value, min, max) {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Keeps the photo centred along an axis where it fits, and covering the view where it does not. */
export function clampViewport({ scale, x, y }, photoSize, viewSize) {
  'worklet';
  const maxX = Math.max(0, (photoSize.width * scale - viewSize.width) / 2);
  const maxY = Math.max(0, (photoSize.height * scale - viewSize.height) / 2);
  return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
}

/** Zooms by `factor`, keeping still the point `focus`, measured from the centre of the view. */
export function zoomViewport({ scale, x, y }, factor, focus) {
  'worklet';
  const nextScale = clamp(scale * factor, 1, MAX_ZOOM);
  return {
    scale: nextScale,
    x: focus.x + ((x - focus.x) * nextScale) / scale,
    y: focus.y + ((y - focus.y) * nextScale) / scale,
  };
}
