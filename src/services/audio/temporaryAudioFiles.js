import { Dirs, FileSystem } from 'react-native-file-access';
import { v4 as createUuid } from 'uuid';

import { ensureDirectory, removeDirectory } from '../fileSystem';

const DIRECTORY = `${Dirs.CacheDir}/audio`;

/**
 * Deletes the files that a killed process left, and returns `withAudioFile(extension, task)`,
 * which runs `task(filePath)` and then deletes that file.
 */
export function createTemporaryAudioFiles() {
  const initialCleanup = Promise.allSettled([removeDirectory(DIRECTORY)]);

  return async function withAudioFile(extension, task) {
    await initialCleanup;
    // The system may empty the cache directory while the app runs.
    await ensureDirectory(DIRECTORY);
    const filePath = `${DIRECTORY}/${createUuid()}.${extension}`;
    try {
      return await task(filePath);
    } finally {
      // A file that cannot be deleted now is deleted at the next launch.
      FileSystem.unlink(filePath).catch(() => {});
    }
  };
}
