import { Dirs, FileSystem } from 'react-native-file-access';
import { v4 as createUuid } from 'uuid';

const DIRECTORY = `${Dirs.CacheDir}/audio`;

async function resetDirectory() {
  if (await FileSystem.exists(DIRECTORY)) {
    await FileSystem.unlink(DIRECTORY);
  }
  await FileSystem.mkdir(DIRECTORY);
}

/**
 * Deletes the files that a killed process left, and returns `withAudioFile(extension, task)`,
 * which runs `task(filePath)` and then deletes that file.
 */
export function createTemporaryAudioFiles() {
  const directoryReset = Promise.allSettled([resetDirectory()]);

  return async function withAudioFile(extension, task) {
    await directoryReset;
    // The system may empty the cache directory while the app runs.
    if (!(await FileSystem.exists(DIRECTORY))) {
      await FileSystem.mkdir(DIRECTORY);
    }
    const filePath = `${DIRECTORY}/${createUuid()}.${extension}`;
    try {
      return await task(filePath);
    } finally {
      // A file that cannot be deleted now is deleted at the next launch.
      FileSystem.unlink(filePath).catch(() => {});
    }
  };
}
