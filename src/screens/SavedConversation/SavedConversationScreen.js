import MicIcon from 'lucide-react-native/icons/mic';
import ShareIcon from 'lucide-react-native/icons/share';
import Trash2Icon from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { TurnList } from '../../components/conversation/TurnList';
import { BackHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { HistoryIllustration } from '../../components/illustrations/HistoryIllustration';
import { Screen, ScreenFooter } from '../../components/Screen';
import { StateView } from '../../components/StateView';
import { useFeatureFocus } from '../../hooks/useFeatureFocus';
import { useLanguageName } from '../../hooks/useLanguageName';
import { useServices } from '../../hooks/useServices';
import { formatDate, formatTime } from '../../i18n/formatDate';
import { navigateToTab } from '../../navigation/navigateToTab';
import { resumeConversation } from '../../store/conversation/sessionActions';
import { deleteConversationWithUndo } from '../../store/library/deleteWithUndo';
import {
  selectConversationSessionById,
  selectConversationTurns,
} from '../../store/records';
import { spacing } from '../../theme';

function formatTurns(turns) {
  return turns
    .map(turn => `${turn.sourceText}\n${turn.resultText}`.trim())
    .join('\n\n');
}

export function SavedConversationScreen({ navigation, route }) {
  const { sessionId } = route.params;
  const { t, i18n } = useTranslation('voice');
  const dispatch = useDispatch();
  const { shareSheet } = useServices();
  const getLanguageName = useLanguageName();
  const session = useSelector(state =>
    selectConversationSessionById(state, sessionId),
  );
  const turns = useSelector(state => selectConversationTurns(state, sessionId));
  const title = t('common:tabs.Conversation');
  useFeatureFocus('conversation');

  function deleteConversation() {
    navigation.goBack();
    dispatch(deleteConversationWithUndo(sessionId));
  }

  function continueConversation() {
    dispatch(resumeConversation(sessionId));
    navigateToTab(navigation, 'Conversation');
  }

  if (!session) {
    return (
      <Screen>
        <BackHeader title={title} />
        <StateView
          illustration={<HistoryIllustration />}
          title={t('conversation.deletedTitle')}
          style={styles.deleted}
        >
          <Button
            label={t('conversation.backToHistory')}
            onPress={() => navigation.goBack()}
          />
        </StateView>
      </Screen>
    );
  }
  const { langA, langB, startedAt } = session;
  return (
    <Screen>
      <BackHeader title={title}>
        <IconButton
          icon={ShareIcon}
          label={t('common:share')}
          onPress={() => shareSheet.shareText(formatTurns(turns))}
        />
        <IconButton
          icon={Trash2Icon}
          label={t('common:delete')}
          onPress={deleteConversation}
          style={styles.lastButton}
        />
      </BackHeader>
      <AppText
        variant="caption"
        color="textSecondary"
        align="center"
        style={styles.summary}
      >
        {`${getLanguageName(langA)} ⇄ ${getLanguageName(langB)} · ${formatDate(startedAt, i18n.language)}, ${formatTime(startedAt, i18n.language)}`}
      </AppText>
      <TurnList session={session} turns={turns} />
      <ScreenFooter>
        <Button
          icon={MicIcon}
          label={t('conversation.continue')}
          onPress={continueConversation}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  deleted: { flex: 1, padding: spacing.lg },
  lastButton: { marginRight: -spacing.md },
  summary: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
