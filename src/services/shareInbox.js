import { createTaskQueue } from '../utils/createTaskQueue';
import { classifyText } from './classifyText';

export const MAX_SHARED_IMAGE_COUNT = 20;

async function copyImages(nativeModule, uris) {
  const keptUris = uris.slice(0, MAX_SHARED_IMAGE_COUNT);
  const imageUris = await Promise.all(
    keptUris.map(uri => nativeModule.copyFile(uri).catch(() => null)),
  );
  if (imageUris.every(uri => uri === null)) {
    return { type: 'unreadable' };
  }
  const omittedImageCount = uris.length - keptUris.length;
  return { type: 'images', imageUris, omittedImageCount };
}

/** Returns the content of a react-native-share-menu payload, or null if it is empty. */
async function loadContent(nativeModule, { mimeType, data, extraData }) {
  const { subject, text } = extraData;
  const uris = [data].flat().filter(Boolean);
  if (uris.length === 0) {
    return classifyText([subject, text]);
  }
  // A sender labels several images of different formats */*.
  if (/^(image|\*)\//.test(mimeType)) {
    return copyImages(nativeModule, uris);
  }
  if (!mimeType.startsWith('text/')) {
    return { type: 'unsupported' };
  }
  const fileText = await nativeModule.readTextFile(uris[0]).catch(() => null);
  // Some senders attach a thumbnail to text. With a file alone, the subject is only its name.
  const parts = fileText === null && text ? [subject, text] : [fileText];
  return classifyText(parts) ?? { type: 'unreadable' };
}

/** Returns `selectedText` with `text` in place of all but its leading and trailing whitespace. */
function replaceTrimmedText(selectedText, text) {
  return selectedText.replace(selectedText.trim(), () => text);
}

/**
 * Android's incoming shares. `shareMenu` is react-native-share-menu, and `nativeModule` is
 * TolkaShare. A share is `{id, type, canReplace}` and, by `type`: `text`, `longText` and `link`
 * have `text`; `images` has `imageUris` (null where unreadable) and `omittedImageCount`;
 * `unsupported` and `unreadable` have nothing more.
 */
export function createShareInbox({ shareMenu, nativeModule, appState }) {
  const enqueue = createTaskQueue();
  const receivedIds = new Set();
  const undeliveredShares = [];
  let listener = null;
  // Only the latest editable selection waits for a replacement.
  let selectedText = '';

  function deliverShares() {
    while (listener && undeliveredShares.length > 0) {
      listener(undeliveredShares.shift());
    }
  }

  function receivePayload(payload) {
    const id = payload?.extraData?.id;
    if (!id || receivedIds.has(id)) {
      return;
    }
    receivedIds.add(id);
    enqueue(async () => {
      const content = await loadContent(nativeModule, payload);
      if (content) {
        const canReplace = await nativeModule.canReplaceText(id);
        if (canReplace) {
          selectedText = payload.extraData.text;
        }
        undeliveredShares.push({ id, canReplace, ...content });
        deliverShares();
      }
    });
  }

  async function release({ id, imageUris = [] }) {
    await nativeModule.completeShare(id, null);
    await Promise.all(
      imageUris.filter(Boolean).map(uri => nativeModule.deleteCopy(uri)),
    );
  }

  shareMenu.addNewShareListener(receivePayload);
  shareMenu.getInitialShare(receivePayload);
  // An activity that is recreated while JavaScript keeps running emits no event for its intent.
  appState.subscribe(() => shareMenu.getInitialShare(receivePayload));

  return {
    /** Calls `onShare(share)` once for each share, in order. Shares wait while nobody is subscribed. */
    subscribe(onShare) {
      listener = onShare;
      deliverShares();
      return () => {
        listener = listener === onShare ? null : listener;
      };
    },

    /** Deletes the share's temporary copies and ends its offer of Replace. */
    release,

    /** Releases the share and returns to the app that sent it. */
    async close(share) {
      await release(share);
      await nativeModule.returnToSender();
    },

    /** Resolves to false, and stays in Tolka, if the sender no longer waits for a replacement. */
    async replaceText({ id }, text) {
      const isReplaced = await nativeModule.completeShare(
        id,
        replaceTrimmedText(selectedText, text),
      );
      if (isReplaced) {
        await nativeModule.returnToSender();
      }
      return isReplaced;
    },
  };
}
