import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { BackHeader, HeaderCaption } from '../../components/Header';
import { Screen, useScrollEndPadding } from '../../components/Screen';
import { useScrollEdge } from '../../hooks/useScrollEdge';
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

function LayoutGrid({ enabledLayouts }) {
  const dispatch = useDispatch();
  const prefs = useSelector(selectKeyboardPrefs);
  const endPadding = useScrollEndPadding();
  const scrollEdge = useScrollEdge();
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
    <FlatList
      // FlatList cannot change numColumns while it is mounted.
      key={columnCount}
      data={LAYOUTS}
      numColumns={columnCount}
      initialNumToRender={INITIAL_ROW_COUNT}
      columnWrapperStyle={columnCount > 1 ? styles.row : undefined}
      contentContainerStyle={[styles.content, endPadding]}
      {...scrollEdge}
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
  );
}

/** Every layout as a tile that enables or disables it. */
export function KeyboardLayoutsScreen() {
  const { t } = useTranslation('keyboard');
  const enabledLayouts = findLayouts(
    useSelector(selectKeyboardPrefs).enabledLayouts,
  );
  return (
    <Screen isEdgeToEdge>
      <BackHeader title={t('layouts.heading')}>
        <HeaderCaption>
          {t('layouts.enabledCount', { total: enabledLayouts.length })}
        </HeaderCaption>
      </BackHeader>
      <LayoutGrid enabledLayouts={enabledLayouts} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  row: { gap: spacing.md },
});
