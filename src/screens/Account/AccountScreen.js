import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { BackHeader } from '../../components/Header';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { StorageProblemBanner } from '../../components/StorageProblemBanner';
import { selectAccount } from '../../store/session';
import { GuestView } from './GuestView';
import { SignedInView } from './SignedInView';

export function AccountScreen() {
  const { t } = useTranslation('account');
  const account = useSelector(selectAccount);
  return (
    <Screen isEdgeToEdge>
      <BackHeader title={t('title')} />
      <ScreenScrollView>
        <StorageProblemBanner />
        {account && !account.isGuest ? (
          <SignedInView email={account.email} />
        ) : (
          <GuestView />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
