// Reads a registry in the format of db/models.json in https://github.com/mozilla/translations.
import { LANGUAGE_CODES } from '@tolka/common';
import { z } from 'zod';

export const MOZILLA_REGISTRY_URL =
  'https://storage.googleapis.com/moz-fx-translations-data--303e-prod-translations-data/db/models.json';

/** Every model translates into or out of this language. */
export const PIVOT_LANGUAGE = 'en';

const REGISTRY_TIMEOUT_MS = 5000;
// In order of preference. Desktop models are the larger ones.
const RELEASE_STATUSES = ['Release', 'Release Desktop', 'Release Android'];
const REGISTRY_CODES = { 'zh-Hans': 'zh', 'zh-Hant': 'zh_hant' };

const fileSchema = z.object({
  path: z.string().regex(/^(?!\/)(?!.*\.\.)[^:\\]+$/),
  uncompressedSize: z.number().optional(),
  uncompressedHash: z.string().optional(),
});
const modelFileSchema = fileSchema.required();
const entrySchema = z.object({
  architecture: z.string().nullish(),
  releaseStatus: z.enum(RELEASE_STATUSES),
  files: z.union([
    z.object({
      model: modelFileSchema,
      srcVocab: fileSchema,
      trgVocab: fileSchema,
    }),
    z.object({ model: modelFileSchema, vocab: fileSchema }),
  ]),
});
const registrySchema = z.object({
  baseUrl: z.string().optional(),
  models: z.record(z.string(), z.array(z.unknown())),
});

/** Returns a model's key in the registry, such as `en-zh_hant`. */
export function getDirection(sourceLang, targetLang) {
  return [sourceLang, targetLang]
    .map(code => REGISTRY_CODES[code] ?? code)
    .join('-');
}

/** Returns the directions from the pivot language into `languageCode` and back. */
export function listPivotDirections(languageCode) {
  return [
    getDirection(PIVOT_LANGUAGE, languageCode),
    getDirection(languageCode, PIVOT_LANGUAGE),
  ];
}

function selectReleasedEntry(entries = []) {
  const getRank = entry => RELEASE_STATUSES.indexOf(entry.releaseStatus);
  return entries
    .map(entry => entrySchema.safeParse(entry).data)
    .filter(Boolean)
    .sort((first, second) => getRank(first) - getRank(second))[0];
}

/**
 * Returns `{baseUrl, entries}`, where `entries` maps each direction between Tolka's languages to
 * its released model. Without a `baseUrl` of its own, a registry's files lie beside it.
 */
export async function fetchRegistry(registryUrl) {
  const response = await fetch(registryUrl, {
    signal: AbortSignal.timeout(REGISTRY_TIMEOUT_MS),
  });
  if (!response.ok) {
    throw new Error(`the model registry returned HTTP ${response.status}`);
  }
  const { baseUrl, models } = registrySchema.parse(await response.json());
  const directions = LANGUAGE_CODES.flatMap(listPivotDirections);
  return {
    baseUrl: new URL(baseUrl?.replace(/\/?$/, '/') ?? './', registryUrl),
    entries: new Map(
      directions
        .map(direction => [direction, selectReleasedEntry(models[direction])])
        .filter(([, entry]) => entry),
    ),
  };
}

/** Returns the languages that the registry translates both from and into. */
export function listRegistryLanguages({ entries }) {
  return LANGUAGE_CODES.filter(
    code =>
      code === PIVOT_LANGUAGE ||
      listPivotDirections(code).every(direction => entries.has(direction)),
  );
}
