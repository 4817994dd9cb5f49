import {
  collection,
  collectionGroup,
  doc,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  startAfter,
  Timestamp,
  where,
} from 'firebase/firestore';

import { renewSession } from './authRequests';

const PAGE_SIZE = 250;
const TURNS = 'conversationTurns';
const GLOSSARY = 'glossaryEntries';
const REJECTION_CODES = ['permission-denied', 'invalid-argument'];

function getRecordPath(uid, collectionName, { id, sessionId }) {
  return collectionName === TURNS
    ? `users/${uid}/conversationSessions/${sessionId}/turns/${id}`
    : `users/${uid}/${collectionName}/${id}`;
}

function queryRecords(firestore, uid, collectionName) {
  return collectionName === TURNS
    ? query(collectionGroup(firestore, 'turns'), where('userId', '==', uid))
    : collection(firestore, `users/${uid}/${collectionName}`);
}

function readDocument(snapshot) {
  const { syncedAt, ...data } = snapshot.data();
  const { parent } = snapshot.ref;
  return {
    id: snapshot.id,
    ...(parent.id === 'turns' && { sessionId: parent.parent.id }),
    data,
    syncedAtMs: Math.ceil(syncedAt.toMillis()),
  };
}

/** A token issued before the address was confirmed is refused until it has been replaced. */
async function readFirstPage(auth, uid, changes) {
  try {
    return await getDocsFromServer(changes);
  } catch (error) {
    if (error.code === 'permission-denied') {
      await renewSession(auth, uid);
    }
    throw error;
  }
}

function isLive(data) {
  return data?.isDeleted === false;
}

/** The rules admit a glossary entry only together with the matching change of the counter. */
async function updateGlossaryCounter(transaction, counterReference, writes) {
  const changes = writes.filter(
    ({ data, current }) => isLive(data) !== isLive(current?.data),
  );
  if (changes.length > 0) {
    const counter = await transaction.get(counterReference);
    const difference = isLive(changes[0].data)
      ? changes.length
      : -changes.length;
    transaction.set(counterReference, {
      version: 1,
      entryCount: (counter.get('entryCount') ?? 0) + difference,
      changedIds: changes.map(({ id }) => id),
    });
  }
}

async function commitDocuments(firestore, writeDocuments) {
  try {
    return { documents: await runTransaction(firestore, writeDocuments) };
  } catch (error) {
    if (REJECTION_CODES.includes(error.code)) {
      return { isRejected: true };
    }
    throw error;
  }
}

/** A document is `{id, sessionId?, data}`; one that was read also has `syncedAtMs`. */
export function createSyncApi({ auth, firestore }) {
  return {
    /** Calls `onPage(documents)` with the documents written after `afterMs`, oldest first. */
    async pullDocuments({ uid, collectionName, afterMs, onPage }) {
      const changes = query(
        queryRecords(firestore, uid, collectionName),
        where('syncedAt', '>', Timestamp.fromMillis(afterMs)),
        orderBy('syncedAt'),
        limit(PAGE_SIZE),
      );
      let page = await readFirstPage(auth, uid, changes);
      await onPage(page.docs.map(readDocument));
      while (page.size === PAGE_SIZE) {
        page = await getDocsFromServer(
          query(changes, startAfter(page.docs.at(-1))),
        );
        await onPage(page.docs.map(readDocument));
      }
    },

    /**
     * Atomically writes each of `documents` for which `canReplace(data, currentData)` holds.
     * Resolves to `{documents}` as the server now has them, or to `{isRejected: true}`. A glossary
     * deletion must be the only document of its call.
     */
    async pushDocuments({ uid, collectionName, documents, canReplace }) {
      async function writeDocuments(transaction) {
        const candidates = await Promise.all(
          documents.map(async document => {
            const reference = doc(
              firestore,
              getRecordPath(uid, collectionName, document),
            );
            const snapshot = await transaction.get(reference);
            const current = snapshot.exists()
              ? readDocument(snapshot)
              : undefined;
            const isWritten =
              !current || canReplace(document.data, current.data);
            return { ...document, reference, current, isWritten };
          }),
        );
        const writes = candidates.filter(({ isWritten }) => isWritten);
        if (collectionName === GLOSSARY) {
          const counterReference = doc(
            firestore,
            `users/${uid}/counters/glossary`,
          );
          await updateGlossaryCounter(transaction, counterReference, writes);
        }
        for (const { reference, data } of writes) {
          transaction.set(reference, { ...data, syncedAt: serverTimestamp() });
        }
        return candidates.map(({ isWritten, current }, index) =>
          isWritten ? documents[index] : current,
        );
      }

      const result = await commitDocuments(firestore, writeDocuments);
      // The rules also deny a transaction that another phone's write has overtaken. The caller
      // repeats a batch in halves, so only a single document needs its second attempt here.
      return result.isRejected && documents.length === 1
        ? commitDocuments(firestore, writeDocuments)
        : result;
    },

    // A transaction fails without a connection, whereas setDoc would wait indefinitely.
    async saveProfile({ nativeLang }) {
      const { uid, email, metadata } = auth.currentUser;
      const profile = {
        version: 1,
        email,
        nativeLang,
        createdAt: new Date(metadata.creationTime),
      };
      await runTransaction(firestore, async transaction => {
        transaction.set(doc(firestore, `users/${uid}`), profile, {
          merge: true,
        });
      });
    },
  };
}
