import CheckIcon from 'lucide-react-native/icons/check';
import RotateCwIcon from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { TurnList } from '../../components/conversation/TurnList';
import { Header } from '../../components/Header';
import { SpeechIllustration } from '../../components/illustrations/SpeechIllustration';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QuotaChip } from '../../components/QuotaChip';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { LiveTranscript } from '../../components/speech/LiveTranscript';
import {
  hasMicrophoneNotice,
  MicrophoneNotice,
} from '../../components/speech/MicrophoneNotice';
import { StateView } from '../../components/StateView';
import { useFeatureFocus } from '../../hooks/useFeatureFocus';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useMicrophone } from '../../hooks/useMicrophone';
import {
  selectActiveSession,
  selectActiveTurns,
} from '../../store/conversation/conversation';
import { endConversation } from '../../store/conversation/sessionActions';
import { addTurn } from '../../store/conversation/turnActions';
import { spacing } from '../../theme';
import { SpeakerPanel } from './SpeakerPanel';

function Introduction({ isHidden }) {
  const { t } = useTranslation('voice');
  const isShortScreen = useIsShortScreen();
  return (
    <ScreenScrollView style={styles.introduction}>
      <OfflineBanner message={t('offline')} />
      {!isHidden && (
        <StateView
          isCompact={isShortScreen}
          illustration={
            <SpeechIllustration maxWidth={isShortScreen ? 200 : 300} />
          }
          title={t('conversation.emptyTitle')}
          message={t('conversation.emptyMessage')}
          style={styles.emptyState}
        />
      )}
    </ScreenScrollView>
  );
}

export function ConversationScreen({ navigation }) {
  const { t } = useTranslation('voice');
  const dispatch = useDispatch();
  const microphone = useMicrophone(addTurn);
  const session = useSelector(selectActiveSession);
  const turns = useSelector(selectActiveTurns);
  const { capture, level } = microphone;
  const hasStatus = Boolean(capture) || hasMicrophoneNotice(microphone);
  useFeatureFocus('conversation');

  return (
    <Screen isTab>
      <Header isLarge title={t('common:tabs.Conversation')}>
        <QuotaChip />
      </Header>
      <View style={styles.actions}>
        <Chip
          icon={RotateCwIcon}
          label={t('conversation.faceToFace')}
          onPress={() => navigation.navigate('FaceToFace')}
        />
        {session && !capture && (
          <Chip
            icon={CheckIcon}
            label={t('conversation.end')}
            onPress={() => dispatch(endConversation())}
          />
        )}
      </View>
      {turns.length > 0 ? (
        <TurnList key={session.id} isLive session={session} turns={turns} />
      ) : (
        <Introduction isHidden={hasStatus} />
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
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  introduction: { flex: 1 },
  emptyState: { flexGrow: 1 },
  status: { flexGrow: 0 },
  statusContent: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
