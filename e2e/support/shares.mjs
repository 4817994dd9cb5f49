import { readFileSync } from 'node:fs';

import { getScenePath } from './photos.mjs';

/** Returns a share request with the sample scenes `names`; null is a file that cannot be read. */
export function createImageShare(names) {
  const toDataUri = name =>
    `data:image/jpeg;base64,${readFileSync(getScenePath(name), 'base64')}`;
  return { files: names.map(name => (name ? { uri: toDataUri(name) } : {})) };
}

/** Shares `request` (see createFakeShareSender) to the running app. */
export function sendShare(phone, request) {
  return phone.page.evaluate(
    value => window.tolka.services.fakeShareSender.share(value),
    request,
  );
}
