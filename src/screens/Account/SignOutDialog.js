import CloudOffIcon from 'lucide-react-native/icons/cloud-off';
import ImageOffIcon from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Banner } from '../../components/Banner';
import { Dialog } from '../../components/Dialog';
import { signOutAccount } from '../../store/account';
import { selectPhotoFileNames } from '../../store/records';
import { selectOutbox } from '../../store/sync/selectors';
import { showToast } from '../../store/toast';

export function SignOutDialog({ onClose }) {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const unsyncedCount = useSelector(selectOutbox).length;
  const photoCount = useSelector(selectPhotoFileNames).size;
  const [isSigningOut, setIsSigningOut] = useState(false);

  async function signOut() {
    setIsSigningOut(true);
    try {
      await dispatch(signOutAccount());
      dispatch(showToast({ messageKey: 'account:signOut.success' }));
    } catch {
      dispatch(
        showToast({ messageKey: 'account:signOut.failure', tone: 'danger' }),
      );
    }
    onClose();
  }

  const hasWarning = unsyncedCount + photoCount > 0;
  const action = {
    variant: hasWarning ? 'danger' : 'primary',
    label: t(hasWarning ? 'signOut.confirmAnyway' : 'signOut.action'),
    isLoading: isSigningOut,
    onPress: signOut,
  };
  return (
    <Dialog
      title={t('signOut.title')}
      message={t('signOut.message')}
      actions={[action]}
      onCancel={onClose}
    >
      {unsyncedCount > 0 && (
        <Banner
          icon={CloudOffIcon}
          title={t('signOut.unsynced', { count: unsyncedCount })}
          message={t('signOut.unsyncedMessage')}
        />
      )}
      {photoCount > 0 && (
        <Banner
          icon={ImageOffIcon}
          title={t('signOut.photos', { count: photoCount })}
          message={t('signOut.photosMessage')}
        />
      )}
    </Dialog>
  );
}
