import { launchImageLibrary } from 'react-native-image-picker';

export const imagePicker = {
  /** Opens the system picker, which needs no permission. Resolves to an image source, or null. */
  async pickImage() {
    const { didCancel, errorCode, assets } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: 1,
    });
    if (errorCode) {
      throw new Error(`the image picker failed with errorCode ${errorCode}`);
    }
    if (didCancel) {
      return null;
    }
    // A file is the picker's own copy in the cache; a content: address is the user's original.
    const [{ uri }] = assets;
    return { uri, isTemporary: uri.startsWith('file:') };
  },
};
