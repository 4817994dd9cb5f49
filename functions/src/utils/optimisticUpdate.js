// Concurrent transactions on one document end in lock timeouts, so counters are written with a
// precondition instead and the update is repeated when another writer came first.
import { setTimeout as sleep } from 'node:timers/promises';

import { ErrorReason } from '@tolka/common';
import { GrpcStatus } from 'firebase-admin/firestore';

import { ServiceError } from '../callable/ServiceError.js';

const MAX_ATTEMPT_COUNT = 40;
const BACKOFF_STEP_MS = 25;
const CONFLICT_CODES = [
  GrpcStatus.ABORTED,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
];

/** Adds a write to `batch` that fails if the document has changed since `snapshot` was read. */
export function writeIfUnchanged(batch, snapshot, data) {
  if (snapshot.exists) {
    batch.update(snapshot.ref, data, { lastUpdateTime: snapshot.updateTime });
  } else {
    batch.create(snapshot.ref, data);
  }
}

/** Calls `update(attemptIndex)`, which reads and commits, until it ends without a write conflict. */
export async function retryOnConflict(update) {
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex++) {
    try {
      return await update(attemptIndex);
    } catch (error) {
      if (!CONFLICT_CODES.includes(error.code)) {
        throw error;
      }
      await sleep(Math.random() * BACKOFF_STEP_MS * (attemptIndex + 1));
    }
  }
  throw new ServiceError(
    ErrorReason.RATE_LIMITED,
    `the update conflicted with other requests ${MAX_ATTEMPT_COUNT} times`,
  );
}
