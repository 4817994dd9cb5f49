import { useNavigation } from '@react-navigation/native';
import LogInIcon from 'lucide-react-native/icons/log-in';
import Trash2Icon from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { StateView } from '../../components/StateView';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { selectHasSessionEnded } from '../../store/sync/selectors';
import { spacing } from '../../theme';
import { SyncIllustration } from './SyncIllustration';

export function GuestView() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const hasSessionEnded = useSelector(selectHasSessionEnded);
  const isShortScreen = useIsShortScreen();
  return (
    <>
      {hasSessionEnded && (
        <Banner
          icon={LogInIcon}
          title={t('sessionEnded.title')}
          message={t('sessionEnded.message')}
        />
      )}
      <StateView
        illustration={<SyncIllustration maxWidth={isShortScreen ? 190 : 320} />}
        title={t('guest.title')}
        message={t('guest.message')}
        style={styles.signInPrompt}
      >
        <Button
          label={t('guest.signIn')}
          onPress={() => navigation.navigate('SignIn')}
        />
        <Button
          variant="outline"
          label={t('mode.create.submit')}
          onPress={() => navigation.navigate('SignIn', { mode: 'create' })}
        />
      </StateView>
      <ListCard>
        <ListRow
          icon={Trash2Icon}
          tone="danger"
          title={t('guest.delete')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  signInPrompt: { flexGrow: 1, paddingBottom: spacing.lg },
});
