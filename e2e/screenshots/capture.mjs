// Usage: npm run screenshots -- [GROUP[/NAME_PART]...] [--sizes 320x568,390x844,430x932] [--locale es] [--font-scale 2]
// Each file in scenes/ is a group and exports `scenes`: `{name: {options, prepare(phone)}}`.
import { mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { ensureEmulators } from '../../dev/stack/ensureStack.mjs';
import { ROOT_DIRECTORY } from '../../dev/stack/processes.mjs';
import { createPhone } from '../support/createPhone.mjs';
import { launchBrowser } from '../support/launchBrowser.mjs';
import { servePreviewBuild } from '../support/previewBuild.mjs';
import { writeContactSheets } from './contactSheets.mjs';

const SCENES_DIRECTORY = path.join(import.meta.dirname, 'scenes');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
const COLOR_SCHEMES = ['light', 'dark'];
const SETTLE_DELAY_MS = 600;

const { values: flags, positionals: filters } = parseArgs({
  allowPositionals: true,
  options: {
    sizes: { type: 'string', default: '390x844' },
    locale: { type: 'string' },
    'font-scale': { type: 'string' },
  },
});

const fontScale = flags['font-scale'] && Number(flags['font-scale']);

async function loadScenes(group) {
  const groupFilters = filters
    .map(filter => filter.split('/'))
    .filter(([name]) => name === group);
  if (filters.length > 0 && groupFilters.length === 0) {
    return [];
  }
  const { scenes } = await import(path.join(SCENES_DIRECTORY, `${group}.mjs`));
  return Object.entries(scenes).filter(
    ([name]) =>
      filters.length === 0 ||
      groupFilters.some(([, namePart = '']) => name.includes(namePart)),
  );
}

/** Returns `{colorScheme: filePath}` for one scene at one size. */
async function captureScene(
  { browser, previewUrl, directory, size },
  name,
  scene,
) {
  const [width, height] = size.split('x').map(Number);
  const phone = await createPhone({
    browser,
    previewUrl,
    options: { ...scene.options, fontScale },
    contextOptions: { viewport: { width, height }, deviceScaleFactor: 2 },
  });
  try {
    await scene.prepare?.(phone);
    if (flags.locale) {
      // Scenes find controls by their English labels, so the language changes afterwards.
      await phone.dispatch({
        type: 'persistence/restoreState',
        payload: {
          preferences: { nativeLang: flags.locale, frequentLang: 'en' },
        },
      });
    }
    const filePaths = {};
    for (const colorScheme of COLOR_SCHEMES) {
      await phone.page.emulateMedia({ colorScheme });
      await phone.page.waitForTimeout(SETTLE_DELAY_MS);
      filePaths[colorScheme] = path.join(
        directory,
        `${name}.${size}.${colorScheme}.png`,
      );
      await phone.page.screenshot({ path: filePaths[colorScheme] });
    }
    return filePaths;
  } finally {
    await phone.close();
  }
}

async function captureGroup(session, group) {
  const scenes = await loadScenes(group);
  const directory = path.join(
    OUTPUT_DIRECTORY,
    flags.locale ?? '',
    fontScale ? `font-scale-${fontScale}` : '',
    group,
  );
  for (const size of scenes.length > 0 ? flags.sizes.split(',') : []) {
    await mkdir(directory, { recursive: true });
    const captures = [];
    for (const [name, scene] of scenes) {
      try {
        captures.push({
          name,
          ...(await captureScene({ ...session, directory, size }, name, scene)),
        });
      } catch (error) {
        console.error(`${group}/${name} at ${size} failed: ${error.message}`);
        process.exitCode = 1;
      }
    }
    for (const colorScheme of COLOR_SCHEMES) {
      const images = captures.map(capture => ({
        name: capture.name,
        filePath: capture[colorScheme],
      }));
      const sheetPaths = await writeContactSheets(
        images,
        path.join(directory, `_sheet.${size}.${colorScheme}`),
      );
      sheetPaths.forEach(sheetPath =>
        console.log(path.relative(ROOT_DIRECTORY, sheetPath)),
      );
    }
  }
}

const [stopEmulators, preview, browser] = await Promise.all([
  ensureEmulators(),
  servePreviewBuild(),
  launchBrowser(),
]);
try {
  for (const fileName of await readdir(SCENES_DIRECTORY)) {
    await captureGroup(
      { browser, previewUrl: preview.url },
      path.parse(fileName).name,
    );
  }
} finally {
  await Promise.all([browser.close(), preview.stop(), stopEmulators()]);
}
