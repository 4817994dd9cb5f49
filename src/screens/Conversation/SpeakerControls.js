import { getLanguage } from '@tolka/common';
import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import XIcon from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SpeakerCaption } from '../../components/conversation/SpeakerCaption';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ControlCaption } from '../../components/speech/ControlCaption';
import {
  getCapture,
  MicrophoneButton,
} from '../../components/speech/MicrophoneButton';
import { Touchable } from '../../components/Touchable';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useLanguageName } from '../../hooks/useLanguageName';
import { size, spacing } from '../../theme';

const LANGUAGE_HIT_SLOP = { top: 8, bottom: 14 };

/** One speaker's microphone, with their language and a button to type instead. */
export function SpeakerControls({
  speaker,
  languageCode,
  microphone,
  onType,
  onChangeLanguage,
}) {
  const { t } = useTranslation('voice');
  const name = useLanguageName()(languageCode);
  const isShortScreen = useIsShortScreen();
  const isBusy = Boolean(microphone.capture);
  const capture = getCapture(microphone, languageCode);

  return (
    <View style={styles.column}>
      <View style={[styles.buttons, speaker === 'B' && styles.reversed]}>
        <View style={styles.outerSide}>
          {capture?.isLocked && !capture.isFinishing && (
            <IconButton
              icon={XIcon}
              variant="quiet"
              label={t('common:cancel')}
              onPress={microphone.controls.cancel}
            />
          )}
          {!isBusy && (
            <IconButton
              icon={KeyboardIcon}
              variant="quiet"
              label={t('conversation.type', { name })}
              onPress={onType}
            />
          )}
        </View>
        <MicrophoneButton
          microphone={microphone}
          languageCode={languageCode}
          diameter={isShortScreen ? 56 : 72}
          variant={speaker === 'A' ? 'primary' : 'tonal'}
        />
        <View style={styles.innerSide} />
      </View>
      <Touchable
        aria-label={t('conversation.changeLanguage', { name })}
        disabled={isBusy}
        hitSlop={LANGUAGE_HIT_SLOP}
        onPress={onChangeLanguage}
        style={styles.language}
      >
        <ControlCaption
          variant="heading"
          color="text"
          numberOfLines={1}
          style={styles.name}
        >
          {getLanguage(languageCode).nativeName}
        </ControlCaption>
        <Icon icon={ChevronDownIcon} color="textSecondary" size={16} />
      </Touchable>
      <SpeakerCaption microphone={microphone} languageCode={languageCode} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignItems: 'center' },
  buttons: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.md,
  },
  reversed: { flexDirection: 'row-reverse' },
  outerSide: {
    flex: 1,
    minWidth: size.touchTarget,
    alignItems: 'center',
    zIndex: 1,
  },
  innerSide: { flex: 1 },
  language: {
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  name: { flexShrink: 1 },
});
