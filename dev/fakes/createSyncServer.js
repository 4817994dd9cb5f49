const PAGE_SIZE = 3;

/**
 * An in-memory server with the interface of src/api/syncApi.js. It refuses the documents for which
 * `isRefused(document)` holds. e2e/server/sync.test.mjs covers the real one.
 */
export function createSyncServer({ isRefused = () => false } = {}) {
  const documentsByPath = new Map();
  const server = {
    isRefused,
    readCount: 0,
    writeCount: 0,
    timeMs: 1_000_000,
    listDocuments,
    putDocument,
    connect,
  };

  function listDocuments(uid, collectionName) {
    return [...documentsByPath]
      .filter(([path]) => path.startsWith(`${uid}/${collectionName}/`))
      .map(([, document]) => document)
      .sort((first, second) => first.syncedAtMs - second.syncedAtMs);
  }

  function putDocument(uid, collectionName, document) {
    server.writeCount += 1;
    server.timeMs += 1;
    documentsByPath.set(`${uid}/${collectionName}/${document.id}`, {
      ...document,
      syncedAtMs: server.timeMs,
    });
    return document;
  }

  function writeDocuments({ uid, collectionName, documents, canReplace }) {
    if (documents.some(server.isRefused)) {
      return { isRejected: true };
    }
    return {
      documents: documents.map(document => {
        const current = documentsByPath.get(
          `${uid}/${collectionName}/${document.id}`,
        );
        return !current || canReplace(document.data, current.data)
          ? putDocument(uid, collectionName, document)
          : current;
      }),
    };
  }

  /** After `disconnectAfter(count)`, only that many more requests and responses get through. */
  function connect() {
    let remainingMessageCount = Infinity;
    async function transmitMessage(message) {
      remainingMessageCount -= 1;
      if (remainingMessageCount < 0) {
        throw new Error('the connection was lost');
      }
      return message;
    }

    return {
      disconnectAfter(messageCount) {
        remainingMessageCount = messageCount;
      },
      saveProfile: transmitMessage,
      pushDocuments: async request =>
        transmitMessage(writeDocuments(await transmitMessage(request))),
      async pullDocuments({ uid, collectionName, afterMs, onPage }) {
        let page = [{ syncedAtMs: afterMs }];
        do {
          const pageStartMs = page.at(-1).syncedAtMs;
          page = listDocuments(uid, collectionName)
            .filter(document => document.syncedAtMs > pageStartMs)
            .slice(0, PAGE_SIZE);
          server.readCount += page.length;
          await onPage(await transmitMessage(page));
        } while (page.length === PAGE_SIZE);
      },
    };
  }

  return server;
}
