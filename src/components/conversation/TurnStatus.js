import RotateCwIcon from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { FailureReason } from '../../api/ApiError';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePaywall } from '../../hooks/usePaywall';
import {
  selectIsTurnTranslating,
  selectTurnFailure,
} from '../../store/conversation/conversation';
import { retryTurn } from '../../store/conversation/turnActions';
import { selectHasTranslationQuota } from '../../store/session';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { SkeletonLines } from '../SkeletonLines';

const SKELETON_LINES = [{ width: 160, height: 22 }];

/** The status of a `turn` without a translation: a skeleton, or the failure and its action. */
export function TurnStatus({ turn }) {
  const { t } = useTranslation('voice');
  const dispatch = useDispatch();
  const isTranslating = useSelector(state =>
    selectIsTurnTranslating(state, turn.id),
  );
  const reason = useSelector(
    state => selectTurnFailure(state, turn.id)?.reason,
  );
  const openPaywall = usePaywall(translateAgain);
  const hasQuota = useSelector(selectHasTranslationQuota);
  const title = t([
    `problem.${reason}.title`,
    `common:failure.${reason}.title`,
    'conversation.notTranslated',
  ]);
  useAnnouncement(reason && title);

  async function translateAgain() {
    if ((await dispatch(retryTurn(turn))) === FailureReason.QUOTA_EXCEEDED) {
      openPaywall('translations');
    }
  }

  if (isTranslating) {
    return (
      <SkeletonLines
        isTinted
        lines={SKELETON_LINES}
        label={t('common:translating')}
      />
    );
  }
  const action =
    reason === FailureReason.QUOTA_EXCEEDED && !hasQuota
      ? { label: t('common:upgradeToPro') }
      : { label: t('common:retry'), icon: RotateCwIcon };
  return (
    <View style={styles.failure}>
      <AppText variant="label" color="warning">
        {title}
      </AppText>
      <Button isCompact variant="tonal" onPress={translateAgain} {...action} />
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { alignItems: 'flex-start', gap: spacing.sm },
});
