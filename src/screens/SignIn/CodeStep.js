import {
  LOGIN_CODE_LENGTH,
  LOGIN_CODE_LIFETIME_MINUTES,
  normalizeEmail,
} from '@tolka/common';
import MailCheckIcon from 'lucide-react-native/icons/mail-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import { FailureReason } from '../../api/ApiError';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { useServices } from '../../hooks/useServices';
import { requestLoginCode, signInWithCode } from '../../store/account';
import { showToast } from '../../store/toast';
import { createStyles, radius, spacing } from '../../theme';
import { CodeInput } from './CodeInput';
import { FailureMessage } from './FailureMessage';
import { ResendButton } from './ResendButton';
import { StepHeading } from './StepHeading';
import { useAccountRequest } from './useAccountRequest';

export function CodeStep({ email, password, onSignedIn }) {
  const styles = useStyles();
  const { t, i18n } = useTranslation('account');
  const dispatch = useDispatch();
  const { clock } = useServices();
  const [code, setCode] = useState('');
  const [sentAtMs, setSentAtMs] = useState(() => clock.now());
  const verification = useAccountRequest();
  const resending = useAccountRequest();

  async function verifyCode(enteredCode) {
    resending.clearFailure();
    try {
      await dispatch(signInWithCode({ email, code: enteredCode, password }));
      onSignedIn();
    } catch (error) {
      if (error.reason === FailureReason.INVALID_CODE) {
        setCode('');
      }
      throw error;
    }
  }

  function changeCode(nextCode) {
    setCode(nextCode);
    verification.clearFailure();
    if (nextCode.length === LOGIN_CODE_LENGTH && nextCode !== code) {
      verification.runRequest(() => verifyCode(nextCode));
    }
  }

  async function resendCode() {
    await dispatch(requestLoginCode({ email, languageCode: i18n.language }));
    changeCode('');
    setSentAtMs(clock.now());
    dispatch(showToast({ messageKey: 'account:code.resent' }));
  }

  const illustration = (
    <View style={styles.illustration}>
      <Icon icon={MailCheckIcon} color="primary" size={30} />
    </View>
  );
  return (
    <>
      <StepHeading illustration={illustration} title={t('code.title')}>
        {t('code.message', { length: LOGIN_CODE_LENGTH })}
        {'\n'}
        <AppText variant="heading">{normalizeEmail(email)}</AppText>
      </StepHeading>
      <Card style={styles.card}>
        <CodeInput
          label={t('code.label', { length: LOGIN_CODE_LENGTH })}
          code={code}
          isInvalid={Boolean(verification.failureMessage) && code === ''}
          onChange={changeCode}
        />
        <FailureMessage
          message={resending.failureMessage ?? verification.failureMessage}
        />
        <Button
          label={t('common:continue')}
          disabled={code.length < LOGIN_CODE_LENGTH}
          isLoading={verification.isPending}
          onPress={() => verification.runRequest(() => verifyCode(code))}
        />
      </Card>
      <ResendButton
        sentAtMs={sentAtMs}
        isLoading={resending.isPending}
        onPress={() => resending.runRequest(resendCode)}
      />
      <AppText variant="secondary" color="textSecondary" align="center">
        {t('code.hint', { minutes: LOGIN_CODE_LIFETIME_MINUTES })}
      </AppText>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  illustration: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.primaryContainer,
  },
  card: { gap: spacing.lg },
}));
