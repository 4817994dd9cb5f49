import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useRef } from 'react';
import { useSelector } from 'react-redux';

import { selectIsPro } from '../store/session';

/**
 * Returns `openPaywall(limitName)`, where `limitName` is `translations`, `writeTools`, `glossary`
 * or undefined. `onUpgraded` runs when the plan then becomes Pro, to resume the blocked action.
 */
export function usePaywall(onUpgraded) {
  const navigation = useNavigation();
  const isPro = useSelector(selectIsPro);
  const isBlocked = useRef(false);
  const resumeAction = useEffectEvent(() => onUpgraded?.());

  useEffect(() => {
    if (isPro && isBlocked.current) {
      isBlocked.current = false;
      resumeAction();
    }
  }, [isPro]);

  return useCallback(
    limitName => {
      isBlocked.current = true;
      navigation.navigate('Paywall', { limitName });
    },
    [navigation],
  );
}
