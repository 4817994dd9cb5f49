import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import {
  createInboxRow,
  startExtensionsApp,
} from '../../../dev/testing/startExtensionsApp';
import { setHistoryEnabled } from '../preferences';
import { selectTranslations } from '../records';
import { selectOpenRequest } from './extensions';
import { OPEN_REQUEST_LIFETIME_MS } from './importInbox';

describe('inbox', () => {
  test('moves rows queued while the app was closed into History', async () => {
    const services = createFakeServices();
    const row = createInboxRow({ createdAtMs: 1000 });
    services.fakeKeyboard.addInboxRow(row);

    const app = await startExtensionsApp({ services });

    expect(app.select(selectTranslations)).toMatchObject([
      { id: row.id, kind: 'keyboard', createdAt: 1000 },
    ]);
    expect(app.keyboard.listNames()).toEqual(['prefs.json', 'state.json']);
  });

  test('makes one row of an entry that is imported twice', async () => {
    const app = await startExtensionsApp();
    app.keyboard.addInboxRow(createInboxRow());
    await app.activate();

    app.keyboard.addInboxRow(createInboxRow());
    await app.activate();

    expect(app.select(selectTranslations)).toHaveLength(1);
  });

  test('keeps an entry whose row could not be written', async () => {
    const app = await startExtensionsApp();
    const row = createInboxRow();
    app.services.storage.setMany = () => Promise.reject(new Error('disk full'));
    app.keyboard.addInboxRow(row);

    await app.activate();

    expect(app.keyboard.listNames()).toContain(`inbox-${row.id}.json`);
  });

  test('imports the other rows when one is invalid', async () => {
    const app = await startExtensionsApp();
    app.keyboard.addInboxRow({ id: '0' });
    app.keyboard.addInboxRow(createInboxRow());

    await app.activate();

    expect(app.select(selectTranslations)).toHaveLength(1);
  });

  test('stores the photo of a shared image', async () => {
    const app = await startExtensionsApp();
    app.services.photoFiles.importImage = async ({ uri }) => ({
      fileName: `copy of ${uri}`,
    });
    const photo = {
      width: 100,
      height: 50,
      blocks: [{ text: '枝豆', translation: 'Edamame' }],
    };
    app.keyboard.addInboxRow(
      createInboxRow({ kind: 'share', photo }),
      'file:///menu.jpg',
    );

    await app.activate();

    expect(app.select(selectTranslations)).toMatchObject([
      {
        imageUri: 'copy of file:///menu.jpg',
        imageWidth: 100,
        blocks: photo.blocks,
      },
    ]);
  });
});

describe('continuing from the share extension', () => {
  test('opens a translation that history did not keep', async () => {
    const app = await startExtensionsApp();
    const row = createInboxRow({ kind: 'share' });
    await app.dispatch(setHistoryEnabled(false));
    app.keyboard.requestOpen(row);

    await app.activate();

    expect(app.select(selectOpenRequest)).toEqual({ translationId: row.id });
    expect(app.select(selectTranslations)).toMatchObject([
      { isSessionOnly: true },
    ]);
  });

  test('opens untranslated text as a draft', async () => {
    const app = await startExtensionsApp();
    app.keyboard.requestOpen(createInboxRow({ resultText: '' }));

    await app.activate();

    expect(app.select(selectOpenRequest)).toEqual({
      text: 'good morning',
      sourceLang: 'en',
      targetLang: 'es',
    });
  });

  test('discards an expired request', async () => {
    const app = await startExtensionsApp();
    app.keyboard.requestOpen(
      createInboxRow({ createdAtMs: Date.now() - OPEN_REQUEST_LIFETIME_MS }),
    );

    await app.activate();

    expect(app.select(selectOpenRequest)).toBeNull();
    expect(app.keyboard.listNames()).not.toContain('open-request.json');
  });
});
