import { setOnline } from '../network';
import {
  deleteGlossaryEntry,
  importGlossaryEntries,
  saveTranslation,
} from '../records';
import {
  createEntry,
  createTranslation,
  GUEST,
} from '../../../dev/testing/createDevice';
import { setPlan } from '../session';
import { selectOutbox, selectSyncStatus } from './selectors';
import { requestSync } from './slice';
import {
  CHANGE_DELAY_MS,
  FIRST_RETRY_DELAY_MS,
  POLL_INTERVAL_MS,
  startSync,
} from './startSync';
import { createSyncServer } from '../../../dev/fakes/createSyncServer';
import {
  connectDevice,
  readRecords,
  syncInOrder,
} from '../../../dev/testing/syncDevices';

async function startSyncingDevice(server, options) {
  const device = await connectDevice(server, options);
  startSync(device);
  await jest.advanceTimersByTimeAsync(0);
  return device;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('uploads a burst of edits as one write', async () => {
  const server = createSyncServer();
  const device = await startSyncingDevice(server);

  device.dispatch(saveTranslation(createTranslation({ id: 'draft' })));
  device.dispatch(saveTranslation({ id: 'draft', resultText: 'Hola' }));
  await jest.advanceTimersByTimeAsync(CHANGE_DELAY_MS);

  expect(server.writeCount).toBe(1);
  expect(device.select(selectSyncStatus)).toBe('synced');
});

test('uploads nothing for a guest', async () => {
  const server = createSyncServer();
  const device = await startSyncingDevice(server, { account: GUEST });

  device.dispatch(saveTranslation(createTranslation()));
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

  expect(server.writeCount).toBe(0);
});

test('uploads offline edits when the connection returns', async () => {
  const server = createSyncServer();
  const device = await startSyncingDevice(server);
  device.dispatch(setOnline(false));
  device.dispatch(saveTranslation(createTranslation()));
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);
  expect(server.writeCount).toBe(0);

  device.dispatch(setOnline(true));
  await jest.advanceTimersByTimeAsync(0);

  expect(server.writeCount).toBe(1);
});

test('retries after a failure', async () => {
  const device = await startSyncingDevice(createSyncServer());
  device.services.api.sync.disconnectAfter(0);
  device.dispatch(requestSync());
  await jest.advanceTimersByTimeAsync(0);
  expect(device.select(selectSyncStatus)).toBe('failed');

  device.services.api.sync.disconnectAfter(Infinity);
  await jest.advanceTimersByTimeAsync(FIRST_RETRY_DELAY_MS);

  expect(device.select(selectSyncStatus)).toBe('synced');
});

test('polls for the changes of another phone', async () => {
  const server = createSyncServer();
  const device = await startSyncingDevice(server);
  const other = await connectDevice(server);
  other.dispatch(saveTranslation(createTranslation()));
  await syncInOrder(other);

  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

  expect(readRecords(device)).toEqual(readRecords(other));
});

test.each([
  ['the user asks', requestSync()],
  ['the plan becomes Pro', setPlan({ plan: 'pro', planRenewsAtMs: Infinity })],
  ['another entry is deleted', deleteGlossaryEntry('accepted')],
])('retries a rejected entry when %s', async (_description, action) => {
  const refusedIds = new Set(['refused']);
  const device = await startSyncingDevice(
    createSyncServer({ isRefused: ({ id }) => refusedIds.has(id) }),
  );
  device.dispatch(
    importGlossaryEntries(
      ['accepted', 'refused'].map(id => createEntry(id, { id })),
    ),
  );
  await jest.advanceTimersByTimeAsync(CHANGE_DELAY_MS);
  expect(device.select(selectSyncStatus)).toBe('rejected');

  refusedIds.clear();
  device.dispatch(action);
  await jest.advanceTimersByTimeAsync(CHANGE_DELAY_MS);

  expect(device.select(selectOutbox)).toEqual([]);
});
