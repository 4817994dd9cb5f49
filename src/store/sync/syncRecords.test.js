import { createSyncServer } from '../../../dev/fakes/createSyncServer';
import { signOutAccount } from '../account';
import { setHistoryEnabled } from '../preferences';
import {
  deleteConversationSession,
  deleteTranslations,
  restoreTranslations,
  saveConversationSession,
  saveConversationTurn,
  saveGlossaryEntry,
  saveTranslation,
} from '../records';
import {
  ACCOUNT,
  createEntry,
  createTranslation,
  GUEST,
} from '../../../dev/testing/createDevice';
import { setAccount } from '../session';
import { selectToast } from '../toast';
import { OVERLAP_MS } from './checkpoint';
import {
  selectHasSessionEnded,
  selectOutbox,
  selectSyncStatus,
} from './selectors';
import { syncRecords } from './syncRecords';
import {
  connectDevice,
  readRecords,
  syncInOrder,
} from '../../../dev/testing/syncDevices';

function saveRow(id, fields) {
  return saveTranslation(createTranslation({ id, ...fields }));
}

function listIds(device) {
  return readRecords(device).translations.map(row => row.id);
}

/** Both phones have synced the row `shared`. The second phone's clock is the later one. */
async function connectPhones(serverOptions) {
  const server = createSyncServer(serverOptions);
  const clock = { timeMs: 1000, now: () => clock.timeMs };
  const first = await connectDevice(server, { clock });
  const second = await connectDevice(server, {
    clock: { now: () => clock.timeMs + 500 },
  });
  first.dispatch(saveRow('shared'));
  await syncInOrder(first, second);
  return { server, clock, first, second };
}

describe('conflicts', () => {
  test('the later of two edits wins', async () => {
    const { first, second } = await connectPhones();
    first.dispatch(saveRow('shared', { resultText: 'earlier' }));
    second.dispatch(saveRow('shared', { resultText: 'later' }));

    await syncInOrder(second, first);

    expect(readRecords(first).translations).toMatchObject([
      { resultText: 'later' },
    ]);
  });

  test('an edit wins over the revision it follows despite a slower clock', async () => {
    const { first, second } = await connectPhones();
    second.dispatch(saveRow('shared', { resultText: 'earlier' }));
    await syncInOrder(second, first);

    first.dispatch(saveRow('shared', { resultText: 'later' }));
    await syncInOrder(first, second);

    expect(readRecords(second).translations).toMatchObject([
      { resultText: 'later' },
    ]);
  });

  test('a deletion wins over a later concurrent edit', async () => {
    const { first, second } = await connectPhones();
    first.dispatch(deleteTranslations(['shared']));
    second.dispatch(saveRow('shared', { favourite: true }));

    await syncInOrder(second, first, second);

    expect([listIds(first), listIds(second)]).toEqual([[], []]);
  });

  test('Undo restores a row whose deletion has already synced', async () => {
    const { first, second } = await connectPhones();
    const rows = first.dispatch(deleteTranslations(['shared']));
    await syncInOrder(first, second);

    first.dispatch(restoreTranslations(rows));
    await syncInOrder(first, second);

    expect(listIds(second)).toEqual(['shared']);
  });

  test('the same term added on both phones leaves the later entry', async () => {
    const { first, second } = await connectPhones();
    first.dispatch(saveGlossaryEntry(createEntry('deck')));
    second.dispatch(saveGlossaryEntry(createEntry('Deck')));

    await syncInOrder(first, second, first);

    expect(readRecords(first).entries).toMatchObject([{ sourceTerm: 'Deck' }]);
  });

  test('a turn added to a session deleted elsewhere is deleted', async () => {
    const { first, second } = await connectPhones();
    const { id } = first.dispatch(
      saveConversationSession({ langA: 'en', langB: 'es' }),
    );
    await syncInOrder(first, second);
    first.dispatch(deleteConversationSession(id));
    second.dispatch(
      saveConversationTurn({
        sessionId: id,
        speaker: 'B',
        sourceText: 'Hola',
        resultText: 'Hi',
      }),
    );

    await syncInOrder(first, second);

    expect(readRecords(second).turns).toEqual([]);
  });
});

