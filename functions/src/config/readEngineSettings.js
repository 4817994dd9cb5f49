import { LANGUAGE_CODES } from '@tolka/common';
import { z } from 'zod';

import { parseJson } from '../utils/parseJson.js';

const LOOPBACK_HOSTS = ['127.0.0.1', 'localhost', '[::1]'];

const addressSchema = z
  .url({ abort: true })
  .refine(address => {
    const { protocol, hostname } = new URL(address);
    return (
      protocol === 'https:' ||
      (protocol === 'http:' && LOOPBACK_HOSTS.includes(hostname))
    );
  }, 'must be an https address, or http on loopback')
  .optional();
const languageCodesSchema = z.array(z.enum(LANGUAGE_CODES)).min(1);

function createJsonSchema(valueSchema) {
  return z
    .string()
    .transform(json => parseJson(z.unknown(), json))
    .pipe(valueSchema);
}

const environmentSchema = z.object({
  TRANSLATION_ENGINE: z.enum(['language-model', 'embedded']).optional(),
  MODEL_REGISTRY_URL: addressSchema,
  LANGUAGE_MODEL_URL: addressSchema,
  LANGUAGE_MODEL_NAME: z.string().optional(),
  SPEECH_SERVER_URL: addressSchema,
  SPEECH_MODEL_NAME: z.string().optional(),
  SPEECH_VOICES: createJsonSchema(
    z.array(
      z.object({
        id: z.string(),
        name: z.string(),
        languageCodes: languageCodesSchema,
      }),
    ),
  ).optional(),
  TRANSCRIPTION_SERVER_URL: addressSchema,
  TRANSCRIPTION_MODEL_NAME: z.string().optional(),
  TRANSCRIPTION_LANGUAGES: z
    .string()
    .transform(codes => codes.split(',').map(code => code.trim()))
    .pipe(languageCodesSchema)
    .default(LANGUAGE_CODES),
  ENGINE_TOKENS: createJsonSchema(
    z.partialRecord(
      z.enum(['languageModel', 'speech', 'transcription']),
      z.string(),
    ),
  ).default({}),
});

function parseEnvironment(environment) {
  const result = environmentSchema.safeParse(
    Object.fromEntries(
      Object.entries(environment).filter(([, value]) => value !== ''),
    ),
  );
  if (!result.success) {
    throw new Error(`invalid settings:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

export function getRequiredSetting(environment, name) {
  if (!environment[name]) {
    throw new Error(`the setting ${name} is required; see .env.example`);
  }
  return environment[name];
}

/** Returns the engines' settings from `environment`. A server without an address is undefined. */
export function readEngineSettings(environment) {
  const settings = parseEnvironment(environment);
  const tokens = settings.ENGINE_TOKENS;
  return {
    isEmbeddedOnly: settings.TRANSLATION_ENGINE === 'embedded',
    registryUrl: settings.MODEL_REGISTRY_URL,
    languageModelServer: settings.LANGUAGE_MODEL_URL && {
      url: settings.LANGUAGE_MODEL_URL,
      model: getRequiredSetting(settings, 'LANGUAGE_MODEL_NAME'),
      token: tokens.languageModel,
    },
    speechServer: settings.SPEECH_SERVER_URL && {
      url: settings.SPEECH_SERVER_URL,
      model: getRequiredSetting(settings, 'SPEECH_MODEL_NAME'),
      token: tokens.speech,
      voices: getRequiredSetting(settings, 'SPEECH_VOICES'),
    },
    transcriptionServer: settings.TRANSCRIPTION_SERVER_URL && {
      url: settings.TRANSCRIPTION_SERVER_URL,
      model: getRequiredSetting(settings, 'TRANSCRIPTION_MODEL_NAME'),
      token: tokens.transcription,
      languageCodes: settings.TRANSCRIPTION_LANGUAGES,
    },
  };
}
