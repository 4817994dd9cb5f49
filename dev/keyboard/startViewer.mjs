import { LANGUAGES } from '@tolka/common';
import { once } from 'node:events';
import { readdir, readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { basename } from 'node:path';
import { json } from 'node:stream/consumers';

import { signInGuest } from '../../e2e/server/support/sessions.mjs';
import { getUrl, HOST, PROJECT_ID } from '../stack/addresses.mjs';
import { startCore } from './startCore.mjs';

const FONT_DIRECTORY = '../../assets/fonts';
const STATIC_FILES = {
  '/': ['page/index.html', 'text/html'],
  '/viewer.js': ['page/viewer.js', 'text/javascript'],
  '/paintModel.js': ['page/paintModel.js', 'text/javascript'],
  '/regular.ttf': [`${FONT_DIRECTORY}/inter_regular.ttf`, 'font/ttf'],
  '/bold.ttf': [`${FONT_DIRECTORY}/inter_semibold.ttf`, 'font/ttf'],
};

export async function listLayoutIds() {
  const files = await readdir(
    new URL('../../keyboard/data/layouts', import.meta.url),
  );
  return files.map(file => basename(file, '.json'));
}

/** Completes an `open` message as the app would: with the languages and, unless `isScripted`, a new guest. */
async function completeOpenMessage({ open, isScripted }) {
  const scenario = {
    ...open,
    prefs: { enabledLayouts: await listLayoutIds(), ...open.prefs },
    state: { languages: LANGUAGES, ...open.state },
  };
  if (isScripted) {
    return { open: scenario };
  }
  const { uid, refreshToken, installationId } = await signInGuest();
  const endpoints = {
    functionsUrl: `${getUrl('functions')}/${PROJECT_ID}/us-central1`,
    tokenUrl: `${getUrl('auth')}/securetoken.googleapis.com/v1/token?key=test`,
  };
  Object.assign(scenario.state, { userId: uid, installationId, endpoints });
  return {
    open: { ...scenario, timeMs: Date.now() },
    credentials: { userId: uid, refreshToken },
  };
}

function streamFrames(core, response) {
  const writeFrame = frame =>
    response.write(`data: ${JSON.stringify(frame)}\n\n`);
  response
    .writeHead(200, { 'content-type': 'text/event-stream' })
    .flushHeaders();
  core.frames.on('frame', writeFrame);
  response.on('close', () => core.frames.off('frame', writeFrame));
}

async function handleRequest(core, request, response) {
  const { pathname } = new URL(request.url, `http://${HOST}`);
  // Requiring JSON makes a browser refuse requests from other origins.
  const isJson = request.headers['content-type'] === 'application/json';
  if (pathname === '/messages' && isJson) {
    const message = await json(request);
    const frame = await core.sendMessage(
      message.open ? await completeOpenMessage(message) : message,
    );
    response
      .writeHead(frame.error ? 400 : 200)
      .end(frame.error ?? JSON.stringify(frame));
  } else if (pathname === '/frames') {
    streamFrames(core, response);
  } else if (pathname === '/layouts') {
    response.end(JSON.stringify(await listLayoutIds()));
  } else if (pathname in STATIC_FILES) {
    const [file, contentType] = STATIC_FILES[pathname];
    const content = await readFile(new URL(file, import.meta.url));
    response.writeHead(200, { 'content-type': contentType }).end(content);
  } else {
    response.writeHead(404).end();
  }
}

/** Serves the viewer's page on the loopback interface. Port 0 picks a free port. */
export async function startViewer({ port = 0 } = {}) {
  const core = await startCore();
  const server = createServer((request, response) =>
    handleRequest(core, request, response).catch(error =>
      response.writeHead(500).end(error.message),
    ),
  ).listen(port, HOST);
  await once(server, 'listening');
  return {
    url: `http://${HOST}:${server.address().port}`,
    stop() {
      server.close();
      server.closeAllConnections();
      core.stop();
    },
  };
}
