const GAP_COST = 0.7;
const SAME_CLASS_COST = 0.9;
const DIFFERENT_CLASS_COST = 1.2;
const UNDECOMPOSED_LETTERS = { đ: 'd', ł: 'l', ø: 'o', ı: 'i', '’': "'" };

/** Returns `text` without case, width or diacritics. */
export function toBaseForm(text) {
  const baseForm = text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
  return UNDECOMPOSED_LETTERS[baseForm] ?? baseForm;
}

function getCharacterClass(text) {
  return [/\p{sc=Han}/u, /\p{sc=Latin}|\d/u, /\p{L}/u].findIndex(pattern =>
    pattern.test(text),
  );
}

function describeSymbol({ text }) {
  return {
    baseForm: toBaseForm(text),
    characterClass: getCharacterClass(text),
  };
}

function getPairCost(first, second) {
  if (first.baseForm === second.baseForm) {
    return 0;
  }
  return first.characterClass === second.characterClass
    ? SAME_CLASS_COST
    : DIFFERENT_CLASS_COST;
}

/** Returns the cheapest alignment of two readings as pairs; a gap is undefined. */
export function alignSymbols(firstSymbols, secondSymbols) {
  const first = firstSymbols.map(describeSymbol);
  const second = secondSymbols.map(describeSymbol);
  const costs = [];
  for (let row = 0; row <= first.length; row++) {
    costs.push(new Float64Array(second.length + 1));
    for (let column = 0; column <= second.length; column++) {
      costs[row][column] =
        row === 0 || column === 0
          ? (row + column) * GAP_COST
          : Math.min(
              costs[row - 1][column] + GAP_COST,
              costs[row][column - 1] + GAP_COST,
              costs[row - 1][column - 1] +
                getPairCost(first[row - 1], second[column - 1]),
            );
    }
  }

  const pairs = [];
  let row = first.length;
  let column = second.length;
  while (row > 0 || column > 0) {
    const cost = costs[row][column];
    if (
      row === 0 ||
      (column > 0 && cost === costs[row][column - 1] + GAP_COST)
    ) {
      pairs.push([undefined, secondSymbols[--column]]);
    } else if (column === 0 || cost === costs[row - 1][column] + GAP_COST) {
      pairs.push([firstSymbols[--row], undefined]);
    } else {
      pairs.push([firstSymbols[--row], secondSymbols[--column]]);
    }
  }
  return pairs.reverse();
}
