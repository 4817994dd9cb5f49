import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useRef } from 'react';
import { useSelector } from 'react-redux';

import { selectIsPro } from '../store/session';

/**
 * Returns `openPaywall(limitName)`, where `limitName` is `translations`, `writeTools`, `glossary`
 * or undefined. `onUpgraded` resumes the blocked action once the user is back with the Pro plan.
 */
export function usePaywall(onUpgraded) {
  const navigation = useNavigation();
  const isPro = useSelector(selectIsPro);
  const isFocused = useIsFocused();
  const isBlocked = useRef(false);
  const resumeAction = useEffectEvent(() => onUpgraded?.());

  useEffect(() => {
    if (isPro && isFocused && isBlocked.current) {
      isBlocked.current = false;
      resumeAction();
    }
  }, [isFocused, isPro]);

  return useCallback(
    limitName => {
      isBlocked.current = true;
      navigation.navigate('Paywall', { limitName });
    },
    [navigation],
  );
}
