import { getDayKey, LANGUAGE_CODES } from '@tolka/common';

import { createFakeAccountApi } from './accountApi';
import { createObservable } from './createObservable';

const GUEST = { uid: 'guest-uid', isGuest: true, email: null };
const PRO_PERIOD_MS = 30 * 24 * 60 * 60 * 1000;

/**
 * An in-memory `api` for screen tests. `handlers[name](request)` answers each callable, and
 * `getRequests(name)` returns what it was sent. The default `translate` counts each call and
 * answers `[targetLang] text`.
 */
export function createFakeApi({
  account = null,
  isPro = false,
  quota,
  handlers,
}) {
  const calls = [];
  const getProPlan = () => ({
    plan: 'pro',
    planRenewsAtMs: Date.now() + PRO_PERIOD_MS,
  });
  const state = {
    account: createObservable(account),
    plan: createObservable(
      isPro ? getProPlan() : { plan: 'free', planRenewsAtMs: null },
    ),
    subscription: createObservable({
      status: 'none',
      store: null,
      planId: null,
    }),
    quota: createObservable({
      day: getDayKey(Date.now()),
      translationsUsed: 0,
      writeToolsUsed: 0,
      ...quota,
    }),
  };

  function incrementQuota(field) {
    state.quota.set({
      ...state.quota.get(),
      [field]: state.quota.get()[field] + 1,
    });
    return state.quota.get();
  }

  const api = {
    state,
    incrementQuota,
    upgradeToPro: () => state.plan.set(getProPlan()),
    getRequests: name =>
      calls.filter(call => call.name === name).map(call => call.request),
    handlers: {
      getCapabilities: () => ({
        languages: LANGUAGE_CODES,
        voices: [],
        transcriptionLanguages: [],
      }),
      clearCache: () => ({}),
      translate: ({ text, segments, sourceLang, targetLang }) => ({
        resultText: text && `[${targetLang}] ${text}`,
        resultSegments: segments?.map(segment => `[${targetLang}] ${segment}`),
        detectedLang: sourceLang === 'auto' ? 'en' : null,
        romanization: null,
        missingTerms: [],
        quota: incrementQuota('translationsUsed'),
      }),
      ...handlers,
    },
    async callFunction(name, request) {
      calls.push({ name, request });
      return api.handlers[name](request);
    },
    session: {
      watchAccount: listener => state.account.watch(listener),
      async ensureSignedIn() {
        if (!state.account.get()) {
          state.account.set(GUEST);
        }
      },
      watchPlan: (_uid, listener) => state.plan.watch(listener),
      watchSubscription: (_uid, listener) => state.subscription.watch(listener),
      watchQuota: (_uid, _day, listener) => state.quota.watch(listener),
    },
  };
  return Object.assign(api, createFakeAccountApi(api));
}
