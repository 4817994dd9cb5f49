import { RARE_WORD_COST } from './readMozcSource.mjs';
import { isIncompleteForm } from './wordClasses.mjs';

const BOUNDARY_CLASS = 0;

function groupByReading(entries) {
  const groups = new Map();
  for (const entry of entries) {
    if (!groups.has(entry.reading)) {
      groups.set(entry.reading, []);
    }
    groups.get(entry.reading).push(entry);
  }
  return groups;
}

function removeRepeatedRareWords(sortedEntries) {
  return sortedEntries.filter(
    (entry, index) =>
      entry.cost < RARE_WORD_COST ||
      sortedEntries.findIndex(({ text }) => text === entry.text) === index,
  );
}

/**
 * Groups `entries` into one record a reading, in code unit order. A record's first entry is its best standalone word,
 * which prediction offers at `predictionCost` (Infinity: never); the other entries follow in ascending cost.
 */
export function createRecords(entries, grammar, isPredictable) {
  const { classNames, connectionCosts } = grammar;
  const getStandaloneCost = ({ leftClass, rightClass, cost }) =>
    connectionCosts[BOUNDARY_CLASS * classNames.length + leftClass] +
    cost +
    connectionCosts[rightClass * classNames.length + BOUNDARY_CLASS];

  const groups = groupByReading(entries);
  return [...groups.keys()].sort().map(reading => {
    const sortedEntries = removeRepeatedRareWords(
      groups.get(reading).sort((first, second) => first.cost - second.cost),
    );
    const best = sortedEntries.reduce((first, second) =>
      second.cost < RARE_WORD_COST &&
      getStandaloneCost(second) < getStandaloneCost(first)
        ? second
        : first,
    );
    const canPredict =
      best.cost < RARE_WORD_COST &&
      !best.isNumber &&
      !isIncompleteForm(classNames[best.rightClass]) &&
      isPredictable(best.text);
    return {
      reading,
      entries: [best, ...sortedEntries.filter(entry => entry !== best)],
      predictionCost: canPredict ? getStandaloneCost(best) : Infinity,
    };
  });
}
