import { startOfDay } from 'date-fns/startOfDay';

import { foldForSearch } from '../../i18n/foldForSearch';

export const ALL_KINDS = 'all';
export const CONVERSATION_KIND = 'conversation';

// Records are immutable, so each is folded once however often the query changes.
const searchTexts = new WeakMap();

function containsQuery(record, foldedQuery) {
  if (!searchTexts.has(record)) {
    searchTexts.set(
      record,
      foldForSearch(`${record.sourceText}\n${record.resultText}`),
    );
  }
  return searchTexts.get(record).includes(foldedQuery);
}

function searchRecords(records, turns, foldedQuery) {
  const matchingSessionIds = new Set(
    turns
      .filter(turn => containsQuery(turn, foldedQuery))
      .map(turn => turn.sessionId),
  );
  return records.filter(record =>
    record.kind === CONVERSATION_KIND
      ? matchingSessionIds.has(record.id)
      : containsQuery(record, foldedQuery),
  );
}

/** Returns the `translations` and `conversations` of `kind` that contain `query`, newest first. */
export function filterHistory({
  translations,
  conversations,
  turns,
  kind,
  query,
}) {
  const records = [...translations, ...conversations]
    .filter(record => kind === ALL_KINDS || record.kind === kind)
    .sort((first, second) => second.createdAt - first.createdAt);
  const foldedQuery = foldForSearch(query.trim());
  return foldedQuery === ''
    ? records
    : searchRecords(records, turns, foldedQuery);
}

/** Groups newest-first `records` into a favourites section and one section for each local day. */
export function groupHistory(records) {
  const favourites = { key: 'favourites', records: [] };
  const days = [];
  for (const record of records) {
    if (record.favourite) {
      favourites.records.push(record);
      continue;
    }
    if (days.length === 0 || record.createdAt < days.at(-1).dayStartMs) {
      const dayStartMs = startOfDay(record.createdAt).getTime();
      days.push({ key: String(dayStartMs), dayStartMs, records: [] });
    }
    days.at(-1).records.push(record);
  }
  return favourites.records.length > 0 ? [favourites, ...days] : days;
}
