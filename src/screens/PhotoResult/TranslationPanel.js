import CopyIcon from 'lucide-react-native/icons/copy';
import StarIcon from 'lucide-react-native/icons/star';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import {
  formatTranslations,
  getListEntries,
} from '../../components/photo/listEntries';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useCopyText } from '../../hooks/useCopyText';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { spacing } from '../../theme';
import { BlockList } from './BlockList';
import { ExpandButton } from './ExpandButton';
import { Panel } from './Panel';
import { PhotoNotices } from './PhotoNotices';

const COLLAPSED_LIST_HEIGHT = 115;
const MAX_COLLAPSED_HEIGHT_SHARE = 0.22;
const EXPANDED_HEIGHT_SHARE = 0.45;

/** The blocks of `row` as a list, with Save and Copy all. Without a photo it fills the screen. */
export function TranslationPanel({
  row,
  hasPhoto,
  languageButtons,
  selectedIndex,
  onSelect,
  onSave,
}) {
  const { t } = useTranslation('camera');
  const copyText = useCopyText();
  const { height, fontScale } = useWindowDimensions();
  const isNarrow = useIsNarrowLayout();
  const [isExpanded, setIsExpanded] = useState(false);
  const entries = useMemo(() => getListEntries(row.blocks), [row.blocks]);
  const countLabel = t('blockCount', { count: entries.length });
  const listHeight = isExpanded
    ? height * EXPANDED_HEIGHT_SHARE
    : Math.min(
        COLLAPSED_LIST_HEIGHT * fontScale,
        height * MAX_COLLAPSED_HEIGHT_SHARE,
      );
  const countText = !isNarrow && (
    <AppText
      variant="secondary"
      color="textSecondary"
      numberOfLines={1}
      style={styles.count}
    >
      {countLabel}
    </AppText>
  );
  useAnnouncement(countLabel);
  useBackHandler(isExpanded, () => setIsExpanded(false));

  return (
    <Panel
      onExpand={hasPhoto ? setIsExpanded : undefined}
      style={!hasPhoto && styles.fill}
      header={
        <>
          {languageButtons}
          {hasPhoto ? (
            <ExpandButton isExpanded={isExpanded} onExpand={setIsExpanded}>
              {countText}
            </ExpandButton>
          ) : (
            countText
          )}
        </>
      }
    >
      <View style={hasPhoto ? { height: listHeight } : styles.fill}>
        <BlockList
          entries={entries}
          row={row}
          selectedIndex={selectedIndex}
          onSelect={onSelect}
          header={<PhotoNotices row={row} hasPhoto={hasPhoto} />}
        />
      </View>
      <ButtonRow style={styles.actions}>
        <Button
          variant="tonal"
          icon={isNarrow ? undefined : StarIcon}
          label={t('common:save')}
          onPress={onSave}
        />
        <Button
          icon={isNarrow ? undefined : CopyIcon}
          label={t('copyAll')}
          onPress={() => copyText(formatTranslations(row.blocks))}
        />
      </ButtonRow>
    </Panel>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  count: { flexShrink: 4 },
  actions: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
