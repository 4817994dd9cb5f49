import { act, screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '../../../dev/testing/screenActions';
import {
  chooseTargetLanguage,
  createImageShare,
  renderShareApp,
} from '../../../dev/testing/shareActions';

const ONE_IMAGE = createImageShare('menu');
const THREE_IMAGES = createImageShare('menu', 'sign', 'notice');
const RESULT_TEXT = '[en] 醤油ラーメン 850\n[en] 枝豆';

test('translates one image without a tap and records it as a share', async () => {
  const app = await renderShareApp();

  await app.share(ONE_IMAGE);

  expect(screen.getByText(RESULT_TEXT)).toBeOnTheScreen();
  expect(app.getRows()).toMatchObject([
    { kind: 'share', imageUri: 'photo-1.jpeg' },
  ]);
});

test('copies the translation of every block', async () => {
  const app = await renderShareApp();
  await app.share(ONE_IMAGE);

  await pressButton('Copy');

  expect(await app.services.clipboard.getText()).toBe(RESULT_TEXT);
});

test('uses the frequent target for an image in the native language, with one upload', async () => {
  const app = await renderShareApp();
  app.failNextCall('translate', 'SAME_LANGUAGE');

  await app.share(ONE_IMAGE);

  expect(app.getRows()).toMatchObject([{ targetLang: 'es' }]);
  expect(app.api.getRequests('ocr')).toHaveLength(1);
});

test('opens the Camera result without a second request, and deletes the temporary copy', async () => {
  const app = await renderShareApp();
  await app.share(ONE_IMAGE);

  await pressButton('Open in Tolka');

  expect(app.getRouteName()).toBe('PhotoResult');
  expect(app.api.getRequests('translate')).toHaveLength(1);
  expect(app.sender.copiedUris.size).toBe(0);
  expect(app.services.photoFiles.fileNames.size).toBe(1);
});

test('translates only the images that are shown', async () => {
  const app = await renderShareApp();
  await app.share(THREE_IMAGES);

  await pressControl('tab', 'Image 3 of 3');

  expect(app.api.getRequests('translate')).toHaveLength(2);
});

test('does not translate an image again when it is shown again', async () => {
  const app = await renderShareApp();
  await app.share(THREE_IMAGES);

  await pressButton('Next image');
  await pressButton('Previous image');

  expect(screen.getByText(RESULT_TEXT)).toBeOnTheScreen();
  expect(app.api.getRequests('translate')).toHaveLength(2);
});

test('uses a chosen target for the following images', async () => {
  const app = await renderShareApp();
  await app.share(THREE_IMAGES);
  await chooseTargetLanguage('French');

  await pressButton('Next image');

  expect(
    screen.getByRole('button', { name: 'Target language: French' }),
  ).toBeOnTheScreen();
});

test('returns from the Camera result to the remaining images', async () => {
  const app = await renderShareApp();
  await app.share(THREE_IMAGES);
  await pressButton('Open in Tolka');

  await pressButton('Close');

  expect(
    screen.getByRole('heading', { name: 'Image 1 of 3' }),
  ).toBeOnTheScreen();
});

test('resumes only the shown image on reconnection', async () => {
  const app = await renderShareApp({ isOnline: false });
  await app.share(THREE_IMAGES);
  await pressButton('Next image');

  await act(async () => app.services.network.setOnline(true));

  expect(app.getRows()).toMatchObject([{ imageUri: 'photo-2.jpeg' }]);
});

test.each([
  ['copied', null],
  ['decoded', 'corrupt'],
])(
  'explains an image that cannot be %s and keeps the others',
  async (_step, name) => {
    const app = await renderShareApp();
    await app.share(createImageShare(name, 'menu'));
    expect(screen.getByText('Couldn’t open this image')).toBeOnTheScreen();

    await pressButton('Next image');

    expect(screen.getByText(RESULT_TEXT)).toBeOnTheScreen();
  },
);

test('says how many images exceeded the limit', async () => {
  const app = await renderShareApp();

  await app.share(createImageShare(...Array(23).fill('menu')));

  expect(screen.getByText('Share the other 3 separately.')).toBeOnTheScreen();
});

test.each([
  ['NO_TEXT', 'No text found'],
  ['TIMEOUT', 'Translation is taking too long'],
])('keeps the image for Retry after %s', async (reason, expectedTitle) => {
  const app = await renderShareApp();
  app.failNextCall('ocr', reason);
  await app.share(ONE_IMAGE);
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();

  await pressButton('Retry');

  expect(screen.getByText(RESULT_TEXT)).toBeOnTheScreen();
});

test('opens the paywall at the first image past the daily limit', async () => {
  const app = await renderShareApp({ quota: { translationsUsed: 19 } });
  await app.share(THREE_IMAGES);

  await pressButton('Next image');

  expect(app.getRouteName()).toBe('Paywall');
  expect(app.api.getRequests('ocr')).toHaveLength(1);
});

test('deletes every file of untranslated images on Close', async () => {
  const app = await renderShareApp({ isOnline: false });
  await app.share(THREE_IMAGES);

  await pressButton('Close');

  expect(app.sender.copiedUris.size).toBe(0);
  expect(app.services.photoFiles.fileNames.size).toBe(0);
});
