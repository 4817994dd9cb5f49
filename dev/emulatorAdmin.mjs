import { getDayKey } from '@tolka/common';

import { getUrl, PROJECT_ID } from './stack/addresses.mjs';

const QUOTA_LIFETIME_MS = 24 * 60 * 60 * 1000;
const DOCUMENTS_URL = `${getUrl('firestore')}/v1/projects/${PROJECT_ID}/databases/(default)/documents`;
const PRO_PERIOD_MS = 30 * 24 * 60 * 60 * 1000;

/** Writes as the emulator's owner, as only the server can in production. */
async function patchDocument(path, fields) {
  const updateMask = Object.keys(fields).map(
    name => `updateMask.fieldPaths=${name}`,
  );
  const response = await fetch(
    `${DOCUMENTS_URL}/${path}?${updateMask.join('&')}`,
    {
      method: 'PATCH',
      headers: { Authorization: 'Bearer owner' },
      body: JSON.stringify({ fields }),
    },
  );
  if (!response.ok) {
    throw new Error(
      `writing ${path} failed with HTTP status ${response.status}`,
    );
  }
}

/** Sets today's `translationsUsed` or `writeToolsUsed`. */
export function writeUsage(uid, counts) {
  const fields = Object.entries(counts).map(([name, count]) => [
    name,
    { integerValue: count },
  ]);
  return patchDocument(`users/${uid}/quotas/${getDayKey(Date.now())}`, {
    ...Object.fromEntries(fields),
    // A new value makes each write a change that listeners receive.
    expiresAt: {
      timestampValue: new Date(Date.now() + QUOTA_LIFETIME_MS).toISOString(),
    },
  });
}

export function writePlan(uid, plan) {
  const timestampValue = new Date(Date.now() + PRO_PERIOD_MS).toISOString();
  return patchDocument(`users/${uid}`, {
    plan: { stringValue: plan },
    planRenewsAt: plan === 'pro' ? { timestampValue } : { nullValue: null },
  });
}
