import { useNavigation } from '@react-navigation/native';
import KeyRoundIcon from 'lucide-react-native/icons/key-round';
import LogOutIcon from 'lucide-react-native/icons/log-out';
import Trash2Icon from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { ProfileCard } from './ProfileCard';
import { RejectedChanges } from './RejectedChanges';
import { SignOutDialog } from './SignOutDialog';
import { SyncStatusRow } from './SyncStatusRow';

export function SignedInView({ email }) {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  return (
    <>
      <ProfileCard email={email} />
      <ListCard heading={t('sync.heading')}>
        <SyncStatusRow />
      </ListCard>
      <RejectedChanges />
      <ListCard heading={t('manage')}>
        <ListRow
          icon={KeyRoundIcon}
          title={t('changePassword')}
          onPress={() =>
            navigation.navigate('SignIn', {
              mode: 'reset',
              isReauthentication: true,
            })
          }
        />
        <ListRow
          icon={LogOutIcon}
          title={t('signOut.action')}
          trailing={null}
          onPress={() => setIsConfirmingSignOut(true)}
        />
        <ListRow
          icon={Trash2Icon}
          tone="danger"
          title={t('deleteAccount')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListCard>
      {isConfirmingSignOut && (
        <SignOutDialog onClose={() => setIsConfirmingSignOut(false)} />
      )}
    </>
  );
}
