import Volume2Icon from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import {
  selectIsAutoReadEnabled,
  setAutoReadEnabled,
} from '../../store/voice/voicePreferences';
import { ToggleRow } from '../ListRow';

export function AutoReadRow() {
  const { t } = useTranslation('voice');
  const dispatch = useDispatch();
  return (
    <ToggleRow
      icon={Volume2Icon}
      title={t('readAloud.automatic')}
      isOn={useSelector(selectIsAutoReadEnabled)}
      onChange={isOn => dispatch(setAutoReadEnabled(isOn))}
    />
  );
}
