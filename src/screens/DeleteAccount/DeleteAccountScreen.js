import DownloadIcon from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { FailureReason } from '../../api/ApiError';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { BackHeader } from '../../components/Header';
import { OfflineBanner } from '../../components/OfflineBanner';
import {
  Screen,
  ScreenFooter,
  ScreenScrollView,
} from '../../components/Screen';
import { deleteAccount, exportPersonalData } from '../../store/account';
import {
  selectIsRenewing,
  selectSubscription,
} from '../../store/billing/billing';
import { selectIsOnline } from '../../store/network';
import { selectAccount } from '../../store/session';
import { showToast } from '../../store/toast';
import { DeletedDataList } from './DeletedDataList';
import { DeletionDialog } from './DeletionDialog';
import { SubscriptionNotice } from './SubscriptionNotice';

function selectRenewingStoreName(state) {
  return selectIsRenewing(state) ? selectSubscription(state).store : null;
}

export function DeleteAccountScreen({ navigation }) {
  const { t } = useTranslation('billing', { keyPrefix: 'deletion' });
  const dispatch = useDispatch();
  const email = useSelector(selectAccount)?.email;
  const isOnline = useSelector(selectIsOnline);
  const storeName = useSelector(selectRenewingStoreName);
  // One of idle, confirming, deleting, signInRequired and failed.
  const [phase, setPhase] = useState('idle');
  const resetPhase = () => setPhase('idle');

  async function confirmDeletion() {
    setPhase('deleting');
    try {
      await dispatch(deleteAccount());
      navigation.popToTop();
    } catch (error) {
      setPhase(
        error.reason === FailureReason.RECENT_SIGN_IN_REQUIRED
          ? 'signInRequired'
          : 'failed',
      );
    }
  }

  function signInAgain() {
    resetPhase();
    navigation.navigate('SignIn', { isReauthentication: true });
  }

  function exportData() {
    dispatch(exportPersonalData()).catch(() =>
      dispatch(
        showToast({
          messageKey: 'billing:deletion.exportFailed',
          tone: 'danger',
        }),
      ),
    );
  }

  return (
    <Screen>
      <BackHeader title={t('title')} />
      <ScreenScrollView>
        <OfflineBanner message={t('offline')} />
        <AppText color="textSecondary">
          {email ? t('introduction', { email }) : t('guestIntroduction')}
        </AppText>
        {storeName && <SubscriptionNotice storeName={storeName} />}
        <DeletedDataList />
        <Button
          variant="outline"
          icon={DownloadIcon}
          label={t('export')}
          disabled={phase === 'deleting'}
          onPress={exportData}
        />
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          variant="danger"
          label={t(phase === 'deleting' ? 'deleting' : 'title')}
          isLoading={phase === 'deleting'}
          disabled={!isOnline}
          onPress={() => setPhase('confirming')}
        />
      </ScreenFooter>
      <DeletionDialog
        phase={phase}
        storeName={storeName}
        onDelete={confirmDeletion}
        onSignIn={signInAgain}
        onCancel={resetPhase}
      />
    </Screen>
  );
}
