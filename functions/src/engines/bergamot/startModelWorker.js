import { TranslatorBacking } from '@browsermt/bergamot-translator/translator.js';

import { runWithTimeout } from '../../utils/runWithTimeout.js';

const WORKER_TIMEOUT_MS = 30_000;
// A worker holds one model, so the key under which it is loaded is arbitrary.
const MODEL_KEY = { from: 'source', to: 'target' };

class LocalBacking extends TranslatorBacking {
  // The base class would fetch a registry from its default host. The misspelling is the library's.
  async loadModelRegistery() {
    return [];
  }
}

/**
 * Loads a model into a worker thread of its own, because WebAssembly memory is returned only when
 * its thread ends. Resolves to `{translate(texts), stop()}`, where a text is `{text, html}`.
 */
export async function startModelWorker({ model, vocabs }) {
  const backing = new LocalBacking();
  // The library leaves calls pending when its thread fails or ends, so each is tracked here.
  const pendingRejections = new Set();
  function rejectPendingCalls(error) {
    pendingRejections.forEach(reject => reject(error));
  }
  backing.onerror = ({ data: error }) => rejectPendingCalls(error);

  function callWorker(call) {
    return new Promise((resolve, reject) => {
      pendingRejections.add(reject);
      runWithTimeout(call, WORKER_TIMEOUT_MS)
        .then(resolve, reject)
        .finally(() => pendingRejections.delete(reject));
    });
  }

  const { worker, exports } = await callWorker(() => backing.loadWorker());
  try {
    await callWorker(() =>
      exports.loadTranslationModel(MODEL_KEY, {
        model,
        vocabs,
        // Firefox also runs without a lexical shortlist.
        shortlist: new ArrayBuffer(0),
        // The input is already one sentence a text.
        config: { 'ssplit-mode': 'sentence' },
      }),
    );
  } catch (error) {
    worker.terminate();
    throw error;
  }

  return {
    async translate(texts) {
      const responses = await callWorker(() =>
        exports.translate({
          models: [MODEL_KEY],
          texts: texts.map(text => ({ ...text, qualityScores: false })),
        }),
      );
      return responses.map(({ target }) => target.text);
    },
    stop() {
      worker.terminate();
      rejectPendingCalls(new Error('the model worker was stopped'));
    },
  };
}
