import { HAN_CHARACTER } from '../recognition/symbols.js';
import { getInlineOverlap, measurePair } from './measureFlow.js';

const KANA_ONLY = /^[\u3041-\u30FF\s]+$/;
const MAX_THICKNESS_RATIO = 0.75;

function isReadingOf(line, baseLine) {
  const [extent, baseExtent] = measurePair(line, baseLine);
  const gap = baseExtent.before - extent.after;
  return (
    HAN_CHARACTER.test(baseLine.text) &&
    extent.thickness < baseExtent.thickness * MAX_THICKNESS_RATIO &&
    Math.abs(gap + extent.thickness * 0.3) < extent.thickness * 0.6 &&
    getInlineOverlap(extent, baseExtent) > extent.length * 0.7
  );
}

/** Drops the small kana above or to the right of kanji, which only repeat their pronunciation. */
export function removeFurigana(lines) {
  return lines.filter(
    line =>
      !KANA_ONLY.test(line.text) ||
      !lines.some(baseLine => isReadingOf(line, baseLine)),
  );
}
