import { createSelector } from '@reduxjs/toolkit';
import { LANGUAGES } from '@tolka/common';

import { getInterfaceLang, RESOURCES } from '../../i18n';
import { selectIsRenewing } from '../billing/billing';
import {
  selectAppearance,
  selectFrequentLang,
  selectIsHistoryEnabled,
  selectNativeLang,
  selectRecentLangs,
} from '../preferences';
import { selectGlossaryEntries } from '../records';
import {
  selectCapabilities,
  selectInstallationId,
  selectIsPro,
  selectPlanRenewsAtMs,
  selectQuota,
  selectUid,
} from '../session';

function selectInterfaceLang(state) {
  return getInterfaceLang(selectNativeLang(state));
}

const selectServedLanguages = createSelector(
  [selectCapabilities, selectInterfaceLang],
  (capabilities, interfaceLang) =>
    LANGUAGES.filter(({ code }) => capabilities.languages.includes(code))
      .map(({ code, nativeName, isRightToLeft }) => ({
        code,
        name: RESOURCES[interfaceLang].languages[code],
        nativeName,
        isRightToLeft,
      }))
      .sort((first, second) =>
        first.name.localeCompare(second.name, interfaceLang),
      ),
);

const selectEnabledEntries = createSelector([selectGlossaryEntries], entries =>
  entries
    .filter(entry => entry.enabled)
    .map(({ sourceLang, targetLang, sourceTerm, targetTerm }) => ({
      sourceLang,
      targetLang,
      sourceTerm,
      targetTerm,
    })),
);

/**
 * The extensions hear of a renewal only when the app next runs, so for them a renewing plan has no
 * end. The server still refuses their requests once it has lapsed.
 */
function selectSharedRenewalTime(state) {
  return selectIsRenewing(state)
    ? Number.MAX_SAFE_INTEGER
    : selectPlanRenewsAtMs(state);
}

const SELECTORS_BY_FIELD = {
  installationId: selectInstallationId,
  userId: selectUid,
  nativeLang: selectNativeLang,
  frequentLang: selectFrequentLang,
  recentLangs: selectRecentLangs,
  interfaceLang: selectInterfaceLang,
  appearance: selectAppearance,
  languages: selectServedLanguages,
  isHistoryEnabled: selectIsHistoryEnabled,
  plan: state => (selectIsPro(state) ? 'pro' : 'free'),
  planRenewsAtMs: selectSharedRenewalTime,
  quota: selectQuota,
  glossary: selectEnabledEntries,
};

/** Returns the fields of SharedState.kt and SharedState.swift, but for `endpoints`. */
export const selectSharedState = createSelector(
  Object.values(SELECTORS_BY_FIELD),
  (...values) =>
    Object.fromEntries(
      Object.keys(SELECTORS_BY_FIELD).map((field, index) => [
        field,
        values[index],
      ]),
    ),
);
