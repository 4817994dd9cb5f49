import Voice from '@react-native-voice/voice';

import { createSpeechRecognizer } from './speechRecognizer';

jest.mock('@react-native-voice/voice', () => ({
  isAvailable: jest.fn(async () => true),
  start: jest.fn(async () => {}),
  stop: jest.fn(async () => {}),
  destroy: jest.fn(async () => {}),
}));

function startRecognition(platform) {
  return createSpeechRecognizer(platform).recognize({
    locale: 'en-US',
    onPartialText() {},
    onLevel() {},
  });
}

afterEach(() => jest.useRealTimers());

test('on Android, waits past the end of speech for the final result', async () => {
  const { result } = startRecognition('android');

  Voice.onSpeechPartialResults({ value: ['I need a'] });
  Voice.onSpeechEnd();
  Voice.onSpeechResults({ value: ['I need a taxi', 'I knead a taxi'] });

  expect(await result).toEqual({ text: 'I need a taxi' });
});

test('on iOS, treats results as partial until the end of speech', async () => {
  const { result } = startRecognition('ios');

  Voice.onSpeechResults({ value: ['I need a'] });
  Voice.onSpeechResults({ value: ['I need a taxi'] });
  Voice.onSpeechEnd();

  expect(await result).toEqual({ text: 'I need a taxi' });
});

test('uses the last partial result when no final one follows a stop', async () => {
  jest.useFakeTimers();
  const { result, stop } = startRecognition('android');
  Voice.onSpeechPartialResults({ value: ['Hello'] });

  stop();
  jest.runAllTimers();

  expect(await result).toEqual({ text: 'Hello' });
});

test.each([
  [{ code: '7', message: '7/No match' }, undefined],
  [{ code: 'recognition_fail', message: '1110/No speech detected' }, undefined],
  [{ code: '2', message: '2/Network error' }, 'RECOGNITION_OFFLINE'],
  [{ code: '12' }, 'RECOGNITION_UNSUPPORTED'],
  [{ code: 'unsupported_locale' }, 'RECOGNITION_UNSUPPORTED'],
  [{ code: 'audio' }, 'INTERRUPTED'],
  [
    { message: 'Speech recognition is not available now' },
    'RECOGNITION_FAILED',
  ],
])(
  'maps the error %j to %s and keeps the text',
  async (error, expectedFailure) => {
    const { result } = startRecognition('android');
    Voice.onSpeechPartialResults({ value: ['Hello'] });

    Voice.onSpeechError({ error });

    expect(await result).toEqual({ text: 'Hello', failure: expectedFailure });
  },
);

test('reports a phone without a recognizer', async () => {
  Voice.isAvailable.mockResolvedValueOnce(false);

  expect(await startRecognition('android').result).toMatchObject({
    failure: 'RECOGNITION_UNSUPPORTED',
  });
});
