import { v4 as createUuid } from 'uuid';

/**
 * Stands in for another Android app, react-native-share-menu and the native module TolkaShare.
 * A request is `{text, subject, files, mimeType, isEditable}`. A file is `{uri}` for an image,
 * `{text}` for a text file, or `{}` for one that cannot be read.
 */
export function createFakeShareSender({ initialShare }) {
  const filesByUri = new Map();
  let listener = () => {};
  let currentPayload = null;
  let waitingShareId = null;

  function createPayload({ text, subject, files = [], mimeType, isEditable }) {
    const id = createUuid();
    const uris = files.map((file, index) => {
      const uri = `content://sender/${id}/${index}`;
      filesByUri.set(uri, file);
      return uri;
    });
    waitingShareId = isEditable ? id : waitingShareId;
    return {
      mimeType:
        mimeType ?? (files.some(file => file.uri) ? 'image/*' : 'text/plain'),
      data: uris.length > 1 ? uris : uris[0],
      extraData: { id, subject, text },
    };
  }

  const sender = {
    /** The temporary copies that have not been deleted. */
    copiedUris: new Set(),
    replacedTexts: [],
    returnCount: 0,
    /** Like Android, delivers the share as an event and also leaves it as the current intent. */
    share(request) {
      sender.emitPayload(createPayload(request));
    },
    emitPayload(payload) {
      currentPayload = payload;
      listener(payload);
    },
    /** Starts a new activity with the share, which emits no event. */
    launch(request) {
      currentPayload = createPayload(request);
    },
    /** The user goes back to the editable field without choosing Replace. */
    stopWaiting() {
      waitingShareId = null;
    },
  };

  const shareMenu = {
    addNewShareListener(onPayload) {
      listener = onPayload;
    },
    getInitialShare: onPayload => onPayload(currentPayload),
  };

  const nativeModule = {
    readTextFile: async uri => filesByUri.get(uri).text ?? null,
    async copyFile(uri) {
      const copyUri = filesByUri.get(uri).uri;
      if (!copyUri) {
        throw new Error(`${uri} could not be read`);
      }
      sender.copiedUris.add(copyUri);
      return copyUri;
    },
    deleteCopy: async uri => void sender.copiedUris.delete(uri),
    canReplaceText: async id => id === waitingShareId,
    async completeShare(id, replacementText) {
      if (id !== waitingShareId) {
        return false;
      }
      sender.stopWaiting();
      if (replacementText !== null) {
        sender.replacedTexts.push(replacementText);
      }
      return replacementText !== null;
    },
    async returnToSender() {
      sender.returnCount += 1;
    },
  };

  if (initialShare) {
    sender.launch(initialShare);
  }
  return { sender, shareMenu, nativeModule };
}
