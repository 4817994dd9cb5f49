import { useCallback } from 'react';
import { useDispatch } from 'react-redux';

import { showToast } from '../store/toast';
import { useServices } from './useServices';

/** Returns a function that copies text and confirms it with a haptic and a toast. */
export function useCopyText() {
  const { clipboard, haptics } = useServices();
  const dispatch = useDispatch();
  return useCallback(
    text => {
      clipboard.setText(text);
      haptics.tap();
      dispatch(showToast({ messageKey: 'common:copied' }));
    },
    [clipboard, dispatch, haptics],
  );
}
