import { createTaskQueue } from '../utils/createTaskQueue';
import {
  decodeDocument,
  DocumentName,
  encodeDocument,
  getPhotoName,
  isInboxRowName,
} from './sharedDocuments';

/**
 * The app's interface to its keyboard and share extension, on the native module TolkaExtensions.
 * Operations that change documents take effect in call order.
 */
export function createKeyboardBridge(nativeModule) {
  const enqueue = createTaskQueue();

  async function readValue(name) {
    return decodeDocument(await nativeModule.readDocument(name));
  }

  function writeValue(name, value) {
    return nativeModule.writeDocument(name, encodeDocument(value));
  }

  async function readEntry(name) {
    const row = await readValue(name);
    const photoUri = row?.photo
      ? await nativeModule.getDocumentUri(getPhotoName(name))
      : null;
    return row && { name, row, photoUri };
  }

  async function removeDocuments(names) {
    for (const name of names) {
      await nativeModule.removeDocument(name);
    }
  }

  return {
    /** `isSelected` is null on iOS, and `hasFullAccess` is always true on Android. */
    async getStatus() {
      const { isEnabled, isSelected, needsFullAccess } =
        await nativeModule.getKeyboardStatus();
      const hasFullAccess =
        !needsFullAccess ||
        (isEnabled && (await readValue(DocumentName.FULL_ACCESS)) === true);
      return { isEnabled, isSelected, hasFullAccess };
    },

    /** A keyboard cannot record losing Full Access, so it must confirm it again after this. */
    async openSettings() {
      await nativeModule.removeDocument(DocumentName.FULL_ACCESS);
      await nativeModule.openKeyboardSettings();
    },

    /** Android only. */
    showPicker: () => nativeModule.showKeyboardPicker(),

    /** `state` is a SharedState, or null while nobody is signed in. */
    publishState: state =>
      enqueue(() =>
        state
          ? writeValue(DocumentName.STATE, state)
          : nativeModule.removeDocument(DocumentName.STATE),
      ),

    /** `credentials` is `{userId, refreshToken}`, or null while nobody is signed in. */
    publishCredentials: credentials =>
      enqueue(() =>
        credentials
          ? nativeModule.writeSecret(
              DocumentName.CREDENTIALS,
              encodeDocument(credentials),
            )
          : nativeModule.removeSecret(DocumentName.CREDENTIALS),
      ),

    /** Resolves to the stored fields of KeyboardPrefs. */
    readPrefs: () =>
      enqueue(async () => (await readValue(DocumentName.PREFS)) ?? {}),

    /** Merges `getChanges(storedPrefs)` into the stored prefs, which the keyboard changes too. */
    updatePrefs: getChanges =>
      enqueue(async () => {
        const storedPrefs = (await readValue(DocumentName.PREFS)) ?? {};
        const changes = getChanges(storedPrefs);
        const prefs = { ...storedPrefs, ...changes };
        if (Object.keys(changes).length > 0) {
          await writeValue(DocumentName.PREFS, prefs);
        }
        return prefs;
      }),

    /** Resolves to the `{name, row, photoUri}` entries that wait for History. */
    readInbox: () =>
      enqueue(async () => {
        const names = (await nativeModule.listDocuments()).filter(
          isInboxRowName,
        );
        return (await Promise.all(names.map(readEntry))).filter(Boolean);
      }),

    /** Resolves to the entry that the user chose to continue with in the app, or null. */
    readOpenRequest: () => enqueue(() => readEntry(DocumentName.OPEN_REQUEST)),

    removeEntry: ({ name }) =>
      enqueue(() => removeDocuments([name, getPhotoName(name)])),

    /** Removes every document but those that describe the keyboard rather than its user. */
    removeUserDocuments: () =>
      enqueue(async () => {
        const keptNames = [DocumentName.PREFS, DocumentName.FULL_ACCESS];
        // The extensions write nothing for a user once the state is gone.
        await nativeModule.removeDocument(DocumentName.STATE);
        const names = await nativeModule.listDocuments();
        await removeDocuments(names.filter(name => !keptNames.includes(name)));
      }),
  };
}
