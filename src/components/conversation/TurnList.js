import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useScrollEdge } from '../../hooks/useScrollEdge';
import { spacing } from '../../theme';
import { Chip } from '../Chip';
import { TurnBubble } from './TurnBubble';

// Paged, not virtualized: a virtualized list lays out its whole window again for each new turn.
const PAGE_SIZE = 30;

/** The `turns` of a session, oldest first. It opens on the newest, and follows them until the user pages back. */
export function TurnList({
  session: { langA, langB },
  turns,
  isLive = false,
  footer,
}) {
  const { t } = useTranslation('voice');
  const scrollViewRef = useRef(null);
  const scrollEdge = useScrollEdge();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  // The last turn at the time the user asked for earlier ones.
  const pagedAtTurn = useRef(null);

  function showEarlierTurns() {
    pagedAtTurn.current = turns.at(-1);
    setVisibleCount(visibleCount + PAGE_SIZE);
  }

  function scrollToLastTurn() {
    if (pagedAtTurn.current !== turns.at(-1)) {
      scrollViewRef.current?.scrollToEnd({ animated: false });
    }
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      onLayout={scrollToLastTurn}
      onContentSizeChange={scrollToLastTurn}
      {...scrollEdge}
      style={[scrollEdge.style, styles.list]}
      contentContainerStyle={[styles.content, isLive && styles.bottomAligned]}
    >
      {turns.length > visibleCount && (
        <View style={styles.pager}>
          <Chip
            label={t('conversation.showEarlier')}
            onPress={showEarlierTurns}
          />
        </View>
      )}
      {turns.slice(-visibleCount).map(turn => (
        <TurnBubble key={turn.id} turn={turn} langA={langA} langB={langB} />
      ))}
      {footer}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  pager: { alignItems: 'center', paddingVertical: spacing.xs },
  bottomAligned: { justifyContent: 'flex-end' },
});
