import { defineCallable } from '../callable/defineCallable.js';
import { AUDIO_OPTIONS } from '../config/runtimeOptions.js';
import { speak, speakSchema } from './speak.js';
import { transcribe, transcribeSchema } from './transcribe.js';

export function createSpeechFunctions(dependencies) {
  return {
    speak: defineCallable({
      options: AUDIO_OPTIONS,
      schema: speakSchema,
      handler: (request, caller) => speak(dependencies, request, caller),
    }),
    transcribe: defineCallable({
      options: AUDIO_OPTIONS,
      schema: transcribeSchema,
      handler: (request, caller) => transcribe(dependencies, request, caller),
    }),
  };
}
