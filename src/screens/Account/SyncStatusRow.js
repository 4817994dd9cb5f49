import CloudAlertIcon from 'lucide-react-native/icons/cloud-alert';
import CloudCheckIcon from 'lucide-react-native/icons/cloud-check';
import CloudOffIcon from 'lucide-react-native/icons/cloud-off';
import CloudUploadIcon from 'lucide-react-native/icons/cloud-upload';
import RefreshCwIcon from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { formatTime } from '../../i18n/formatDate';
import {
  selectLastSyncedAtMs,
  selectPendingChangeCount,
  selectSyncStatus,
  SyncStatus,
} from '../../store/sync/selectors';
import { requestSync } from '../../store/sync/slice';
import { size, useTheme } from '../../theme';

const PRESENTATIONS = {
  [SyncStatus.SYNCED]: { icon: CloudCheckIcon, tone: 'success' },
  [SyncStatus.SYNCING]: { icon: CloudUploadIcon, tone: 'primary' },
  [SyncStatus.OFFLINE]: { icon: CloudOffIcon, tone: 'warning' },
  [SyncStatus.FAILED]: { icon: CloudAlertIcon, tone: 'warning' },
  [SyncStatus.REJECTED]: { icon: CloudAlertIcon, tone: 'warning' },
  [SyncStatus.UPDATE_REQUIRED]: { icon: CloudAlertIcon, tone: 'warning' },
};

export function SyncStatusRow() {
  const { t, i18n } = useTranslation('account');
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const status = useSelector(selectSyncStatus);
  const pendingCount = useSelector(selectPendingChangeCount);
  const lastSyncedAtMs = useSelector(selectLastSyncedAtMs);
  const time = lastSyncedAtMs && formatTime(lastSyncedAtMs, i18n.language);

  const trailing =
    status === SyncStatus.SYNCING ? (
      <ActivityIndicator
        aria-hidden
        color={colors.primary}
        style={styles.spinner}
      />
    ) : (
      <IconButton
        variant="text"
        icon={RefreshCwIcon}
        label={t('sync.now')}
        disabled={status === SyncStatus.OFFLINE}
        onPress={() => dispatch(requestSync())}
      />
    );
  return (
    <ListRow
      {...PRESENTATIONS[status]}
      title={t(`sync.${status}.title`)}
      subtitle={
        pendingCount > 0
          ? t('sync.pending', { count: pendingCount })
          : t(`sync.${status}.message`, { time })
      }
      trailing={trailing}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 64 },
  spinner: { width: size.touchTarget, height: size.touchTarget },
});
