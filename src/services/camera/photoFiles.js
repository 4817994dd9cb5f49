import ImageResizer from '@bam.tech/react-native-image-resizer';
import { MAX_IMAGE_SIDE_PIXELS } from '@tolka/common';
import { Dirs, FileSystem } from 'react-native-file-access';
import { v4 as createUuid } from 'uuid';

import { convertUriToPath, ensureDirectory } from '../fileSystem';

const PHOTO_DIRECTORY = `${Dirs.DocumentDir}/photos`;
const OPAQUE_FILE = /\.(jpe?g|hei[cf])$/i;
const MAX_PNG_BYTES = 2_000_000;
const JPEG_QUALITY = 85;

function getPath(fileName) {
  return `${PHOTO_DIRECTORY}/${fileName}`;
}

/** The resizer applies the EXIF orientation, and without keepMeta writes no EXIF data. */
async function resizeImage(uri, format) {
  const keepMeta = false;
  const image = await ImageResizer.createResizedImage(
    uri,
    MAX_IMAGE_SIDE_PIXELS,
    MAX_IMAGE_SIDE_PIXELS,
    format,
    JPEG_QUALITY,
    0,
    null,
    keepMeta,
    { mode: 'contain', onlyScaleDown: true },
  );
  return { ...image, extension: format.toLowerCase() };
}

/** JPEG turns transparency black, so any other file stays a PNG unless that is too large. */
async function encodeImage(uri) {
  if (!OPAQUE_FILE.test(uri)) {
    const image = await resizeImage(uri, 'PNG');
    if (image.size <= MAX_PNG_BYTES) {
      return image;
    }
    await FileSystem.unlink(image.path);
  }
  return resizeImage(uri, 'JPEG');
}

/** The photos of History rows, by file name. */
export const photoFiles = {
  /**
   * Stores an upright, downscaled copy of the image at `uri` and resolves to
   * `{fileName, width, height}`. The original is deleted if it `isTemporary`.
   */
  async importImage({ uri, isTemporary }) {
    const { path, extension, width, height } = await encodeImage(uri);
    const fileName = `${createUuid()}.${extension}`;
    await ensureDirectory(PHOTO_DIRECTORY);
    await FileSystem.mv(path, getPath(fileName));
    if (isTemporary) {
      // The system empties the cache if this fails.
      FileSystem.unlink(convertUriToPath(uri)).catch(() => {});
    }
    return { fileName, width, height };
  },

  readBase64: fileName => FileSystem.readFile(getPath(fileName), 'base64'),

  /** Resolves to an address for an Image, or to null when the file is missing. */
  async findUri(fileName) {
    const path = getPath(fileName);
    return (await FileSystem.exists(path)) ? `file://${path}` : null;
  },

  async listFileNames() {
    return (await FileSystem.exists(PHOTO_DIRECTORY))
      ? FileSystem.ls(PHOTO_DIRECTORY)
      : [];
  },

  deleteFile: fileName => FileSystem.unlink(getPath(fileName)),
};
