import { useImperativeHandle } from 'react';
import { View } from 'react-native';

function createFakeCamera(hasCamera) {
  function Preview({ ref, ...props }) {
    useImperativeHandle(ref, () => ({
      capturePhoto: async () => ({ uri: 'file:///capture.jpg' }),
    }));
    return <View testID="camera-preview" {...props} />;
  }
  return {
    Preview,
    findDevice: async () => (hasCamera ? { hasTorch: true } : null),
  };
}

/** `fileNames` is the set of stored photos. An address that contains `corrupt` cannot be imported. */
function createFakePhotoFiles() {
  const fileNames = new Set();
  let importCount = 0;
  return {
    fileNames,
    async importImage({ uri }) {
      if (uri.includes('corrupt')) {
        throw new Error(`${uri} is not an image`);
      }
      importCount += 1;
      const fileName = `photo-${importCount}.jpeg`;
      fileNames.add(fileName);
      return { fileName, width: 1000, height: 1400 };
    },
    readBase64: async fileName => `base64 of ${fileName}`,
    findUri: async fileName =>
      fileNames.has(fileName) ? `file:///photos/${fileName}` : null,
    listFileNames: async () => [...fileNames],
    deleteFile: async fileName => void fileNames.delete(fileName),
  };
}

/** The picker returns `nextImageSource`; null cancels it. */
function createFakeImagePicker() {
  const imagePicker = {
    nextImageSource: { uri: 'file:///picked.jpg' },
    pickImage: async () => imagePicker.nextImageSource,
  };
  return imagePicker;
}

function createFakeImageExport() {
  const imageExport = {
    canAccessGallery: true,
    savedCount: 0,
    sharedCount: 0,
    async saveToGallery() {
      imageExport.savedCount += imageExport.canAccessGallery ? 1 : 0;
      return imageExport.canAccessGallery;
    },
    async shareImage() {
      imageExport.sharedCount += 1;
    },
  };
  return imageExport;
}

export function createFakeCameraServices({ hasCamera = true } = {}) {
  return {
    camera: createFakeCamera(hasCamera),
    imageExport: createFakeImageExport(),
    imagePicker: createFakeImagePicker(),
    photoFiles: createFakePhotoFiles(),
  };
}
