import { useIsFocused } from '@react-navigation/native';
import FlashlightIcon from 'lucide-react-native/icons/flashlight';
import ImageIcon from 'lucide-react-native/icons/image';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/IconButton';
import { OfflineBanner } from '../../components/OfflineBanner';
import { LanguagePairButtons } from '../../components/photo/LanguagePairButtons';
import { MediaStatusBar } from '../../components/photo/MediaStatusBar';
import { Touchable } from '../../components/Touchable';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { useServices } from '../../hooks/useServices';
import { createStyles, radius, spacing } from '../../theme';

const SHUTTER_SIZE = 72;
const CONTROL_SIZE = 52;

/** The live preview and its controls. `onCapture` receives a function that takes the photo. */
export function Viewfinder({
  device,
  languages,
  onChangeLanguages,
  onCapture,
  onImport,
  onError,
}) {
  const styles = useStyles();
  const { t } = useTranslation('camera');
  const { camera, haptics } = useServices();
  const insets = useSafeAreaInsets();
  const previewRef = useRef(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isCapturing, setIsCapturing] = useState(false);
  const isFocused = useIsFocused();
  const isActive = useIsAppActive() && isFocused;

  useEffect(() => {
    if (!isActive) {
      setIsTorchOn(false);
    }
  }, [isActive]);

  async function capturePhoto() {
    haptics.tap();
    setIsCapturing(true);
    await onCapture(() => previewRef.current.capturePhoto());
    setIsCapturing(false);
  }

  return (
    <View style={styles.screen}>
      <MediaStatusBar />
      <camera.Preview
        ref={previewRef}
        device={device}
        isActive={isActive}
        isTorchOn={isTorchOn}
        onError={onError}
      />
      <View style={[styles.top, { paddingTop: insets.top + spacing.md }]}>
        <LanguagePairButtons
          isOnMedia
          {...languages}
          onChange={onChangeLanguages}
          style={styles.pill}
        />
        <OfflineBanner message={t('offlineHint')} style={styles.banner} />
      </View>
      <View style={styles.controls}>
        <IconButton
          variant="media"
          icon={ImageIcon}
          label={t('importFromGallery')}
          onPress={onImport}
          style={styles.control}
        />
        <Touchable
          aria-label={t('takePhoto')}
          aria-busy={isCapturing}
          disabled={isCapturing}
          onPress={capturePhoto}
          style={styles.shutter}
        >
          <View style={[styles.shutterCore, isCapturing && styles.capturing]} />
        </Touchable>
        {device.hasTorch ? (
          <IconButton
            role="switch"
            aria-checked={isTorchOn}
            variant={isTorchOn ? 'primary' : 'media'}
            icon={FlashlightIcon}
            label={t('torch')}
            onPress={() => setIsTorchOn(!isTorchOn)}
            style={isTorchOn ? styles.controlSize : styles.control}
          />
        ) : (
          <View style={styles.controlSize} />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: {
    flex: 1,
    justifyContent: 'space-between',
    backgroundColor: colors.media,
  },
  top: {
    zIndex: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  pill: {
    maxWidth: '100%',
    paddingHorizontal: 18,
    borderRadius: radius.pill,
    backgroundColor: colors.mediaScrim,
  },
  banner: { alignSelf: 'stretch' },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
    padding: spacing.lg,
    backgroundColor: colors.mediaScrim,
  },
  controlSize: { width: CONTROL_SIZE, height: CONTROL_SIZE },
  control: {
    width: CONTROL_SIZE,
    height: CONTROL_SIZE,
    backgroundColor: colors.mediaControl,
  },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderWidth: 4,
    borderRadius: radius.pill,
    borderColor: colors.onMedia,
  },
  shutterCore: {
    flex: 1,
    borderRadius: radius.pill,
    backgroundColor: colors.onMedia,
  },
  capturing: { transform: [{ scale: 0.8 }] },
}));
