import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../hooks/useAnnouncement';

const MINUTE_MS = 60_000;

function describeFailure(t, { reason, details }) {
  return details?.retryAfterMs
    ? t('failure.retryAfter', {
        count: Math.ceil(details.retryAfterMs / MINUTE_MS),
      })
    : t([`failure.${reason}`, 'failure.UNKNOWN']);
}

/** Tracks one request at a time. `runRequest(task)` ignores a call while another is pending. */
export function useAccountRequest() {
  const { t } = useTranslation('account');
  const isRunning = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [failure, setFailure] = useState(null);
  const failureMessage = failure && describeFailure(t, failure);
  useAnnouncement(failureMessage);

  async function runRequest(task) {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setIsPending(true);
    setFailure(null);
    try {
      await task();
    } catch (error) {
      setFailure(error);
    }
    isRunning.current = false;
    setIsPending(false);
  }

  return {
    isPending,
    failureMessage,
    runRequest,
    clearFailure: () => setFailure(null),
  };
}
