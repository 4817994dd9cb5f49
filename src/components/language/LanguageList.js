import { AUTO_LANGUAGE, getLanguage } from '@tolka/common';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { useLanguageName } from '../../hooks/useLanguageName';
import { foldForSearch } from '../../i18n/foldForSearch';
import { selectCapabilities } from '../../store/session';
import { spacing } from '../../theme';
import { ListCard } from '../ListCard';
import { ChoiceRow } from '../ListRow';
import { StateView } from '../StateView';
import { LanguageBadge } from './LanguageBadge';

/** Returns the languages that the engines serve, in the interface language's order. */
function useServedLanguages() {
  const { i18n } = useTranslation();
  const getLanguageName = useLanguageName();
  const servedCodes = useSelector(state => selectCapabilities(state).languages);
  return useMemo(() => {
    const collator = new Intl.Collator(i18n.language);
    return servedCodes
      .map(getLanguage)
      .filter(Boolean)
      .map(({ code, name, nativeName }) => ({
        code,
        label: getLanguageName(code),
        searchNames: [getLanguageName(code), name, nativeName].map(
          foldForSearch,
        ),
      }))
      .sort((first, second) => collator.compare(first.label, second.label));
  }, [getLanguageName, i18n.language, servedCodes]);
}

/** Returns the codes that match `query`, those whose name starts with it first. */
function searchLanguages(languages, query) {
  const prefixMatches = languages.filter(({ searchNames }) =>
    searchNames.some(name => name.startsWith(query)),
  );
  const otherMatches = languages.filter(({ searchNames }) =>
    searchNames.some(name => name.includes(query)),
  );
  return [...new Set([...prefixMatches, ...otherMatches])].map(
    ({ code }) => code,
  );
}

/**
 * The served languages, filtered by `query`. With no query, `featuredCodes` come first under
 * `featuredHeading`. `subtitles` overrides the native name for the codes it has.
 */
export function LanguageList({
  query,
  selectedCode,
  featuredHeading,
  featuredCodes,
  subtitles,
  canDetect = false,
  excludedCode,
  onSelect,
}) {
  const { t } = useTranslation();
  const getLanguageName = useLanguageName();
  const languages = useServedLanguages().filter(
    ({ code }) => code !== excludedCode,
  );
  const allCodes = languages.map(({ code }) => code);
  const foldedQuery = foldForSearch(query.trim());

  function getDistinctNativeName(code) {
    const nativeName = getLanguage(code)?.nativeName;
    return nativeName === getLanguageName(code) ? undefined : nativeName;
  }

  function renderCard(codes, heading) {
    return (
      codes.length > 0 && (
        <ListCard heading={heading}>
          {codes.map(code => (
            <ChoiceRow
              key={code}
              aria-label={getLanguageName(code)}
              leading={
                <LanguageBadge code={code} isSelected={code === selectedCode} />
              }
              title={getLanguageName(code)}
              subtitle={subtitles?.[code] ?? getDistinctNativeName(code)}
              isSelected={code === selectedCode}
              onPress={() => onSelect(code)}
            />
          ))}
        </ListCard>
      )
    );
  }

  if (foldedQuery !== '') {
    return (
      renderCard(searchLanguages(languages, foldedQuery)) || (
        <StateView
          isCompact
          title={t('language.noMatch')}
          message={t('language.noMatchHint')}
          style={styles.empty}
        />
      )
    );
  }
  return (
    <>
      {canDetect && renderCard([AUTO_LANGUAGE])}
      {renderCard(
        featuredCodes.filter(code => allCodes.includes(code)),
        featuredHeading,
      )}
      {renderCard(allCodes, t('language.all'))}
    </>
  );
}

const styles = StyleSheet.create({
  empty: { paddingVertical: spacing.xxl },
});
