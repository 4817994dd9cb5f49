import { createHash } from 'node:crypto';
import { gzipSync } from 'node:zlib';

export const REGISTRY_PATH = '/models.json';

/** Returns the body for each path of a registry that releases `filesByDirection`. */
export function buildRegistry(filesByDirection) {
  const bodies = new Map();
  const models = {};
  for (const [direction, contentsByRole] of Object.entries(filesByDirection)) {
    const files = {};
    for (const [role, contents] of Object.entries(contentsByRole)) {
      files[role] = { path: `${direction}/${role}.gz` };
      bodies.set(`/${files[role].path}`, gzipSync(contents));
    }
    const { model } = contentsByRole;
    files.model.uncompressedSize = model.length;
    files.model.uncompressedHash = createHash('sha256')
      .update(model)
      .digest('hex');
    models[direction] = [{ releaseStatus: 'Release', files }];
  }
  return bodies.set(REGISTRY_PATH, JSON.stringify({ models }));
}
