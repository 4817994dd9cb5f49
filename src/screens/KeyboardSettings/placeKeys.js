import pages from '../../../keyboard/data/pages.json';

export const KEYBOARD_WIDTH = 360;
export const KEYBOARD_HEIGHT = 176;

// The keyboard appends this row to every layout but a grid. The numbers are shares of the width.
const BOTTOM_ROW = [
  ['{symbols}', 0.14],
  ['{globe}', 0.12],
  ['{space}', 0.47],
  ['.', 0.1],
  ['{enter}', 0.17],
];

function isFunctionKey(token) {
  return /^\{\w+\}$/.test(token);
}

/** Returns `[token, share]` for each key. Function keys divide what the characters leave. */
function measureRow(tokens, columnCount) {
  const functionKeyCount = tokens.filter(isFunctionKey).length;
  const characterShare = (tokens.length - functionKeyCount) / columnCount;
  return tokens.map(token => [
    token,
    isFunctionKey(token)
      ? (1 - characterShare) / functionKeyCount
      : 1 / columnCount,
  ]);
}

function placeRow(row, y, height) {
  const rowShare = row.reduce((sum, [, share]) => sum + share, 0);
  let nextX = ((1 - rowShare) / 2) * KEYBOARD_WIDTH;
  return row.map(([token, share]) => {
    const x = nextX;
    const width = share * KEYBOARD_WIDTH;
    nextX += width;
    const isFunction = isFunctionKey(token);
    const name = isFunction ? token.slice(1, -1) : token;
    return { name, isFunction, x, y, width, height };
  });
}

/** Returns `{name, isFunction, x, y, width, height}` for each key of `layout`'s letter page. */
export function placeKeys(layout, hasDigitRow) {
  const tokenRows = [
    ...(hasDigitRow ? [pages.digitRow] : []),
    ...layout.rows,
  ].map(row => row.split(' '));
  const columnCount = Math.max(...tokenRows.map(tokens => tokens.length));
  const rows = [
    ...tokenRows.map(tokens => measureRow(tokens, columnCount)),
    ...(layout.isGrid ? [] : [BOTTOM_ROW]),
  ];
  const rowHeight = KEYBOARD_HEIGHT / rows.length;
  return rows.flatMap((row, index) =>
    placeRow(row, index * rowHeight, rowHeight),
  );
}
