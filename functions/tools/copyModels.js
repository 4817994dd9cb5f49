import { join } from 'node:path';

import {
  loadModelFiles,
  writeFileAtomically,
} from '../src/engines/bergamot/modelFiles.js';
import {
  fetchRegistry,
  listPivotDirections,
} from '../src/engines/bergamot/modelRegistry.js';

/**
 * Copies the released models of `languageCodes` into `outputDirectory`, with a models.json that
 * lists them. Verified files from an earlier run are not downloaded again.
 */
export async function copyModels(options) {
  const { registryUrl, outputDirectory, languageCodes, onProgress } = options;
  const { baseUrl, entries } = await fetchRegistry(registryUrl);
  const directions = languageCodes
    .flatMap(listPivotDirections)
    .filter(direction => entries.has(direction));
  if (directions.length === 0) {
    throw new Error('the registry has no released model for these languages');
  }
  const models = {};
  for (const [index, direction] of directions.entries()) {
    onProgress(`${direction} (${index + 1} of ${directions.length})`);
    const entry = entries.get(direction);
    await loadModelFiles(entry, { baseUrl, cacheDirectory: outputDirectory });
    models[direction] = [entry];
  }
  await writeFileAtomically(
    join(outputDirectory, 'models.json'),
    JSON.stringify({ generated: new Date().toISOString(), models }, null, 2),
  );
}
