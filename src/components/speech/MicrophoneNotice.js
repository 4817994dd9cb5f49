import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import EarIcon from 'lucide-react-native/icons/ear';
import LanguagesIcon from 'lucide-react-native/icons/languages';
import MicOffIcon from 'lucide-react-native/icons/mic-off';
import PauseIcon from 'lucide-react-native/icons/pause';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import XIcon from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { FailureReason } from '../../api/ApiError';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePaywall } from '../../hooks/usePaywall';
import { useServices } from '../../hooks/useServices';
import { selectHasTranslationQuota } from '../../store/session';
import { SpeechProblem } from '../../store/voice/dictation';
import { spacing } from '../../theme';
import { Button } from '../Button';
import { FailureCard } from '../FailureCard';
import { IconButton } from '../IconButton';
import { NoticeCard } from '../NoticeCard';

const PRESENTATIONS = {
  [SpeechProblem.NOTHING_HEARD]: { icon: EarIcon, tone: 'primary' },
  [SpeechProblem.INTERRUPTED]: { icon: PauseIcon, tone: 'warning' },
  [SpeechProblem.RECOGNITION_OFFLINE]: { icon: WifiOffIcon, tone: 'warning' },
  [SpeechProblem.RECOGNITION_UNSUPPORTED]: {
    icon: LanguagesIcon,
    tone: 'warning',
  },
  [SpeechProblem.RECOGNITION_FAILED]: { icon: CircleAlertIcon, tone: 'danger' },
};

function SpeechProblemCard({ reason, onRetry, onDismiss, style }) {
  const { t } = useTranslation('voice');
  const title = t(`problem.${reason}.title`);
  useAnnouncement(title);
  return (
    <NoticeCard
      {...PRESENTATIONS[reason]}
      title={title}
      style={style}
      message={t(onRetry ? 'problem.kept' : `problem.${reason}.message`)}
      trailing={
        onDismiss && (
          <IconButton
            icon={XIcon}
            variant="quiet"
            label={t('common:close')}
            onPress={onDismiss}
            style={styles.close}
          />
        )
      }
    >
      {onRetry && (
        <Button
          isCompact
          variant="tonal"
          label={t('translate')}
          onPress={onRetry}
        />
      )}
    </NoticeCard>
  );
}

/** Explains a SpeechProblem or a FailureReason. `onRetry` translates what was said, which is kept. */
export function SpeechFailureCard({ reason, onRetry, onDismiss, style }) {
  const { t } = useTranslation('voice');
  const openPaywall = usePaywall(onRetry);
  const hasQuota = useSelector(selectHasTranslationQuota);
  const isLimit = reason === FailureReason.QUOTA_EXCEEDED;
  if (reason in PRESENTATIONS) {
    return (
      <SpeechProblemCard
        reason={reason}
        onRetry={onRetry}
        onDismiss={onDismiss}
        style={style}
      />
    );
  }
  return (
    <FailureCard
      reason={reason}
      onRetry={onRetry}
      style={style}
      onUpgrade={!hasQuota && (() => openPaywall('translations'))}
    >
      {isLimit && hasQuota && (
        <Button
          isCompact
          variant="tonal"
          label={t('translate')}
          onPress={onRetry}
        />
      )}
    </FailureCard>
  );
}

function PermissionCard({ name, style }) {
  const { t } = useTranslation('voice');
  const { permissions } = useServices();
  return (
    <NoticeCard
      icon={MicOffIcon}
      tone="warning"
      title={t(`permission.${name}.title`)}
      message={t(`permission.${name}.message`)}
      style={style}
    >
      <Button
        isCompact
        label={t('common:openSettings')}
        onPress={() => permissions.openSettings()}
      />
    </NoticeCard>
  );
}

export function hasMicrophoneNotice({ deniedPermission, problem }) {
  return Boolean(deniedPermission || problem);
}

/** Explains why `microphone` (from useMicrophone) gave no text. Renders nothing if there is no problem. */
export function MicrophoneNotice({
  microphone: { deniedPermission, problem, controls },
  style,
}) {
  if (deniedPermission) {
    return <PermissionCard name={deniedPermission} style={style} />;
  }
  return (
    problem && (
      <SpeechFailureCard
        reason={problem.reason}
        onRetry={problem.retry}
        onDismiss={controls.dismissProblem}
        style={style}
      />
    )
  );
}

const styles = StyleSheet.create({
  close: { margin: -spacing.md },
});
