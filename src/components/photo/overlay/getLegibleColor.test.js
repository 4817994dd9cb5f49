import { getLegibleColor } from './getLegibleColor';

test.each([
  ['keeps a legible colour', '#2b1d12', '#f6ecd6', '#2b1d12'],
  ['darkens faint dark text', '#aaaaaa', '#ffffff', '#000000'],
  ['lightens faint light text', '#557766', '#14532d', '#ffffff'],
  ['inverts light text on a light background', '#ffffff', '#ffdd00', '#000000'],
])('%s', (_name, textColor, backgroundColor, expectedColor) => {
  expect(getLegibleColor({ textColor, backgroundColor })).toBe(expectedColor);
});
