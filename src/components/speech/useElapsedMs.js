import { MAX_RECORDING_MS } from '@tolka/common';
import { useEffect, useState } from 'react';

import { useServices } from '../../hooks/useServices';

const TICK_INTERVAL_MS = 200;

/** Returns the recording time since `startedAtMs`, and renders again as it advances. */
export function useElapsedMs(startedAtMs) {
  const { clock } = useServices();
  const [timeMs, setTimeMs] = useState(() => clock.now());
  useEffect(() => {
    const timer = setInterval(() => setTimeMs(clock.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock]);
  return Math.min(Math.max(timeMs - startedAtMs, 0), MAX_RECORDING_MS);
}
