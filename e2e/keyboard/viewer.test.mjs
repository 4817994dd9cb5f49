import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { startViewer } from '../../dev/keyboard/startViewer.mjs';
import { launchBrowser } from '../support/launchBrowser.mjs';

let viewer;
let browser;
let page;

function getButton(name) {
  return page.getByRole('button', { name, exact: true });
}

/** Each frame replaces the page's elements, so the mouse goes to where the button is drawn. */
async function moveToButton(name) {
  let box;
  await expect
    .poll(async () => (box = await getButton(name).boundingBox()))
    .toBeTruthy();
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  await page.mouse.move(x, y);
  return { x, y };
}

async function tapButtons(...names) {
  for (const name of names) {
    await moveToButton(name);
    await page.mouse.down();
    await page.mouse.up();
  }
}

function expectNotes(text) {
  return expect
    .poll(() => page.getByRole('textbox', { name: 'Notes' }).textContent(), {
      timeout: 30_000,
    })
    .toBe(text);
}

beforeAll(async () => {
  [viewer, browser] = await Promise.all([startViewer(), launchBrowser()]);
});

beforeEach(async () => {
  page = await browser.newPage();
  page.setDefaultTimeout(60_000);
  await page.goto(viewer.url);
  return () => page.close();
});

afterAll(async () => {
  await browser.close();
  viewer.stop();
});

test('acceptance check 7: tapping the strip replaces the typed text with its translation', async () => {
  await tapButtons(
    'Shift',
    ...'good',
    'Space',
    ...'morning',
    'Translate as you type',
  );

  await tapButtons('Replace with: buenos días');

  await expectNotes('buenos días');
});

test('acceptance check 8: keys work offline and the strip says that translation is paused', async () => {
  await page.getByLabel('Online').uncheck();

  await tapButtons('H', 'i', 'Translate as you type');

  await page
    .getByRole('status', { name: 'Offline, translation paused' })
    .waitFor();
  await expectNotes('Hi');
});

test('a downward drag on a flick key types the last kana of its row', async () => {
  await page.getByLabel('Layout').selectOption('ja-flick');
  const { x, y } = await moveToButton('な');

  await page.mouse.down();
  await page.mouse.move(x, y + 40);
  await page.mouse.up();

  await expectNotes('の');
});
