import { expect, test } from 'vitest';

import { buildBlocks } from './buildBlocks.js';

const THICKNESS = 40;

/** A horizontal line with its top left corner at `x`, `y`. */
function createRow(
  text,
  x,
  y,
  { length = text.length * 20, thickness = THICKNESS, ...fields } = {},
) {
  const box = {
    centerX: x + length / 2,
    centerY: y + thickness / 2,
    width: length,
    height: thickness,
    angle: 0,
  };
  return {
    text,
    box,
    inkBox: box,
    isVertical: false,
    textColor: [0, 0, 0],
    backgroundColor: [255, 255, 255],
    ...fields,
  };
}

function createColumn(text, x, y, thickness = THICKNESS) {
  return createRow(text, x, y, {
    length: thickness,
    thickness: text.length * thickness,
    isVertical: true,
  });
}

function getTexts(lines) {
  return buildBlocks(lines).map(({ text }) => text);
}

test.each([
  [
    'a lower-case continuation',
    'Please do not',
    'feed the ducks',
    'Please do not feed the ducks',
  ],
  ['a hyphenated word', 'No photo-', 'graphy here', 'No photography here'],
  [
    'a line that ends in a preposition',
    'Twinned with',
    'Lyon, France',
    'Twinned with Lyon, France',
  ],
  ['capitals', 'KEEP OFF', 'THE GRASS', 'KEEP OFF THE GRASS'],
  [
    'Japanese, without a space',
    'ここで靴を',
    '脱いでください',
    'ここで靴を脱いでください',
  ],
  [
    'Korean, with a space',
    '신발을 벗고',
    '들어오세요',
    '신발을 벗고 들어오세요',
  ],
])('joins %s', (_name, firstText, secondText, expectedText) => {
  expect(
    getTexts([createRow(firstText, 0, 0), createRow(secondText, 0, 48)]),
  ).toEqual([expectedText]);
});

test.each([
  [
    'items of a list',
    createRow('Roast chicken', 0, 0),
    createRow('Fish pie', 0, 48),
  ],
  ['bulleted items', createRow('• tea', 0, 0), createRow('• coffee', 0, 48)],
  [
    'rows that end in a price',
    createRow('green tea 3.50', 0, 0),
    createRow('coffee 4.00', 0, 48),
  ],
  ['distant lines', createRow('Please wait', 0, 0), createRow('here', 0, 120)],
  [
    'a heading and its text',
    createRow('NOTICE', 0, 0, { thickness: 70 }),
    createRow('lift closed', 0, 76),
  ],
  [
    'lines in different colours',
    createRow('Sale', 0, 0, { textColor: [220, 0, 0] }),
    createRow('ends today', 0, 48),
  ],
])('keeps %s apart', (_name, firstLine, secondLine) => {
  expect(getTexts([secondLine, firstLine])).toEqual([
    firstLine.text,
    secondLine.text,
  ]);
});

test('keeps apart close menu rows that each have a price', () => {
  const lines = [
    createRow('枝豆', 0, 0),
    createRow('餃子', 0, 48),
    createRow('350円', 400, 0),
    createRow('450円', 400, 48),
  ];

  expect(getTexts(lines)).toEqual(['枝豆', '350円', '餃子', '450円']);
});

test('reads two columns of prose one after the other', () => {
  const createParagraph = (word, x, y) =>
    [0, 48, 96].map(offset => createRow(word, x, y + offset));
  const lines = [
    ...createParagraph('one', 0, 0),
    ...createParagraph('six', 400, 0),
    ...createParagraph('two', 0, 300),
    ...createParagraph('ten', 400, 300),
  ];

  expect(getTexts(lines)).toEqual([
    'one one one',
    'two two two',
    'six six six',
    'ten ten ten',
  ]);
});

test('orders vertical speech bubbles from right to left', () => {
  const lines = [
    createColumn('行こう', 100, 0),
    createColumn('休みです', 450, 0),
    createColumn('今日は', 500, 0),
  ];

  expect(getTexts(lines)).toEqual(['今日は休みです', '行こう']);
});

test('drops the furigana beside a column', () => {
  expect(
    getTexts([
      createColumn('今日は', 100, 0),
      createColumn('きょう', 138, 0, 20),
    ]),
  ).toEqual(['今日は']);
});

test.each([
  ['left', 0],
  ['center', 80],
  ['right', 160],
])('reports %s alignment', (alignment, x) => {
  const [block] = buildBlocks([
    createRow('Please wait here', 0, 0),
    createRow('for help', x, 48),
  ]);

  expect(block.alignment).toBe(alignment);
});
