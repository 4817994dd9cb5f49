import { readdirSync } from 'node:fs';
import path from 'node:path';

import { findLayouts, LAYOUTS } from './layouts';
import { KEYBOARD_WIDTH, placeKeys } from './placeKeys';

const LAYOUTS_DIRECTORY = path.join(
  __dirname,
  '../../../keyboard/data/layouts',
);

test('offers every layout file', () => {
  expect(LAYOUTS.map(({ id }) => `${id}.json`).sort()).toEqual(
    readdirSync(LAYOUTS_DIRECTORY).sort(),
  );
});

test('skips a stored layout id that has no file', () => {
  expect(findLayouts(['vi', 'unknown', 'en'])).toMatchObject([
    { id: 'vi' },
    { id: 'en' },
  ]);
});

test.each(LAYOUTS)('places every key of $id within the keyboard', layout => {
  const misplacedKeys = placeKeys(layout, false).filter(
    ({ x, width }) =>
      Math.round(x) < 0 || width <= 0 || Math.round(x + width) > KEYBOARD_WIDTH,
  );

  expect(misplacedKeys).toEqual([]);
});
