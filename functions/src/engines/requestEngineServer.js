import { ErrorReason } from '@tolka/common';
import { logger } from 'firebase-functions';

import { ServiceError } from '../callable/ServiceError.js';
import { parseJson } from '../utils/parseJson.js';
import { EngineUnavailableError } from './engineErrors.js';

// The server is working but rejects this input, as llama.cpp does when the context overflows.
const INPUT_REJECTION_STATUSES = [400, 413, 422];

/**
 * Posts `body` (FormData, or an object to send as JSON) to `path` on an OpenAI-compatible `server`
 * and returns `{contentType, bytes}`. An error body can quote the input, so it is never logged.
 */
export async function requestEngineServer(server, path, body, signal) {
  const isForm = body instanceof FormData;
  let response;
  let bytes;
  try {
    // The address may be written with or without its /v1 suffix.
    response = await fetch(server.url.replace(/(\/v1)?\/?$/, `/v1/${path}`), {
      method: 'POST',
      headers: {
        ...(!isForm && { 'content-type': 'application/json' }),
        ...(server.token && { authorization: `Bearer ${server.token}` }),
      },
      body: isForm ? body : JSON.stringify(body),
      // A redirect would send the user's text to an address that the operator did not configure.
      redirect: 'error',
      signal,
    });
    bytes = Buffer.from(await response.arrayBuffer());
  } catch (error) {
    signal?.throwIfAborted();
    logger.error(`the ${path} request failed`, { code: error.cause?.code });
    throw new EngineUnavailableError(`the ${path} server is unreachable`);
  }
  if (!response.ok) {
    const message = `the ${path} server returned HTTP ${response.status}`;
    logger.error(message);
    throw INPUT_REJECTION_STATUSES.includes(response.status)
      ? new ServiceError(ErrorReason.REFUSED, message)
      : new EngineUnavailableError(message);
  }
  return { contentType: response.headers.get('content-type') ?? '', bytes };
}

/** Like requestEngineServer, for a response that must match the zod `schema`. */
export async function requestEngineJson(server, request, signal) {
  const { path, body, schema } = request;
  const { bytes } = await requestEngineServer(server, path, body, signal);
  const response = parseJson(schema, bytes.toString());
  if (!response) {
    throw new EngineUnavailableError(`the ${path} response is malformed`);
  }
  return response;
}
