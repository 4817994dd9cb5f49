import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { AppText } from '../../components/AppText';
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
      <AppText
        variant="caption"
        color="textSecondary"
        align="center"
        maxFontSizeMultiplier={1.3}
      >
        {t('readAloud.play')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  control: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
});
