import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { ControlCaption } from '../../components/speech/ControlCaption';
import { ToggleTrack } from '../../components/Toggle';
import { Touchable } from '../../components/Touchable';
import {
  selectIsAutoReadEnabled,
  setAutoReadEnabled,
} from '../../store/voice/voicePreferences';
import { spacing } from '../../theme';

export function AutoReadSwitch() {
  const { t } = useTranslation('voice');
  const dispatch = useDispatch();
  const isOn = useSelector(selectIsAutoReadEnabled);
  return (
    <Touchable
      role="switch"
      aria-label={t('readAloud.automatic')}
      aria-checked={isOn}
      onPress={() => dispatch(setAutoReadEnabled(!isOn))}
      style={styles.control}
    >
      <ToggleTrack isOn={isOn} />
      <ControlCaption>{t('readAloud.play')}</ControlCaption>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  control: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
  },
});
