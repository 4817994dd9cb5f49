import { useEffect, useState, useSyncExternalStore } from 'react';
import { useSelector, useStore } from 'react-redux';

import { FailureReason } from '../api/ApiError';
import { PhotoJob } from '../store/photo/PhotoJob';
import { selectTranslationById } from '../store/records';
import { usePaywall } from './usePaywall';

/**
 * Translates `{imageSource, kind, sourceLang, targetLang}`, or reopens `{translationId}`, on
 * mount. Returns PhotoJob's state, the History `row` once translated, and `setLanguages`,
 * `retry`, `cancel` and `upgrade`. At the daily limit it opens the paywall.
 */
export function usePhotoTranslation({ translationId, ...options }) {
  const store = useStore();
  const [job] = useState(
    () =>
      new PhotoJob(store, {
        ...options,
        row: selectTranslationById(store.getState(), translationId),
      }),
  );
  const state = useSyncExternalStore(job.subscribe, job.getState);
  const row = useSelector(rootState =>
    selectTranslationById(rootState, state.translationId),
  );
  const retry = () => job.translate();
  const openPaywall = usePaywall(retry);

  useEffect(() => {
    job.translate();
    return () => {
      job.dispose();
    };
  }, [job]);

  useEffect(() => {
    if (state.failureReason === FailureReason.QUOTA_EXCEEDED) {
      openPaywall('translations');
    }
  }, [openPaywall, state.failureReason]);

  return {
    ...state,
    row,
    retry,
    setLanguages: job.translate,
    cancel: job.cancel,
    upgrade: () => openPaywall('translations'),
  };
}
