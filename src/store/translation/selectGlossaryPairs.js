import { AUTO_LANGUAGE, findMatchingEntries } from '@tolka/common';

import { selectGlossaryEntries } from '../records';

/** Returns a request's `glossary`: the enabled entries for the pair that occur in `text`. */
export function selectGlossaryPairs(state, { text, sourceLang, targetLang }) {
  const entriesBySourceLang = new Map();
  for (const entry of selectGlossaryEntries(state)) {
    const matchesSource =
      sourceLang === AUTO_LANGUAGE || entry.sourceLang === sourceLang;
    if (entry.enabled && matchesSource && entry.targetLang === targetLang) {
      if (!entriesBySourceLang.has(entry.sourceLang)) {
        entriesBySourceLang.set(entry.sourceLang, []);
      }
      entriesBySourceLang.get(entry.sourceLang).push(entry);
    }
  }
  // Each source language is matched on its own: the server detects which one applies.
  return [...entriesBySourceLang.values()]
    .flatMap(entries => findMatchingEntries(text, entries))
    .map(entry => ({
      sourceLang: entry.sourceLang,
      sourceTerm: entry.sourceTerm,
      targetTerm: entry.targetTerm,
    }));
}
