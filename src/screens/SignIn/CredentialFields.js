import {
  isValidEmail,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '@tolka/common';
import EyeIcon from 'lucide-react-native/icons/eye';
import EyeOffIcon from 'lucide-react-native/icons/eye-off';
import LockIcon from 'lucide-react-native/icons/lock';
import MailIcon from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { TextField } from '../../components/TextField';

const LENGTH_LIMITS = { min: MIN_PASSWORD_LENGTH, max: MAX_PASSWORD_LENGTH };

/** `findErrorKey(value)` returns the i18n key of what is wrong with `value`, or undefined. */
function CredentialField({ name, control, findErrorKey, ...props }) {
  const { t } = useTranslation('account');
  const { field, fieldState } = useController({
    name,
    control,
    rules: { validate: findErrorKey },
  });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error && t(fieldState.error.message, LENGTH_LIMITS)}
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function EmailField(props) {
  const { t } = useTranslation('account');
  return (
    <CredentialField
      name="email"
      findErrorKey={email =>
        isValidEmail(email) ? undefined : 'field.emailInvalid'
      }
      label={t('field.email')}
      placeholder={t('field.emailPlaceholder')}
      icon={MailIcon}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      {...props}
    />
  );
}

function findNewPasswordErrorKey({ length }) {
  if (length < MIN_PASSWORD_LENGTH) {
    return 'field.passwordTooShort';
  }
  return length > MAX_PASSWORD_LENGTH ? 'field.passwordTooLong' : undefined;
}

function findCurrentPasswordErrorKey(password) {
  return password === '' ? 'field.passwordMissing' : undefined;
}

/** `kind` is `current` or `new`. */
export function PasswordField({ kind, ...props }) {
  const { t } = useTranslation('account');
  const [isVisible, setIsVisible] = useState(false);
  const isNew = kind === 'new';
  return (
    <CredentialField
      name="password"
      findErrorKey={
        isNew ? findNewPasswordErrorKey : findCurrentPasswordErrorKey
      }
      label={t(isNew ? 'field.newPassword' : 'field.password')}
      hint={isNew ? t('field.passwordHint', LENGTH_LIMITS) : undefined}
      icon={LockIcon}
      secureTextEntry={!isVisible}
      autoComplete={`${kind}-password`}
      enterKeyHint="go"
      trailing={
        <IconButton
          variant="quiet"
          icon={isVisible ? EyeOffIcon : EyeIcon}
          label={t(isVisible ? 'field.hidePassword' : 'field.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
