import { createSelector } from '@reduxjs/toolkit';
import { TRANSLATION_KINDS } from '@tolka/common';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { BannerArea } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FilterChips } from '../../components/Chip';
import { ClearHistoryDialog } from '../../components/ClearHistoryDialog';
import { BackHeader } from '../../components/Header';
import { HistoryIllustration } from '../../components/illustrations/HistoryIllustration';
import {
  EmptyList,
  LoadingList,
  NoMatchList,
} from '../../components/ListPlaceholders';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SectionedList } from '../../components/SectionedList';
import { StorageProblemBanner } from '../../components/StorageProblemBanner';
import { TextLink } from '../../components/TextLink';
import { useServices } from '../../hooks/useServices';
import { formatDate } from '../../i18n/formatDate';
import { navigateToTab } from '../../navigation/navigateToTab';
import {
  selectAllTurns,
  selectAreRecordsLoaded,
  selectConversationSessions,
  selectTranslations,
} from '../../store/records';
import { MAX_HEADER_FONT_SCALE, spacing } from '../../theme';
import {
  ALL_KINDS,
  CONVERSATION_KIND,
  filterHistory,
  groupHistory,
} from './groupHistory';
import { HistoryOffBanner } from './HistoryOffBanner';
import { ConversationRow, TranslationRow } from './HistoryRow';

const FILTER_KINDS = [ALL_KINDS, ...TRANSLATION_KINDS, CONVERSATION_KIND];

const selectConversations = createSelector(
  selectConversationSessions,
  sessions =>
    sessions.map(session => ({
      ...session,
      kind: CONVERSATION_KIND,
      createdAt: session.startedAt,
    })),
);

function renderRecord(record) {
  return record.kind === CONVERSATION_KIND ? (
    <ConversationRow conversation={record} />
  ) : (
    <TranslationRow row={record} />
  );
}

function HistoryList({ kind, query }) {
  const { t, i18n } = useTranslation('history');
  const { clock } = useServices();
  const translations = useSelector(selectTranslations);
  const conversations = useSelector(selectConversations);
  const turns = useSelector(selectAllTurns);
  const sections = useMemo(
    () =>
      groupHistory(
        filterHistory({ translations, conversations, turns, kind, query }),
      ),
    [conversations, kind, query, translations, turns],
  );

  function getHeading({ dayStartMs }) {
    if (dayStartMs === undefined) {
      return t('favourites');
    }
    const daysAgo = differenceInCalendarDays(clock.now(), dayStartMs);
    return (
      [t('today'), t('yesterday')][daysAgo] ??
      formatDate(dayStartMs, i18n.language)
    );
  }

  return sections.length > 0 ? (
    <SectionedList
      key={kind}
      sections={sections}
      getHeading={getHeading}
      renderRecord={renderRecord}
    />
  ) : (
    <NoMatchList title={t('noMatch.title')} message={t('noMatch.message')} />
  );
}

export function HistoryScreen({ navigation }) {
  const { t } = useTranslation('history');
  const [query, setQuery] = useState('');
  const [kind, setKind] = useState(ALL_KINDS);
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const deferredQuery = useDeferredValue(query);
  const isLoaded = useSelector(selectAreRecordsLoaded);
  const hasRecords = useSelector(
    state =>
      selectTranslations(state).length + selectConversations(state).length > 0,
  );

  return (
    <Screen isEdgeToEdge>
      <BackHeader title={t('title')}>
        {hasRecords && (
          <TextLink
            label={t('clear.action')}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            onPress={() => setIsConfirmingClear(true)}
          />
        )}
      </BackHeader>
      <BannerArea>
        <StorageProblemBanner style={styles.banner} />
        <HistoryOffBanner style={styles.banner} />
      </BannerArea>
      {hasRecords && (
        <>
          <SearchField
            placeholder={t('search')}
            value={query}
            onChangeText={setQuery}
            style={styles.search}
          />
          <FilterChips
            options={FILTER_KINDS.map(value => ({
              value,
              label: t(`kinds.${value}`),
            }))}
            value={kind}
            onChange={setKind}
          />
          <HistoryList kind={kind} query={deferredQuery} />
        </>
      )}
      {!hasRecords && !isLoaded && <LoadingList />}
      {!hasRecords && isLoaded && (
        <EmptyList
          illustration={<HistoryIllustration />}
          title={t('empty.title')}
          message={t('empty.message')}
        >
          <Button
            label={t('empty.action')}
            onPress={() => navigateToTab(navigation, 'Translate')}
          />
        </EmptyList>
      )}
      {isConfirmingClear && (
        <ClearHistoryDialog
          title={t('clear.title')}
          message={t('clear.message')}
          confirmLabel={t('clear.confirm')}
          onClose={() => setIsConfirmingClear(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.md },
  search: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
});
