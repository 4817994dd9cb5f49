// Usage: node e2e/keyboard/captureScreenshots.mjs [filter]
// Writes each layout and state whose name contains `filter` to screenshots/keyboard/, light and dark.
import { fileURLToPath } from 'node:url';

import { listLayoutIds, startViewer } from '../../dev/keyboard/startViewer.mjs';
import { launchBrowser } from '../support/launchBrowser.mjs';
import { STATES } from './screenshotStates.mjs';

const OUTPUT_DIRECTORY = new URL(
  '../../screenshots/keyboard/',
  import.meta.url,
);
const filter = process.argv[2] ?? '';

async function captureState(page, name, { steps = [], ...scenario }, theme) {
  const display = { width: 390, ...scenario.display, isDark: theme === 'dark' };
  const messages = [
    { open: { ...scenario, display }, isScripted: true },
    ...steps,
  ];
  await page.evaluate(
    async ([messageList, colorScheme]) => {
      document.documentElement.style.colorScheme = colorScheme;
      for (const message of messageList) {
        await window.runMessage(message);
      }
    },
    [messages, theme],
  );
  const path = fileURLToPath(new URL(`${name}-${theme}.png`, OUTPUT_DIRECTORY));
  await page.locator('#phone').screenshot({ path });
}

const layoutStates = (await listLayoutIds()).map(layout => [
  `layout-${layout}`,
  { layout },
]);
const states = [...layoutStates, ...Object.entries(STATES)].filter(([name]) =>
  name.includes(filter),
);

const viewer = await startViewer();
const browser = await launchBrowser();
try {
  const page = await browser.newPage({ deviceScaleFactor: 2 });
  await page.goto(`${viewer.url}/?scripted`);
  await page.waitForFunction(() => window.runMessage);
  for (const [name, state] of states) {
    await captureState(page, name, state, 'light');
    await captureState(page, name, state, 'dark');
  }
  console.log(
    `Wrote ${2 * states.length} screenshots to screenshots/keyboard/`,
  );
} finally {
  await browser.close();
  viewer.stop();
}
