import { useNavigation } from '@react-navigation/native';
import GlobeIcon from 'lucide-react-native/icons/globe';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ListRow } from '../../components/ListRow';
import {
  selectKeyboardPrefs,
  selectKeyboardStatus,
} from '../../store/extensions';

const SETUP_STATE_COLORS = {
  off: 'textSecondary',
  notSelected: 'warning',
  noFullAccess: 'warning',
  ready: 'success',
};

function getSetupState({ isEnabled, isSelected, hasFullAccess }) {
  if (!isEnabled) {
    return 'off';
  }
  // iOS does not report the selected keyboard, so isSelected is null there.
  if (isSelected === false) {
    return 'notSelected';
  }
  return hasFullAccess ? 'ready' : 'noFullAccess';
}

export function KeyboardLayoutsRow() {
  const { t } = useTranslation('keyboard');
  const navigation = useNavigation();
  const { enabledLayouts } = useSelector(selectKeyboardPrefs);
  return (
    <ListRow
      icon={GlobeIcon}
      title={t('layouts.title')}
      value={t('layouts.enabledCount', { total: enabledLayouts.length })}
      onPress={() => navigation.navigate('KeyboardSettings')}
    />
  );
}

export function KeyboardSetupRow() {
  const { t } = useTranslation('keyboard');
  const navigation = useNavigation();
  const status = useSelector(selectKeyboardStatus);
  const setupState = status && getSetupState(status);
  return (
    <ListRow
      icon={KeyboardIcon}
      title={t('setup.title')}
      value={setupState && t(`setup.${setupState}`)}
      valueColor={SETUP_STATE_COLORS[setupState]}
      onPress={() => navigation.navigate('KeyboardSetup')}
    />
  );
}
