import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../dev/testing/renderApp';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../../dev/testing/screenActions';
import {
  advanceClock,
  createDeferredHandler,
  flushPromises,
  getPlayedTexts,
  hearSpeech,
  pressMicrophone,
  saySentence,
  SPEECH_HANDLERS,
} from '../../../dev/testing/voiceActions';
import { ApiError } from '../../api/ApiError';
import { saveTranslation, selectTranslations } from '../../store/records';

const SAVED_ROW = {
  id: 'row',
  kind: 'voice',
  sourceLang: 'de',
  targetLang: 'en',
  sourceText: 'Danke',
  resultText: 'Thanks',
};

function renderVoiceTab({ handlers, ...options } = {}) {
  return renderApp({
    route: ['Voice'],
    handlers: { ...SPEECH_HANDLERS, ...handlers },
    ...options,
  });
}

function rejectOnce(services, name, reason) {
  const { handlers } = services.api;
  handlers[name] = jest
    .fn(handlers[name])
    .mockRejectedValueOnce(new ApiError(reason));
}

test('translates held speech, reads it aloud and records it in History', async () => {
  const { services, store } = await renderVoiceTab();

  await saySentence(services, 'English', 'I need a taxi');

  expect(await screen.findByText('[es] I need a taxi')).toBeOnTheScreen();
  expect(getPlayedTexts(services)).toEqual(['[es] I need a taxi']);
  expect(selectTranslations(store.getState())).toMatchObject([
    { kind: 'voice', sourceLang: 'en' },
  ]);
});

test('shows one live transcript across a pause that ends recognition', async () => {
  const { services } = await renderVoiceTab();
  await pressMicrophone('English');

  await hearSpeech(services, 'I need');
  await act(async () => services.speechRecognizer.endSegment());
  await act(async () => services.speechRecognizer.endSegment());
  await hearSpeech(services, 'a taxi');

  expect(screen.getByText('I need a taxi')).toBeOnTheScreen();
});

test('stays silent when automatic reading is off', async () => {
  const { services } = await renderVoiceTab();
  await pressControl('switch', 'Read aloud automatically');

  await saySentence(services, 'English', 'Hello');

  expect(services.api.getRequests('speak')).toEqual([]);
});

test('does not read a translation that arrives after the user left the tab', async () => {
  const translate = createDeferredHandler();
  const { services, navigate } = await renderVoiceTab({
    handlers: { translate: translate.handler },
  });
  await saySentence(services, 'English', 'Hello');

  await navigate('Translate');
  await translate.respond(0, { resultText: 'Hola' });

  expect(getPlayedTexts(services)).toEqual([]);
});

test('a tap locks the microphone on', async () => {
  const { services } = await renderVoiceTab();
  services.clock.now = jest.fn().mockReturnValue(Date.now());

  await (await pressMicrophone('English')).release();

  expect(screen.getByText('Tap to translate')).toBeOnTheScreen();
});

test('a screen reader starts and finishes listening by activating the button', async () => {
  const { services } = await renderVoiceTab();
  const button = await screen.findByRole('button', { name: 'Speak English' });
  await flushPromises();

  fireEvent(button, 'accessibilityAction');
  await hearSpeech(services, 'Hello');
  fireEvent(button, 'accessibilityAction');

  expect(await screen.findByText('[es] Hello')).toBeOnTheScreen();
});

test('sliding away cancels', async () => {
  const { services } = await renderVoiceTab();
  const touch = await pressMicrophone('English');
  await hearSpeech(services, 'Hello');

  await touch.slideTo(120);
  await touch.release();

  expect(screen.queryByText('Hello')).toBeNull();
  expect(services.api.getRequests('translate')).toEqual([]);
});

test('counts down the last ten seconds', async () => {
  const { services } = await renderVoiceTab();
  await pressMicrophone('English');

  advanceClock(services, 50_000);

  expect(await screen.findByText(/^\d+ s left$/)).toBeOnTheScreen();
});

test('a correction is translated in the same draft and replaces its History row', async () => {
  const { services, store } = await renderVoiceTab();
  await saySentence(services, 'English', 'I need a taxy');

  await fillField('What you said', 'I need a taxi');
  await pressButton('Translate');

  const [firstRequest, secondRequest] = services.api.getRequests('translate');
  expect(secondRequest.draftId).toBe(firstRequest.draftId);
  expect(selectTranslations(store.getState())).toMatchObject([
    { resultText: '[es] I need a taxi' },
  ]);
});

test.each([
  ['TIMEOUT', 'Translation is taking too long'],
  ['OFFLINE', 'No connection'],
])(
  'keeps the transcript after %s and translates it on Retry',
  async (reason, expectedTitle) => {
    const { services } = await renderVoiceTab();
    rejectOnce(services, 'translate', reason);
    await saySentence(services, 'English', 'Hello');
    await screen.findByText(expectedTitle);

    await pressButton('Retry');

    expect(await screen.findByText('[es] Hello')).toBeOnTheScreen();
  },
);

test('keeps what was said, untranslated, when the user leaves the app', async () => {
  const { services } = await renderVoiceTab();
  await pressMicrophone('English');
  await hearSpeech(services, 'I need');

  await act(async () => services.appState.setActive(false));

  expect(
    await screen.findByText('Listening was interrupted'),
  ).toBeOnTheScreen();
  expect(screen.getByDisplayValue('I need')).toBeOnTheScreen();
  expect(services.speechRecognizer.getLocale()).toBeNull();
  expect(services.api.getRequests('translate')).toEqual([]);
});

test('opens the paywall instead of listening at the daily limit', async () => {
  const { services, getRouteName } = await renderVoiceTab({
    quota: { translationsUsed: 20 },
  });

  await pressMicrophone('English');

  expect(getRouteName()).toBe('Paywall');
  expect(services.speechRecognizer.getLocale()).toBeNull();
});

test.each([
  ['microphone', 'Microphone access is off'],
  ['speechRecognition', 'Speech recognition is off'],
])(
  'works without a restart once a refused %s is allowed in Settings',
  async (name, expectedTitle) => {
    const { services } = await renderVoiceTab({
      permissions: { [name]: 'requestable' },
    });
    services.permissions.promptAnswer = 'denied';
    await pressMicrophone('English');
    await screen.findByText(expectedTitle);
    await pressButton('Open settings');

    await act(async () => services.appState.setActive(false));
    services.permissions.statuses[name] = 'granted';
    await act(async () => services.appState.setActive(true));
    await saySentence(services, 'English', 'Hello');

    expect(await screen.findByText('[es] Hello')).toBeOnTheScreen();
  },
);

test('reopens a History row in its own languages without a request', async () => {
  const { services, dispatch, navigate } = await renderVoiceTab();
  await dispatch(saveTranslation(SAVED_ROW));

  await navigate('Voice', { translationId: 'row' });

  expect(await screen.findByDisplayValue('Danke')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Speak Deutsch' }),
  ).toBeOnTheScreen();
  expect(services.api.getRequests('translate')).toEqual([]);
});

test('leaves a reopened row as it is when its text is corrected', async () => {
  const { store, dispatch, navigate } = await renderVoiceTab();
  await dispatch(saveTranslation(SAVED_ROW));
  await navigate('Voice', { translationId: 'row' });

  await fillField('What you said', 'Danke sehr');
  await pressButton('Translate');

  expect(
    selectTranslations(store.getState()).map(row => row.sourceText),
  ).toEqual(['Danke sehr', 'Danke']);
});
