import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';

import { navigateToTab } from '../navigation/navigateToTab';
import { openText } from '../store/draft/draftActions';
import { setLanguagePair } from '../store/preferences';

/** Returns a function that makes `{text, sourceLang, targetLang}` the draft and shows Translate. */
export function useOpenText() {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  return useCallback(
    ({ text, sourceLang, targetLang }) => {
      dispatch(setLanguagePair({ sourceLang, targetLang }));
      dispatch(openText(text));
      navigateToTab(navigation, 'Translate');
    },
    [dispatch, navigation],
  );
}
