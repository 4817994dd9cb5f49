import { getSum, rankBy } from '../statistics.js';
import { alignSymbols } from './alignSymbols.js';
import { getConfidence } from './symbols.js';

// A reading of only a part of the line can be sure, but is not the better one.
const MIN_LENGTH_FRACTION = 0.7;
// A gap has no confidence of its own, so it votes with this fraction of its reading's.
const GAP_WEIGHT = 0.7;

function rankReadings(readings) {
  const maxLength = Math.max(1, ...readings.map(symbols => symbols.length));
  return rankBy(
    readings,
    symbols =>
      getConfidence(symbols) *
      Math.min(1, symbols.length / (maxLength * MIN_LENGTH_FRACTION)),
  );
}

/** Returns the vote of `reading` at each symbol of `pivot`; a gap's `text` is empty. */
function collectVotes(pivot, reading) {
  const readingConfidence = getConfidence(reading);
  return alignSymbols(pivot, reading)
    .filter(([pivotSymbol]) => pivotSymbol)
    .map(([, symbol]) => {
      const { text, confidence } = symbol ?? {
        text: '',
        confidence: GAP_WEIGHT * readingConfidence,
      };
      return { text, confidence, weight: confidence * readingConfidence ** 2 };
    });
}

function electVote(votes) {
  const getTotalWeight = ({ text }) =>
    getSum(votes.filter(vote => vote.text === text).map(vote => vote.weight));
  return rankBy(
    rankBy(votes, vote => vote.confidence),
    getTotalWeight,
  )[0];
}

/** Returns the surest of several `readings` of one line, corrected by a vote at each symbol. */
export function voteOnReadings(readings) {
  const [pivot] = rankReadings(readings);
  const votesByReading = readings.map(reading => collectVotes(pivot, reading));
  return pivot
    .map((symbol, index) => {
      const { text, confidence } = electVote(
        votesByReading.map(votes => votes[index]),
      );
      return { ...symbol, text, confidence };
    })
    .filter(({ text }) => text !== '');
}
