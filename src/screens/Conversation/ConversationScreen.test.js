import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderApp } from '../../../dev/testing/renderApp';
import { fillField, pressButton } from '../../../dev/testing/screenActions';
import {
  advanceClock,
  createDeferredHandler,
  flushPromises,
  getPlayedTexts,
  pressMicrophone,
  saySentence,
  SPEECH_HANDLERS,
} from '../../../dev/testing/voiceActions';
import { ApiError } from '../../api/ApiError';
import { addTurn } from '../../store/conversation/turnActions';
import {
  clearHistory,
  flushRecords,
  saveGlossaryEntry,
  selectAllTurns,
  selectConversationSessions,
} from '../../store/records';
import { setAutoReadEnabled } from '../../store/voice/voicePreferences';

function renderConversation({ handlers, ...options } = {}) {
  return renderApp({
    route: ['Conversation'],
    handlers: { ...SPEECH_HANDLERS, ...handlers },
    ...options,
  });
}

async function restartApp({ services, dispatch, unmount }) {
  await dispatch(flushRecords());
  await unmount();
  await flushPromises();
  return renderApp({ services, route: ['Conversation'] });
}

test('translates a turn into the other language with the glossary, and reads it aloud', async () => {
  const { services, dispatch } = await renderConversation();
  await dispatch(
    saveGlossaryEntry({
      sourceLang: 'es',
      targetLang: 'en',
      sourceTerm: 'factura',
      targetTerm: 'invoice',
    }),
  );

  await saySentence(services, 'Español', 'La factura');

  expect(services.api.getRequests('translate')).toMatchObject([
    {
      kind: 'voice',
      sourceLang: 'es',
      targetLang: 'en',
      glossary: [{ targetTerm: 'invoice' }],
    },
  ]);
  expect(getPlayedTexts(services)).toEqual(['[en] La factura']);
});

test('stops playback before the other microphone starts listening', async () => {
  const { services } = await renderConversation();
  await saySentence(services, 'English', 'Hello');
  const { recognize } = services.speechRecognizer;
  const playbackStates = [services.audioPlayer.isPlaying()];
  services.speechRecognizer.recognize = options => {
    playbackStates.push(services.audioPlayer.isPlaying());
    return recognize(options);
  };

  await pressMicrophone('Español');

  expect(playbackStates).toEqual([true, false]);
});

test('does not read a late translation while a microphone is listening', async () => {
  const translate = createDeferredHandler();
  const { services } = await renderConversation({
    handlers: { translate: translate.handler },
  });
  await saySentence(services, 'English', 'Hello');
  await pressMicrophone('Español');

  await translate.respond(0, { resultText: 'Hola' });

  expect(getPlayedTexts(services)).toEqual([]);
});

test('shows a hint for silence, with no turn and no request', async () => {
  const { services, store } = await renderConversation();
  const touch = await pressMicrophone('English');

  advanceClock(services, 2000);
  await touch.release();

  expect(screen.getByText('Didn’t catch that')).toBeOnTheScreen();
  expect(selectAllTurns(store.getState())).toEqual([]);
  expect(services.api.getRequests('translate')).toEqual([]);
});

test('shows and reads turns in the order spoken when responses arrive out of order', async () => {
  const translate = createDeferredHandler();
  const { services } = await renderConversation({
    handlers: { translate: translate.handler },
  });
  await saySentence(services, 'English', 'One');
  await saySentence(services, 'Español', 'Dos');

  await translate.respond(1, { resultText: 'Second' });
  await translate.respond(0, { resultText: 'First' });
  services.audioPlayer.finish();
  await flushPromises();

  expect(
    screen.getAllByText(/^(First|Second)$/).map(text => text.props.children),
  ).toEqual(['First', 'Second']);
  expect(getPlayedTexts(services)).toEqual(['First', 'Second']);
});

test('replays a turn from the cache when its bubble is tapped', async () => {
  const { services } = await renderConversation();
  await saySentence(services, 'English', 'Hello');
  services.audioPlayer.finish();
  await flushPromises();

  await pressButton(/\[es\] Hello/);

  expect(getPlayedTexts(services)).toEqual(['[es] Hello', '[es] Hello']);
  expect(services.api.getRequests('speak')).toHaveLength(1);
});

