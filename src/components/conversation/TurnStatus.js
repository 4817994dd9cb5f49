import RotateCwIcon from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector, useStore } from 'react-redux';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePaywall } from '../../hooks/usePaywall';
import {
  selectIsTurnTranslating,
  selectTurnFailureReason,
} from '../../store/conversation/conversation';
import { translateTurn } from '../../store/conversation/turnActions';
import { selectHasTranslationQuota } from '../../store/session';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { SkeletonLines } from '../SkeletonLines';

const SKELETON_LINES = [{ width: 160, height: 22 }];

function TurnFailure({ turn }) {
  const { t } = useTranslation('voice');
  const dispatch = useDispatch();
  const store = useStore();
  const reason = useSelector(state => selectTurnFailureReason(state, turn.id));
  const translate = () => dispatch(translateTurn(turn));
  const openPaywall = usePaywall(translate);
  const title = t([
    `problem.${reason}.title`,
    `common:failure.${reason}.title`,
    'conversation.notTranslated',
  ]);
  useAnnouncement(reason && title);

  return (
    <View style={styles.failure}>
      <AppText variant="label" color="warning" style={styles.title}>
        {title}
      </AppText>
      <Button
        isCompact
        variant="tonal"
        icon={RotateCwIcon}
        label={t('common:retry')}
        onPress={() =>
          selectHasTranslationQuota(store.getState())
            ? translate()
            : openPaywall('translations')
        }
      />
    </View>
  );
}

/** Stands in for the translation of a `turn` that has none: a skeleton, or the failure and Retry. */
export function TurnStatus({ turn }) {
  const { t } = useTranslation();
  const isTranslating = useSelector(state =>
    selectIsTurnTranslating(state, turn.id),
  );
  return isTranslating ? (
    <SkeletonLines isTinted lines={SKELETON_LINES} label={t('translating')} />
  ) : (
    <TurnFailure turn={turn} />
  );
}

const styles = StyleSheet.create({
  failure: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flexShrink: 1 },
});
