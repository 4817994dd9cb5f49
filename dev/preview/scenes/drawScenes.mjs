// Usage: node dev/preview/scenes/drawScenes.mjs
// Redraws the preview camera's sample scenes. Needs the Noto fonts. The sample translator knows
// every sentence in them.
import { fileURLToPath } from 'node:url';

import sharp from 'sharp';

import { drawComic } from '../../../benchmarks/ocr/drawPages.mjs';

const WIDTH = 1200;
const HEIGHT = 1800;

function drawTexture(color, frequency, opacity) {
  return `<filter id="texture" x="0" y="0" width="1" height="1"><feTurbulence type="fractalNoise" baseFrequency="${frequency}" numOctaves="3"/><feColorMatrix values="0 0 0 0 0 0 0 0 0 0 0 0 0 0 0 ${opacity} 0 0 0 0"/></filter>
    <rect width="${WIDTH}" height="${HEIGHT}" fill="${color}"/><rect width="${WIDTH}" height="${HEIGHT}" filter="url(#texture)"/>`;
}

function drawCard({ x, y, width, height }, degrees, color, content) {
  return `<g transform="rotate(${degrees} 600 900)">
    <rect x="${x + 14}" y="${y + 20}" width="${width}" height="${height}" rx="16" opacity="0.3"/>
    <rect x="${x}" y="${y}" width="${width}" height="${height}" rx="16" fill="${color}"/>${content}</g>`;
}

function drawMenuRows(rows, { top, pitch, priceColor, ruleColor }) {
  return rows
    .map(([dish, price], index) => {
      const y = top + index * pitch;
      return `<text x="270" y="${y}" font-size="50">${dish}</text>
        <text x="930" y="${y}" font-size="44" text-anchor="end" fill="${priceColor}">${price}</text>
        <path d="M270 ${y + 36}H930" stroke="${ruleColor}" stroke-width="2" stroke-dasharray="5 7"/>`;
    })
    .join('');
}

const WOOD = `${drawTexture('#80502c', '0.06 0.002', 0.45)}<path d="M200 0V1800M480 0V1800M760 0V1800M1040 0V1800" stroke="#3d2210" stroke-width="4"/>`;
const MENU_CARD = { x: 210, y: 300, width: 780, height: 1160 };

const BOWL = `<circle cx="600" cy="480" r="100" fill="#ead9b0"/><path d="M502 490h196a98 98 0 0 1-196 0" fill="#b0332a"/>
  <path d="M520 490a44 44 0 0 1 88 0" fill="#e0ad4e"/><circle cx="622" cy="472" r="20" fill="#fff"/><circle cx="622" cy="472" r="9" fill="#ee9a22"/>
  <path d="M646 440l36 6-8 44h-36z" fill="#2d4534"/>`;

const RAMEN_ROWS = [
  ['醤油ラーメン', '850円'],
  ['味噌ラーメン', '900円'],
  ['焼き餃子', '450円'],
  ['鶏の唐揚げ', '600円'],
  ['枝豆', '350円'],
  ['抹茶アイス', '400円'],
];
const VIETNAMESE_ROWS = [
  ['Há cảo áp chảo', '45.000đ'],
  ['Gà rán', '60.000đ'],
  ['Đậu nành Nhật', '25.000đ'],
  ['Kem trà xanh', '30.000đ'],
  ['Cà phê', '20.000đ'],
  ['Trà xanh', '15.000đ'],
];
const BUBBLES = [
  ['駅は', 'どこですか？'],
  ['まっすぐ', '行って', 'ください。'],
  ['手伝って', 'もらえますか？'],
  ['今日は', '休みです。'],
  ['道に', '迷いました。'],
  ['ありがとう', 'ございます'],
];
const NOTICE_LINES = [
  'Si llega antes, puede dejar',
  'el equipaje en recepción',
  'sin coste adicional.',
];

const SCENES = {
  'ramen-menu':
    WOOD +
    drawCard(
      MENU_CARD,
      -2.5,
      '#f6ecd6',
      `<rect x="232" y="322" width="736" height="1116" fill="none" stroke="#b0332a" stroke-width="4"/>${BOWL}
      <g font-family="Noto Serif CJK JP" font-weight="700" fill="#2b1d12">
      <text x="600" y="700" font-size="76" text-anchor="middle" letter-spacing="8">お品書き</text>
      ${drawMenuRows(RAMEN_ROWS, { top: 830, pitch: 108, priceColor: '#b0332a', ruleColor: '#c9b88f' })}</g>`,
    ) +
    '<circle cx="1090" cy="1560" r="130" fill="#3c5058"/><circle cx="1090" cy="1560" r="106" fill="#93a646"/><path d="M-20 1600L600 1540M-20 1650L610 1575" stroke="#24140a" stroke-width="14"/>',
  'vietnamese-menu':
    drawTexture('#d9a93f', '0.01', 0.3) +
    drawCard(
      MENU_CARD,
      3,
      '#20392f',
      `<g font-family="Noto Sans" font-weight="700" fill="#f4f1e6">
      <text x="600" y="490" font-size="96" text-anchor="middle" fill="#f6cf65">Thực đơn</text>
      ${drawMenuRows(VIETNAMESE_ROWS, { top: 680, pitch: 130, priceColor: '#f6cf65', ruleColor: '#587568' })}</g>`,
    ),
  manga: `${drawTexture('#4a5560', '0.4', 0.3)}<g transform="translate(60 180) scale(1.2)" font-family="Noto Sans CJK JP" font-weight="500">
    <rect width="900" height="1200" fill="#faf8f2"/>${drawComic(BUBBLES, 30, 1.4).markup}</g>`,
  'hotel-notice':
    drawTexture('#d8d2c6', '0.02', 0.2) +
    drawCard(
      { x: 190, y: 520, width: 820, height: 720 },
      5,
      '#16365c',
      `<g font-family="Noto Sans" text-anchor="middle" fill="#fff">
      <text x="600" y="720" font-size="104" font-weight="700" fill="#f1c56b">Entrada</text>
      ${NOTICE_LINES.map((line, index) => `<text x="600" y="${900 + index * 76}" font-size="54">${line}</text>`).join('')}</g>`,
    ),
  'blank-wall': drawTexture('#e4ded2', '0.015', 0.22),
};

for (const [name, markup] of Object.entries(SCENES)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${markup}</svg>`;
  await sharp(Buffer.from(svg))
    .jpeg({ quality: 78, mozjpeg: true })
    .toFile(fileURLToPath(new URL(`${name}.jpg`, import.meta.url)));
}
