import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { LockedMicrophoneIllustration } from '../illustrations/LockedMicrophoneIllustration';
import { SpeechIllustration } from '../illustrations/SpeechIllustration';
import { StateView } from '../StateView';

function PermissionDeniedState({ permissionName }) {
  const { t } = useTranslation('voice');
  const { permissions } = useServices();
  const isShortScreen = useIsShortScreen();
  return (
    <Card style={styles.card}>
      <StateView
        isCompact={isShortScreen}
        illustration={!isShortScreen && <LockedMicrophoneIllustration />}
        title={t(`permission.${permissionName}.title`)}
        message={t(`permission.${permissionName}.message`)}
        style={styles.explanation}
      />
      <Button
        isCompact={isShortScreen}
        label={t('common:openSettings')}
        onPress={() => permissions.openSettings()}
      />
    </Card>
  );
}

/** Fills a speech screen that has no text yet: its `title` and `message`, or the `deniedPermission`. */
export function SpeechEmptyState({ title, message, deniedPermission }) {
  const isShortScreen = useIsShortScreen();
  if (deniedPermission) {
    return <PermissionDeniedState permissionName={deniedPermission} />;
  }
  return (
    <StateView
      isCompact={isShortScreen}
      illustration={<SpeechIllustration maxWidth={isShortScreen ? 180 : 300} />}
      title={title}
      message={message}
      style={styles.explanation}
    />
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.md },
  explanation: { flexGrow: 1 },
});
