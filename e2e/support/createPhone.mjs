import { createServerControls } from './createServerControls.mjs';

const ACTION_TIMEOUT_MS = 40_000;

function waitForStart(page) {
  return page.waitForFunction(
    () =>
      window.tolka?.navigation.isReady() &&
      window.tolka.records.selectAreRecordsLoaded(
        window.tolka.store.getState(),
      ),
  );
}

/**
 * Opens a fresh installation of the app in `browser`, past onboarding unless
 * `options.storedSlices.onboarding` says otherwise. `options` are those of createFakeServices.
 */
export async function createPhone({
  browser,
  previewUrl,
  options = {},
  contextOptions,
}) {
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    ...contextOptions,
  });
  const page = await context.newPage();
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const pageErrors = [];
  page.on('pageerror', error => {
    pageErrors.push(error);
    console.error(error);
  });

  async function launch(launchOptions) {
    const query = new URLSearchParams({
      options: JSON.stringify({ storedSlices: {}, ...launchOptions }),
    });
    await page.goto(`${previewUrl}/phone.html?${query}`);
    await waitForStart(page);
  }

  await launch(options);
  return {
    page,
    pageErrors,
    ...createServerControls(page),
    close: () => context.close(),
    /** Sends the app to the background, then starts it again on the same storage. */
    async restart(launchOptions = options) {
      await page.evaluate(async () => {
        window.tolka.services.appState.setActive(false);
        await window.tolka.store.dispatch(window.tolka.records.flushRecords());
        await window.tolka.services.storage.getAllKeys();
      });
      await launch(launchOptions);
    },
    navigate: (name, params) =>
      page.evaluate(
        args => window.tolka.navigation.navigate(...args),
        [name, params],
      ),
    /** Dispatches a plain action, `{type, payload}`. */
    dispatch: action =>
      page.evaluate(value => void window.tolka.store.dispatch(value), action),
    /** Dispatches the thunk `thunkName` of src/store/records once for each of `values`. */
    saveRecords: (thunkName, values) =>
      page.evaluate(
        ([name, records]) =>
          records.forEach(record =>
            window.tolka.store.dispatch(window.tolka.records[name](record)),
          ),
        [thunkName, values],
      ),
    getButton: name => page.getByRole('button', { name, exact: true }),
    tapButton: name => page.getByRole('button', { name, exact: true }).click(),
    tapTab: name => page.getByRole('tab', { name, exact: true }).click(),
    /** Drags the element that contains `text` to the left by `distance` pixels. */
    async swipeLeft(text, distance) {
      const element = page.getByText(text).filter({ visible: true }).first();
      await element.hover();
      const { x, y, width } = await element.boundingBox();
      await page.mouse.move(x + width - 1, y);
      await page.mouse.down();
      await page.mouse.move(x + width - distance, y, { steps: 12 });
      await page.mouse.up();
    },
    /** Waits until an element that contains `text` is visible, and returns its locator. */
    async findText(text) {
      const locator = page.getByText(text).filter({ visible: true }).first();
      await locator.waitFor();
      return locator;
    },
  };
}
