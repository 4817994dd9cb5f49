import { selectToast } from '../toast';
import {
  discardUnreadableRecords,
  eraseRecords,
  flushRecords,
  saveTranslation,
  selectAreRecordsLoaded,
  selectStorageProblem,
  selectTranslations,
} from '.';
import {
  createDevice,
  createTranslation,
  startDevice,
} from '../../../dev/testing/createDevice';

const KEY = 'records/translations/a';

// A record exactly as release 1.0 stores it. Every later release must read it.
const VERSION_1_VALUE =
  '{"version":1,"record":{"id":"a","targetLang":"es","sourceText":"Hi","resultText":"Hola","createdAt":1,"kind":"text","sourceLang":"auto","detectedLang":"en","favourite":true,"romanization":null,"missingTerms":[],"imageUri":null,"imageWidth":null,"imageHeight":null,"blocks":null,"isDeleted":false,"generation":0,"updatedAt":1,"revisionId":"r","userId":null,"syncState":"local"}}';

function failOnce(storage, methodName) {
  jest
    .spyOn(storage, methodName)
    .mockRejectedValueOnce(new Error('database or disk is full'));
}

test('reads a record of format version 1', async () => {
  const device = await startDevice({ storedValues: [[KEY, VERSION_1_VALUE]] });

  expect(device.select(selectTranslations)).toMatchObject([
    { resultText: 'Hola', favourite: true },
  ]);
});

test('writes no other record when one is saved', async () => {
  const device = await startDevice({ storedValues: [[KEY, VERSION_1_VALUE]] });
  const setMany = jest.spyOn(device.services.storage, 'setMany');

  device.dispatch(saveTranslation(createTranslation({ id: 'b' })));
  await device.dispatch(flushRecords());

  expect(
    setMany.mock.calls.flatMap(([entries]) => Object.keys(entries)),
  ).toEqual(['records/translations/b', 'records/recentKeys']);
});

test('shows recent rows before the other keys are listed', async () => {
  const previous = await startDevice();
  previous.dispatch(saveTranslation(createTranslation()));
  const device = createDevice(await previous.restart());
  const listingStarted = new Promise(resolve => {
    device.services.storage.getAllKeys = () => new Promise(() => resolve());
  });

  device.start();
  await listingStarted;

  expect(device.select(selectTranslations)).toHaveLength(1);
  expect(device.select(selectAreRecordsLoaded)).toBe(false);
});

describe.each([
  ['truncated JSON', '{"version":1,"rec', 'UNREADABLE'],
  [
    'a record without its text',
    '{"version":1,"record":{"id":"a","generation":0}}',
    'UNREADABLE',
  ],
  ['a newer format', '{"version":2}', 'NEWER_FORMAT'],
])('%s', (_description, value, expectedProblem) => {
  const startWithValue = () =>
    startDevice({ storedValues: [[KEY, value]], fileNames: ['a.jpg'] });

  test('is reported', async () => {
    expect((await startWithValue()).select(selectStorageProblem)).toBe(
      expectedProblem,
    );
  });

  test('is not overwritten, and its photo is kept', async () => {
    const device = await startWithValue();

    device.dispatch(saveTranslation(createTranslation({ id: 'a' })));
    await device.dispatch(flushRecords());

    expect(device.storedValues.get(KEY)).toBe(value);
    expect([...device.fileNames]).toEqual(['a.jpg']);
  });

  test('is removed when the user discards it', async () => {
    const device = await startWithValue();

    await device.dispatch(discardUnreadableRecords());

    expect((await device.restart()).select(selectStorageProblem)).toBeNull();
  });
});

test('reports storage that cannot be read at all', async () => {
  const device = createDevice();
  failOnce(device.services.storage, 'getAllKeys');

  await device.start();

  expect(device.select(selectStorageProblem)).toBe('UNREADABLE');
});

describe('a full disk', () => {
  async function saveOnFullDisk() {
    const device = await startDevice();
    const setMany = jest
      .spyOn(device.services.storage, 'setMany')
      .mockRejectedValue(new Error('disk is full'));
    device.dispatch(saveTranslation(createTranslation()));
    await device.dispatch(flushRecords());
    return { device, freeSpace: () => setMany.mockRestore() };
  }

  test('shows an error', async () => {
    const { device } = await saveOnFullDisk();

    expect(device.select(selectStorageProblem)).toBe('WRITE_FAILED');
    expect(device.select(selectToast).tone).toBe('danger');
  });

  test('loses nothing once there is space again', async () => {
    const { device, freeSpace } = await saveOnFullDisk();

    freeSpace();

    expect((await device.restart()).select(selectTranslations)).toHaveLength(1);
    expect(device.select(selectStorageProblem)).toBeNull();
  });
});

test('erasing removes records and photos but no other key', async () => {
  const device = await startDevice({
    storedValues: [
      [KEY, VERSION_1_VALUE],
      ['state/preferences', '{}'],
    ],
  });
  device.fileNames.add('a.jpg');

  await device.dispatch(eraseRecords());

  expect([...device.storedValues.keys(), ...device.fileNames]).toEqual([
    'state/preferences',
  ]);
  expect(device.select(selectTranslations)).toEqual([]);
});
