import { randomInt } from 'node:crypto';

import {
  ErrorReason,
  LOGIN_CODE_LENGTH,
  LOGIN_CODE_LIFETIME_MINUTES,
  normalizeEmail,
} from '@tolka/common';
import { Timestamp } from 'firebase-admin/firestore';

import { ServiceError } from '../callable/ServiceError.js';
import { createKeyedHash } from '../utils/createKeyedHash.js';
import { retryOnConflict } from '../utils/optimisticUpdate.js';

const MAX_FAILED_ATTEMPT_COUNT = 5;
export const LOGIN_CODE_LIFETIME_MS = LOGIN_CODE_LIFETIME_MINUTES * 60_000;

/** An address has at most one code. The document holds neither in readable form. */
export function getLoginCodeReference({ firestore, hashKey }, email) {
  return firestore
    .collection('loginCodes')
    .doc(createKeyedHash(hashKey, 'loginAddress', normalizeEmail(email)));
}

function hashLoginCode({ hashKey }, email, code) {
  return createKeyedHash(hashKey, 'loginCode', email, code);
}

export function generateLoginCode() {
  return String(randomInt(10 ** LOGIN_CODE_LENGTH)).padStart(
    LOGIN_CODE_LENGTH,
    '0',
  );
}

/** Replaces any earlier code of `email`. */
export async function storeLoginCode(dependencies, email, code) {
  await getLoginCodeReference(dependencies, email).set({
    version: 1,
    codeHash: hashLoginCode(dependencies, email, code),
    failedAttemptCount: 0,
    expiresAt: Timestamp.fromMillis(
      dependencies.clock.now() + LOGIN_CODE_LIFETIME_MS,
    ),
  });
}

export async function deleteLoginCodes(dependencies, email) {
  await getLoginCodeReference(dependencies, email).delete();
}

/** Each attempt commits against the revision that it read, so concurrent attempts all count. */
async function attemptLoginCode(dependencies, email, code) {
  const snapshot = await getLoginCodeReference(dependencies, email).get();
  const { codeHash, failedAttemptCount, expiresAt } = snapshot.data() ?? {};
  if (
    !snapshot.exists ||
    failedAttemptCount >= MAX_FAILED_ATTEMPT_COUNT ||
    expiresAt.toMillis() <= dependencies.clock.now()
  ) {
    return false;
  }
  const precondition = { lastUpdateTime: snapshot.updateTime };
  if (codeHash === hashLoginCode(dependencies, email, code)) {
    await snapshot.ref.delete(precondition);
    return true;
  }
  await snapshot.ref.update(
    { failedAttemptCount: failedAttemptCount + 1 },
    precondition,
  );
  return false;
}

/** Uses up the code of `email`, or throws INVALID_CODE. */
export async function consumeLoginCode(dependencies, email, code) {
  if (
    !(await retryOnConflict(() => attemptLoginCode(dependencies, email, code)))
  ) {
    throw new ServiceError(
      ErrorReason.INVALID_CODE,
      'code is wrong, expired or already used',
    );
  }
}
