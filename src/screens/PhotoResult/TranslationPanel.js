import CopyIcon from 'lucide-react-native/icons/copy';
import ImageOffIcon from 'lucide-react-native/icons/image-off';
import ScissorsIcon from 'lucide-react-native/icons/scissors';
import StarIcon from 'lucide-react-native/icons/star';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { NoticeCard } from '../../components/NoticeCard';
import {
  formatTranslations,
  getListEntries,
  isPartlyTranslated,
} from '../../components/photo/listEntries';
import { MissingTermsCard } from '../../components/translation/MissingTermsCard';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useCopyText } from '../../hooks/useCopyText';
import { spacing } from '../../theme';
import { BlockList } from './BlockList';
import { Panel } from './Panel';

const COLLAPSED_LIST_HEIGHT = 115;
// Below this width, in font-scaled points, the language names need the count's room.
const MIN_WIDTH_FOR_COUNT = 360;
const EXPANDED_HEIGHT_SHARE = 0.45;

function Notices({ row, hasPhoto }) {
  const { t } = useTranslation('camera');
  const renderNotice = (name, icon) => (
    <NoticeCard
      key={name}
      icon={icon}
      title={t(`${name}.title`)}
      message={t(`${name}.message`)}
    />
  );
  const notices = [
    !hasPhoto && renderNotice('photoMissing', ImageOffIcon),
    isPartlyTranslated(row.blocks) &&
      renderNotice('partlyTranslated', ScissorsIcon),
    row.missingTerms.length > 0 && (
      <MissingTermsCard
        key="terms"
        missingTerms={row.missingTerms}
        targetLang={row.targetLang}
      />
    ),
  ].filter(Boolean);
  return notices.length > 0 && <View style={styles.notices}>{notices}</View>;
}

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
  const { width, height, fontScale } = useWindowDimensions();
  const [isExpanded, setIsExpanded] = useState(false);
  const entries = useMemo(() => getListEntries(row.blocks), [row.blocks]);
  const countLabel = t('blockCount', { count: entries.length });
  const maxListHeight = height * EXPANDED_HEIGHT_SHARE;
  const listHeight = isExpanded
    ? maxListHeight
    : Math.min(COLLAPSED_LIST_HEIGHT * fontScale, maxListHeight);
  useAnnouncement(countLabel);
  useBackHandler(isExpanded, () => setIsExpanded(false));

  return (
    <Panel
      isExpanded={isExpanded}
      onExpand={hasPhoto ? setIsExpanded : undefined}
      style={!hasPhoto && styles.filling}
      header={
        <>
          {languageButtons}
          {width / fontScale >= MIN_WIDTH_FOR_COUNT && (
            <AppText
              variant="secondary"
              color="textSecondary"
              numberOfLines={1}
              style={styles.count}
            >
              {countLabel}
            </AppText>
          )}
        </>
      }
    >
      <View style={hasPhoto ? { height: listHeight } : styles.filling}>
        <BlockList
          entries={entries}
          row={row}
          selectedIndex={selectedIndex}
          onSelect={onSelect}
          header={<Notices row={row} hasPhoto={hasPhoto} />}
        />
      </View>
      <ButtonRow style={styles.actions}>
        <Button
          variant="tonal"
          icon={StarIcon}
          label={t('common:save')}
          onPress={onSave}
        />
        <Button
          icon={CopyIcon}
          label={t('copyAll')}
          onPress={() => copyText(formatTranslations(row.blocks))}
        />
      </ButtonRow>
    </Panel>
  );
}

const styles = StyleSheet.create({
  filling: { flex: 1 },
  count: { flexShrink: 4 },
  notices: { gap: spacing.sm, padding: spacing.sm },
  actions: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
