import { MAX_NOTE_LENGTH, MAX_TERM_LENGTH } from '@tolka/common';
import FileCheckIcon from 'lucide-react-native/icons/file-check';
import FileXIcon from 'lucide-react-native/icons/file-x';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector, useStore } from 'react-redux';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { BackHeader } from '../../components/Header';
import { formatLanguagePair } from '../../components/language/LanguageBadge';
import { LanguageBar } from '../../components/language/LanguageBar';
import { NoticeCard } from '../../components/NoticeCard';
import { Screen, ScreenFooter } from '../../components/Screen';
import { SectionedList } from '../../components/SectionedList';
import { TextPair } from '../../components/translation/TextPair';
import { usePaywall } from '../../hooks/usePaywall';
import { selectImportPlan } from '../../store/library/glossaryTransfer';
import { selectExplicitLanguagePair } from '../../store/preferences';
import { GlossaryError, importGlossaryEntries } from '../../store/records';
import { showToast } from '../../store/toast';
import { spacing } from '../../theme';

function ImportRow({ row: { rowNumber, entry, error } }) {
  const { t } = useTranslation('glossary');
  const limits = {
    maxTermLength: MAX_TERM_LENGTH,
    maxNoteLength: MAX_NOTE_LENGTH,
  };
  return (
    <View style={styles.row}>
      <View style={styles.terms}>
        <TextPair
          title={entry.sourceTerm || '—'}
          subtitle={entry.targetTerm || '—'}
        />
        <AppText variant="caption" color="textSecondary">
          {error
            ? t('import.row', { rowNumber })
            : formatLanguagePair(entry.sourceLang, entry.targetLang)}
        </AppText>
      </View>
      {error && (
        <AppText variant="captionStrong" color="danger">
          {t(`errors.${error}`, limits)}
        </AppText>
      )}
    </View>
  );
}

/** The summary of a parsed file (`route.params`), shown before anything is added. */
export function GlossaryImportScreen({ navigation, route }) {
  const { fileName, rows } = route.params;
  const { t } = useTranslation('glossary');
  const dispatch = useDispatch();
  const store = useStore();
  const openPaywall = usePaywall();
  const [languagePair, setLanguagePair] = useState(() =>
    selectExplicitLanguagePair(store.getState()),
  );
  const { acceptedRows, rejectedRows } = useSelector(state =>
    selectImportPlan(state, rows, languagePair),
  );
  const sections = useMemo(
    () =>
      [
        { key: 'rejected', records: rejectedRows },
        { key: 'accepted', records: acceptedRows },
      ].filter(section => section.records.length > 0),
    [acceptedRows, rejectedRows],
  );
  const count = acceptedRows.length;

  function importEntries() {
    navigation.goBack();
    const { accepted } = dispatch(
      importGlossaryEntries(acceptedRows.map(row => row.entry)),
    );
    dispatch(
      showToast({
        messageKey: 'glossary:import.done',
        values: { count: accepted.length },
      }),
    );
  }

  const summary = (
    <View style={styles.summary}>
      <NoticeCard
        icon={count > 0 ? FileCheckIcon : FileXIcon}
        tone={count > 0 ? 'primary' : 'warning'}
        title={t('import.ready', { count })}
        message={fileName}
      >
        {rejectedRows.some(row => row.error === GlossaryError.LIMIT) && (
          <Button
            isCompact
            variant="tonal"
            label={t('import.upgrade')}
            onPress={() => openPaywall('glossary')}
          />
        )}
      </NoticeCard>
      {rows.some(row => !row.error && !row.entry.sourceLang) && (
        <>
          <AppText variant="secondary" color="textSecondary">
            {t('import.chooseLanguages')}
          </AppText>
          <LanguageBar {...languagePair} onChange={setLanguagePair} />
        </>
      )}
    </View>
  );

  return (
    <Screen>
      <BackHeader title={t('import.title')} />
      <SectionedList
        header={summary}
        sections={sections}
        getHeading={({ key, records }) =>
          t(`import.${key}`, { rowCount: records.length })
        }
        renderRecord={row => <ImportRow row={row} />}
      />
      <ScreenFooter>
        <Button
          disabled={count === 0}
          label={t('import.confirm', { count })}
          onPress={importEntries}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  row: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  terms: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
