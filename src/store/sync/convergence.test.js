import fc from 'fast-check';

import { getTermKey } from '../records';
import { selectOutbox } from './selectors';
import {
  generateSteps,
  simulateDevices,
} from '../../../dev/testing/simulateDevices';
import { readRecords } from '../../../dev/testing/syncDevices';

function assertAfterRandomSteps({ seed, excludedNames }, assertOutcome) {
  return fc.assert(
    fc.asyncProperty(generateSteps(excludedNames), async steps => {
      const { devices, log } = await simulateDevices(steps);
      assertOutcome({ devices, log, ...readRecords(devices[0]) });
    }),
    { seed, numRuns: 50 },
  );
}

test('all phones end with the same records and an empty outbox', () =>
  assertAfterRandomSteps({ seed: 1 }, ({ devices }) => {
    expect(devices.map(readRecords)).toEqual(
      devices.map(() => readRecords(devices[0])),
    );
    expect(devices.flatMap(device => device.select(selectOutbox))).toEqual([]);
  }));

test('a row that nobody deleted is never lost', () =>
  assertAfterRandomSteps({ seed: 2 }, ({ translations, log }) => {
    const expectedIds = [...log.addedIds].filter(id => !log.deletedIds.has(id));

    expect(translations.map(row => row.id)).toEqual(
      expect.arrayContaining(expectedIds),
    );
  }));

test('a deleted row that nobody restored stays deleted', () =>
  assertAfterRandomSteps({ seed: 3 }, ({ translations, log }) => {
    expect(
      translations.filter(
        ({ id }) => log.deletedIds.has(id) && !log.restoredIds.has(id),
      ),
    ).toEqual([]);
  }));

test('each term that was added anywhere ends up saved exactly once', () =>
  assertAfterRandomSteps(
    { seed: 4, excludedNames: ['renameEntry', 'deleteEntry'] },
    ({ entries, log }) => {
      const expectedKeys = new Set(
        log.addedEntries.map(entry => getTermKey(entry)),
      );

      expect(entries.map(entry => getTermKey(entry)).sort()).toEqual(
        [...expectedKeys].sort(),
      );
    },
  ));

test('no turn outlives its session', () =>
  assertAfterRandomSteps({ seed: 5 }, ({ sessions, turns }) => {
    const sessionIds = sessions.map(session => session.id);

    expect(turns.filter(turn => !sessionIds.includes(turn.sessionId))).toEqual(
      [],
    );
  }));
