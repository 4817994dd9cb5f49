import { afterAll, expect, inject, onTestFinished } from 'vitest';

import { createPhone } from './createPhone.mjs';
import { launchBrowser } from './launchBrowser.mjs';

const browser = await launchBrowser();
afterAll(() => browser.close());

/** Opens a phone (see createPhone) for the current test, which fails if the app throws. */
export async function openPhone(options) {
  const phone = await createPhone({
    browser,
    previewUrl: inject('previewUrl'),
    options,
  });
  onTestFinished(async () => {
    await phone.close();
    expect(phone.pageErrors).toEqual([]);
  });
  return phone;
}
