import { AUTO_LANGUAGE, findMatchingEntries } from '@tolka/common';

import { groupBy } from '../../utils/groupBy';
import { selectGlossaryEntries } from '../records';

/** Returns a request's `glossary`: the enabled entries for the pair that occur in `text`. */
export function selectGlossaryPairs(state, { text, sourceLang, targetLang }) {
  const pairEntries = selectGlossaryEntries(state).filter(
    entry =>
      entry.enabled &&
      entry.targetLang === targetLang &&
      (sourceLang === AUTO_LANGUAGE || entry.sourceLang === sourceLang),
  );
  const entriesBySourceLang = groupBy(pairEntries, entry => entry.sourceLang);
  // Each source language is matched on its own: the server detects which one applies.
  return [...entriesBySourceLang.values()]
    .flatMap(entries => findMatchingEntries(text, entries))
    .map(entry => ({
      sourceLang: entry.sourceLang,
      sourceTerm: entry.sourceTerm,
      targetTerm: entry.targetTerm,
    }));
}
