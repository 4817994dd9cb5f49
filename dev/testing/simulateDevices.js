import fc from 'fast-check';

import {
  deleteConversationSession,
  deleteGlossaryEntry,
  deleteTranslations,
  flushRecords,
  restoreConversationSession,
  restoreTranslations,
  saveConversationSession,
  saveConversationTurn,
  saveGlossaryEntry,
  saveTranslation,
} from '../../src/store/records';
import { createEntry, createTranslation } from './createDevice';
import { syncRecords } from '../../src/store/sync/syncRecords';
import { createSyncServer } from '../fakes/createSyncServer';
import { connectDevice, readRecords, syncInOrder } from './syncDevices';

const TERMS = ['deck', 'Deck', ' DECK ', 'desk', 'dock'];
const CLOCK_OFFSETS_MS = [0, 3_600_000, -3_600_000];

function applyToOne(records, value, action) {
  return records.length > 0
    ? action(records[value % records.length])
    : undefined;
}

// Each edit receives the device, its visible records, a random `value` and the simulation's `log`.
const EDITS = {
  addRow({ device, log }) {
    log.addedIds.add(device.dispatch(saveTranslation(createTranslation())).id);
  },
  editRow: ({ device, translations, value }) =>
    applyToOne(translations, value, ({ id }) =>
      device.dispatch(saveTranslation({ id, resultText: `edit ${value}` })),
    ),
  deleteRow: ({ device, translations, value, log }) =>
    applyToOne(translations, value, ({ id }) => {
      log.deletedIds.add(id);
      device.deletedRows = device.dispatch(deleteTranslations([id]));
    }),
  restoreRow({ device, log }) {
    device
      .dispatch(restoreTranslations(device.deletedRows ?? []))
      .forEach(({ id }) => log.restoredIds.add(id));
  },
  addEntry({ device, value, log }) {
    const { entry } = device.dispatch(
      saveGlossaryEntry(createEntry(TERMS[value % TERMS.length])),
    );
    log.addedEntries.push(...(entry ? [entry] : []));
  },
  renameEntry: ({ device, entries, value }) =>
    applyToOne(entries, value, ({ id }) => {
      device.dispatch(
        saveGlossaryEntry({ id, sourceTerm: TERMS[value % TERMS.length] }),
      );
    }),
  toggleEntry: ({ device, entries, value }) =>
    applyToOne(entries, value, ({ id, enabled }) =>
      device.dispatch(saveGlossaryEntry({ id, enabled: !enabled })),
    ),
  deleteEntry: ({ device, entries, value }) =>
    applyToOne(entries, value, ({ id }) => {
      device.dispatch(deleteGlossaryEntry(id));
    }),
  addSession: ({ device }) =>
    device.dispatch(saveConversationSession({ langA: 'en', langB: 'es' })),
  addTurn: ({ device, sessions, value }) =>
    applyToOne(sessions, value, ({ id }) =>
      device.dispatch(
        saveConversationTurn({
          sessionId: id,
          speaker: 'A',
          sourceText: 'Hi',
          resultText: 'Hola',
        }),
      ),
    ),
  deleteSession: ({ device, sessions, value }) =>
    applyToOne(sessions, value, ({ id }) => {
      device.deletedSession = device.dispatch(deleteConversationSession(id));
    }),
  restoreSession: ({ device }) =>
    device.deletedSession &&
    device.dispatch(restoreConversationSession(device.deletedSession)),
};

const NETWORK_STEPS = [
  'sync',
  'syncInBackground',
  'syncUntilDisconnected',
  'crash',
];

/** Generates lists of `{deviceIndex, name, value}`, leaving out the edits in `excludedNames`. */
export function generateSteps(excludedNames = []) {
  const editNames = Object.keys(EDITS).filter(
    name => !excludedNames.includes(name),
  );
  const step = fc.record({
    deviceIndex: fc.nat(CLOCK_OFFSETS_MS.length - 1),
    name: fc.oneof(
      fc.constantFrom(...editNames),
      fc.constantFrom(...NETWORK_STEPS),
    ),
    value: fc.nat(40),
  });
  return fc.array(step, { minLength: 20, maxLength: 80, size: 'max' });
}

/** Runs `steps` on three phones with skewed clocks, then lets them sync undisturbed. */
export async function simulateDevices(steps) {
  const server = createSyncServer();
  const log = {
    addedIds: new Set(),
    deletedIds: new Set(),
    restoredIds: new Set(),
    addedEntries: [],
  };
  const backgroundRuns = [];
  const devices = await Promise.all(
    CLOCK_OFFSETS_MS.map(offsetMs =>
      connectDevice(server, {
        clock: { now: () => server.timeMs + 1e7 + offsetMs },
      }),
    ),
  );

  for (const { deviceIndex, name, value } of steps) {
    const device = devices[deviceIndex];
    const connection = device.services.api.sync;
    server.timeMs += value * 1000;
    if (name in EDITS) {
      EDITS[name]({ device, value, log, ...readRecords(device) });
      await device.dispatch(flushRecords());
    } else if (name === 'crash') {
      connection.disconnectAfter(0);
      devices[deviceIndex] = await device.crash({
        api: { sync: server.connect() },
      });
    } else if (name === 'syncInBackground') {
      backgroundRuns.push(device.dispatch(syncRecords()));
    } else {
      connection.disconnectAfter(name === 'sync' ? Infinity : value % 12);
      await syncInOrder(device);
    }
  }

  await Promise.all(backgroundRuns);
  devices.forEach(device => device.services.api.sync.disconnectAfter(Infinity));
  await syncInOrder(...devices, ...devices, ...devices);
  const restartedDevices = await Promise.all(
    devices.map(device => device.restart()),
  );
  const newDevice = await connectDevice(server);
  await syncInOrder(newDevice);
  return { log, devices: [...devices, ...restartedDevices, newDevice] };
}
