import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { SignInFailure } from '../../api/accountFailures';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Logo } from '../../components/illustrations/Logo';
import { TextLink } from '../../components/TextLink';
import { requestLoginCode, signInWithPassword } from '../../store/account';
import { spacing } from '../../theme';
import { EmailField, PasswordField } from './CredentialFields';
import { FailureMessage } from './FailureMessage';
import { SIGN_IN_MODES } from './signInModes';
import { StepHeading } from './StepHeading';
import { useAccountRequest } from './useAccountRequest';

/** Calls `onSignedIn()`, or `onCodeSent({email, password})` when a code has to follow. */
export function CredentialsStep({
  form,
  mode,
  isReauthentication,
  onChangeMode,
  onCodeSent,
  onSignedIn,
}) {
  const { t, i18n } = useTranslation('account');
  const dispatch = useDispatch();
  const { isPending, failureMessage, runRequest } = useAccountRequest();
  const { passwordKind, alternativeMode } = SIGN_IN_MODES[mode];
  const headingKey =
    isReauthentication && mode !== 'reset' ? 'reauthenticate' : mode;
  const linkedMode = mode === 'create' ? 'code' : 'create';

  async function sendCode(email, password) {
    await dispatch(requestLoginCode({ email, languageCode: i18n.language }));
    onCodeSent({ email, password });
  }

  async function checkPassword(email, password) {
    try {
      await dispatch(signInWithPassword({ email, password }));
      onSignedIn();
    } catch (error) {
      if (error.reason !== SignInFailure.EMAIL_UNCONFIRMED) {
        throw error;
      }
      await sendCode(email, password);
    }
  }

  const submitForm = form.handleSubmit(({ email, password }) =>
    runRequest(() =>
      mode === 'password'
        ? checkPassword(email, password)
        : sendCode(email, passwordKind ? password : undefined),
    ),
  );

  return (
    <>
      <StepHeading
        illustration={<Logo size={64} />}
        title={t(`mode.${headingKey}.title`)}
      >
        {t(`mode.${headingKey}.message`)}
      </StepHeading>
      <Card style={styles.card}>
        <EmailField
          control={form.control}
          readOnly={isReauthentication}
          enterKeyHint={passwordKind ? 'next' : 'send'}
          submitBehavior="submit"
          onSubmitEditing={
            passwordKind ? () => form.setFocus('password') : submitForm
          }
        />
        {passwordKind && (
          <PasswordField
            control={form.control}
            kind={passwordKind}
            onSubmitEditing={submitForm}
          />
        )}
        {mode === 'password' && (
          <TextLink
            label={t('forgotPassword')}
            onPress={() => onChangeMode('reset')}
            style={styles.link}
          />
        )}
        <FailureMessage message={failureMessage} />
        <Button
          label={t(`mode.${mode}.submit`)}
          isLoading={isPending}
          onPress={submitForm}
        />
      </Card>
      {alternativeMode && (
        <Button
          variant="outline"
          label={t(`mode.${alternativeMode}.switch`)}
          onPress={() => onChangeMode(alternativeMode)}
        />
      )}
      {!isReauthentication && mode !== 'reset' && (
        <Button
          isCompact
          variant="text"
          label={t(`mode.${linkedMode}.link`)}
          onPress={() => onChangeMode(linkedMode)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  link: { alignSelf: 'flex-end', marginTop: -spacing.xs },
});
