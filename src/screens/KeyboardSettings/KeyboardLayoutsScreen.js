import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { AppText } from '../../components/AppText';
import { BackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import {
  selectKeyboardPrefs,
  updateEnabledLayouts,
} from '../../store/extensions';
import { showToast } from '../../store/toast';
import { spacing } from '../../theme';
import { toggleLayoutId } from './layoutOrder';
import { findLayouts, LAYOUTS } from './layouts';
import { LayoutTile } from './LayoutTile';

const MIN_TILE_WIDTH = 170;
const INITIAL_ROW_COUNT = 5;

/** Every layout as a tile that enables or disables it. */
export function KeyboardLayoutsScreen() {
  const { t } = useTranslation('keyboard');
  const dispatch = useDispatch();
  const prefs = useSelector(selectKeyboardPrefs);
  const enabledLayouts = findLayouts(prefs.enabledLayouts);
  const { width, fontScale } = useWindowDimensions();
  const gridWidth = width - 2 * spacing.lg + spacing.md;
  const columnCount = Math.max(
    1,
    Math.floor(gridWidth / (MIN_TILE_WIDTH * fontScale)),
  );
  const tileStyle = { width: gridWidth / columnCount - spacing.md };

  function toggleLayout(layout) {
    if (enabledLayouts.length === 1 && enabledLayouts[0] === layout) {
      dispatch(
        showToast({ messageKey: 'keyboard:layouts.keepOne', tone: 'info' }),
      );
    } else {
      dispatch(updateEnabledLayouts(ids => toggleLayoutId(ids, layout.id)));
    }
  }

  return (
    <Screen>
      <BackHeader title={t('layouts.heading')}>
        <AppText variant="secondary" color="textSecondary">
          {t('layouts.enabledCount', { total: enabledLayouts.length })}
        </AppText>
      </BackHeader>
      <FlatList
        // FlatList cannot change numColumns while it is mounted.
        key={columnCount}
        data={LAYOUTS}
        numColumns={columnCount}
        initialNumToRender={INITIAL_ROW_COUNT}
        columnWrapperStyle={columnCount > 1 ? styles.row : undefined}
        contentContainerStyle={styles.content}
        renderItem={({ item: layout }) => (
          <LayoutTile
            layout={layout}
            vietnameseMethod={prefs.vietnameseMethod}
            isEnabled={enabledLayouts.includes(layout)}
            onPress={() => toggleLayout(layout)}
            style={tileStyle}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  row: { gap: spacing.md },
});
