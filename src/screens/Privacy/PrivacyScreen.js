import ArrowUpRightIcon from 'lucide-react-native/icons/arrow-up-right';
import CameraIcon from 'lucide-react-native/icons/camera';
import CloudIcon from 'lucide-react-native/icons/cloud';
import CreditCardIcon from 'lucide-react-native/icons/credit-card';
import DownloadIcon from 'lucide-react-native/icons/download';
import EraserIcon from 'lucide-react-native/icons/eraser';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import MicIcon from 'lucide-react-native/icons/mic';
import TypeIcon from 'lucide-react-native/icons/type';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { Dialog } from '../../components/Dialog';
import { BackHeader } from '../../components/Header';
import { Icon } from '../../components/Icon';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { useServices } from '../../hooks/useServices';
import { exportPersonalData } from '../../store/account';
import { clearLearnedWords } from '../../store/extensions';
import { showToast } from '../../store/toast';
import { spacing } from '../../theme';

const TOPIC_ICONS = {
  text: TypeIcon,
  photos: CameraIcon,
  voice: MicIcon,
  keyboard: KeyboardIcon,
  records: CloudIcon,
  purchases: CreditCardIcon,
};

export function PrivacyScreen() {
  const { t } = useTranslation('settings');
  const { configuration, device } = useServices();
  const dispatch = useDispatch();
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const reportFailure = () =>
    dispatch(
      showToast({ messageKey: 'settings:privacy.failed', tone: 'danger' }),
    );

  async function clearWords() {
    setIsConfirmingClear(false);
    if (await dispatch(clearLearnedWords())) {
      dispatch(showToast({ messageKey: 'settings:privacy.wordsCleared' }));
    }
  }

  return (
    <Screen isEdgeToEdge>
      <BackHeader title={t('privacy.title')} />
      <ScreenScrollView>
        <ListCard heading={t('privacy.yourData')}>
          <ListRow
            icon={DownloadIcon}
            title={t('privacy.export')}
            onPress={() => dispatch(exportPersonalData()).catch(reportFailure)}
          />
          <ListRow
            icon={EraserIcon}
            title={t('privacy.clearWords')}
            onPress={() => setIsConfirmingClear(true)}
          />
          <ListRow
            role="link"
            icon={FileTextIcon}
            title={t('privacy.policy')}
            trailing={
              <Icon icon={ArrowUpRightIcon} color="textSecondary" size={18} />
            }
            onPress={() =>
              device.openUrl(configuration.privacyUrl).catch(reportFailure)
            }
          />
        </ListCard>
        <ListCard heading={t('privacy.whatIsSent')}>
          {Object.entries(TOPIC_ICONS).map(([topic, icon]) => (
            <ListRow
              key={topic}
              icon={icon}
              title={t(`privacy.${topic}.title`)}
              subtitle={t(`privacy.${topic}.body`)}
              style={styles.topic}
            />
          ))}
        </ListCard>
      </ScreenScrollView>
      {isConfirmingClear && (
        <Dialog
          title={t('privacy.clearWordsTitle')}
          message={t('privacy.clearWordsMessage')}
          actions={[
            {
              label: t('privacy.clearWordsConfirm'),
              variant: 'danger',
              onPress: clearWords,
            },
          ]}
          onCancel={() => setIsConfirmingClear(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  topic: { alignItems: 'flex-start', paddingVertical: spacing.md },
});
