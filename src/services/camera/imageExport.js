import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { Platform } from 'react-native';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import Share from 'react-native-share';
import { captureRef, releaseCapture } from 'react-native-view-shot';

const FIRST_SCOPED_STORAGE_API_LEVEL = 29;

async function requestGalleryAccess() {
  if (
    Platform.OS === 'android' &&
    Platform.Version >= FIRST_SCOPED_STORAGE_API_LEVEL
  ) {
    return true;
  }
  const result = await request(
    Platform.OS === 'ios'
      ? PERMISSIONS.IOS.PHOTO_LIBRARY_ADD_ONLY
      : PERMISSIONS.ANDROID.WRITE_EXTERNAL_STORAGE,
  );
  return result === RESULTS.GRANTED;
}

function captureView(viewRef) {
  // The default iOS strategy draws nothing of a view that is larger than the screen.
  return captureRef(viewRef, {
    format: 'jpg',
    quality: 0.92,
    useRenderInContext: true,
  });
}

function toFileUri(capturedPath) {
  // iOS returns a path, and Android a file: address.
  return capturedPath.replace(/^\//, 'file:///');
}

export const imageExport = {
  /** Adds a picture of the view to the gallery. Resolves to false if access is refused. */
  async saveToGallery(viewRef) {
    if (!(await requestGalleryAccess())) {
      return false;
    }
    const capturedPath = await captureView(viewRef);
    try {
      await CameraRoll.saveAsset(toFileUri(capturedPath), { type: 'photo' });
    } finally {
      releaseCapture(capturedPath);
    }
    return true;
  },

  /** The file outlives this call, since the receiving app may read it later. */
  async shareImage(viewRef) {
    await Share.open({
      url: toFileUri(await captureView(viewRef)),
      type: 'image/jpeg',
      failOnCancel: false,
    });
  },
};
