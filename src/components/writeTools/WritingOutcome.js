import RotateCwIcon from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { FailureReason } from '../../api/ApiError';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { selectHasWriteToolQuota } from '../../store/session';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { useFailureDescription } from '../FailureCard';
import { NoticeCard } from '../NoticeCard';
import { SkeletonLines } from '../SkeletonLines';
import { ReplyCard } from './ReplyCard';
import { RewriteResult } from './RewriteResult';

const SKELETON_LINES = [
  { width: '30%', height: 16 },
  { width: '95%', height: 22 },
  { width: '70%', height: 22 },
];

function WritingFailure({ reason, onRetry, onUpgrade }) {
  const { t } = useTranslation('write');
  const { icon, tone, canRetry, message } = useFailureDescription(reason);
  const title = t([`failure.${reason}`, 'failure.UNKNOWN']);
  const isLimit = reason === FailureReason.QUOTA_EXCEEDED;
  useAnnouncement(title);
  return (
    <NoticeCard
      icon={icon}
      tone={tone}
      title={title}
      message={isLimit ? message : t('textUnchanged')}
    >
      {canRetry && (
        <Button
          isCompact
          variant="tonal"
          icon={RotateCwIcon}
          label={t('common:retry')}
          onPress={onRetry}
        />
      )}
      {isLimit && (
        <Button
          isCompact
          label={t('common:upgradeToPro')}
          onPress={onUpgrade}
        />
      )}
    </NoticeCard>
  );
}

/** The selected tool's outputs, or what stands in their place. `writing` comes from useWriting. */
export function WritingOutcome({
  writing: { tool, input, outcome, run },
  onReplace,
  onUpgrade,
}) {
  const { t } = useTranslation('write');
  const hasQuota = useSelector(selectHasWriteToolQuota);

  if (outcome?.outputs && tool.mode === 'reply') {
    return outcome.outputs.map((reply, index) => (
      <ReplyCard key={index} reply={reply} languageCode={input.languageCode} />
    ));
  }
  if (outcome?.outputs) {
    return (
      <RewriteResult
        heading={tool.tone ? t(`tones.${tool.tone}`) : t('polished')}
        input={input}
        output={outcome.outputs[0]}
        onReplace={onReplace}
      />
    );
  }
  if (outcome?.isLoading) {
    return (
      <Card variant="tinted" style={styles.skeleton}>
        <SkeletonLines isTinted lines={SKELETON_LINES} label={t('writing')} />
      </Card>
    );
  }
  const failureReason =
    outcome?.failureReason ?? (!hasQuota && FailureReason.QUOTA_EXCEEDED);
  if (failureReason) {
    return (
      <WritingFailure
        reason={failureReason}
        onRetry={run}
        onUpgrade={onUpgrade}
      />
    );
  }
  return (
    <>
      <Card variant="tinted" style={styles.hint}>
        <AppText variant="secondary" color="textSecondary" align="center">
          {t(`hints.${tool.mode}`)}
        </AppText>
      </Card>
      {tool.mode !== 'tone' && (
        <Button label={t(`run.${tool.mode}`)} onPress={run} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  skeleton: { flexGrow: 1 },
  hint: { flexGrow: 1, justifyContent: 'center' },
});
