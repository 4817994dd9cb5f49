import { act, fireEvent, screen } from '@testing-library/react-native';
import { LANGUAGE_CODES } from '@tolka/common';

/** Fake handlers for a server that speaks and transcribes English and Spanish. Its "audio" is the text. */
export const SPEECH_HANDLERS = {
  getCapabilities: () => ({
    languages: LANGUAGE_CODES,
    voices: [
      { id: 'server-high', name: 'High', languageCodes: ['en', 'es'] },
      { id: 'server-low', name: 'Low', languageCodes: ['en', 'es'] },
    ],
    transcriptionLanguages: ['en', 'es'],
  }),
  speak: ({ text }) => ({ audioBase64: text, mimeType: 'audio/mpeg' }),
  transcribe: () => ({ text: 'I need a taxi' }),
};

/** Returns what the audio player has been given, as the texts of SPEECH_HANDLERS. */
export function getPlayedTexts(services) {
  return services.audioPlayer.played.map(audio => audio.audioBase64);
}

/** Lets every pending promise callback run. */
export function flushPromises() {
  return act(() => new Promise(resolve => setTimeout(resolve, 0)));
}

/** Returns `{handler, respond(index, response)}`: a fake handler whose calls wait for `respond`. */
export function createDeferredHandler() {
  const resolvers = [];
  return {
    handler: () => new Promise(resolve => resolvers.push(resolve)),
    async respond(index, response) {
      resolvers[index](response);
      await flushPromises();
    },
  };
}

/** Presses the microphone for the language `nativeName`. Returns `{slideTo(pageX), release()}`. */
export async function pressMicrophone(nativeName) {
  const button = await screen.findByRole('button', {
    name: `Speak ${nativeName}`,
  });
  async function fireTouch(eventName, pageX) {
    fireEvent(button, eventName, { nativeEvent: { pageX, pageY: 0 } });
    await flushPromises();
  }
  await flushPromises();
  await fireTouch('responderGrant', 0);
  return {
    slideTo: pageX => fireTouch('responderMove', pageX),
    release: () => fireTouch('responderRelease', 0),
  };
}

export function hearSpeech(services, text) {
  return act(async () => services.speechRecognizer.hear(text));
}

/** Holds the microphone for `nativeName`, says `text` and releases. */
export async function saySentence(services, nativeName, text) {
  const touch = await pressMicrophone(nativeName);
  await hearSpeech(services, text);
  await touch.release();
}

export function advanceClock(services, durationMs) {
  const { now } = services.clock;
  services.clock.now = () => now() + durationMs;
}
