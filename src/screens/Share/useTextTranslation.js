import { AUTO_LANGUAGE } from '@tolka/common';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { FailureReason } from '../../api/ApiError';
import { usePaywall } from '../../hooks/usePaywall';
import { selectTranslationById } from '../../store/records';
import { recordSharedText, SHARE_KIND } from '../../store/share/shareActions';
import { translateText } from '../../store/translation/translateText';

/**
 * Translates `initialRequest` (`{text, sourceLang, targetLang}`) on mount and records it. Returns
 * the fields of usePhotoTranslation that apply to text, plus `text` and, when possible, `swap`.
 */
export function useTextTranslation(initialRequest) {
  const dispatch = useDispatch();
  const [request, setRequest] = useState(initialRequest);
  const [lastOutcome, setLastOutcome] = useState(null);
  const outcome = lastOutcome?.request === request ? lastOutcome : {};
  const row = useSelector(
    state => selectTranslationById(state, outcome.row?.id) ?? outcome.row,
  );
  const retry = () => setRequest({ ...request });
  const openPaywall = usePaywall(retry);

  useEffect(() => {
    let isCurrent = true;
    const { text, sourceLang, targetLang } = request;
    dispatch(
      translateText({ text, sourceLang, targetLang, kind: SHARE_KIND }),
    ).then(
      response => {
        if (isCurrent) {
          const result = {
            sourceText: text,
            sourceLang,
            targetLang,
            ...response,
          };
          setLastOutcome({ request, row: dispatch(recordSharedText(result)) });
        }
      },
      error => {
        if (isCurrent) {
          setLastOutcome({ request, failureReason: error.reason });
        }
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, request]);

  useEffect(() => {
    if (outcome.failureReason === FailureReason.QUOTA_EXCEEDED) {
      openPaywall('translations');
    }
  }, [openPaywall, outcome.failureReason]);

  const textLang = row?.detectedLang ?? request.sourceLang;
  const canSwap =
    request.originalRequest || (row && textLang !== AUTO_LANGUAGE);

  /** Translates the result back; a second swap restores the shared text. */
  function swap() {
    setRequest(
      request.originalRequest ?? {
        text: row.resultText,
        sourceLang: request.targetLang,
        targetLang: textLang,
        originalRequest: request,
      },
    );
  }

  return {
    text: request.text,
    sourceLang: request.sourceLang,
    targetLang: request.targetLang,
    textLang,
    row,
    failureReason: outcome.failureReason ?? null,
    retry,
    swap: canSwap ? swap : undefined,
    setLanguages: languages => setRequest({ ...request, ...languages }),
    upgrade: () => openPaywall('translations'),
  };
}
