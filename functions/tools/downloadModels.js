import { parseArgs } from 'node:util';

import { getLanguage, LANGUAGE_CODES } from '@tolka/common';

import { MOZILLA_REGISTRY_URL } from '../src/engines/bergamot/modelRegistry.js';
import { copyModels } from './copyModels.js';

const USAGE =
  'Usage: npm run models:download -- DIRECTORY [--languages ja,es] [--registry URL]';

function parseOptions() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      languages: { type: 'string', default: LANGUAGE_CODES.join() },
      registry: { type: 'string', default: MOZILLA_REGISTRY_URL },
    },
  });
  if (positionals.length !== 1) {
    throw new Error(USAGE);
  }
  const languageCodes = values.languages.split(',');
  const unknownCode = languageCodes.find(code => !getLanguage(code));
  if (unknownCode !== undefined) {
    throw new Error(`--languages has the unknown code "${unknownCode}"`);
  }
  return {
    outputDirectory: positionals[0],
    registryUrl: values.registry,
    languageCodes,
  };
}

try {
  const options = parseOptions();
  await copyModels({ ...options, onProgress: console.log });
  console.log(
    `Upload ${options.outputDirectory} to Cloud Storage, and set MODEL_REGISTRY_URL to the address of its models.json.`,
  );
} catch (error) {
  console.error(
    [error.message, error.cause?.message].filter(Boolean).join(': '),
  );
  process.exitCode = 1;
}
