import { ErrorReason } from '@tolka/common';
import { logger } from 'firebase-functions';

import { ServiceError } from '../../callable/ServiceError.js';
import { MAX_LOADED_MODEL_COUNT } from '../../config/runtimeOptions.js';
import {
  splitSentences,
  translateInPieces,
} from '../../translation/pipeline/sentences.js';
import { EngineUnavailableError } from '../engineErrors.js';
import { createSentenceCache } from './createSentenceCache.js';
import { createWorkerPool } from './createWorkerPool.js';
import { decodeSentence, encodeSentence } from './markup.js';
import { loadModelFiles } from './modelFiles.js';
import {
  fetchRegistry,
  getDirection,
  listRegistryLanguages,
  PIVOT_LANGUAGE,
} from './modelRegistry.js';
import { translateWithTerms } from './translateWithTerms.js';

// Other requests can use the worker between two batches, and an aborted request stops there.
const BATCH_SIZE = 16;

function findDirections({ entries }, { sourceLang, targetLang }) {
  const directions = [sourceLang, targetLang].includes(PIVOT_LANGUAGE)
    ? [getDirection(sourceLang, targetLang)]
    : [
        getDirection(sourceLang, PIVOT_LANGUAGE),
        getDirection(PIVOT_LANGUAGE, targetLang),
      ];
  if (!directions.every(direction => entries.has(direction))) {
    throw new ServiceError(
      ErrorReason.UNSUPPORTED_LANGUAGE,
      `no released model translates ${sourceLang} to ${targetLang}`,
    );
  }
  return directions;
}

async function translateBatch(worker, sentences) {
  const inputs = sentences.map(encodeSentence);
  const outputs = await worker.translate(inputs);
  return outputs.map((output, index) => decodeSentence(output, inputs[index]));
}

function throwUnavailable(error) {
  logger.error(`the embedded translator failed: ${error.message}`);
  throw new EngineUnavailableError('the embedded translator is unavailable');
}

/**
 * Translates in this process with Mozilla's models from the registry at `registryUrl`, each
 * downloaded on first use. `cacheDirectory` is optional: a function's disk counts as its memory.
 */
export function createBergamotTranslator({ registryUrl, cacheDirectory }) {
  let registryPromise;
  function getRegistry() {
    registryPromise ??= fetchRegistry(registryUrl).catch(error => {
      registryPromise = undefined;
      throwUnavailable(error);
    });
    return registryPromise;
  }

  const pool = createWorkerPool({
    maxSize: MAX_LOADED_MODEL_COUNT,
    async startWorker(direction) {
      const { baseUrl, entries } = await getRegistry();
      const [{ startModelWorker }, files] = await Promise.all([
        import('./startModelWorker.js'),
        loadModelFiles(entries.get(direction), { baseUrl, cacheDirectory }),
      ]);
      return startModelWorker(files);
    },
  });

  const sentenceCache = createSentenceCache();

  async function runModels(sentences, directions, signal) {
    const outputs = [];
    for (let start = 0; start < sentences.length; start += BATCH_SIZE) {
      let batch = sentences.slice(start, start + BATCH_SIZE);
      for (const direction of directions) {
        signal.throwIfAborted();
        batch = await pool
          .runTask(direction, worker => translateBatch(worker, batch), signal)
          .catch(throwUnavailable);
      }
      outputs.push(...batch);
    }
    return outputs;
  }

  return {
    getCapabilities: async () => ({
      engineName: 'Bergamot',
      languages: listRegistryLanguages(await getRegistry()),
    }),
    async translate(request, signal) {
      const directions = findDirections(await getRegistry(), request);
      const translateSentences = sentences =>
        sentenceCache.translate(
          { route: directions.join(), canStoreText: request.canStoreText },
          sentences,
          newSentences => runModels(newSentences, directions, signal),
        );
      return translateInPieces(request, splitSentences, sentences =>
        translateWithTerms(sentences, request, translateSentences),
      );
    },
    /** Ends the worker threads, which otherwise keep the process alive. */
    stop: pool.stop,
  };
}
