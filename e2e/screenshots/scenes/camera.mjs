import { importPhoto } from '../../support/photos.mjs';

function defineTabScene(options, prepare) {
  return {
    options,
    async prepare(phone) {
      await phone.tapTab('Camera');
      await phone.getButton('Import from gallery').waitFor();
      await prepare?.(phone);
    },
  };
}

/** Photographs `scene` after `arrange`, waits for `expectedText`, and then runs `act`. */
function definePhotoScene({ scene, arrange, expectedText = 'Copy all', act }) {
  return defineTabScene({ scene }, async phone => {
    await arrange?.(phone);
    await phone.tapButton('Take photo');
    await phone.findText(expectedText);
    await act?.(phone);
  });
}

function defineFaultScene(functionName, fault, expectedText) {
  return definePhotoScene({
    arrange: phone => phone.setFault(functionName, fault),
    expectedText,
  });
}

const withPermission = camera => ({ permissions: { camera } });

export const scenes = {
  live: defineTabScene(),
  'not-asked': defineTabScene(withPermission('requestable')),
  denied: defineTabScene(withPermission('denied')),
  'no-camera': defineTabScene({ hasCamera: false }),
  result: definePhotoScene({}),
  selected: definePhotoScene({
    act: phone => phone.page.getByTestId('patch-3').dispatchEvent('click'),
  }),
  list: definePhotoScene({
    act: phone => phone.tapButton('Show more of the list'),
  }),
  save: definePhotoScene({ act: phone => phone.tapButton('Save') }),
  original: definePhotoScene({ act: phone => phone.tapTab('Original') }),
  manga: definePhotoScene({ scene: 'manga' }),
  vietnamese: definePhotoScene({ scene: 'vietnamese-menu' }),
  notice: definePhotoScene({ scene: 'hotel-notice' }),
  reading: defineFaultScene('ocr', 'STALL', 'Reading the photo'),
  translating: defineFaultScene('translate', 'STALL', 'Step 2 of 2'),
  'no-text': definePhotoScene({
    scene: 'blank-wall',
    expectedText: 'No text found',
  }),
  timeout: defineFaultScene('translate', 'TIMEOUT', 'taking too long'),
  'photo-offline': definePhotoScene({
    arrange: phone => phone.setOnline(false),
    expectedText: 'No connection',
  }),
  'live-offline': defineTabScene({}, phone => phone.setOnline(false)),
  limit: definePhotoScene({
    arrange: phone => phone.setUsage({ translationsUsed: 20 }),
    expectedText: 'Restore',
    act: phone => phone.page.evaluate(() => window.tolka.navigation.goBack()),
  }),
  unreadable: defineTabScene({}, async phone => {
    await importPhoto(phone, {
      name: 'menu.jpg',
      mimeType: 'image/jpeg',
      buffer: Buffer.from('not an image'),
    });
    await phone.findText('Couldn’t open this image');
  }),
  'photo-missing': definePhotoScene({
    async act(phone) {
      await phone.tapButton('Close');
      await phone.page.evaluate(async () => {
        const { records, store, services, navigation } = window.tolka;
        const [row] = records.selectTranslations(store.getState());
        await services.photoFiles.deleteFile(row.imageUri);
        navigation.navigate('PhotoResult', { translationId: row.id });
      });
      await phone.findText('The photo isn’t on this phone');
    },
  }),
};
