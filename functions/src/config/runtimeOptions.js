/** One loaded Bergamot model takes up to 870 MB, the Japanese dictionary 344 MB, detection 85 MB. */
export const MAX_LOADED_MODEL_COUNT = 3;

/** For the functions that can run the embedded translator. */
export const TRANSLATOR_OPTIONS = {
  memory: '4GiB',
  cpu: 2,
  concurrency: 20,
  maxInstances: 20,
  timeoutSeconds: 30,
};

/** For the functions that hold a recording in memory and wait for another server. */
export const AUDIO_OPTIONS = {
  memory: '1GiB',
  concurrency: 20,
  maxInstances: 20,
  timeoutSeconds: 30,
};

/** For the functions that load no model. */
export const LIGHTWEIGHT_OPTIONS = {
  memory: '512MiB',
  concurrency: 80,
  maxInstances: 10,
  timeoutSeconds: 30,
};
