import { useImperativeHandle, useSyncExternalStore } from 'react';
import { Image, StyleSheet } from 'react-native';

import { createObservable } from '../../fakes/createObservable';
import { SCENE_URIS } from '../scenes';
import { createPreviewPhotoFiles } from './photoFiles';

const TORCH_STYLE = { filter: 'brightness(1.25)' };

/** A camera that points at the image whose address `sceneUri` holds. */
function createPreviewCamera(fakeCamera, sceneName) {
  const sceneUri = createObservable(SCENE_URIS[sceneName]);

  function Preview({ ref, isTorchOn }) {
    const uri = useSyncExternalStore(sceneUri.subscribe, sceneUri.get);
    useImperativeHandle(ref, () => ({ capturePhoto: async () => ({ uri }) }));
    return (
      <Image
        source={{ uri }}
        style={[StyleSheet.absoluteFill, isTorchOn && TORCH_STYLE]}
      />
    );
  }

  return { ...fakeCamera, Preview, sceneUri };
}

/** The gallery is the computer's disk. */
function pickImage() {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
      onchange: () => resolve({ uri: URL.createObjectURL(input.files[0]) }),
      oncancel: () => resolve(null),
    });
    input.click();
  });
}

export function createPreviewCameraServices(
  { camera },
  { scene = 'ramen-menu' },
) {
  return {
    camera: createPreviewCamera(camera, scene),
    imagePicker: { pickImage },
    photoFiles: createPreviewPhotoFiles(),
  };
}
