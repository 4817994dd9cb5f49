import { hasLetters } from '../../store/photo/photoSteps';
import { getBlockFrame, getExtent } from './overlay/frames';
import { isPainted } from './overlay/layoutOverlay';

function isBeside(block, otherBlock) {
  const frame = getBlockFrame(block);
  const { top, bottom } = getExtent(frame, getBlockFrame(otherBlock));
  return Math.abs(top + bottom) / 2 < frame.height / 2;
}

/**
 * Returns `{blockIndex, text, translation, amount}` for each entry of the list view. A price or
 * other number that follows a text in the same row becomes its `amount`.
 */
export function getListEntries(blocks) {
  const entries = [];
  blocks.forEach((block, blockIndex) => {
    const entry = entries[entries.length - 1];
    const isAmount =
      !isPainted(block) &&
      /\d/.test(block.text) &&
      entry &&
      isBeside(blocks[entry.blockIndex], block);
    if (isAmount) {
      entry.amount = `${entry.amount} ${block.text}`.trim();
    } else {
      entries.push({
        blockIndex,
        text: block.text,
        translation: block.translation ?? block.text,
        amount: '',
      });
    }
  });
  return entries;
}

/** Returns the translated photo as plain text, one entry a line. */
export function formatTranslations(blocks) {
  return getListEntries(blocks)
    .map(({ translation, amount }) => `${translation} ${amount}`.trim())
    .join('\n');
}

/** True when the photo had more text than one request may hold. */
export function isPartlyTranslated(blocks) {
  return blocks.some(block => hasLetters(block) && block.translation === null);
}
