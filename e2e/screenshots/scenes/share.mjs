import { SAMPLE_SHARES } from '../../../dev/preview/sampleShares.mjs';
import { createImageShare, sendShare } from '../../support/shares.mjs';

const TRANSLATED_TEXT = 'Saved to History';
const MENU = createImageShare(['ramen-menu']);
const ALBUM = createImageShare([
  'hotel-notice',
  'vietnamese-menu',
  null,
  'manga',
]);

/** Shares `request` after `arrange`, waits for `expectedText`, and then runs `act`. */
function defineScene(request, expectedText, { arrange, act } = {}) {
  return {
    options: { platform: 'android' },
    async prepare(phone) {
      await arrange?.(phone);
      await sendShare(phone, request);
      await phone.findText(expectedText);
      await act?.(phone);
    },
  };
}

function withFault(functionName, fault) {
  return { arrange: phone => phone.setFault(functionName, fault) };
}

export const scenes = {
  text: defineScene(SAMPLE_SHARES.text, TRANSLATED_TEXT),
  replace: defineScene(SAMPLE_SHARES['editable-selection'], TRANSLATED_TEXT),
  file: defineScene(SAMPLE_SHARES['text-file'], TRANSLATED_TEXT),
  loading: defineScene(
    SAMPLE_SHARES.text,
    'Original',
    withFault('translate', 'STALL'),
  ),
  image: defineScene(MENU, TRANSLATED_TEXT),
  'image-pages': defineScene(ALBUM, TRANSLATED_TEXT),
  'image-reading': defineScene(MENU, 'Step 1 of 2', withFault('ocr', 'STALL')),
  'image-no-text': defineScene(
    createImageShare(['blank-wall']),
    'No text found',
  ),
  offline: defineScene(SAMPLE_SHARES.text, 'back online', {
    arrange: phone => phone.setOnline(false),
  }),
  timeout: defineScene(
    SAMPLE_SHARES.text,
    'taking too long',
    withFault('translate', 'TIMEOUT'),
  ),
  limit: defineScene(SAMPLE_SHARES.text, 'Restore', {
    arrange: phone => phone.setUsage({ translationsUsed: 20 }),
    act: phone => phone.page.evaluate(() => window.tolka.navigation.goBack()),
  }),
  'too-long': defineScene(SAMPLE_SHARES['too-long'], 'Trim in Tolka'),
  link: defineScene(SAMPLE_SHARES.link, 'just a link'),
  unsupported: defineScene(SAMPLE_SHARES.unsupported, 'can’t translate'),
  unreadable: defineScene(SAMPLE_SHARES.unreadable, 'Couldn’t read'),
  'image-unreadable': defineScene(
    createImageShare([null, ...Array(22).fill('manga')]),
    'Couldn’t open this image',
  ),
};
