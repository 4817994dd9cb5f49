import Tts from 'react-native-tts';

import { flushPromises } from '../../../dev/testing/flushPromises';
import { speechSynthesizer } from './speechSynthesizer';

jest.mock('react-native-tts', () => {
  const emitter = new (require('node:events'))();
  return {
    emitter,
    addListener(name, listener) {
      emitter.on(name, listener);
      return { remove: () => emitter.off(name, listener) };
    },
    getInitStatus: jest.fn(),
    voices: jest.fn(),
    setDefaultLanguage() {},
    setDefaultRate: jest.fn(),
    setIgnoreSilentSwitch() {},
    speak: async () => {},
    stop: jest.fn(),
  };
});

async function startSpeaking(rate = 1) {
  const controller = new AbortController();
  const result = speechSynthesizer.speak('Hello', {
    locale: 'en-US',
    rate,
    signal: controller.signal,
  });
  await flushPromises();
  return { controller, result };
}

afterEach(() => Tts.emitter.removeAllListeners());

test('lists only installed voices that work offline', async () => {
  Tts.voices.mockResolvedValue([
    { id: 'local', name: 'Local', language: 'es-ES' },
    { id: 'network', networkConnectionRequired: true },
    { id: 'absent', notInstalled: true },
  ]);

  expect(await speechSynthesizer.listVoices()).toEqual([
    { id: 'local', name: 'Local', locale: 'es-ES' },
  ]);
});

test('lists no voices on a phone without a speech engine', async () => {
  Tts.getInitStatus.mockRejectedValueOnce(new Error('no_engine'));

  expect(await speechSynthesizer.listVoices()).toEqual([]);
});

test.each([
  [0.5, 0.25],
  [1, 0.5],
  [1.5, 0.625],
])('converts the rate %d to the library’s %d', async (rate, expectedRate) => {
  await startSpeaking(rate);

  expect(Tts.setDefaultRate).toHaveBeenLastCalledWith(expectedRate);
});

test('stops synchronously on an abort', async () => {
  const { controller } = await startSpeaking();

  controller.abort();

  expect(Tts.stop).toHaveBeenCalled();
});

test('ignores the cancellation of the previous utterance', async () => {
  const { result } = await startSpeaking();

  Tts.emitter.emit('tts-cancel');

  expect(
    await Promise.race([result, flushPromises().then(() => 'speaking')]),
  ).toBe('speaking');
});
