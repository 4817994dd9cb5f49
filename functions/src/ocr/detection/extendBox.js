import {
  getAspectRatio,
  getRelativeDistance,
  isTall,
  toImagePoint,
  rotateBox,
} from '../geometry.js';
import { cropBox } from '../image/cropBox.js';
import { findComponents } from '../image/findComponents.js';
import { INK_THRESHOLD } from '../image/inkMap.js';
import { measureInk } from '../image/measureInk.js';
import { sampleColors } from '../image/sampleColors.js';
import { rankBy } from '../statistics.js';

// Lengths are in line thicknesses. The window reaches inside the box, past a glyph that it cuts.
const WINDOW = { inside: 1, outside: 1.4, height: 1.5 };
const PIXELS_PER_THICKNESS = 32;
const MAX_GLYPH_GAP = 0.3;
const MIN_GLYPH_HEIGHT = 0.4;
const MAX_GLYPH_OFFSET = 0.55;
const MIN_GROWTH = 0.3;
const END_MARGIN = 0.1;
const MIN_ASPECT_RATIO = 1.5;

/** Returns the whole components around the box's end, measured from that end and its centre line. */
function findInkAtEnd(image, box, colors) {
  const [centerX, centerY] = toImagePoint(box, [
    (box.width + (WINDOW.outside - WINDOW.inside) * box.height) / 2,
    0,
  ]);
  const width = (WINDOW.inside + WINDOW.outside) * box.height;
  const window = {
    centerX,
    centerY,
    width,
    height: WINDOW.height * box.height,
    angle: box.angle,
  };
  const inkMap = measureInk(
    cropBox(image, window, PIXELS_PER_THICKNESS / box.height),
    colors,
  );
  return findComponents(inkMap, INK_THRESHOLD)
    .filter(
      ({ top, right, bottom }) =>
        top > 0 && bottom < inkMap.height && right < inkMap.width,
    )
    .map(({ left, top, right, bottom }) => ({
      start: left / PIXELS_PER_THICKNESS - WINDOW.inside,
      end: right / PIXELS_PER_THICKNESS - WINDOW.inside,
      top: top / PIXELS_PER_THICKNESS - WINDOW.height / 2,
      bottom: bottom / PIXELS_PER_THICKNESS - WINDOW.height / 2,
    }));
}

/** Returns by how many pixels the text continues past the end of `box`. */
function measureOverflow(image, box, colors, otherBoxes) {
  const isOutsideOtherBoxes = ({ start, end }) => {
    const center = toImagePoint(box, [
      box.width / 2 + ((start + end) / 2) * box.height,
      0,
    ]);
    return otherBoxes.every(other => getRelativeDistance(other, center) > 1);
  };
  const components = findInkAtEnd(image, box, colors).filter(
    component =>
      component.top > -MAX_GLYPH_OFFSET &&
      component.bottom < MAX_GLYPH_OFFSET &&
      component.end > 0 &&
      isOutsideOtherBoxes(component),
  );
  const glyph = { end: 0, top: Infinity, bottom: -Infinity };
  for (const { start, end, top, bottom } of rankBy(
    components,
    component => -component.start,
  )) {
    if (start - glyph.end < MAX_GLYPH_GAP) {
      glyph.end = Math.max(glyph.end, end);
      glyph.top = Math.min(glyph.top, top);
      glyph.bottom = Math.max(glyph.bottom, bottom);
    }
  }
  const isGlyph =
    glyph.end > MIN_GROWTH && glyph.bottom - glyph.top > MIN_GLYPH_HEIGHT;
  return isGlyph ? (glyph.end + END_MARGIN) * box.height : 0;
}

/** The detector often misses a line's first or last glyph. Returns `box`, lengthened over it. */
export function extendBox(image, box, otherBoxes) {
  if (getAspectRatio(box) < MIN_ASPECT_RATIO) {
    return box;
  }
  const quarterTurns = isTall(box) ? 1 : 0;
  const lineBox = rotateBox(box, quarterTurns);
  const colors = sampleColors(image, lineBox);
  const [endGrowth, startGrowth] = [lineBox, rotateBox(lineBox, 2)].map(
    directedBox => measureOverflow(image, directedBox, colors, otherBoxes),
  );
  const [centerX, centerY] = toImagePoint(lineBox, [
    (endGrowth - startGrowth) / 2,
    0,
  ]);
  const width = lineBox.width + startGrowth + endGrowth;
  return rotateBox({ ...lineBox, centerX, centerY, width }, -quarterTurns);
}
