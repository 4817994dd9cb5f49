import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';

import { refreshKeyboard } from '../store/extensions';

const REFRESH_INTERVAL_MS = 1000;

/** Polls the keyboard's status while the screen is focused: no event reports the system picker. */
export function useKeyboardRefresh() {
  const dispatch = useDispatch();
  useFocusEffect(
    useCallback(() => {
      const timer = setInterval(
        () => dispatch(refreshKeyboard()),
        REFRESH_INTERVAL_MS,
      );
      return () => clearInterval(timer);
    }, [dispatch]),
  );
}
