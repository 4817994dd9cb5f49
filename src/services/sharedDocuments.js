// The app's side of the documents that it shares with the keyboard and the share extension. Each
// is the JSON `{version, value}`; SharedStore.kt and SharedStore.swift are the other side.
const VERSION = 1;

export const DocumentName = Object.freeze({
  STATE: 'state.json',
  PREFS: 'prefs.json',
  CREDENTIALS: 'credentials.json',
  FULL_ACCESS: 'full-access.json',
  OPEN_REQUEST: 'open-request.json',
});

export function isInboxRowName(name) {
  return /^inbox-.+\.json$/.test(name);
}

/** Returns the name of the JPEG that accompanies the row in the document `rowName`. */
export function getPhotoName(rowName) {
  return rowName.replace(/\.json$/, '.jpg');
}

export function encodeDocument(value) {
  return JSON.stringify({ version: VERSION, value });
}

/** Returns null for a document that is absent, malformed or of a later version. */
export function decodeDocument(text) {
  try {
    const { version, value } = JSON.parse(text);
    return version <= VERSION ? value : null;
  } catch {
    return null;
  }
}
