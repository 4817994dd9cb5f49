import { normalizeAngle } from '../geometry.js';
import { getColorDistance } from '../image/sampleColors.js';
import { HAN_CHARACTER } from '../recognition/symbols.js';
import { rankBy } from '../statistics.js';
import {
  getCrossOverlap,
  getInlineOverlap,
  getLineThickness,
  measurePair,
} from './measureFlow.js';
import { endsWithPrice, isPrice } from './prices.js';

// Distances are in line thicknesses, which include the detector's margin around the glyphs.
const MIN_LINE_PITCH = 0.45;
const MAX_LINE_PITCH = 1.5;
const MAX_COLUMN_PITCH = 1.75;
const MAX_CONTINUED_LINE_PITCH = 1.9;
const MIN_LONG_LINE_LENGTH = 9;
const ALIGNMENT_TOLERANCE = 1.2;

const MAX_ANGLE_DIFFERENCE = 0.15;
const MIN_FULL_LENGTH_RATIO = 0.85;
const MIN_WRAPPED_LENGTH_RATIO = 0.4;
const MAX_THICKNESS_RATIO = 1.45;
// Han characters have no ascenders or descenders to vary a line's thickness.
const MAX_HAN_THICKNESS_RATIO = 1.28;
const MAX_COLOR_DISTANCE = 130;

const LIST_MARKER =
  /^(?:[•·●○■◆※*【\-–—]|\d{1,2}[.)]\s|[^\s:：]{1,12}\s?[:：])/u;
// A comma, or a common article, preposition or particle, which no item of a list ends with.
const UNFINISHED_END =
  /(?:[,、，をのはがに]|\s(?:the|of|to|and|with|for|in|de|du|des|del|la|le|el|y|et|der|die|das|und|von|für|di))$/u;
const SENTENCE_END = /[.!?。！？:：]$/u;

/** True when two lines have the same direction, and about the same size and colours. */
function haveSameStyle(first, second) {
  const isHanRow = [first, second].every(
    ({ text, isVertical }) => !isVertical && HAN_CHARACTER.test(text),
  );
  const maxThicknessRatio = isHanRow
    ? MAX_HAN_THICKNESS_RATIO
    : MAX_THICKNESS_RATIO;
  const thicknesses = [first, second].map(getLineThickness);
  return (
    first.isVertical === second.isVertical &&
    Math.abs(normalizeAngle(first.box.angle - second.box.angle)) <
      MAX_ANGLE_DIFFERENCE &&
    Math.max(...thicknesses) < Math.min(...thicknesses) * maxThicknessRatio &&
    getColorDistance(first.textColor, second.textColor) < MAX_COLOR_DISTANCE &&
    getColorDistance(first.backgroundColor, second.backgroundColor) <
      MAX_COLOR_DISTANCE
  );
}

function getCenter({ before, after }) {
  return (before + after) / 2;
}

/** Returns the line nearest to `line` among those that follow it, and its distance. */
function findFollower(line, lines) {
  const candidates = lines
    .filter(other => other !== line && other.isVertical === line.isVertical)
    .map(other => {
      const [extent, otherExtent] = measurePair(line, other);
      const thickness = (extent.thickness + otherExtent.thickness) / 2;
      return {
        follower: other,
        pitch: (getCenter(otherExtent) - getCenter(extent)) / thickness,
        overlap: getInlineOverlap(extent, otherExtent),
      };
    })
    .filter(({ pitch, overlap }) => pitch > MIN_LINE_PITCH && overlap > 0);
  return rankBy(candidates, ({ pitch }) => -pitch)[0];
}

function hasPrice(line, prices) {
  return (
    endsWithPrice(line) ||
    prices.some(price => {
      const [extent, priceExtent] = measurePair(line, price);
      return getCrossOverlap(extent, priceExtent) > priceExtent.thickness / 2;
    })
  );
}

function areAligned(first, second) {
  const startOffset = first.start - second.start;
  const endOffset = first.end - second.end;
  return [startOffset, endOffset, (startOffset + endOffset) / 2].some(
    offset => Math.abs(offset) < first.thickness * ALIGNMENT_TOLERANCE,
  );
}

/** Returns how far `nextText` may lie below `text` and still continue it; 0 if it cannot. */
function getMaxPitch(text, nextText, { lengthRatio, isLong }) {
  // A line that stops well short of the next one was broken on purpose.
  const isFull = isLong && lengthRatio > MIN_FULL_LENGTH_RATIO;
  if (SENTENCE_END.test(text)) {
    return isFull ? MAX_LINE_PITCH : 0;
  }
  if (/^\p{Ll}/u.test(nextText) || UNFINISHED_END.test(text)) {
    return MAX_CONTINUED_LINE_PITCH;
  }
  if (/^\p{Lu}\p{Ll}/u.test(nextText)) {
    return isFull ? MAX_LINE_PITCH : 0;
  }
  if (isFull && !/^[\p{Lu}\d]/u.test(nextText)) {
    return MAX_CONTINUED_LINE_PITCH;
  }
  return lengthRatio > MIN_WRAPPED_LENGTH_RATIO ? MAX_LINE_PITCH : 0;
}

/** True when `follower` carries on the text of `line`, as opposed to starting a new item. */
function isContinuation(line, { follower, pitch }, prices) {
  const [extent, followerExtent] = measurePair(line, follower);
  if (
    !haveSameStyle(line, follower) ||
    [line, follower].some(isPrice) ||
    !areAligned(extent, followerExtent)
  ) {
    return false;
  }
  if (hasPrice(line, prices)) {
    return false;
  }
  if (line.isVertical) {
    return pitch < MAX_COLUMN_PITCH;
  }
  const startsInLowerCase = /^\p{Ll}/u.test(follower.text);
  if (
    LIST_MARKER.test(follower.text) ||
    (hasPrice(follower, prices) && !startsInLowerCase)
  ) {
    return false;
  }
  return (
    pitch <
    getMaxPitch(line.text, follower.text, {
      lengthRatio: extent.length / followerExtent.length,
      isLong: extent.length > extent.thickness * MIN_LONG_LINE_LENGTH,
    })
  );
}

/** Groups `lines` into paragraphs, each an array of lines in reading order. */
export function groupParagraphs(lines) {
  const prices = lines.filter(isPrice);
  const nextLines = new Map();
  const continuingLines = new Set();
  for (const line of lines) {
    const candidate = findFollower(line, lines);
    if (
      candidate &&
      !continuingLines.has(candidate.follower) &&
      isContinuation(line, candidate, prices)
    ) {
      nextLines.set(line, candidate.follower);
      continuingLines.add(candidate.follower);
    }
  }
  return lines
    .filter(line => !continuingLines.has(line))
    .map(firstLine => {
      const paragraph = [];
      for (let line = firstLine; line; line = nextLines.get(line)) {
        paragraph.push(line);
      }
      return paragraph;
    });
}
