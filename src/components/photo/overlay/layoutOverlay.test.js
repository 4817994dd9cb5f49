import fc from 'fast-check';

import { createBlock } from '../../../../dev/testing/photoFixtures';
import { layoutOverlay, LINE_HEIGHT_RATIO } from './layoutOverlay';

const IMAGE_SIZE = { width: 1000, height: 1000 };
const DISH_BOX = { x: 100, y: 100, width: 120, height: 60 };

function createDish(translation, boundingBox = DISH_BOX, fields = {}) {
  return createBlock('枝豆', boundingBox, { translation, ...fields });
}

test('leaves prices and untranslated text unpainted', () => {
  const blocks = [
    createBlock('350', DISH_BOX, { translation: null }),
    createBlock('WiFi', DISH_BOX, { translation: 'WiFi' }),
  ];

  expect(layoutOverlay(blocks, IMAGE_SIZE)).toEqual([]);
});

test('covers exactly the block, at its angle, when the translation fits', () => {
  const [{ frame }] = layoutOverlay(
    [createDish('Tea', DISH_BOX, { rotationDegrees: 12 })],
    IMAGE_SIZE,
  );

  expect(frame).toEqual({ ...DISH_BOX, rotationDegrees: 12 });
});

test('grows a longer translation into free space, from its aligned edge', () => {
  const [{ frame, lines }] = layoutOverlay([createDish('Edamame')], IMAGE_SIZE);

  expect(lines).toEqual(['Edamame']);
  expect(frame.x).toBeCloseTo(DISH_BOX.x);
  expect(frame.width).toBeGreaterThan(DISH_BOX.width);
});

test('stops short of the price beside it', () => {
  const price = createBlock(
    '350',
    { x: 300, y: 100, width: 80, height: 60 },
    { translation: null },
  );

  const [{ frame }] = layoutOverlay(
    [createDish('Boiled green soybeans'), price],
    IMAGE_SIZE,
  );

  expect(frame.x + frame.width).toBeLessThan(300);
});

test('stays inside the image', () => {
  const [{ frame }] = layoutOverlay(
    [createDish('Boiled green soybeans', { ...DISH_BOX, x: 860 })],
    IMAGE_SIZE,
  );

  expect(frame.x + frame.width).toBeLessThanOrEqual(IMAGE_SIZE.width);
});

test('sets the translation of a column in horizontal lines of whole words', () => {
  const column = createDish(
    'We are closed today',
    { x: 500, y: 100, width: 40, height: 280 },
    { isVertical: true, alignment: 'center', lineThickness: 40 },
  );

  const [{ lines, fontSize }] = layoutOverlay([column], IMAGE_SIZE);

  expect(lines).toEqual(['We are', 'closed', 'today']);
  expect(fontSize).toBeGreaterThan(24);
});

test('never starts a Japanese line with closing punctuation', () => {
  const paragraph = createDish(
    '今日は、休みです。',
    { x: 0, y: 0, width: 110, height: 300 },
    { lineThickness: 40 },
  );

  const [{ lines }] = layoutOverlay([paragraph], IMAGE_SIZE);

  expect(lines).toEqual(['今日', 'は、休', 'みで', 'す。']);
});

test('fits all of any translation in its patch', () => {
  const translations = fc
    .string({ unit: 'grapheme', minLength: 1, maxLength: 80 })
    .filter(text => /\S/.test(text));
  const removeSpaces = text => text.replace(/\s/g, '');

  fc.assert(
    fc.property(translations, translation => {
      const [{ frame, lines, fontSize }] = layoutOverlay(
        [createDish(translation)],
        IMAGE_SIZE,
      );

      expect(removeSpaces(lines.join(''))).toBe(removeSpaces(translation));
      expect(lines.length * fontSize * LINE_HEIGHT_RATIO).toBeLessThanOrEqual(
        frame.height + 0.001,
      );
    }),
    { seed: 1 },
  );
});