test('retries a failed turn in its place', async () => {
  const translate = jest
    .fn()
    .mockRejectedValueOnce(new ApiError('TIMEOUT'))
    .mockResolvedValue({ resultText: 'Hola' });
  const { services, store } = await renderConversation({
    handlers: { translate },
  });
  await saySentence(services, 'English', 'Hello');

  await pressButton('Retry');

  expect(selectAllTurns(store.getState())).toMatchObject([
    { sourceText: 'Hello', resultText: 'Hola' },
  ]);
});

test('translates a typed turn', async () => {
  await renderConversation();

  await pressButton('Type in Spanish');
  await fillField('Message', 'Hola');
  await pressButton('Translate');

  expect(await screen.findByText('[en] Hola')).toBeOnTheScreen();
});

test('face to face shows each person the turn in both languages', async () => {
  const { services } = await renderConversation();
  await pressButton('Face to face');

  await saySentence(services, 'Español', 'Hola');

  expect(await screen.findAllByText('[en] Hola')).toHaveLength(2);
  expect(getPlayedTexts(services)).toEqual(['[en] Hola']);
});

test('a saved session reopens and can be continued', async () => {
  const { services, store, navigate } = await renderConversation();
  await saySentence(services, 'English', 'Hello');
  await pressButton('End and save');
  const [session] = selectConversationSessions(store.getState());

  await navigate('SavedConversation', { sessionId: session.id });
  await pressButton('Continue conversation');
  await saySentence(services, 'Español', 'Hola');

  expect(session.endedAt).not.toBeNull();
  expect(selectAllTurns(store.getState())).toMatchObject([
    { sessionId: session.id },
    { sessionId: session.id },
  ]);
});

test('a response does not bring back a turn that was cleared meanwhile', async () => {
  const translate = createDeferredHandler();
  const { services, store, dispatch } = await renderConversation({
    handlers: { translate: translate.handler },
  });
  await saySentence(services, 'English', 'Hello');

  await dispatch(clearHistory({ includeFavourites: true }));
  await translate.respond(0, { resultText: 'Hola' });

  expect(selectAllTurns(store.getState())).toEqual([]);
});

test('a session in progress survives a restart', async () => {
  const app = await renderConversation();
  await saySentence(app.services, 'English', 'Hello');

  await restartApp(app);

  expect(await screen.findByText('[es] Hello')).toBeOnTheScreen();
});

test('a session does not survive a restart while history is off', async () => {
  const app = await renderConversation({
    storedSlices: { preferences: { isHistoryEnabled: false } },
  });
  await saySentence(app.services, 'English', 'Hello');

  await restartApp(app);

  expect(await screen.findByText('Talk in two languages')).toBeOnTheScreen();
});

test('at the daily limit, retries a turn that transcribe has counted in the same draft', async () => {
  const { services, dispatch } = await renderConversation({
    quota: { translationsUsed: 20 },
    handlers: {
      translate: jest
        .fn()
        .mockRejectedValueOnce(new ApiError('ENGINE_UNAVAILABLE'))
        .mockResolvedValue({ resultText: 'Hola' }),
    },
  });
  await dispatch(
    addTurn({
      text: 'Hello',
      languageCode: 'en',
      draftId: 'draft',
      isDraftCounted: true,
    }),
  );

  await pressButton('Retry');

  expect(services.api.getRequests('translate')).toMatchObject([
    { draftId: 'draft' },
    { draftId: 'draft' },
  ]);
});

test('a turn that the limit refuses leads to the paywall', async () => {
  const { dispatch, getRouteName } = await renderConversation({
    quota: { translationsUsed: 20 },
  });
  await dispatch(addTurn({ text: 'Hello', languageCode: 'en' }));

  await pressButton('Upgrade to Pro');

  expect(getRouteName()).toBe('Paywall');
});

test('shows the offline banner during a conversation', async () => {
  const { dispatch } = await renderConversation({ isOnline: false });

  await dispatch(addTurn({ text: 'Hello', languageCode: 'en' }));

  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
});

test('announces a translation that is not read aloud', async () => {
  const { dispatch, store } = await renderConversation();
  await dispatch(setAutoReadEnabled(false));

  await dispatch(addTurn({ text: 'Good evening', languageCode: 'en' }));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    selectAllTurns(store.getState())[0].resultText,
  );
});
