import ArrowLeftRightIcon from 'lucide-react-native/icons/arrow-left-right';
import CheckIcon from 'lucide-react-native/icons/check';
import MessagesSquareIcon from 'lucide-react-native/icons/messages-square';
import XIcon from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { FLAT_CARD_STYLE } from '../../components/flatCardStyle';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { LanguageBadge } from '../../components/language/LanguageBadge';
import { Screen } from '../../components/Screen';
import {
  hasMicrophoneNotice,
  MicrophoneNotice,
} from '../../components/speech/MicrophoneNotice';
import { useFeatureFocus } from '../../hooks/useFeatureFocus';
import { useMicrophone } from '../../hooks/useMicrophone';
import { useTurnAnnouncement } from '../../hooks/useTurnAnnouncement';
import {
  selectActiveTurns,
  selectConversationLanguages,
} from '../../store/conversation/conversation';
import { endConversation } from '../../store/conversation/sessionActions';
import { addTurn } from '../../store/conversation/turnActions';
import { spacing } from '../../theme';
import { SpeakerHalf } from './SpeakerHalf';

/** The conversation for two people who face each other across the phone. */
export function FaceToFaceScreen({ navigation }) {
  const { t } = useTranslation('voice');
  const dispatch = useDispatch();
  const microphone = useMicrophone(addTurn);
  const languages = useSelector(selectConversationLanguages);
  const turn = useSelector(selectActiveTurns).at(-1);
  const halfProps = { languages, turn, microphone };
  useFeatureFocus('conversation');
  useTurnAnnouncement(turn);

  function endSession() {
    dispatch(endConversation());
    navigation.goBack();
  }

  return (
    <Screen>
      <View style={styles.halves}>
        <SpeakerHalf speaker="B" {...halfProps} />
        <View style={styles.bar}>
          <IconButton
            variant="outline"
            icon={MessagesSquareIcon}
            label={t('conversation.showTurns')}
            onPress={() => navigation.goBack()}
          />
          <View style={styles.languages}>
            <LanguageBadge code={languages.langA} size={32} />
            <Icon icon={ArrowLeftRightIcon} color="textSecondary" size={16} />
            <LanguageBadge code={languages.langB} size={32} />
          </View>
          {microphone.capture ? (
            <IconButton
              variant="outline"
              icon={XIcon}
              label={t('common:cancel')}
              onPress={microphone.controls.cancel}
            />
          ) : (
            <IconButton
              variant="outline"
              icon={CheckIcon}
              label={t('conversation.end')}
              onPress={endSession}
            />
          )}
        </View>
        <SpeakerHalf
          speaker="A"
          notice={
            hasMicrophoneNotice(microphone) && (
              <MicrophoneNotice
                microphone={microphone}
                style={FLAT_CARD_STYLE}
              />
            )
          }
          {...halfProps}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  halves: {
    flex: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  languages: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
