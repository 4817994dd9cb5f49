import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { useScrollEdge } from '../hooks/useScrollEdge';
import { spacing } from '../theme';
import { ListCardSegment } from './ListCard';
import { useScrollEndPadding } from './Screen';
import { SectionHeading } from './SectionHeading';

const KEEP_SCROLL_OFFSET = { disabled: true };

function flattenSections(sections) {
  return sections.flatMap(section => [
    { key: `heading/${section.key}`, section },
    ...section.records.map((record, index) => ({
      key: record.id,
      record,
      isFirst: index === 0,
      isLast: index === section.records.length - 1,
    })),
  ]);
}

/** A virtualized list of cards. Each of `sections` (`{key, records}`) is one card under a heading. */
export function SectionedList({ header, sections, getHeading, renderRecord }) {
  const items = useMemo(() => flattenSections(sections), [sections]);
  const endPadding = useScrollEndPadding();
  const scrollEdge = useScrollEdge();

  function renderItem({ item }) {
    return item.section ? (
      <SectionHeading title={getHeading(item.section)} style={styles.heading} />
    ) : (
      // The key resets a row's swipe state when the list recycles its cell.
      <ListCardSegment
        key={item.key}
        isFirst={item.isFirst}
        isLast={item.isLast}
      >
        {renderRecord(item.record)}
      </ListCardSegment>
    );
  }

  return (
    <FlashList
      ListHeaderComponent={header}
      data={items}
      renderItem={renderItem}
      keyExtractor={item => item.key}
      getItemType={item => (item.section ? 'heading' : 'record')}
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, endPadding]}
      {...scrollEdge}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  heading: { paddingTop: spacing.lg },
});
