import { chromium } from 'playwright-core';

import { findExecutable } from '../../dev/stack/processes.mjs';

export function launchBrowser() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    findExecutable('chromium', 'chromium-browser', 'google-chrome');
  if (!executablePath) {
    throw new Error(
      'Missing prerequisite: Chromium. Put it on PATH or set CHROMIUM_PATH.',
    );
  }
  return chromium.launch({
    executablePath,
    // Every server is on 127.0.0.1, so no host name needs to resolve.
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    ],
  });
}
