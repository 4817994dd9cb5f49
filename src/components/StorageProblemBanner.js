import HardDriveIcon from 'lucide-react-native/icons/hard-drive';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import {
  discardUnreadableRecords,
  flushRecords,
  selectStorageProblem,
  selectUnreadableRecordCount,
  StorageProblem,
} from '../store/records';
import { showToast } from '../store/toast';
import { Banner, BannerLink } from './Banner';
import { Dialog } from './Dialog';

function DiscardLink({ count }) {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const [isConfirming, setIsConfirming] = useState(false);

  function discardRecords() {
    setIsConfirming(false);
    dispatch(discardUnreadableRecords()).catch(() =>
      dispatch(
        showToast({ messageKey: 'common:storage.writeFailed', tone: 'danger' }),
      ),
    );
  }

  return (
    <>
      <BannerLink
        label={t('storage.discard')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title={t('storage.discardTitle', { count })}
          message={t('storage.discardMessage')}
          actions={[
            {
              variant: 'danger',
              label: t('common:delete'),
              onPress: discardRecords,
            },
          ]}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

/** Renders nothing while History and the glossary can be read and written. */
export function StorageProblemBanner({ style }) {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const problem = useSelector(selectStorageProblem);
  const unreadableCount = useSelector(selectUnreadableRecordCount);
  if (!problem) {
    return null;
  }
  return (
    <Banner
      icon={HardDriveIcon}
      title={t(`storage.${problem}.title`)}
      message={t(`storage.${problem}.message`)}
      style={style}
    >
      {problem === StorageProblem.WRITE_FAILED && (
        <BannerLink
          label={t('common:retry')}
          onPress={() => dispatch(flushRecords())}
        />
      )}
      {problem === StorageProblem.UNREADABLE && unreadableCount > 0 && (
        <DiscardLink count={unreadableCount} />
      )}
    </Banner>
  );
}
