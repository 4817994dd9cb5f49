import HistoryIcon from 'lucide-react-native/icons/history';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { ClearHistoryDialog } from '../../components/ClearHistoryDialog';
import { ToggleRow } from '../../components/ListRow';
import {
  selectIsHistoryEnabled,
  setHistoryEnabled,
} from '../../store/preferences';
import {
  selectConversationSessions,
  selectTranslations,
} from '../../store/records';

/** Turning history off stops saving at once, then asks whether to delete what is there. */
export function HistorySwitchRow() {
  const { t } = useTranslation('settings');
  const dispatch = useDispatch();
  const isEnabled = useSelector(selectIsHistoryEnabled);
  const hasRecords = useSelector(
    state =>
      selectTranslations(state).length +
        selectConversationSessions(state).length >
      0,
  );
  const [isOfferingDeletion, setIsOfferingDeletion] = useState(false);

  function changeSetting(isOn) {
    dispatch(setHistoryEnabled(isOn));
    setIsOfferingDeletion(!isOn && hasRecords);
  }

  return (
    <>
      <ToggleRow
        icon={HistoryIcon}
        title={t('history.title')}
        isOn={isEnabled}
        onChange={changeSetting}
      />
      {isOfferingDeletion && (
        <ClearHistoryDialog
          title={t('history.offTitle')}
          message={t('history.offMessage')}
          confirmLabel={t('history.delete')}
          cancelLabel={t('history.keep')}
          onClose={() => setIsOfferingDeletion(false)}
        />
      )}
    </>
  );
}
