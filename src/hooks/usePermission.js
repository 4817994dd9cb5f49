import { useCallback, useEffect, useState } from 'react';

import { useIsAppActive } from './useIsAppActive';
import { useServices } from './useServices';

/**
 * Tracks the permission `name`, checking it again on each return to the app. `status` is null
 * until the first check, then `granted`, `requestable`, `denied` or `unavailable`.
 */
export function usePermission(name) {
  const { permissions } = useServices();
  const isAppActive = useIsAppActive();
  const [checkedStatus, setCheckedStatus] = useState(null);
  // Android's check reports a refused permission as requestable, so the refusal is kept here.
  const [wasRefused, setWasRefused] = useState(false);

  useEffect(() => {
    if (isAppActive) {
      permissions.check(name).then(setCheckedStatus);
    }
  }, [isAppActive, name, permissions]);

  const request = useCallback(async () => {
    const status = await permissions.request(name);
    setCheckedStatus(status);
    setWasRefused(status !== 'granted');
    return status === 'granted';
  }, [name, permissions]);

  return {
    status:
      wasRefused && checkedStatus === 'requestable' ? 'denied' : checkedStatus,
    request,
    openSettings: permissions.openSettings,
  };
}
