import { darkPalette, lightPalette } from './palettes';

const AA_TEXT_CONTRAST = 4.5;
const AA_CONTROL_CONTRAST = 3;
const SURFACES = [
  'background',
  'surface',
  'surfaceMuted',
  'primarySurface',
  'primaryContainer',
];

const TEXT_PAIRS = [
  ...['text', 'primary'].flatMap(foreground =>
    SURFACES.map(background => [foreground, background]),
  ),
  ...['background', 'surface', 'surfaceMuted', 'primarySurface', 'border'].map(
    background => ['textSecondary', background],
  ),
  ...['success', 'warning', 'danger'].flatMap(tone => [
    [tone, 'surface'],
    [tone, `${tone}Surface`],
  ]),
  ['onPrimary', 'primary'],
  ['onDangerFill', 'dangerFill'],
  ['onGold', 'gold'],
  ['onInverseSurface', 'inverseSurface'],
  ['inversePrimary', 'inverseSurface'],
];

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map(channel => parseInt(channel, 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('the %s palette', (_name, palette) => {
  test.each(TEXT_PAIRS)(
    'meets WCAG AA for %s on %s',
    (foreground, background) => {
      expect(
        getContrast(palette[foreground], palette[background]),
      ).toBeGreaterThanOrEqual(AA_TEXT_CONTRAST);
    },
  );

  test('meets WCAG AA for a switch that is off', () => {
    expect(
      getContrast(palette.switchTrack, palette.surface),
    ).toBeGreaterThanOrEqual(AA_CONTROL_CONTRAST);
  });
});
