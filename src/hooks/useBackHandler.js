import { useEffect, useEffectEvent } from 'react';

import { useServices } from './useServices';

/** While `isEnabled`, Android's back button calls `onBack` instead of navigating. */
export function useBackHandler(isEnabled, onBack) {
  const { backButton } = useServices();
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (isEnabled) {
      return backButton.subscribe(() => handleBack());
    }
  }, [backButton, isEnabled]);
}
