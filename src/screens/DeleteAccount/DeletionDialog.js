import { StoreName } from '@tolka/common';
import { useTranslation } from 'react-i18next';

import { Dialog } from '../../components/Dialog';

/** The dialog of the deletion's `phase`, if it has one. `storeName` is the store that still bills. */
export function DeletionDialog({
  phase,
  storeName,
  onDelete,
  onSignIn,
  onCancel,
}) {
  const { t } = useTranslation('billing', { keyPrefix: 'deletion' });
  const deleteAction = { variant: 'danger', onPress: onDelete };
  const propsByPhase = {
    confirming: {
      title: t('confirm.title'),
      message: t(
        storeName === StoreName.APP_STORE
          ? 'confirm.appStoreMessage'
          : 'confirm.message',
      ),
      actions: [{ ...deleteAction, label: t('confirm.action') }],
    },
    signInRequired: {
      title: t('signIn.title'),
      message: t('signIn.message'),
      actions: [{ label: t('signIn.action'), onPress: onSignIn }],
    },
    failed: {
      title: t('failed.title'),
      message: t('failed.message'),
      actions: [{ ...deleteAction, label: t('failed.action') }],
    },
  };
  return phase in propsByPhase ? (
    <Dialog {...propsByPhase[phase]} onCancel={onCancel} />
  ) : null;
}
