import { getLanguage } from '@tolka/common';
import MicIcon from 'lucide-react-native/icons/mic';
import MicOffIcon from 'lucide-react-native/icons/mic-off';
import SquareIcon from 'lucide-react-native/icons/square';
import XIcon from 'lucide-react-native/icons/x';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { radius, useTheme } from '../../theme';
import { getControlColors } from '../controlColors';
import { Icon } from '../Icon';
import { ListeningRing } from './ListeningRing';

const CANCEL_DISTANCE = 90;

/** Returns the capture of `microphone` if it is listening in `languageCode`. */
export function getCapture(microphone, languageCode) {
  return microphone.capture?.languageCode === languageCode
    ? microphone.capture
    : null;
}

function getIcon(capture, isDenied) {
  if (capture?.isCancelling) {
    return XIcon;
  }
  if (capture?.isLocked) {
    return SquareIcon;
  }
  return isDenied ? MicOffIcon : MicIcon;
}

function useHoldHandlers({ capture, controls, start }, languageCode) {
  const origin = useRef(null);

  function toggleListening(isLocked) {
    if (capture) {
      controls.finish();
    } else {
      start({ languageCode, isLocked });
    }
  }

  return {
    // A screen reader cannot hold, so its activation locks the microphone on.
    onAccessibilityAction: () => toggleListening(true),
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant({ nativeEvent: { pageX, pageY } }) {
      origin.current = { pageX, pageY };
      toggleListening(false);
    },
    onResponderMove({ nativeEvent: { pageX, pageY } }) {
      const distance = Math.hypot(
        pageX - origin.current.pageX,
        pageY - origin.current.pageY,
      );
      controls.setCancelling(distance > CANCEL_DISTANCE);
    },
    onResponderRelease: controls.release,
    onResponderTerminate: controls.interrupt,
  };
}

/**
 * Hold to talk, tap to lock, slide away to cancel. `microphone` comes from useMicrophone, and
 * `variant` is the button's control colour at rest.
 */
export function MicrophoneButton({
  microphone,
  languageCode,
  diameter,
  variant = 'primary',
}) {
  const { t } = useTranslation('voice');
  const { colors } = useTheme();
  const handlers = useHoldHandlers(microphone, languageCode);
  const capture = getCapture(microphone, languageCode);
  const isListening = Boolean(capture) && !capture.isFinishing;
  const isDisabled = Boolean(microphone.capture) && !isListening;
  const isDenied = Boolean(microphone.deniedPermission);
  const activeVariant = capture?.isCancelling ? 'danger' : 'primary';
  const { foreground, containerStyle } = getControlColors(
    colors,
    capture ? activeVariant : variant,
    isDenied || (isDisabled && !capture),
  );
  const icon = getIcon(capture, isDenied);
  const label = isListening
    ? t('microphone.finish')
    : t('microphone.label', { name: getLanguage(languageCode).nativeName });

  return (
    <View>
      {isListening && (
        <ListeningRing
          buttonDiameter={diameter}
          level={microphone.level}
          startedAtMs={capture.startedAtMs}
        />
      )}
      <View
        accessible
        role="button"
        aria-label={label}
        aria-disabled={isDisabled}
        aria-busy={Boolean(capture?.isFinishing)}
        accessibilityActions={[{ name: 'activate', label }]}
        style={[
          styles.button,
          containerStyle,
          { width: diameter, height: diameter },
        ]}
        {...(!isDisabled && handlers)}
      >
        {capture?.isFinishing ? (
          <ActivityIndicator color={colors[foreground]} />
        ) : (
          <Icon
            icon={icon}
            color={foreground}
            size={Math.round(diameter * 0.37)}
            isFilled={icon === SquareIcon}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
