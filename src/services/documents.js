import {
  errorCodes,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import { Dirs, FileSystem } from 'react-native-file-access';
import Share from 'react-native-share';

import {
  convertUriToPath,
  ensureDirectory,
  removeDirectory,
} from './fileSystem';

const EXPORT_DIRECTORY = `${Dirs.CacheDir}/exports`;

async function pickFile() {
  try {
    const [file] = await pick();
    return file;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

async function readPickedFile({ uri, size }) {
  // On Android, keepLocalCopy fails for an empty file.
  if (size === 0) {
    return '';
  }
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'import.txt' }],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    throw new Error(`the picked file could not be copied: ${copy.copyError}`);
  }
  const path = convertUriToPath(copy.localUri);
  try {
    return await FileSystem.readFile(path);
  } finally {
    await FileSystem.unlink(path);
  }
}

export const documents = {
  /** Opens the file picker and resolves to `{name, size, readText()}`, or null if cancelled. */
  async pickTextFile() {
    const file = await pickFile();
    return (
      file && {
        name: file.name,
        size: file.size,
        readText: () => readPickedFile(file),
      }
    );
  },

  /** Offers `text` to the share sheet as a UTF-8 file. */
  async shareTextFile({ fileName, mimeType, text }) {
    const path = `${EXPORT_DIRECTORY}/${fileName}`;
    await ensureDirectory(EXPORT_DIRECTORY);
    await FileSystem.writeFile(path, text);
    await Share.open({
      url: `file://${path}`,
      type: mimeType,
      failOnCancel: false,
    });
  },

  /** The receiving app may read a file after the share sheet closes, so none is deleted sooner. */
  deleteSharedFiles: () => removeDirectory(EXPORT_DIRECTORY),
};
