import { setHistoryEnabled } from '../preferences';
import {
  deleteConversationSession,
  flushRecords,
  restoreConversationSession,
  saveConversationSession,
  saveConversationTurn,
  selectConversationTurns,
} from '.';
import { startDevice } from '../../../dev/testing/createDevice';

const SESSION = { id: 'session', langA: 'en', langB: 'es' };

function saveTurn(id, createdAt) {
  return saveConversationTurn({
    id,
    createdAt,
    sessionId: SESSION.id,
    speaker: 'A',
    sourceText: 'Hi',
    resultText: 'Hola',
  });
}

function listTurnIds(device) {
  return device
    .select(selectConversationTurns, SESSION.id)
    .map(turn => turn.id);
}

async function startWithConversation() {
  const device = await startDevice();
  device.dispatch(saveConversationSession(SESSION));
  device.dispatch(saveTurn('second', 2));
  device.dispatch(saveTurn('first', 1));
  return device;
}

test('lists turns oldest first after a restart', async () => {
  const device = await startWithConversation();

  expect(listTurnIds(await device.restart())).toEqual(['first', 'second']);
});

test('deletes the turns with their session', async () => {
  const device = await startWithConversation();

  device.dispatch(deleteConversationSession(SESSION.id));

  expect(listTurnIds(await device.restart())).toEqual([]);
});

test('restores the turns with their session', async () => {
  const device = await startWithConversation();

  device.dispatch(
    restoreConversationSession(
      device.dispatch(deleteConversationSession(SESSION.id)),
    ),
  );

  expect(listTurnIds(await device.restart())).toEqual(['first', 'second']);
});

test('stores nothing of a conversation that began with history off', async () => {
  const device = await startDevice();
  device.dispatch(setHistoryEnabled(false));
  device.dispatch(saveConversationSession(SESSION));
  device.dispatch(setHistoryEnabled(true));

  device.dispatch(saveTurn('first', 1));
  device.dispatch(saveConversationSession({ id: SESSION.id, endedAt: 2 }));
  await device.dispatch(flushRecords());

  expect(device.storedValues.size).toBe(0);
});
