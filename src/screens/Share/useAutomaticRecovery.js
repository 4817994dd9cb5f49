import { useEffect, useEffectEvent, useState } from 'react';
import { useSelector } from 'react-redux';

import { FailureReason } from '../../api/ApiError';
import { selectIsOnline } from '../../store/network';
import { selectFrequentLang } from '../../store/preferences';

/**
 * Returns `translation`, of useTextTranslation or usePhotoTranslation, with two failures handled
 * without a tap. Content in the user's own language goes to their frequent target, unless they
 * chose the target themselves, and a translation that failed offline resumes on reconnection.
 * Neither starts unless `isShown`.
 */
export function useAutomaticRecovery(
  translation,
  { isShown = true, isTargetChosen = false } = {},
) {
  const { failureReason, sourceLang, targetLang } = translation;
  const frequentLang = useSelector(selectFrequentLang);
  const canRetry = useSelector(selectIsOnline) && isShown;
  const [hasChangedLanguages, setHasChangedLanguages] = useState(false);
  const needsFrequentTarget =
    failureReason === FailureReason.SAME_LANGUAGE &&
    targetLang !== frequentLang &&
    !isTargetChosen &&
    !hasChangedLanguages;

  const translateToFrequentLang = useEffectEvent(() =>
    translation.setLanguages({ sourceLang, targetLang: frequentLang }),
  );
  useEffect(() => {
    if (needsFrequentTarget && isShown) {
      translateToFrequentLang();
    }
  }, [isShown, needsFrequentTarget]);

  const retryIfOffline = useEffectEvent(() => {
    if (failureReason === FailureReason.OFFLINE) {
      translation.retry();
    }
  });
  useEffect(() => {
    if (canRetry) {
      retryIfOffline();
    }
  }, [canRetry]);

  return {
    ...translation,
    failureReason: needsFrequentTarget ? null : failureReason,
    setLanguages(languages) {
      setHasChangedLanguages(true);
      translation.setLanguages(languages);
    },
  };
}
