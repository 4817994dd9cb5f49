import { startTestStore } from '../../../dev/testing/startTestStore';
import {
  flushPromises,
  SPEECH_HANDLERS,
} from '../../../dev/testing/voiceActions';
import { ApiError } from '../../api/ApiError';
import { Microphone } from './Microphone';

const WITHOUT_RECOGNIZER = { unrecognizedLocales: ['en-US', 'de-DE'] };

async function createMicrophone({ handlers, ...options } = {}) {
  const { store, services } = await startTestStore({
    handlers: { ...SPEECH_HANDLERS, ...handlers },
    ...options,
  });
  await flushPromises();
  const onSpeech = jest.fn();
  const microphone = new Microphone({
    store,
    services,
    onSpeech,
    onLevel() {},
  });
  return { microphone, services, onSpeech };
}

async function recordAtLevel(
  { microphone, services },
  level,
  end = microphone.finish,
) {
  microphone.listen({ languageCode: 'en' });
  await flushPromises();
  services.audioRecorder.setLevel(level);
  end();
  await flushPromises();
}

afterEach(() => jest.useRealTimers());

test.each([
  ['en', ['I need', 'a taxi'], 'I need a taxi'],
  ['ja', ['駅は', 'どこですか'], '駅はどこですか'],
])(
  'joins %s segments across a pause',
  async (languageCode, [firstText, secondText], expectedText) => {
    const { microphone, services, onSpeech } = await createMicrophone();
    const listening = microphone.listen({ languageCode });

    services.speechRecognizer.hear(firstText);
    services.speechRecognizer.endSegment();
    await flushPromises();
    services.speechRecognizer.hear(secondText);
    microphone.finish();
    await listening;

    expect(onSpeech.mock.calls).toMatchObject([
      [{ text: expectedText, isInterrupted: false }],
    ]);
  },
);

test('finishes by itself after 60 seconds', async () => {
  const { microphone, services, onSpeech } = await createMicrophone();
  jest.useFakeTimers();
  microphone.listen({ languageCode: 'en' });
  services.speechRecognizer.hear('Hello');

  await jest.advanceTimersByTimeAsync(60_000);

  expect(onSpeech.mock.calls).toMatchObject([
    [{ text: 'Hello', isInterrupted: false }],
  ]);
});

test('keeps the words heard before a call took the microphone', async () => {
  const { microphone, services, onSpeech } = await createMicrophone();
  const listening = microphone.listen({ languageCode: 'en' });

  services.speechRecognizer.hear('I need');
  services.speechRecognizer.endSegment('INTERRUPTED');
  await listening;

  expect(onSpeech.mock.calls).toMatchObject([
    [{ text: 'I need', isInterrupted: true }],
  ]);
});

test('has the server transcribe a language that the phone cannot recognize, in one draft', async () => {
  const context = await createMicrophone(WITHOUT_RECOGNIZER);

  await recordAtLevel(context, 0.8);

  const [{ draftId }] = context.services.api.getRequests('transcribe');
  expect(context.onSpeech.mock.calls).toMatchObject([
    [{ text: 'I need a taxi', draftId, isDraftCounted: true }],
  ]);
});

test('does not send a silent recording', async () => {
  const context = await createMicrophone(WITHOUT_RECOGNIZER);

  await recordAtLevel(context, 0.05);

  expect(context.microphone.getState().problem.reason).toBe('NOTHING_HEARD');
  expect(context.services.api.getRequests('transcribe')).toEqual([]);
});

test('does not send a cancelled recording', async () => {
  const context = await createMicrophone(WITHOUT_RECOGNIZER);

  await recordAtLevel(context, 0.8, context.microphone.cancel);

  expect(context.services.api.getRequests('transcribe')).toEqual([]);
});

test('keeps a recording whose transcription failed, for a retry', async () => {
  const transcribe = jest
    .fn(SPEECH_HANDLERS.transcribe)
    .mockRejectedValueOnce(new ApiError('TIMEOUT'));
  const context = await createMicrophone({
    ...WITHOUT_RECOGNIZER,
    handlers: { transcribe },
  });
  await recordAtLevel(context, 0.8);

  await context.microphone.getState().problem.retry();

  expect(context.onSpeech.mock.calls).toMatchObject([
    [{ text: 'I need a taxi' }],
  ]);
});

test('reports a language that neither the phone nor the server recognizes', async () => {
  const { microphone } = await createMicrophone(WITHOUT_RECOGNIZER);

  await microphone.listen({ languageCode: 'de' });

  expect(microphone.getState()).toMatchObject({
    capture: null,
    problem: { reason: 'RECOGNITION_UNSUPPORTED' },
  });
});
