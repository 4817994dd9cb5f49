import { expect, test } from 'vitest';

import { openPhone } from '../support/openPhone.mjs';
import { getScenePath, importPhoto } from '../support/photos.mjs';

async function openCamera(options) {
  const phone = await openPhone(options);
  await phone.tapTab('Camera');
  return phone;
}

function getTranslationsUsed(phone) {
  return phone.page.evaluate(
    () => window.tolka.store.getState().session.quota.translationsUsed,
  );
}

test('acceptance check 5: with the camera denied, the explanation shows and gallery import works', async () => {
  const phone = await openCamera({ permissions: { camera: 'denied' } });
  await phone.findText('Camera access is off');
  await phone.getButton('Open settings').waitFor();

  await importPhoto(phone, getScenePath('ramen-menu'));

  await phone.findText('Soy sauce ramen');
  await phone.findText('7 text blocks');
  expect(await getTranslationsUsed(phone)).toBe(1);
});

test('acceptance check 6: a photo of a blank wall finds no text and leaves the quota unchanged', async () => {
  const phone = await openCamera();
  await phone.setUsage({ translationsUsed: 3 });

  await importPhoto(phone, getScenePath('blank-wall'));

  await phone.findText('No text found');
  await phone.findText('3/20 today');
  expect(await phone.getRequests('translate')).toEqual([]);
});

test('a photographed comic reopens with its overlay after a restart, without a request', async () => {
  const phone = await openCamera({ scene: 'manga' });
  await phone.tapButton('Take photo');
  await phone.findText('We are closed today.');
  await phone.restart();

  await phone.page.evaluate(() => {
    const { navigation, records, store } = window.tolka;
    const [{ id }] = records.selectTranslations(store.getState());
    navigation.navigate('PhotoResult', { translationId: id });
  });

  await phone.page.getByTestId('patch-0').waitFor();
  expect(await phone.getRequests('translate')).toEqual([]);
});

test('a double tap zooms the photo, and a drag then pans it', async () => {
  const phone = await openCamera();
  await phone.tapButton('Take photo');
  const patch = phone.page.getByTestId('patch-0');
  await patch.hover();
  const restingBox = await patch.boundingBox();
  const { mouse } = phone.page;

  await mouse.dblclick(195, 150, { delay: 30 });
  await expect
    .poll(async () => (await patch.boundingBox()).width)
    .toBeCloseTo(restingBox.width * 2.5, 0);
  const zoomedBox = await patch.boundingBox();
  await mouse.move(200, 300);
  await mouse.down();
  await mouse.move(100, 300, { steps: 10 });
  await mouse.up();

  await expect
    .poll(async () => (await patch.boundingBox()).x)
    .toBeLessThan(zoomedBox.x - 50);
});
