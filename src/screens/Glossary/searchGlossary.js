import Fuse from 'fuse.js';

import { foldForSearch } from '../../i18n/foldForSearch';

const FUSE_OPTIONS = { keys: ['terms'], threshold: 0.34, ignoreLocation: true };

// A query this short, or with this many literal matches, gains only noise from fuzzy matching.
const MIN_FUZZY_QUERY_LENGTH = 3;
const ENOUGH_LITERAL_MATCHES = 5;

/** Returns `search(query)` over `entries`: literal matches in terms and notes, then misspelt terms. */
export function createGlossarySearch(entries) {
  let documents;
  let fuse;
  return function search(query) {
    const foldedQuery = foldForSearch(query.trim());
    if (foldedQuery === '') {
      return entries;
    }
    documents ??= entries.map(entry => ({
      entry,
      terms: foldForSearch(`${entry.sourceTerm}\n${entry.targetTerm}`),
      note: foldForSearch(entry.note ?? ''),
    }));
    const matches = documents.filter(
      ({ terms, note }) =>
        terms.includes(foldedQuery) || note.includes(foldedQuery),
    );
    if (
      foldedQuery.length >= MIN_FUZZY_QUERY_LENGTH &&
      matches.length < ENOUGH_LITERAL_MATCHES
    ) {
      fuse ??= new Fuse(documents, FUSE_OPTIONS);
      matches.push(...fuse.search(foldedQuery).map(result => result.item));
    }
    return [...new Set(matches)].map(document => document.entry);
  };
}

/** Returns one section, `{key, sourceLang, targetLang, records}`, for each language pair of `entries`. */
export function groupByLanguagePair(entries) {
  const sections = new Map();
  for (const entry of entries) {
    const { sourceLang, targetLang } = entry;
    const key = `${sourceLang}/${targetLang}`;
    if (!sections.has(key)) {
      sections.set(key, { key, sourceLang, targetLang, records: [] });
    }
    sections.get(key).records.push(entry);
  }
  return [...sections.values()];
}
