import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { eraseHistory } from '../store/library/eraseHistory';
import { selectTranslations } from '../store/records';
import { Dialog } from './Dialog';
import { ToggleRow } from './ListRow';

/** Confirms clearing History. Favourites are kept unless the user includes them. */
export function ClearHistoryDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onClose,
}) {
  const { t } = useTranslation('history');
  const dispatch = useDispatch();
  const [includeFavourites, setIncludeFavourites] = useState(false);
  const hasFavourites = useSelector(state =>
    selectTranslations(state).some(row => row.favourite),
  );

  function clear() {
    dispatch(eraseHistory({ includeFavourites }));
    onClose();
  }

  return (
    <Dialog
      title={title}
      message={message}
      actions={[{ label: confirmLabel, variant: 'danger', onPress: clear }]}
      cancelLabel={cancelLabel}
      onCancel={onClose}
    >
      {hasFavourites && (
        <ToggleRow
          title={t('clear.includeFavourites')}
          isOn={includeFavourites}
          onChange={setIncludeFavourites}
          style={styles.row}
        />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 0 },
});
