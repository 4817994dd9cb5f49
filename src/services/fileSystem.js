import { FileSystem } from 'react-native-file-access';

export async function ensureDirectory(directory) {
  if (!(await FileSystem.exists(directory))) {
    await FileSystem.mkdir(directory);
  }
}

/** Deletes `directory` with its contents, if it exists. */
export async function removeDirectory(directory) {
  if (await FileSystem.exists(directory)) {
    await FileSystem.unlink(directory);
  }
}

export function convertUriToPath(fileUri) {
  return decodeURI(fileUri.replace('file://', ''));
}
