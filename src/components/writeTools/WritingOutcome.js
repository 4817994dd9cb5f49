import RotateCwIcon from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { FailureReason } from '../../api/ApiError';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { selectHasWriteToolQuota } from '../../store/session';
import { spacing } from '../../theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { useFailureDescription } from '../FailureCard';
import { IconTile } from '../IconTile';
import { SkeletonLines } from '../SkeletonLines';
import { StateView } from '../StateView';
import { MODE_ICONS } from './modeIcons';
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
    <>
      <StateView
        isCompact
        illustration={<IconTile icon={icon} tone={tone} />}
        title={title}
        message={isLimit ? message : t('textUnchanged')}
        style={styles.state}
      />
      {canRetry && (
        <Button
          icon={RotateCwIcon}
          label={t('common:retry')}
          onPress={onRetry}
        />
      )}
      {isLimit && (
        <Button label={t('common:upgradeToPro')} onPress={onUpgrade} />
      )}
    </>
  );
}

/** The selected tool's outputs, or its hint, loading or failure state. `writing` comes from useWriting. */
export function WritingOutcome({
  writing: { tool, input, outcome, runSelectedTool },
  onReplace,
  onUpgrade,
}) {
  const { t } = useTranslation('write');
  const hasQuota = useSelector(selectHasWriteToolQuota);
  useAnnouncement(outcome?.outputs?.map(({ text }) => text).join('\n'));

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
        onRetry={runSelectedTool}
        onUpgrade={onUpgrade}
      />
    );
  }
  return (
    <>
      <StateView
        isCompact
        illustration={<IconTile icon={MODE_ICONS[tool.mode]} />}
        title={t(`hintTitles.${tool.mode}`)}
        message={t(`hints.${tool.mode}`)}
        style={styles.state}
      />
      {tool.mode !== 'tone' && (
        <Button label={t(`run.${tool.mode}`)} onPress={runSelectedTool} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  skeleton: { flexGrow: 1 },
  state: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
