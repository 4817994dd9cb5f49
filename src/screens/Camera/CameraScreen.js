import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { Screen } from '../../components/Screen';
import { usePermission } from '../../hooks/usePermission';
import { useServices } from '../../hooks/useServices';
import {
  selectCameraSourceLang,
  selectCameraTargetLang,
  setCameraLanguages,
} from '../../store/photo/cameraLanguages';
import { showToast } from '../../store/toast';
import { CameraUnavailableView } from './CameraUnavailableView';
import { Viewfinder } from './Viewfinder';

/** Returns the back camera: undefined while it is looked up, and null if there is none. */
function useCameraDevice() {
  const { camera } = useServices();
  const [device, setDevice] = useState();
  useEffect(() => {
    camera.findDevice().then(setDevice, () => setDevice(null));
  }, [camera]);
  return device;
}

/** Returns why the viewfinder cannot be shown, or null. */
function getUnavailableReason(permissionStatus, device, hasFailed) {
  if (device === null || permissionStatus === 'unavailable') {
    return 'missing';
  }
  if (permissionStatus !== 'granted') {
    return permissionStatus;
  }
  return hasFailed ? 'failed' : null;
}

export function CameraScreen({ navigation }) {
  const { imagePicker } = useServices();
  const dispatch = useDispatch();
  const permission = usePermission('camera');
  const device = useCameraDevice();
  const [hasFailed, setHasFailed] = useState(false);
  const languages = {
    sourceLang: useSelector(selectCameraSourceLang),
    targetLang: useSelector(selectCameraTargetLang),
  };
  const changeLanguages = pair => dispatch(setCameraLanguages(pair));

  /** Translates the image source that `getImageSource` resolves to, unless that is null. */
  async function openPhoto(getImageSource, failureKey) {
    try {
      const imageSource = await getImageSource();
      if (imageSource) {
        navigation.navigate('PhotoResult', {
          imageSource,
          kind: 'photo',
          ...languages,
        });
      }
    } catch {
      dispatch(showToast({ messageKey: failureKey, tone: 'danger' }));
    }
  }
  const importPhoto = () =>
    openPhoto(imagePicker.pickImage, 'camera:importFailed');

  if (permission.status === null || device === undefined) {
    return <Screen isTab />;
  }
  const unavailableReason = getUnavailableReason(
    permission.status,
    device,
    hasFailed,
  );
  if (unavailableReason) {
    const recoveryActions = {
      requestable: permission.request,
      denied: permission.openSettings,
      failed: () => setHasFailed(false),
    };
    return (
      <CameraUnavailableView
        reason={unavailableReason}
        languages={languages}
        onChangeLanguages={changeLanguages}
        onRecover={recoveryActions[unavailableReason]}
        onImport={importPhoto}
      />
    );
  }
  return (
    <Viewfinder
      device={device}
      languages={languages}
      onChangeLanguages={changeLanguages}
      onCapture={capturePhoto =>
        openPhoto(capturePhoto, 'camera:captureFailed')
      }
      onImport={importPhoto}
      onError={() => setHasFailed(true)}
    />
  );
}
