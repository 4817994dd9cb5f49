import { startTestStore } from '../../../dev/testing/startTestStore';
import {
  createDeferredHandler,
  flushPromises,
  getPlayedTexts,
  SPEECH_HANDLERS,
} from '../../../dev/testing/voiceActions';
import { ApiError } from '../../api/ApiError';
import { personalDataCleared } from '../account/personalDataCleared';
import { selectToast } from '../toast';
import { setVoice } from '../voice/voicePreferences';
import { MAX_CACHE_LENGTH } from './audioCache';
import {
  createUtterance,
  focusFeature,
  playUtterance,
  stopPlayback,
} from './playback';
import { readAutomatically } from './readAutomatically';

const FIRST_SENTENCE = 'Your room will be ready at three.';
const SECOND_SENTENCE =
  'If you arrive earlier, you can leave your luggage at reception at no extra cost.';
const LONG_TEXT = `${FIRST_SENTENCE} ${SECOND_SENTENCE}`;

async function startApp({ handlers, ...options } = {}) {
  const { store, services } = await startTestStore({
    handlers: { ...SPEECH_HANDLERS, ...handlers },
    ...options,
  });
  await flushPromises();
  function play(text, languageCode = 'en') {
    store.dispatch(playUtterance(createUtterance(text, languageCode)));
    return flushPromises();
  }
  const getRequestedTexts = () =>
    services.api.getRequests('speak').map(request => request.text);
  return { store, services, play, getRequestedTexts };
}

test('plays the first sentence of a long text while the rest loads', async () => {
  const { services, play, getRequestedTexts } = await startApp();

  await play(LONG_TEXT);

  expect(getPlayedTexts(services)).toEqual([FIRST_SENTENCE]);
  expect(getRequestedTexts()).toEqual([FIRST_SENTENCE, SECOND_SENTENCE]);
});

test('finishes with the phone’s voice when the server fails partway', async () => {
  const speak = jest
    .fn()
    .mockImplementationOnce(SPEECH_HANDLERS.speak)
    .mockRejectedValue(new ApiError('TIMEOUT'));
  const { services, play } = await startApp({ handlers: { speak } });
  await play(LONG_TEXT);

  services.audioPlayer.finish();
  await flushPromises();

  expect(services.speechSynthesizer.played).toMatchObject([
    { text: SECOND_SENTENCE },
  ]);
});

test('uses the phone’s voice offline', async () => {
  const { services, play } = await startApp();
  services.network.setOnline(false);

  await play('Hola', 'es');

  expect(services.speechSynthesizer.played).toMatchObject([
    { text: 'Hola', locale: 'es-ES' },
  ]);
});

test('sends nothing for a language without a server voice', async () => {
  const { services, play, getRequestedTexts } = await startApp();

  await play('こんにちは', 'ja');

  expect(services.speechSynthesizer.played).toMatchObject([
    { locale: 'ja-JP' },
  ]);
  expect(getRequestedTexts()).toEqual([]);
});

test('sends nothing when a phone voice is chosen', async () => {
  const { store, services, play, getRequestedTexts } = await startApp();
  store.dispatch(
    setVoice({
      languageCode: 'es',
      voice: { id: 'phone-es-mx', isOnPhone: true },
    }),
  );

  await play('Hola', 'es');

  expect(services.speechSynthesizer.played).toMatchObject([
    { voiceId: 'phone-es-mx' },
  ]);
  expect(getRequestedTexts()).toEqual([]);
});

test('shows a toast when a language has no voice', async () => {
  const { store, play } = await startApp();

  await play('สวัสดี', 'th');

  expect(selectToast(store.getState())).toMatchObject({
    messageKey: 'voice:readAloud.noVoice',
  });
});

describe('after automatic reading has reported a language without a voice', () => {
  async function readThaiAutomatically(store) {
    store.dispatch(
      readAutomatically('conversation', createUtterance('สวัสดี', 'th')),
    );
    await flushPromises();
  }

  async function startAfterReport() {
    const app = await startApp();
    app.store.dispatch(focusFeature('conversation'));
    await readThaiAutomatically(app.store);
    return { ...app, firstToast: selectToast(app.store.getState()) };
  }

  test('the next result shows no new toast', async () => {
    const { store, firstToast } = await startAfterReport();

    await readThaiAutomatically(store);

    expect(firstToast.messageKey).toBe('voice:readAloud.noVoice');
    expect(selectToast(store.getState())).toBe(firstToast);
  });

  test('a tap on the speaker shows it again', async () => {
    const { store, play, firstToast } = await startAfterReport();

    await play('สวัสดี', 'th');

    expect(selectToast(store.getState())).not.toBe(firstToast);
  });
});

test('a new utterance stops the one that is playing', async () => {
  const { services, play } = await startApp();
  await play(LONG_TEXT);

  await play('こんにちは', 'ja');

  expect(services.audioPlayer.isPlaying()).toBe(false);
  expect(services.speechSynthesizer.played).toHaveLength(1);
});

test('does not play audio that arrives after a stop', async () => {
  const speak = createDeferredHandler();
  const { store, services, play } = await startApp({
    handlers: { speak: speak.handler },
  });
  await play('Hello');

  store.dispatch(stopPlayback());
  await speak.respond(0, SPEECH_HANDLERS.speak({ text: 'Hello' }));

  expect([
    ...services.audioPlayer.played,
    ...services.speechSynthesizer.played,
  ]).toEqual([]);
});

test('stops when the app leaves the foreground', async () => {
  const { services, play } = await startApp();
  await play('Hello');

  services.appState.setActive(false);

  expect(services.audioPlayer.isPlaying()).toBe(false);
});

test('evicts the least recently used audio at the size limit', async () => {
  const speak = () => ({
    audioBase64: 'A'.repeat(MAX_CACHE_LENGTH / 2),
    mimeType: 'audio/mpeg',
  });
  const { play, getRequestedTexts } = await startApp({ handlers: { speak } });

  await play('one');
  await play('two');
  await play('one');
  await play('three');
  await play('one');
  await play('two');

  expect(getRequestedTexts()).toEqual(['one', 'two', 'three', 'two']);
});

test('empties the cache when personal data is cleared', async () => {
  const { store, play, getRequestedTexts } = await startApp();
  await play('Hello');

  store.dispatch(personalDataCleared());
  await play('Hello');

  expect(getRequestedTexts()).toEqual(['Hello', 'Hello']);
});
