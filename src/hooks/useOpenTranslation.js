import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';

import { navigateToTab } from '../navigation/navigateToTab';
import { openTranslation } from '../store/draft/draftActions';

/** Returns a function that reopens a History row in its own screen, without using quota. */
export function useOpenTranslation() {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  return useCallback(
    row => {
      if (row.blocks) {
        navigation.navigate('PhotoResult', { translationId: row.id });
      } else if (row.kind === 'voice') {
        navigateToTab(navigation, 'Voice', { translationId: row.id });
      } else {
        dispatch(openTranslation(row));
        navigateToTab(navigation, 'Translate');
      }
    },
    [dispatch, navigation],
  );
}
