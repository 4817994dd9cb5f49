import { fitBox, getCorners, getLength } from '../geometry.js';
import { getMedian, rankBy } from '../statistics.js';
import { getAlignment } from './getAlignment.js';
import { groupParagraphs } from './groupParagraphs.js';
import { joinText } from './joinText.js';
import { getLineThickness } from './measureFlow.js';
import { removeFurigana } from './removeFurigana.js';
import { sortBlocks } from './sortBlocks.js';

function mergeParagraph(lines) {
  const [longestLine] = rankBy(lines, ({ box }) => getLength(box));
  return {
    ...longestLine,
    lines,
    text: joinText(lines.map(({ text }) => text)),
    box: fitBox(
      // The ink reaches past a line's box at accents and furigana, which the overlay must cover.
      lines.flatMap(({ box, inkBox }) => [box, inkBox].flatMap(getCorners)),
      longestLine.box.angle,
    ),
    lineThickness: getMedian(lines.map(getLineThickness)),
  };
}

function formatColor(color) {
  return `#${Buffer.from(color).toString('hex')}`;
}

function formatBlock({ box, ...block }) {
  return {
    text: block.text,
    lines: block.lines.map(({ text }) => text),
    boundingBox: {
      x: Math.round(box.centerX - box.width / 2),
      y: Math.round(box.centerY - box.height / 2),
      width: Math.round(box.width),
      height: Math.round(box.height),
    },
    rotationDegrees: Math.round((box.angle * 1800) / Math.PI) / 10,
    isVertical: block.isVertical,
    alignment: block.alignment,
    lineThickness: Math.round(block.lineThickness),
    textColor: formatColor(block.textColor),
    backgroundColor: formatColor(block.backgroundColor),
  };
}

/**
 * Groups recognized lines into the blocks of the `ocr` response, in reading order. A block's
 * `boundingBox` is rotated clockwise about its centre by `rotationDegrees`.
 */
export function buildBlocks(lines) {
  const paragraphs = groupParagraphs(removeFurigana(lines));
  const blocks = sortBlocks(paragraphs.map(mergeParagraph));
  return blocks.map(block =>
    formatBlock({ ...block, alignment: getAlignment(block, blocks) }),
  );
}