describe('pulling', () => {
  test('reads nothing once the overlap has passed, even after a restart', async () => {
    const { server, clock, second } = await connectPhones();
    clock.timeMs += OVERLAP_MS + 1;
    await syncInOrder(second);
    server.readCount = 0;

    await syncInOrder(await second.restart());

    expect(server.readCount).toBe(0);
  });

  test('finds a write that became visible after a later one', async () => {
    const { server, first, second } = await connectPhones();
    server.timeMs -= 5000;
    first.dispatch(saveRow('delayed'));

    await syncInOrder(first, second);

    expect(listIds(second)).toContain('delayed');
  });

  test('is repeated for records that a full disk could not store', async () => {
    const { server, clock } = await connectPhones();
    const device = await connectDevice(server, { clock });
    jest
      .spyOn(device.services.storage, 'setMany')
      .mockRejectedValue(new Error('disk is full'));
    await syncInOrder(device);
    clock.timeMs += OVERLAP_MS + 1;
    await syncInOrder(device);

    const restarted = await device.crash();
    await syncInOrder(restarted);

    expect(listIds(restarted)).toEqual(['shared']);
  });

  test('neither applies nor overwrites a document of a newer format', async () => {
    const { server, first } = await connectPhones();
    server.putDocument(ACCOUNT.uid, 'translations', {
      id: 'shared',
      data: { version: 2 },
    });
    first.dispatch(saveRow('shared', { favourite: true }));

    await syncInOrder(first);

    expect(server.listDocuments(ACCOUNT.uid, 'translations')).toMatchObject([
      { data: { version: 2 } },
    ]);
    expect(first.select(selectSyncStatus)).toBe('updateRequired');
  });
});

describe('pushing', () => {
  test('shows a rejected record and uploads the others', async () => {
    const { first, second } = await connectPhones({
      isRefused: ({ id }) => id === 'b',
    });
    first.dispatch(saveRow('a'));
    first.dispatch(saveRow('b'));
    first.dispatch(saveRow('c'));

    await syncInOrder(first, second);

    expect(listIds(second).sort()).toEqual(['a', 'c', 'shared']);
    expect(first.select(selectOutbox)).toMatchObject([
      { record: { id: 'b', syncState: 'rejected' } },
    ]);
    expect(first.select(selectToast).messageKey).toBe(
      'account:sync.rejectedToast',
    );
  });

  test('keeps an edit that was made while its record was uploading', async () => {
    const { first } = await connectPhones();
    const { sync } = first.services.api;
    const { pushDocuments } = sync;
    sync.pushDocuments = request => {
      first.dispatch(saveRow('shared', { resultText: 'second edit' }));
      return pushDocuments(request);
    };
    first.dispatch(saveRow('shared', { resultText: 'first edit' }));

    await syncInOrder(first);

    expect(first.select(selectOutbox)).toMatchObject([
      { record: { resultText: 'second edit' } },
    ]);
  });

  test('sends nothing that was saved with history off', async () => {
    const { server, first } = await connectPhones();
    first.dispatch(setHistoryEnabled(false));
    first.dispatch(saveRow('kept'));
    first.dispatch(saveRow('deleted'));
    first.dispatch(deleteTranslations(['deleted']));

    await syncInOrder(first);

    expect(server.writeCount).toBe(1);
  });
});

describe('accounts', () => {
  test.each([4, 5, 6])(
    'a guest’s row is uploaded once when the connection drops after %i messages',
    async messageCount => {
      const server = createSyncServer();
      const device = await connectDevice(server, { account: GUEST });
      device.dispatch(saveRow('guest-row'));
      device.dispatch(setAccount(ACCOUNT));
      device.services.api.sync.disconnectAfter(messageCount);
      await syncInOrder(device);

      const restarted = await device.crash({ api: { sync: server.connect() } });
      await syncInOrder(restarted);

      expect(server.writeCount).toBe(1);
      expect(restarted.select(selectOutbox)).toEqual([]);
    },
  );

  test('records stay on the phone when the session is ended elsewhere', async () => {
    const { first } = await connectPhones();

    first.dispatch(setAccount(GUEST));

    expect(listIds(first)).toEqual(['shared']);
    expect(first.select(selectHasSessionEnded)).toBe(true);
  });

  test('records of one account are never uploaded to another', async () => {
    const { server, first } = await connectPhones();
    first.dispatch(saveRow('unsynced'));

    first.dispatch(setAccount({ ...ACCOUNT, uid: 'other' }));
    await syncInOrder(first);

    expect(server.listDocuments('other', 'translations')).toEqual([]);
    expect(listIds(await first.restart())).toEqual([]);
  });

  test('a pull that ends after sign-out stores nothing', async () => {
    const { first } = await connectPhones();
    const { api } = first.services;
    const { pullDocuments } = api.sync;
    api.account = { signOut: jest.fn() };
    api.sync.pullDocuments = async request => {
      await first.dispatch(signOutAccount());
      await pullDocuments(request);
    };

    await first.dispatch(syncRecords());

    expect(api.account.signOut).toHaveBeenCalled();
    expect(listIds(first)).toEqual([]);
    expect(first.storedValues.size).toBe(0);
  });
});
