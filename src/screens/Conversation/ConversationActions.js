import { useNavigation } from '@react-navigation/native';
import CheckIcon from 'lucide-react-native/icons/check';
import RotateCwIcon from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { Chip } from '../../components/Chip';
import { endConversation } from '../../store/conversation/sessionActions';
import { spacing } from '../../theme';

/** One row of chips. With large text it scrolls, because a second row would crowd out the turns. */
export function ConversationActions({ canEnd }) {
  const { t } = useTranslation('voice');
  const navigation = useNavigation();
  const dispatch = useDispatch();
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.row}
    >
      <Chip
        icon={RotateCwIcon}
        label={t('conversation.faceToFace')}
        onPress={() => navigation.navigate('FaceToFace')}
      />
      {canEnd && (
        <Chip
          icon={CheckIcon}
          label={t('conversation.end')}
          onPress={() => dispatch(endConversation())}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginTop: -spacing.xs },
  row: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
