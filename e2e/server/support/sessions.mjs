import { randomUUID } from 'node:crypto';

import { FUNCTIONS_URL, getUrl } from '../../../dev/stack/addresses.mjs';

async function postJson(url, body, headers = {}) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  const { error, ...payload } = await response.json();
  if (error) {
    throw Object.assign(new Error(error.message), error);
  }
  return payload;
}

async function signUp(credentials, installationId = randomUUID()) {
  const { localId, idToken, refreshToken } = await postJson(
    `${getUrl('auth')}/identitytoolkit.googleapis.com/v1/accounts:signUp?key=test`,
    { ...credentials, returnSecureToken: true },
  );
  return {
    ...credentials,
    uid: localId,
    idToken,
    refreshToken,
    installationId,
  };
}

/** Creates an anonymous user on the Auth emulator and returns its session. */
export function signInGuest({ installationId } = {}) {
  return signUp({}, installationId);
}

/** Creates a user with a random `email` and `password` and returns its session. */
export function signInUser({ installationId } = {}) {
  return signUp(
    { email: `${randomUUID()}@example.com`, password: randomUUID() },
    installationId,
  );
}

/** Calls a function on the emulator. A failure rejects with an error that has `details`. */
export async function callFunction(session, functionName, data = {}) {
  const { idToken, installationId } = session;
  const { result } = await postJson(
    `${FUNCTIONS_URL}/${functionName}`,
    { data: { installationId, ...data } },
    idToken ? { authorization: `Bearer ${idToken}` } : {},
  );
  return result;
}
