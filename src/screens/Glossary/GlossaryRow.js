import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { AppText } from '../../components/AppText';
import { SwipeToDelete, useDeleteAction } from '../../components/SwipeToDelete';
import { Toggle } from '../../components/Toggle';
import { Touchable } from '../../components/Touchable';
import { deleteGlossaryEntryWithUndo } from '../../store/library/deleteWithUndo';
import { saveGlossaryEntry } from '../../store/records';
import { spacing } from '../../theme';

export const GlossaryRow = memo(function GlossaryRow({ entry, onEdit }) {
  const { t } = useTranslation('glossary');
  const dispatch = useDispatch();
  const deleteEntry = () => dispatch(deleteGlossaryEntryWithUndo(entry.id));
  const deleteAction = useDeleteAction(deleteEntry);

  return (
    <SwipeToDelete onDelete={deleteEntry}>
      {isSwiped => (
        <View style={styles.row}>
          <Touchable
            disabled={isSwiped}
            onPress={() => onEdit(entry)}
            style={styles.texts}
            {...deleteAction}
          >
            <AppText
              variant="heading"
              color={entry.enabled ? 'text' : 'textSecondary'}
              numberOfLines={2}
              languageCode={entry.sourceLang}
              align="left"
            >
              {entry.sourceTerm}
            </AppText>
            <AppText
              variant="bodyMedium"
              color={entry.enabled ? 'primary' : 'textSecondary'}
              numberOfLines={2}
              languageCode={entry.targetLang}
              align="left"
            >
              {entry.targetTerm}
            </AppText>
            {entry.note ? (
              <AppText
                variant="caption"
                color="textSecondary"
                numberOfLines={1}
                style={styles.note}
              >
                {entry.note}
              </AppText>
            ) : null}
          </Touchable>
          <Toggle
            label={t('useTerm', { term: entry.sourceTerm })}
            isOn={entry.enabled}
            onChange={enabled =>
              dispatch(saveGlossaryEntry({ id: entry.id, enabled }))
            }
          />
        </View>
      )}
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 14 },
  texts: {
    flex: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  note: { marginTop: spacing.xs },
});
