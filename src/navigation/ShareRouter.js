import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { useSelector, useStore } from 'react-redux';

import { useOpenText } from '../hooks/useOpenText';
import { useOpenTranslation } from '../hooks/useOpenTranslation';
import { clearOpenRequest, selectOpenRequest } from '../store/extensions';
import { selectIsOnboardingComplete } from '../store/onboarding/onboarding';
import {
  selectAreRecordsLoaded,
  selectTranslationById,
} from '../store/records';
import { selectShareId } from '../store/share/share';
import { navigationRef } from './navigationRef';

// A translation needs the languages from onboarding and the glossary from the records.
function selectIsAppReady(state) {
  return selectIsOnboardingComplete(state) && selectAreRecordsLoaded(state);
}

/**
 * Once the app is ready, opens an Android share in the Share screen, and what the user chose to
 * continue from the iOS share sheet in its own screen.
 */
export function ShareRouter() {
  const store = useStore();
  const openText = useOpenText();
  const openTranslation = useOpenTranslation();
  const isAppReady = useSelector(selectIsAppReady);
  const shareId = useSelector(selectShareId);
  const openRequest = useSelector(selectOpenRequest);

  useEffect(() => {
    if (isAppReady && shareId) {
      Keyboard.dismiss();
      // `pop` returns to the Share screen of an earlier share instead of adding a second one.
      navigationRef.navigate('Share', undefined, { pop: true });
    }
  }, [isAppReady, shareId]);

  useEffect(() => {
    if (!isAppReady || !openRequest) {
      return;
    }
    store.dispatch(clearOpenRequest());
    const { translationId, text } = openRequest;
    const row = selectTranslationById(store.getState(), translationId);
    if (row) {
      openTranslation(row);
    } else if (text) {
      openText(openRequest);
    }
  }, [isAppReady, openRequest, openText, openTranslation, store]);

  return null;
}
