import { buildRegistry, REGISTRY_PATH } from './models/buildRegistry.js';
import { startLoopbackServer } from './startLoopbackServer.js';

/** Serves a model registry. A test may change `bodies`; a path that it lacks gives HTTP 404. */
export async function startRegistry(filesByDirection) {
  const bodies = buildRegistry(filesByDirection);
  const { url, requests } = await startLoopbackServer(
    ({ path }) =>
      new Response(bodies.get(path), { status: bodies.has(path) ? 200 : 404 }),
  );
  return {
    url,
    registryUrl: url + REGISTRY_PATH,
    bodies,
    countRequests: path =>
      requests.filter(request => request.path === path).length,
  };
}
