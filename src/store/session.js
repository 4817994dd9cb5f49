import { createSelector, createSlice } from '@reduxjs/toolkit';
import {
  FREE_TRANSLATIONS_PER_DAY,
  FREE_WRITE_TOOLS_PER_DAY,
  getDayKey,
  isProActive,
  LANGUAGE_CODES,
} from '@tolka/common';

const EMPTY_QUOTA = { day: '', translationsUsed: 0, writeToolsUsed: 0 };

export const sessionSlice = createSlice({
  name: 'session',
  initialState: {
    installationId: null,
    account: null,
    plan: 'free',
    planRenewsAtMs: null,
    quota: EMPTY_QUOTA,
    capabilities: {
      languages: LANGUAGE_CODES,
      voices: [],
      transcriptionLanguages: [],
    },
    // Advances at UTC midnight, at the end of a paid period and when the app becomes active.
    currentTimeMs: 0,
  },
  reducers: {
    setInstallationId(state, { payload }) {
      state.installationId = payload;
    },
    /** `account` is `{uid, isGuest, email}` or null. Plan and usage belong to one uid. */
    setAccount(state, { payload: account }) {
      if (account?.uid !== state.account?.uid) {
        state.plan = 'free';
        state.planRenewsAtMs = null;
        state.quota = EMPTY_QUOTA;
      }
      state.account = account;
    },
    setPlan(state, { payload: { plan, planRenewsAtMs } }) {
      state.plan = plan;
      state.planRenewsAtMs = planRenewsAtMs;
    },
    /** Responses and snapshots arrive in any order, and a day's usage never decreases. */
    mergeQuota(
      state,
      { payload: { day, translationsUsed = 0, writeToolsUsed = 0 } },
    ) {
      if (day >= state.quota.day) {
        const known = day === state.quota.day ? state.quota : EMPTY_QUOTA;
        state.quota = {
          day,
          translationsUsed: Math.max(known.translationsUsed, translationsUsed),
          writeToolsUsed: Math.max(known.writeToolsUsed, writeToolsUsed),
        };
      }
    },
    setCapabilities(state, { payload: { quota, ...capabilities } }) {
      state.capabilities = capabilities;
    },
    setCurrentTime(state, { payload }) {
      state.currentTimeMs = payload;
    },
  },
  selectors: {
    selectInstallationId: state => state.installationId,
    selectAccount: state => state.account,
    selectUid: state => state.account?.uid ?? null,
    selectPlanRenewsAtMs: state => state.planRenewsAtMs,
    selectIsPro: state => isProActive(state, state.currentTimeMs),
    selectDayKey: state => getDayKey(state.currentTimeMs),
    selectCapabilities: state => state.capabilities,
  },
});

export const {
  setInstallationId,
  setAccount,
  setPlan,
  mergeQuota,
  setCapabilities,
  setCurrentTime,
} = sessionSlice.actions;

export const {
  selectInstallationId,
  selectAccount,
  selectUid,
  selectPlanRenewsAtMs,
  selectIsPro,
  selectDayKey,
  selectCapabilities,
} = sessionSlice.selectors;

/** Returns the uid that records sync to, or null for a guest. */
export function selectSyncUid(state) {
  const account = selectAccount(state);
  return account && !account.isGuest ? account.uid : null;
}

/** Returns today's `{day, translationsUsed, writeToolsUsed}`. */
export const selectQuota = createSelector(
  [state => state.session.quota, selectDayKey],
  (quota, day) => (quota.day >= day ? quota : { ...EMPTY_QUOTA, day }),
);

export function selectHasTranslationQuota(state) {
  return (
    selectIsPro(state) ||
    selectQuota(state).translationsUsed < FREE_TRANSLATIONS_PER_DAY
  );
}

export function selectHasWriteToolQuota(state) {
  return (
    selectIsPro(state) ||
    selectQuota(state).writeToolsUsed < FREE_WRITE_TOOLS_PER_DAY
  );
}
