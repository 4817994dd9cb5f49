import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { MAX_IMAGE_SIDE_PIXELS } from '@tolka/common';

/** Redraws the image on a canvas, which applies its EXIF orientation and drops the metadata. */
async function encodeImage(uri) {
  const blob = await (await fetch(uri)).blob();
  const bitmap = await createImageBitmap(blob);
  const scale = Math.min(
    1,
    MAX_IMAGE_SIDE_PIXELS / Math.max(bitmap.width, bitmap.height),
  );
  const canvas = document.createElement('canvas');
  canvas.width = Math.round(bitmap.width * scale);
  canvas.height = Math.round(bitmap.height * scale);
  canvas.getContext('2d').drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  // WebP keeps transparency.
  const mimeType = blob.type === 'image/jpeg' ? 'image/jpeg' : 'image/webp';
  return {
    dataUri: canvas.toDataURL(mimeType, 0.85),
    width: canvas.width,
    height: canvas.height,
  };
}

/** Keeps photos as data: addresses in the browser's storage. */
export function createPreviewPhotoFiles() {
  const storage = createAsyncStorage('photos');
  return {
    async importImage({ uri }) {
      const { dataUri, width, height } = await encodeImage(uri);
      const fileName = crypto.randomUUID();
      await storage.setItem(fileName, dataUri);
      return { fileName, width, height };
    },
    readBase64: async fileName =>
      (await storage.getItem(fileName)).split(',')[1],
    findUri: fileName => storage.getItem(fileName),
    listFileNames: () => storage.getAllKeys(),
    deleteFile: fileName => storage.removeItem(fileName),
  };
}
