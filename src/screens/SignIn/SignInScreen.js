import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { BackHeader } from '../../components/Header';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useServices } from '../../hooks/useServices';
import { selectAccount } from '../../store/session';
import { showToast } from '../../store/toast';
import { CodeStep } from './CodeStep';
import { CredentialsStep } from './CredentialsStep';

// The space between the focused field and the keyboard; it fits the form's submit button.
const KEYBOARD_OFFSET = 124;

/**
 * The route's params are `mode`, a key of SIGN_IN_MODES, and `isReauthentication`, which fixes the
 * address to that of the current account. The steps are state, so no password enters a route.
 */
export function SignInScreen({ navigation, route }) {
  const { mode: initialMode = 'code', isReauthentication = false } =
    route.params ?? {};
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const account = useSelector(selectAccount);
  const form = useForm({
    defaultValues: {
      email: isReauthentication ? account?.email : '',
      password: '',
    },
  });
  const [mode, setMode] = useState(initialMode);
  const [codeRequest, setCodeRequest] = useState(null);
  const hasPreviousStep =
    codeRequest !== null || (mode === 'reset' && initialMode !== 'reset');

  function changeMode(nextMode) {
    form.reset({ email: form.getValues('email'), password: '' });
    setMode(nextMode);
  }

  function showPreviousStep() {
    if (codeRequest) {
      setCodeRequest(null);
    } else {
      changeMode('password');
    }
  }

  function finishSignIn() {
    haptics.confirm();
    dispatch(showToast({ messageKey: `account:mode.${mode}.success` }));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  useBackHandler(hasPreviousStep, showPreviousStep);
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: !hasPreviousStep });
  }, [navigation, hasPreviousStep]);

  return (
    <Screen isEdgeToEdge>
      <BackHeader onBack={hasPreviousStep ? showPreviousStep : undefined} />
      <ScreenScrollView bottomOffset={KEYBOARD_OFFSET}>
        <OfflineBanner message={t('failure.OFFLINE')} />
        {codeRequest ? (
          <CodeStep {...codeRequest} onSignedIn={finishSignIn} />
        ) : (
          <CredentialsStep
            key={mode}
            form={form}
            mode={mode}
            isReauthentication={isReauthentication}
            onChangeMode={changeMode}
            onCodeSent={setCodeRequest}
            onSignedIn={finishSignIn}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
