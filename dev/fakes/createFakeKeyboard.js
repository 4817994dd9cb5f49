import {
  decodeDocument,
  DocumentName,
  encodeDocument,
} from '../../src/services/sharedDocuments';

const STATUS_NAME = 'system-settings';

/**
 * Stands in for the native module TolkaExtensions, and for the system settings and the extensions
 * behind it. `documents` is a Map of text by name; `systemSettings` holds the keyboard's status.
 */
export function createFakeKeyboard({
  platform = 'ios',
  keyboardStatus,
  documents = new Map(),
  systemSettings = new Map(),
}) {
  const secrets = new Map();
  const isIos = platform === 'ios';

  function getSettings() {
    return {
      isEnabled: false,
      isSelected: false,
      hasFullAccess: false,
      ...keyboardStatus,
      ...systemSettings.get(STATUS_NAME),
    };
  }

  function createWriter(map) {
    return async (name, text) => {
      if (keyboard.isStorageFull) {
        throw new Error(`document ${name} could not be written`);
      }
      map.set(name, text);
    };
  }

  const keyboard = {
    isStorageFull: false,
    openedSettingsCount: 0,
    shownPickerCount: 0,
    getSettings,
    /** Changes `{isEnabled, isSelected, hasFullAccess}` as the user does in the system settings. */
    changeSettings(changes) {
      systemSettings.set(STATUS_NAME, { ...getSettings(), ...changes });
    },
    /** Shows the keyboard, which is when it reports Full Access. */
    appear() {
      const { isEnabled, hasFullAccess } = getSettings();
      if (isEnabled && hasFullAccess) {
        keyboard.writeValue(DocumentName.FULL_ACCESS, true);
      }
    },
    listNames: () => [...documents.keys()].sort(),
    readValue: name => decodeDocument(documents.get(name) ?? secrets.get(name)),
    writeValue: (name, value) => documents.set(name, encodeDocument(value)),
    changePrefs(changes) {
      const prefs = keyboard.readValue(DocumentName.PREFS);
      keyboard.writeValue(DocumentName.PREFS, { ...prefs, ...changes });
    },
    /** `row` is an InboxRow. The photo document of a row with a `photo` holds its `photoUri`. */
    addInboxRow: (row, photoUri) => writeRow(`inbox-${row.id}`, row, photoUri),
    requestOpen: (row, photoUri) => writeRow('open-request', row, photoUri),
  };

  function writeRow(baseName, row, photoUri) {
    if (photoUri) {
      documents.set(`${baseName}.jpg`, photoUri);
    }
    keyboard.writeValue(`${baseName}.json`, row);
  }

  const nativeModule = {
    readDocument: async name => documents.get(name) ?? null,
    writeDocument: createWriter(documents),
    removeDocument: async name => void documents.delete(name),
    listDocuments: async () => keyboard.listNames(),
    getDocumentUri: async name => documents.get(name),
    writeSecret: createWriter(secrets),
    removeSecret: async name => void secrets.delete(name),
    getKeyboardStatus: async () => ({
      isEnabled: getSettings().isEnabled,
      isSelected: isIos ? null : getSettings().isSelected,
      needsFullAccess: isIos,
    }),
    async openKeyboardSettings() {
      keyboard.openedSettingsCount += 1;
    },
    async showKeyboardPicker() {
      keyboard.shownPickerCount += 1;
    },
  };

  if (keyboardStatus) {
    keyboard.appear();
  }
  return { keyboard, nativeModule };
}
