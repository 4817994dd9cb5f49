import { getMean, rankBy } from '../statistics.js';
import { isRightToLeft } from './joinText.js';
import { measureFlow } from './measureFlow.js';

const ANCHORS = {
  left: ({ start }) => start,
  center: ({ start, end }) => (start + end) / 2,
  right: ({ end }) => end,
};
const NEIGHBOR_DISTANCE = 6;
const MAX_OFFSET_RATIO = 0.6;

/**
 * Returns 'left', 'center' or 'right': the edge that the block's lines share, or for a single
 * line, the edge that it shares with nearby blocks.
 */
export function getAlignment(block, blocks) {
  if (block.isVertical) {
    return 'center';
  }
  const frame = { angle: block.box.angle, isVertical: false };
  const extent = measureFlow(block.lines[0].box, frame);
  const peers =
    block.lines.length > 1
      ? block.lines.slice(1)
      : blocks.filter(other => other !== block);
  const peerExtents = peers
    .map(({ box }) => measureFlow(box, frame))
    .filter(
      ({ before }) =>
        Math.abs(before - extent.before) < extent.thickness * NEIGHBOR_DISTANCE,
    );
  const getAgreement = alignment =>
    getMean(
      peerExtents.map(peerExtent => {
        const offset =
          ANCHORS[alignment](peerExtent) - ANCHORS[alignment](extent);
        return Math.max(
          0,
          MAX_OFFSET_RATIO - Math.abs(offset) / extent.thickness,
        );
      }),
    );
  // Justified lines agree at every anchor, so the edge where reading starts gets a bonus.
  const startAlignment = isRightToLeft(block.text) ? 'right' : 'left';
  const [alignment] = rankBy(
    ['center', 'left', 'right'],
    name => getAgreement(name) * (name === startAlignment ? 1.5 : 1),
  );
  return alignment;
}
