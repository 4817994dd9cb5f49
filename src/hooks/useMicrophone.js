import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { useSelector, useStore } from 'react-redux';

import { selectHasTranslationQuota, selectUid } from '../store/session';
import { Microphone } from '../store/voice/Microphone';
import { useIsAppActive } from './useIsAppActive';
import { usePaywall } from './usePaywall';
import { usePermission } from './usePermission';
import { useServices } from './useServices';

const LEVEL_SMOOTHING = { duration: 100 };

function useSpeechPermissions() {
  const microphone = usePermission('microphone');
  const recognition = usePermission('speechRecognition');
  // Without a recognizer, the server may still transcribe a recording.
  const canRecognize = ['granted', 'unavailable'].includes(recognition.status);
  const deniedNames = [
    ['denied', 'unavailable'].includes(microphone.status) && 'microphone',
    recognition.status === 'denied' && 'speechRecognition',
  ];
  return {
    areGranted: microphone.status === 'granted' && canRecognize,
    deniedName: deniedNames.find(Boolean),
    request: async () => (await microphone.request()) && recognition.request(),
  };
}

/**
 * Returns a Microphone's `capture` and `problem`, its `controls`, the input `level` as a shared
 * value, the name of a `deniedPermission`, and `start({languageCode, isLocked})`.
 * `createSpeechAction(speech)` is dispatched for what was said.
 */
export function useMicrophone(createSpeechAction) {
  const store = useStore();
  const services = useServices();
  const level = useSharedValue(0);
  const [controls] = useState(
    () =>
      new Microphone({
        store,
        services,
        onSpeech: speech => store.dispatch(createSpeechAction(speech)),
        onLevel: value => level.set(withTiming(value, LEVEL_SMOOTHING)),
      }),
  );
  const state = useSyncExternalStore(controls.subscribe, controls.getState);
  const permissions = useSpeechPermissions();
  const openPaywall = usePaywall();
  const uid = useSelector(selectUid);
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (isFocused && isAppActive) {
      return controls.interrupt;
    }
  }, [controls, isAppActive, isFocused]);

  // A problem may hold a recording, which must not pass to the next account.
  useEffect(() => {
    if (uid) {
      return controls.dismissProblem;
    }
  }, [controls, uid]);

  function start(options) {
    if (!selectHasTranslationQuota(store.getState())) {
      openPaywall('translations');
    } else if (permissions.areGranted) {
      controls.listen(options);
    } else {
      // The system prompt ends the touch, so listening starts with the next one.
      permissions.request();
    }
  }

  return {
    ...state,
    controls,
    level,
    deniedPermission: permissions.deniedName,
    start,
  };
}
