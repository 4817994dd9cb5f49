import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';

import { OCR_RESPONSE } from '../../../dev/testing/photoFixtures';
import { renderApp } from '../../../dev/testing/renderApp';
import { ApiError } from '../../api/ApiError';
import { selectTranslations } from '../../store/records';

const HIDDEN = { includeHiddenElements: true };

function openPhoto({
  uri = 'file:///menu.jpg',
  ocr = () => OCR_RESPONSE,
  ...options
} = {}) {
  return renderApp({
    route: [
      'PhotoResult',
      {
        imageSource: { uri },
        kind: 'photo',
        sourceLang: 'ja',
        targetLang: 'en',
      },
    ],
    handlers: { ocr },
    ...options,
  });
}

async function openTranslatedPhoto() {
  const app = await openPhoto();
  await screen.findByText('2 text blocks');
  fireEvent(screen.getByTestId('zoom-view'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 500 } },
  });
  await screen.findByTestId('patch-0', HIDDEN);
  return app;
}

async function press(name, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
}

function rejectWith(reason) {
  return () => Promise.reject(new ApiError(reason));
}

test('paints each translation, and hides them to show the original', async () => {
  await openTranslatedPhoto();
  expect(screen.getAllByText('[en] 枝豆', HIDDEN)).toHaveLength(2);

  await press('Original', 'tab');

  expect(screen.getAllByText('[en] 枝豆', HIDDEN)).toHaveLength(1);
});

test('copies every translation with its price', async () => {
  const { services } = await openTranslatedPhoto();

  await press('Copy all');

  expect(await services.clipboard.getText()).toBe(
    '[en] 醤油ラーメン 850\n[en] 枝豆',
  );
});

test.each([
  ['Copy original', '枝豆'],
  ['Copy translation', '[en] 枝豆'],
])(
  '%s copies from the block tapped on the photo',
  async (name, expectedText) => {
    const { services } = await openTranslatedPhoto();

    fireEvent.press(screen.getByTestId('patch-2', HIDDEN));
    await press(name);

    expect(await services.clipboard.getText()).toBe(expectedText);
  },
);

test('saves the row to the phrasebook', async () => {
  const { store } = await openTranslatedPhoto();

  await press('Save');
  await press(/Save to phrasebook/);

  expect(selectTranslations(store.getState())).toMatchObject([
    { favourite: true },
  ]);
});

test.each([
  [true, 'Saved to gallery'],
  [false, /Allow Tolka to add photos/],
])(
  'reports the outcome of saving to the gallery when access is %s',
  async (canAccessGallery, message) => {
    const { services } = await openTranslatedPhoto();
    services.imageExport.canAccessGallery = canAccessGallery;

    await press('Save');
    await press(/Save image to gallery/);

    expect(await screen.findByText(message)).toBeOnTheScreen();
  },
);

test('shares the translated image', async () => {
  const { services } = await openTranslatedPhoto();

  await press('Save');
  await press(/Share image/);

  expect(services.imageExport.sharedCount).toBe(1);
});

test('closes and discards the photo when reading is cancelled', async () => {
  const { services, getRouteName } = await openPhoto({
    ocr: () => new Promise(() => {}),
  });
  await screen.findByRole('progressbar', { name: 'Reading the photo…' });

  await press('Cancel');

  await waitFor(() => expect(services.photoFiles.fileNames.size).toBe(0));
  expect(getRouteName()).toBe('Translate');
});

test.each([
  ['NO_TEXT', 'No text found'],
  ['IMAGE_TOO_LARGE', 'This image is too large'],
  ['TIMEOUT', 'Translation is taking too long'],
  ['REFUSED', 'Couldn’t translate this text'],
])('explains %s', async (reason, title) => {
  await openPhoto({ ocr: rejectWith(reason) });

  expect(await screen.findByText(title)).toBeOnTheScreen();
});

test('says that a corrupt file is unreadable', async () => {
  await openPhoto({ uri: 'file:///corrupt.jpg' });

  expect(await screen.findByText('Couldn’t open this image')).toBeOnTheScreen();
});

test('keeps the photo for Retry while offline', async () => {
  const { services } = await openPhoto({ isOnline: false });
  await screen.findByText('No connection');

  await act(async () => services.network.setOnline(true));
  await press('Retry');

  expect(await screen.findByText('2 text blocks')).toBeOnTheScreen();
});

test('opens the paywall at the daily limit without an upload, and resumes after an upgrade', async () => {
  const { services, navigate, getRouteName } = await renderApp({
    quota: { translationsUsed: 20 },
    handlers: { ocr: () => OCR_RESPONSE },
  });
  await screen.findByText('20/20 today');
  await navigate('PhotoResult', {
    imageSource: { uri: 'file:///menu.jpg' },
    kind: 'photo',
    sourceLang: 'ja',
    targetLang: 'en',
  });
  await waitFor(() => expect(getRouteName()).toBe('Paywall'));
  expect(services.api.getRequests('ocr')).toEqual([]);

  await act(async () => services.api.upgradeToPro());
  await press('Continue');

  expect(await screen.findByText('2 text blocks')).toBeOnTheScreen();
});

test('reopens a row as a list, without a request, when its photo is missing', async () => {
  const { services, store, navigate } = await openTranslatedPhoto();
  const [row] = selectTranslations(store.getState());
  await press('Close');
  services.photoFiles.fileNames.clear();

  await navigate('PhotoResult', { translationId: row.id });

  expect(
    await screen.findByText('The photo isn’t on this phone'),
  ).toBeOnTheScreen();
  expect(screen.getByText('[en] 枝豆')).toBeOnTheScreen();
  expect(services.api.getRequests('translate')).toHaveLength(1);
});
