import { screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../../dev/testing/renderApp';
import {
  deleteRow,
  fillField,
  pressButton,
  pressControl,
} from '../../../dev/testing/screenActions';
import {
  getPlayedTexts,
  SPEECH_HANDLERS,
} from '../../../dev/testing/voiceActions';
import {
  selectIsHistoryEnabled,
  setHistoryEnabled,
} from '../../store/preferences';
import {
  saveConversationSession,
  saveConversationTurn,
  saveTranslation,
} from '../../store/records';

const DAY_MS = 24 * 60 * 60 * 1000;

async function openHistory() {
  const app = await renderApp();
  const pair = { sourceLang: 'en', targetLang: 'es' };
  await app.dispatch(
    saveTranslation({
      ...pair,
      sourceText: 'Thanks',
      resultText: 'Gracias',
      favourite: true,
      createdAt: Date.now() - 9 * DAY_MS,
    }),
  );
  await app.dispatch(
    saveTranslation({
      ...pair,
      sourceText: 'Goodbye',
      resultText: 'Adiós',
      kind: 'share',
      createdAt: Date.now() - DAY_MS,
    }),
  );
  await app.dispatch(
    saveTranslation({ ...pair, sourceText: 'Hello', resultText: 'Hola' }),
  );
  await app.navigate('History');
  return app;
}

function getShownResults() {
  return screen
    .queryAllByText(/^(Gracias|Adiós|Hola)$/)
    .map(element => element.props.children);
}

test('shows the empty state', async () => {
  await renderApp({ route: ['History'] });

  expect(screen.getByText('No translations yet')).toBeOnTheScreen();
});

test('lists favourites first, then the newest', async () => {
  await openHistory();

  expect(getShownResults()).toEqual(['Gracias', 'Hola', 'Adiós']);
});

test('groups rows under day headings', async () => {
  await openHistory();

  expect(screen.getAllByText(/^(Favourites|Today|Yesterday)$/)).toHaveLength(3);
});

test('searches without regard to accents', async () => {
  await openHistory();

  await fillField('Search history', 'adios');

  expect(getShownResults()).toEqual(['Adiós']);
});

test('filters by kind', async () => {
  await openHistory();

  await pressControl('radio', 'Share');

  expect(getShownResults()).toEqual(['Adiós']);
});

test('finds a conversation by any of its turns', async () => {
  const { dispatch } = await openHistory();
  const sessionId = (
    await dispatch(saveConversationSession({ langA: 'en', langB: 'es' }))
  ).id;
  await dispatch(
    saveConversationTurn({
      sessionId,
      speaker: 'A',
      sourceText: 'Excuse me',
      resultText: 'Perdone',
      createdAt: 1,
    }),
  );
  await dispatch(
    saveConversationTurn({
      sessionId,
      speaker: 'B',
      sourceText: 'Dígame',
      resultText: 'Go ahead',
      createdAt: 2,
    }),
  );

  await fillField('Search history', 'ahead');

  expect(screen.getByText('Excuse me')).toBeOnTheScreen();
});

test('reopens a row on the Translate screen without a request', async () => {
  const { services, getRouteName } = await openHistory();

  await pressButton(/Hola/);

  expect(getRouteName()).toBe('Translate');
  expect(screen.getByLabelText('Text to translate')).toHaveDisplayValue(
    'Hello',
  );
  expect(services.api.getRequests('translate')).toEqual([]);
});

test('deletes a row through its accessibility action', async () => {
  await openHistory();

  await deleteRow(/Hola/);

  expect(getShownResults()).toEqual(['Gracias', 'Adiós']);
});

test('restores a deleted row on Undo', async () => {
  await openHistory();
  await deleteRow(/Hola/);

  await pressButton('Undo');

  expect(getShownResults()).toContain('Hola');
});

test('keeps favourites when it clears all', async () => {
  await openHistory();
  await pressButton('Clear all');

  await pressButton('Clear history');

  await waitFor(() => expect(getShownResults()).toEqual(['Gracias']));
});

test('clears favourites when they are included', async () => {
  await openHistory();
  await pressButton('Clear all');
  await pressControl('switch', 'Delete favourites too');

  await pressButton('Clear history');

  expect(await screen.findByText('No translations yet')).toBeOnTheScreen();
});

test('clears the server cache with the history', async () => {
  const { services } = await openHistory();
  await pressButton('Clear all');

  await pressButton('Clear history');

  expect(services.api.getRequests('clearCache')).toHaveLength(1);
});

test('turns history back on from its banner', async () => {
  const app = await openHistory();
  await app.dispatch(setHistoryEnabled(false));

  await pressButton('Turn on');

  expect(selectIsHistoryEnabled(app.store.getState())).toBe(true);
});

test('reads a translation aloud from its row', async () => {
  const app = await renderApp({
    route: ['History'],
    handlers: SPEECH_HANDLERS,
  });
  await app.dispatch(
    saveTranslation({
      sourceLang: 'en',
      targetLang: 'es',
      sourceText: 'Hello',
      resultText: 'Hola',
    }),
  );

  await pressButton('Read aloud');

  await waitFor(() => expect(getPlayedTexts(app.services)).toEqual(['Hola']));
});
