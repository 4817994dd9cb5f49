import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { TurnBubble } from './TurnBubble';

const START_AT_END = { startRenderingFromBottom: true };

/** The `turns` of a session, oldest first. With `isLive`, it scrolls to the newest as that changes. */
export function TurnList({ session: { langA, langB }, turns, isLive = false }) {
  const listRef = useRef(null);
  const lastTurn = turns.at(-1);
  const renderItem = useCallback(
    ({ item }) => <TurnBubble turn={item} langA={langA} langB={langB} />,
    [langA, langB],
  );
  const showLastTurn = useCallback(() => {
    if (isLive) {
      listRef.current?.scrollToEnd({ animated: false });
    }
  }, [isLive]);

  useEffect(showLastTurn, [lastTurn, showLastTurn]);

  return (
    <View style={styles.container} onLayout={showLastTurn}>
      <FlashList
        ref={listRef}
        data={turns}
        renderItem={renderItem}
        keyExtractor={turn => turn.id}
        maintainVisibleContentPosition={isLive ? START_AT_END : undefined}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: spacing.lg },
});
