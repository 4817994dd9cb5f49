import { FlashList } from '@shopify/flash-list';
import CopyIcon from 'lucide-react-native/icons/copy';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { SpeakButton } from '../../components/speech/SpeakButton';
import { Touchable } from '../../components/Touchable';
import { useCopyText } from '../../hooks/useCopyText';
import { createStyles, radius, spacing } from '../../theme';

function Divider() {
  return <View style={useStyles().divider} />;
}

function BlockRow({ entry, row, isSelected, onSelect }) {
  const styles = useStyles();
  const { t } = useTranslation('camera');
  const copyText = useCopyText();
  const { blockIndex, text, translation, amount } = entry;
  const isTranslated = translation !== text;

  const renderCopyButton = (name, value) => (
    <Button
      isCompact
      variant="outline"
      icon={CopyIcon}
      label={t(name)}
      aria-label={t(`copy.${name}`)}
      onPress={() => copyText(value)}
    />
  );

  return (
    <View style={isSelected && styles.selected}>
      <View style={styles.row}>
        <Touchable
          aria-expanded={isSelected}
          onPress={() => onSelect(blockIndex)}
          style={styles.entry}
        >
          <View style={styles.texts}>
            <AppText variant="heading" languageCode={row.targetLang}>
              {translation}
            </AppText>
            {isTranslated && (
              <AppText
                variant="secondary"
                color="textSecondary"
                languageCode={row.detectedLang ?? row.sourceLang}
              >
                {text}
              </AppText>
            )}
          </View>
          {amount !== '' && (
            <AppText
              variant="label"
              color="textSecondary"
              align="right"
              style={styles.amount}
            >
              {amount}
            </AppText>
          )}
        </Touchable>
        <SpeakButton
          text={translation}
          languageCode={row.targetLang}
          variant="text"
        />
      </View>
      {isSelected && (
        <View style={styles.actions}>
          {isTranslated && renderCopyButton('translation', translation)}
          {renderCopyButton('original', text)}
        </View>
      )}
    </View>
  );
}

/** The `entries` of a History `row`. The selected one scrolls into view and can be copied. */
export function BlockList({ entries, row, selectedIndex, onSelect, header }) {
  const styles = useStyles();
  const listRef = useRef(null);
  const selectedEntryIndex = entries.findIndex(
    ({ blockIndex }) => blockIndex === selectedIndex,
  );

  useEffect(() => {
    if (selectedEntryIndex !== -1) {
      listRef.current.scrollToIndex({
        index: selectedEntryIndex,
        animated: true,
      });
    }
  }, [selectedEntryIndex]);

  return (
    <View style={styles.card}>
      <FlashList
        ref={listRef}
        data={entries}
        extraData={selectedIndex}
        keyExtractor={({ blockIndex }) => String(blockIndex)}
        ListHeaderComponent={header}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => (
          <BlockRow
            entry={item}
            row={row}
            isSelected={item.blockIndex === selectedIndex}
            onSelect={onSelect}
          />
        )}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    flex: 1,
    overflow: 'hidden',
    marginHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.border,
  },
  divider: { height: 1, backgroundColor: colors.border },
  selected: { backgroundColor: colors.primarySurface },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  entry: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 54,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: 6,
  },
  texts: { flex: 1 },
  amount: { maxWidth: '40%', fontVariant: ['tabular-nums'] },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
  },
}));
