import CopyIcon from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { FLAT_CARD_STYLE } from '../../components/flatCardStyle';
import {
  needsAnotherPhoto,
  PhotoFailureCard,
} from '../../components/photo/PhotoFailureCard';
import { PhotoProgress } from '../../components/photo/PhotoProgress';
import { QuotaChip } from '../../components/QuotaChip';
import { useCopyText } from '../../hooks/useCopyText';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { spacing } from '../../theme';
import { Panel } from './Panel';

/** The progress or failure of `translation`, the result of usePhotoTranslation. */
export function PendingPanel({
  translation,
  languageButtons,
  onCancel,
  onClose,
}) {
  const { t } = useTranslation('camera');
  const copyText = useCopyText();
  const isNarrow = useIsNarrowLayout();
  const { status, failureReason, blocks, retry, upgrade } = translation;

  return (
    <Panel
      style={styles.panel}
      header={
        <>
          {languageButtons}
          {!isNarrow && <QuotaChip />}
        </>
      }
    >
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        {failureReason ? (
          <PhotoFailureCard
            reason={failureReason}
            onRetry={retry}
            onUpgrade={upgrade}
            style={FLAT_CARD_STYLE}
          >
            {blocks && (
              <Button
                isCompact
                variant="outline"
                icon={CopyIcon}
                label={t('copy.original')}
                onPress={() =>
                  copyText(blocks.map(({ text }) => text).join('\n'))
                }
              />
            )}
          </PhotoFailureCard>
        ) : (
          <PhotoProgress status={status} />
        )}
        {!failureReason && (
          <Button
            variant="muted"
            label={t('common:cancel')}
            onPress={onCancel}
          />
        )}
        {needsAnotherPhoto(failureReason) && (
          <Button label={t('tryAnotherPhoto')} onPress={onClose} />
        )}
      </ScrollView>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { maxHeight: '70%' },
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
});
