import { encodeWav } from '../../functions/testing/encodeWav.js';
import { findPhrase, PHRASE_LANGUAGES } from './phrasebook.js';

const SAMPLE_RATE = 8000;
const SECONDS_PER_CHARACTER = 0.05;
const SYLLABLES_PER_SECOND = 4;
const MAX_DURATION_SECONDS = 8;
const AMPLITUDE = 4000;
const VOICES = [
  { id: 'sample-high', name: 'Sample tone (high)', pitchHz: 330 },
  { id: 'sample-low', name: 'Sample tone (low)', pitchHz: 165 },
];

/** Plays a pulsing tone that lasts about as long as the text would take to say. */
export function createFakeSynthesizer() {
  return {
    voices: VOICES.map(({ id, name }) => ({
      id,
      name,
      languageCodes: PHRASE_LANGUAGES,
    })),
    async synthesize({ text, voiceId }) {
      const { pitchHz } = VOICES.find(({ id }) => id === voiceId);
      const durationSeconds = Math.min(
        0.5 + text.length * SECONDS_PER_CHARACTER,
        MAX_DURATION_SECONDS,
      );
      const samples = Int16Array.from(
        { length: durationSeconds * SAMPLE_RATE },
        (_value, index) => {
          const phase = (Math.PI * index) / SAMPLE_RATE;
          const envelope = Math.sin(phase * SYLLABLES_PER_SECOND) ** 2;
          return AMPLITUDE * envelope * Math.sin(2 * phase * pitchHz);
        },
      );
      return { audio: encodeWav(samples, SAMPLE_RATE), mimeType: 'audio/wav' };
    },
  };
}

/** Returns the same greeting for every recording. */
export function createFakeTranscriber() {
  return {
    languageCodes: PHRASE_LANGUAGES,
    transcribe: async ({ languageCode }) =>
      findPhrase('Hi, how are you?', 'en')[languageCode],
  };
}
