import { useNavigation } from '@react-navigation/native';
import ArrowDownIcon from 'lucide-react-native/icons/arrow-down';
import ArrowUpIcon from 'lucide-react-native/icons/arrow-up';
import PlusIcon from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { LanguageBadge } from '../../components/language/LanguageBadge';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import {
  selectKeyboardPrefs,
  updateEnabledLayouts,
} from '../../store/extensions';
import { createStyles, spacing } from '../../theme';
import { LayoutDrawing } from './LayoutDrawing';
import { moveLayoutId } from './layoutOrder';
import { findLayouts } from './layouts';
import { useLayoutDescription } from './useLayoutDescription';

function LayoutRow({ layout, index, layoutCount, isPreviewed, onPreview }) {
  const styles = useStyles();
  const { t } = useTranslation('keyboard');
  const dispatch = useDispatch();
  const { id, name, languageCode } = layout;
  const move = offset =>
    dispatch(updateEnabledLayouts(ids => moveLayoutId(ids, id, offset)));

  return (
    <View style={[styles.row, isPreviewed && styles.previewed]}>
      <ListRow
        aria-label={t('layouts.preview', { name })}
        aria-selected={isPreviewed}
        leading={
          <LanguageBadge
            code={languageCode}
            isSelected={isPreviewed}
            size={40}
          />
        }
        title={name}
        subtitle={useLayoutDescription(layout)}
        trailing={null}
        onPress={onPreview}
        style={styles.summary}
      />
      {layoutCount > 1 && (
        <>
          <IconButton
            variant="text"
            icon={ArrowUpIcon}
            label={t('layouts.moveUp', { name })}
            disabled={index === 0}
            onPress={() => move(-1)}
          />
          <IconButton
            variant="text"
            icon={ArrowDownIcon}
            label={t('layouts.moveDown', { name })}
            disabled={index === layoutCount - 1}
            onPress={() => move(1)}
          />
        </>
      )}
    </View>
  );
}

/** The enabled layouts in the globe key's order, under a drawing of the one last tapped. */
export function EnabledLayouts() {
  const styles = useStyles();
  const { t } = useTranslation('keyboard');
  const navigation = useNavigation();
  const prefs = useSelector(selectKeyboardPrefs);
  const [tappedId, setTappedId] = useState(null);
  const layouts = findLayouts(prefs.enabledLayouts);
  const previewedLayout =
    layouts.find(({ id }) => id === (tappedId ?? prefs.activeLayout)) ??
    layouts[0];

  return (
    <View>
      <ListCard heading={t('layouts.heading')}>
        {previewedLayout && (
          <LayoutDrawing
            layout={previewedLayout}
            vietnameseMethod={prefs.vietnameseMethod}
          />
        )}
        {layouts.map((layout, index) => (
          <LayoutRow
            key={layout.id}
            layout={layout}
            index={index}
            layoutCount={layouts.length}
            isPreviewed={layout === previewedLayout}
            onPreview={() => setTappedId(layout.id)}
          />
        ))}
        <ListRow
          icon={PlusIcon}
          title={t('layouts.choose')}
          onPress={() => navigation.navigate('KeyboardLayouts')}
        />
      </ListCard>
      {layouts.length > 1 && (
        <AppText variant="secondary" color="textSecondary" style={styles.hint}>
          {t('layouts.orderHint')}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  previewed: { backgroundColor: colors.primarySurface },
  summary: { flex: 1, paddingRight: 0 },
  hint: { paddingTop: spacing.sm, paddingHorizontal: spacing.xs },
}));
