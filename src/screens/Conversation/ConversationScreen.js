import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { Card } from '../../components/Card';
import { TurnList } from '../../components/conversation/TurnList';
import { Header } from '../../components/Header';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QuotaChip } from '../../components/QuotaChip';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { LiveTranscript } from '../../components/speech/LiveTranscript';
import {
  hasMicrophoneNotice,
  MicrophoneNotice,
} from '../../components/speech/MicrophoneNotice';
import { SpeechEmptyState } from '../../components/speech/SpeechEmptyState';
import { useFeatureFocus } from '../../hooks/useFeatureFocus';
import { useMicrophone } from '../../hooks/useMicrophone';
import { useTurnAnnouncement } from '../../hooks/useTurnAnnouncement';
import {
  selectActiveSession,
  selectActiveTurns,
} from '../../store/conversation/conversation';
import { addTurn } from '../../store/conversation/turnActions';
import { spacing } from '../../theme';
import { ConversationActions } from './ConversationActions';
import { SpeakerPanel } from './SpeakerPanel';

export function ConversationScreen() {
  const { t } = useTranslation('voice');
  const microphone = useMicrophone(addTurn);
  const session = useSelector(selectActiveSession);
  const turns = useSelector(selectActiveTurns);
  const { capture, level, deniedPermission } = microphone;
  const hasTurns = turns.length > 0;
  // Without turns, the empty state explains a denied permission.
  const hasNotice =
    hasMicrophoneNotice(microphone) && (hasTurns || !deniedPermission);
  const hasStatus = Boolean(capture) || hasNotice;
  const offlineBanner = <OfflineBanner message={t('offline')} />;
  useFeatureFocus('conversation');
  useTurnAnnouncement(turns.at(-1));

  return (
    <Screen isTab>
      <Header isLarge title={t('common:tabs.Conversation')}>
        <QuotaChip />
      </Header>
      <ConversationActions canEnd={Boolean(session) && !capture} />
      {hasTurns ? (
        <TurnList
          key={session.id}
          isLive
          session={session}
          turns={turns}
          footer={offlineBanner}
        />
      ) : (
        <ScreenScrollView style={styles.emptyState}>
          {offlineBanner}
          {!hasStatus && (
            <SpeechEmptyState
              title={t('conversation.emptyTitle')}
              message={t('conversation.emptyMessage')}
              deniedPermission={deniedPermission}
            />
          )}
        </ScreenScrollView>
      )}
      {hasStatus && (
        <ScrollView
          style={styles.status}
          contentContainerStyle={styles.statusContent}
        >
          <MicrophoneNotice microphone={microphone} />
          {capture && (
            <Card>
              <LiveTranscript capture={capture} level={level} maxLength={100} />
            </Card>
          )}
        </ScrollView>
      )}
      <SpeakerPanel microphone={microphone} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  emptyState: { flex: 1 },
  status: { flexGrow: 0 },
  statusContent: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
