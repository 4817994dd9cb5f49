import { setHistoryEnabled } from '../preferences';
import {
  clearHistory,
  deleteTranslations,
  flushRecords,
  restoreTranslations,
  saveConversationSession,
  saveTranslation,
  selectConversationSessions,
  selectTranslationById,
  selectTranslations,
  setTranslationFavourite,
} from '.';
import { PHOTO_RETENTION_MS } from './photos';
import {
  createDevice,
  createTranslation,
  startDevice,
} from '../../../dev/testing/createDevice';

function listIds(device) {
  return device.select(selectTranslations).map(row => row.id);
}

async function startWithRows(...rows) {
  const device = await startDevice();
  rows.forEach(row => device.dispatch(saveTranslation(createTranslation(row))));
  return device;
}

async function startWithPhoto() {
  const device = await startWithRows({
    id: 'menu',
    kind: 'photo',
    imageUri: 'menu.jpg',
  });
  device.fileNames.add('menu.jpg');
  return device;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('lists rows newest first after a restart', async () => {
  const device = await startWithRows(
    { id: 'b', createdAt: 1 },
    { id: 'a', createdAt: 3 },
    { id: 'c', createdAt: 2 },
  );

  expect(listIds(await device.restart())).toEqual(['a', 'c', 'b']);
});

test('keeps omitted fields when a row is saved again', async () => {
  const device = await startWithRows({ id: 'draft', createdAt: 5 });
  device.dispatch(setTranslationFavourite({ id: 'draft', favourite: true }));

  const row = device.dispatch(
    saveTranslation({ id: 'draft', resultText: 'Hola' }),
  );

  expect(row).toMatchObject({
    resultText: 'Hola',
    favourite: true,
    createdAt: 5,
  });
});

test('names the required field that a row lacks', async () => {
  const device = await startDevice();

  expect(() =>
    device.dispatch(saveTranslation({ id: 'draft', targetLang: 'es' })),
  ).toThrow('translations record draft lacks sourceText');
});

test('leaves no text of a deleted row in storage', async () => {
  const device = await startWithRows({
    id: 'secret',
    sourceText: 'Private text',
  });

  device.dispatch(deleteTranslations(['secret']));
  await device.dispatch(flushRecords());

  expect([...device.storedValues.values()].join()).not.toContain(
    'Private text',
  );
});

test('restores a deleted row with its fields', async () => {
  const device = await startWithRows({
    id: 'a',
    favourite: true,
    createdAt: 7,
  });

  device.dispatch(
    restoreTranslations(device.dispatch(deleteTranslations(['a']))),
  );

  const restarted = await device.restart();
  expect(restarted.select(selectTranslationById, 'a')).toMatchObject({
    favourite: true,
    createdAt: 7,
  });
});

describe('with history off', () => {
  test('a row is listed but never stored, even as a favourite', async () => {
    const device = await startDevice();
    device.dispatch(setHistoryEnabled(false));

    device.dispatch(saveTranslation(createTranslation({ id: 'a' })));
    device.dispatch(setTranslationFavourite({ id: 'a', favourite: true }));
    await device.dispatch(flushRecords());

    expect(listIds(device)).toEqual(['a']);
    expect(device.storedValues.size).toBe(0);
  });

  test('new text does not replace a stored row', async () => {
    const device = await startWithRows({ id: 'a', sourceText: 'Before' });
    await device.dispatch(flushRecords());
    device.dispatch(setHistoryEnabled(false));

    device.dispatch(saveTranslation({ id: 'a', sourceText: 'After' }));

    expect(
      (await device.restart()).select(selectTranslationById, 'a').sourceText,
    ).toBe('Before');
  });
});

describe('clearing history', () => {
  test.each([
    [false, ['favourite']],
    [true, []],
  ])(
    'with includeFavourites %s leaves %j',
    async (includeFavourites, expectedIds) => {
      const device = await startWithRows(
        { id: 'plain' },
        { id: 'favourite', favourite: true },
      );

      await device.dispatch(clearHistory({ includeFavourites }));

      expect(listIds(await device.restart())).toEqual(expectedIds);
    },
  );

  test('deletes conversations and photos', async () => {
    const device = await startWithPhoto();
    device.dispatch(saveConversationSession({ langA: 'en', langB: 'es' }));

    await device.dispatch(clearHistory({ includeFavourites: false }));

    expect(device.select(selectConversationSessions)).toEqual([]);
    expect(device.fileNames.size).toBe(0);
  });

  test('includes rows that are still loading', async () => {
    const { storedValues } = await (await startWithRows({ id: 'a' })).restart();
    const device = createDevice({ storedValues });

    await Promise.all([
      device.start(),
      device.dispatch(clearHistory({ includeFavourites: true })),
    ]);

    expect(listIds(device)).toEqual([]);
  });
});

describe('a photo', () => {
  test('is deleted once its row can no longer be restored', async () => {
    const device = await startWithPhoto();

    device.dispatch(deleteTranslations(['menu']));
    await jest.advanceTimersByTimeAsync(PHOTO_RETENTION_MS);

    expect(device.fileNames.size).toBe(0);
  });

  test('is kept when its row is restored', async () => {
    const device = await startWithPhoto();

    device.dispatch(
      restoreTranslations(device.dispatch(deleteTranslations(['menu']))),
    );
    await jest.advanceTimersByTimeAsync(PHOTO_RETENTION_MS);

    expect([...device.fileNames]).toEqual(['menu.jpg']);
  });

  test('without a row is deleted at the next start', async () => {
    const device = await startWithPhoto();
    device.fileNames.add('orphan.jpg');

    const restarted = await device.restart();
    await jest.advanceTimersByTimeAsync(0);

    expect([...restarted.fileNames]).toEqual(['menu.jpg']);
  });
});
