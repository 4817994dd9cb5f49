import { writePlan } from './emulatorAdmin.mjs';
import { getUrl, PROJECT_ID } from './stack/addresses.mjs';

const ACCOUNTS_URL = `${getUrl('auth')}/identitytoolkit.googleapis.com/v1/projects/${PROJECT_ID}/accounts`;

export const TEST_PASSWORD = 'tolka-test';
export const TEST_LOGINS = [
  { email: 'free@tolka.test', plan: 'free' },
  { email: 'pro@tolka.test', plan: 'pro' },
];

async function postAsOwner(url, body) {
  const response = await fetch(url, {
    method: 'POST',
    headers: {
      Authorization: 'Bearer owner',
      'Content-Type': 'application/json',
    },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`${url} failed with HTTP status ${response.status}`);
  }
  return response.json();
}

/** Creates an account with TEST_PASSWORD on the Auth emulator. Resolves to `{uid, email, password}`. */
export async function createTestAccount({
  email = `${crypto.randomUUID()}@example.com`,
  emailVerified = true,
} = {}) {
  const password = TEST_PASSWORD;
  const { localId } = await postAsOwner(ACCOUNTS_URL, {
    email,
    emailVerified,
    password,
  });
  return { uid: localId, email, password };
}

/** Creates those of TEST_LOGINS that the Auth emulator does not have. */
export async function seedTestLogins() {
  for (const { email, plan } of TEST_LOGINS) {
    const { users = [] } = await postAsOwner(`${ACCOUNTS_URL}:lookup`, {
      email: [email],
    });
    if (users.length === 0) {
      await writePlan((await createTestAccount({ email })).uid, plan);
    }
  }
}

/** Resolves to the dev inbox's `[{to, subject, text}]`, newest first. */
export async function readInbox() {
  return (await fetch(`${getUrl('inbox')}/messages`)).json();
}

export async function readLoginCode(email) {
  const message = (await readInbox()).find(({ to }) => to === email);
  return message.text.match(/\d{6}/)[0];
}
