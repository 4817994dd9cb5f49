import { act } from '@testing-library/react-native';

import { ApiError } from '../../src/api/ApiError';
import { selectTranslations } from '../../src/store/records';
import { OCR_RESPONSE } from './photoFixtures';
import { renderApp } from './renderApp';
import { pressButton, pressControl } from './screenActions';

/** Returns a share request with one image for each of `names`; null cannot be read. */
export function createImageShare(...names) {
  return {
    files: names.map(name => (name ? { uri: `file:///${name}.jpg` } : {})),
  };
}

/** renderApp on Android with an `ocr` handler, plus what tests of the share receiver need. */
export async function renderShareApp(options) {
  const app = await renderApp({
    platform: 'android',
    handlers: { ocr: () => OCR_RESPONSE },
    ...options,
  });
  const { api, fakeShareSender } = app.services;
  return {
    ...app,
    api,
    sender: fakeShareSender,
    share: request => act(async () => fakeShareSender.share(request)),
    getRows: () => selectTranslations(app.store.getState()),
    /** Makes the next call of the callable `name` fail with `reason`. */
    failNextCall(name, reason) {
      const handler = api.handlers[name];
      api.handlers[name] = () => {
        api.handlers[name] = handler;
        throw new ApiError(reason);
      };
    },
    /** Holds the next call of the callable `name`, and returns a function that answers it. */
    holdNextCall(name) {
      const handler = api.handlers[name];
      let respond;
      api.handlers[name] = request => {
        api.handlers[name] = handler;
        return new Promise(resolve => {
          respond = () => resolve(handler(request));
        });
      };
      return () => act(async () => respond());
    },
  };
}

export async function chooseTargetLanguage(name) {
  await pressButton(/^Target language/);
  await pressControl('radio', new RegExp(name));
}
