import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

import { onTestFinished } from 'vitest';

/**
 * Serves `respond(request, requestIndex)` on 127.0.0.1 until the current test ends. `respond`
 * takes `{method, path, headers, body}` and returns a Response. `requests` records each request.
 */
export async function startLoopbackServer(respond) {
  const requests = [];
  const server = createServer(async (incoming, outgoing) => {
    const { method, url: path, headers } = incoming;
    const request = { method, path, headers, body: await buffer(incoming) };
    requests.push(request);
    const response = await respond(request, requests.length - 1);
    outgoing.writeHead(response.status, Object.fromEntries(response.headers));
    outgoing.end(Buffer.from(await response.arrayBuffer()));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function stop() {
    server.close();
    server.closeAllConnections();
  }
  onTestFinished(stop);
  return { url: `http://127.0.0.1:${server.address().port}`, requests, stop };
}
