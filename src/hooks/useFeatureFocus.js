import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';

import { blurFeature, focusFeature } from '../store/readAloud/playback';

/** Lets `feature` read its results aloud while this screen is in front, and stops playback on leaving. */
export function useFeatureFocus(feature) {
  const dispatch = useDispatch();
  useFocusEffect(
    useCallback(() => {
      dispatch(focusFeature(feature));
      return () => dispatch(blurFeature(feature));
    }, [dispatch, feature]),
  );
}
