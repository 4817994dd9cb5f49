import ArrowLeftRightIcon from 'lucide-react-native/icons/arrow-left-right';
import SpellCheckIcon from 'lucide-react-native/icons/spell-check';
import VibrateIcon from 'lucide-react-native/icons/vibrate';
import VolumeIcon from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { ListCard } from '../../components/ListCard';
import { ChoiceRow, ToggleRow } from '../../components/ListRow';
import {
  selectKeyboardPrefs,
  updateKeyboardPrefs,
} from '../../store/extensions';

const SWITCH_ICONS = {
  isAutocorrectEnabled: SpellCheckIcon,
  isBackTranslationEnabled: ArrowLeftRightIcon,
  isHapticsEnabled: VibrateIcon,
  isSoundEnabled: VolumeIcon,
};

/** Offers `values` for the KeyboardPrefs `field`. */
export function PrefChoiceCard({ field, values }) {
  const { t } = useTranslation('keyboard');
  const dispatch = useDispatch();
  const prefs = useSelector(selectKeyboardPrefs);
  const heading = t(`${field}.heading`);
  return (
    <View role="radiogroup" aria-label={heading}>
      <ListCard heading={heading}>
        {values.map(value => (
          <ChoiceRow
            key={value}
            title={t(`${field}.${value}.title`)}
            subtitle={t(`${field}.${value}.example`)}
            isSelected={prefs[field] === value}
            onPress={() => dispatch(updateKeyboardPrefs({ [field]: value }))}
          />
        ))}
      </ListCard>
    </View>
  );
}

export function PrefSwitchCard() {
  const { t } = useTranslation('keyboard');
  const dispatch = useDispatch();
  const prefs = useSelector(selectKeyboardPrefs);
  return (
    <ListCard heading={t('switches.heading')}>
      {Object.entries(SWITCH_ICONS).map(([field, icon]) => (
        <ToggleRow
          key={field}
          icon={icon}
          title={t(`switches.${field}.title`)}
          subtitle={t(`switches.${field}.hint`, { defaultValue: '' })}
          isOn={prefs[field]}
          onChange={isOn => dispatch(updateKeyboardPrefs({ [field]: isOn }))}
        />
      ))}
    </ListCard>
  );
}
