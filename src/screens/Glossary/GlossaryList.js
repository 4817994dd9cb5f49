import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FilterChips } from '../../components/Chip';
import { formatLanguagePair } from '../../components/language/LanguageBadge';
import { NoMatchList } from '../../components/ListPlaceholders';
import { SearchField } from '../../components/SearchField';
import { SectionedList } from '../../components/SectionedList';
import { useLanguageName } from '../../hooks/useLanguageName';
import { spacing } from '../../theme';
import { GlossaryRow } from './GlossaryRow';
import { createGlossarySearch, groupByLanguagePair } from './searchGlossary';

const ALL_PAIRS = 'all';

export function GlossaryList({ entries, onEdit }) {
  const { t } = useTranslation('glossary');
  const getLanguageName = useLanguageName();
  const [query, setQuery] = useState('');
  const [chosenPairKey, setChosenPairKey] = useState(ALL_PAIRS);
  const deferredQuery = useDeferredValue(query);

  const pairs = useMemo(() => groupByLanguagePair(entries), [entries]);
  const chosenPair = pairs.find(pair => pair.key === chosenPairKey);
  const search = useMemo(
    () => createGlossarySearch(chosenPair?.records ?? entries),
    [chosenPair, entries],
  );
  const sections = useMemo(
    () => groupByLanguagePair(search(deferredQuery)),
    [deferredQuery, search],
  );
  const filterOptions = [
    { value: ALL_PAIRS, label: t('allPairs') },
    ...pairs.map(pair => ({
      value: pair.key,
      label: formatLanguagePair(pair.sourceLang, pair.targetLang),
    })),
  ];

  return (
    <>
      <SearchField
        placeholder={t('search')}
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      {pairs.length > 1 && (
        <FilterChips
          options={filterOptions}
          value={chosenPair?.key ?? ALL_PAIRS}
          onChange={setChosenPairKey}
        />
      )}
      {sections.length > 0 ? (
        <SectionedList
          key={chosenPairKey}
          sections={sections}
          getHeading={({ sourceLang, targetLang }) =>
            `${getLanguageName(sourceLang)} → ${getLanguageName(targetLang)}`
          }
          renderRecord={entry => <GlossaryRow entry={entry} onEdit={onEdit} />}
        />
      ) : (
        <NoMatchList
          title={t('noMatch.title')}
          message={t('noMatch.message')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
