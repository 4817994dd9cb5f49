// A draft is a series of requests that counts once: the pauses while a sentence is typed, or a
// recording's transcription and its translation.
import { DRAFT_LIFETIME_MS, MAX_DRAFT_REQUEST_COUNT } from '@tolka/common';
import { Timestamp } from 'firebase-admin/firestore';

import { getUserReference } from '../users/getUserReference.js';
import { createKeyedHash } from '../utils/createKeyedHash.js';
import { writeIfUnchanged } from '../utils/optimisticUpdate.js';

export function getDraftReference({ firestore, hashKey }, uid, draftId) {
  return getUserReference(firestore, uid)
    .collection('drafts')
    .doc(createKeyedHash(hashKey, 'draft', draftId));
}

/** A transcription has a null `languagePair`; its draft takes the pair of its first translation. */
export function isCoveredByDraft(snapshot, languagePair, timeMs) {
  const draft = snapshot.data();
  return (
    snapshot.exists &&
    draft.expiresAt.toMillis() > timeMs &&
    draft.requestCount < MAX_DRAFT_REQUEST_COUNT &&
    [null, languagePair].includes(draft.languagePair)
  );
}

export function startDraft(batch, snapshot, languagePair, timeMs) {
  writeIfUnchanged(batch, snapshot, {
    languagePair,
    requestCount: 1,
    expiresAt: Timestamp.fromMillis(timeMs + DRAFT_LIFETIME_MS),
  });
}

export function continueDraft(batch, snapshot, languagePair) {
  writeIfUnchanged(batch, snapshot, {
    languagePair,
    requestCount: snapshot.get('requestCount') + 1,
  });
}
