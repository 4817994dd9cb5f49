import { useImperativeHandle, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';

/** The live preview. `ref.current.capturePhoto()` resolves to an image source. */
function CameraPreview({ ref, device, isActive, isTorchOn, onError }) {
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });
  const [isStarted, setIsStarted] = useState(false);
  // Setting the torch rejects on a device without one, and on Android before the session runs.
  const canSetTorch = device.hasTorch && isStarted && isActive;
  const torchMode = isTorchOn ? 'on' : 'off';

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const { filePath } = await photoOutput.capturePhotoToFile(
        { flashMode: 'off' },
        {},
      );
      return { uri: `file://${filePath}`, isTemporary: true };
    },
  }));

  return (
    <Camera
      device={device}
      outputs={[photoOutput]}
      isActive={isActive}
      torchMode={canSetTorch ? torchMode : undefined}
      // The sensor's orientation is unreliable while the phone lies flat above a page.
      orientationSource="interface"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={() => setIsStarted(true)}
      onStopped={() => setIsStarted(false)}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const camera = {
  Preview: CameraPreview,

  /** Resolves to the back camera, which has `hasTorch`, or to null. */
  async findDevice() {
    const deviceFactory = await VisionCamera.createDeviceFactory();
    return deviceFactory.getDefaultCamera('back') ?? null;
  },
};
