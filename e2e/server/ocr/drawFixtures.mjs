// Usage: node e2e/server/ocr/drawFixtures.mjs
// The images are committed so that the tests do not depend on the Noto fonts being installed.
import { fileURLToPath } from 'node:url';

import sharp from 'sharp';

import { getFixtureUrl, SIGNS } from './fixtures.mjs';

function drawText(text, x, y, attributes = '') {
  return `<text x="${x}" y="${y}" ${attributes}>${text}</text>`;
}

function drawColumn(text, x) {
  return [...text]
    .map((character, index) => drawText(character, x, 90 + index * 42))
    .join('');
}

async function saveFixture(
  name,
  markup,
  { font = 'Noto Sans', height = 300, paper = '#fff' } = {},
) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="${height}" font-family="${font}" font-size="40">
    <rect width="640" height="${height}" fill="${paper}"/>${markup}</svg>`;
  await sharp(Buffer.from(svg))
    .png({ palette: true, colours: 32 })
    .toFile(fileURLToPath(getFixtureUrl(name)));
}

for (const [name, , font, text] of SIGNS) {
  await saveFixture(name, drawText(text, 320, 95, 'text-anchor="middle"'), {
    font,
    height: 160,
  });
}
await saveFixture(
  'ducks',
  drawText('Please do not', 40, 70) + drawText('feed the ducks', 40, 122),
);
await saveFixture('transparent', drawText('Tomato soup', 40, 70), {
  paper: 'none',
});
await saveFixture(
  'vertical',
  drawColumn('今日は', 330) + drawColumn('休みです', 272),
  { font: 'Noto Sans CJK JP' },
);
await saveFixture(
  'tilted',
  drawText(
    'Emergency exit',
    320,
    165,
    'text-anchor="middle" font-weight="700" fill="#ffffff" transform="rotate(15 320 150)"',
  ),
  { paper: '#14532d' },
);
await saveFixture(
  'menu',
  [
    ['Tomato soup', '6.50'],
    ['Fish pie', '14.00'],
    ['Apple tart', '5.20'],
  ]
    .map(
      ([dish, price], index) =>
        drawText(dish, 40, 80 + index * 54) +
        drawText(price, 600, 80 + index * 54, 'text-anchor="end"'),
    )
    .join(''),
);
await saveFixture(
  'shadow',
  `${drawText('Bánh mì thịt nướng', 320, 160, 'text-anchor="middle" fill="#222"')}<linearGradient id="shadow"><stop offset="0.4" stop-opacity="0"/><stop offset="0.55" stop-opacity="0.6"/></linearGradient><rect width="640" height="300" fill="url(#shadow)"/>`,
);
await saveFixture('blank', '', { paper: '#d8d2c6' });
