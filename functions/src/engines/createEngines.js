import {
  getRequiredSetting,
  readEngineSettings,
} from '../config/readEngineSettings.js';
import { createBergamotTranslator } from './bergamot/createBergamotTranslator.js';
import { createChatTranslator } from './chat/createChatTranslator.js';
import { createChatWriter } from './chat/createChatWriter.js';
import { createFallbackTranslator } from './createFallbackTranslator.js';
import { createSpeechSynthesizer } from './speech/createSpeechSynthesizer.js';
import { createTranscriber } from './speech/createTranscriber.js';

/** Returns `{translator, writer, synthesizer, transcriber}`, without those that have no server. */
export function createEngines(settings, embeddedTranslator) {
  const { languageModelServer, speechServer, transcriptionServer } = settings;
  const translator =
    languageModelServer && !settings.isEmbeddedOnly
      ? createFallbackTranslator(
          createChatTranslator(languageModelServer),
          embeddedTranslator,
        )
      : embeddedTranslator;
  return {
    translator,
    ...(languageModelServer && {
      writer: createChatWriter(languageModelServer),
    }),
    ...(speechServer && { synthesizer: createSpeechSynthesizer(speechServer) }),
    ...(transcriptionServer && {
      transcriber: createTranscriber(transcriptionServer),
    }),
  };
}

/** Production needs a language model and the operator's own copy of the translation models. */
export function createEnginesFromEnvironment(environment) {
  getRequiredSetting(environment, 'LANGUAGE_MODEL_URL');
  const registryUrl = getRequiredSetting(environment, 'MODEL_REGISTRY_URL');
  return createEngines(
    readEngineSettings(environment),
    createBergamotTranslator({ registryUrl }),
  );
}
