import { normalizeAngle } from '../geometry.js';
import { getColorDistance } from '../image/sampleColors.js';
import { rankBy } from '../statistics.js';
import {
  getCrossOverlap,
  getInlineOverlap,
  measurePair,
} from './measureFlow.js';
import { endsWithPrice, isPrice } from './prices.js';

// Distances are in line thicknesses, which include the detector's margin around the glyphs.
const MAX_LINE_PITCH = 1.5;
const MAX_COLUMN_PITCH = 1.75;
const MAX_CONTINUED_LINE_PITCH = 1.9;
const ALIGNMENT_TOLERANCE = 1.2;

const MAX_ANGLE_DIFFERENCE = 0.15;
const MAX_THICKNESS_RATIO = 1.45;
const MAX_COLOR_DISTANCE = 130;

const LIST_MARKER =
  /^(?:[•·●○■◆※*【\-–—]|\d{1,2}[.)]\s|[^\s:：]{1,12}\s?[:：])/u;
const SENTENCE_END = /[.!?。！？:：]$/u;

/** True when two lines have the same direction, and about the same size and colours. */
function haveSameStyle(first, second) {
  const thicknesses = [first, second].map(({ box, isVertical }) =>
    isVertical ? box.width : box.height,
  );
  return (
    first.isVertical === second.isVertical &&
    Math.abs(normalizeAngle(first.box.angle - second.box.angle)) <
      MAX_ANGLE_DIFFERENCE &&
    Math.max(...thicknesses) < Math.min(...thicknesses) * MAX_THICKNESS_RATIO &&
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
    .filter(({ pitch, overlap }) => pitch > 0.45 && overlap > 0);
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
  if (line.isVertical) {
    return pitch < MAX_COLUMN_PITCH && !endsWithPrice(line);
  }
  const isSentenceEnded = SENTENCE_END.test(line.text);
  const startsInLowerCase = /^\p{Ll}/u.test(follower.text);
  if (
    LIST_MARKER.test(follower.text) ||
    hasPrice(line, prices) ||
    (hasPrice(follower, prices) && !startsInLowerCase)
  ) {
    return false;
  }
  if (startsInLowerCase && !isSentenceEnded) {
    return pitch < MAX_CONTINUED_LINE_PITCH;
  }
  // A line that stops well short of the next one was broken on purpose.
  const startsWithCapital = /^\p{Lu}\p{Ll}/u.test(follower.text);
  const minLengthRatio = isSentenceEnded || startsWithCapital ? 0.85 : 0.4;
  return (
    pitch < MAX_LINE_PITCH &&
    extent.length > followerExtent.length * minLengthRatio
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
