import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import type { FieldProps } from '@/components/ui/form/fieldProps';
import { TextField } from '@/components/ui/form/TextField';
import { IconButton } from '@/components/ui/IconButton';

type CredentialFieldProps<Values extends FieldValues> = Omit<FieldProps<Values, Values>, 'label'> &
  TextInputProps;

export function EmailField<Values extends FieldValues>(
  props: CredentialFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation();

  return (
    <TextField
      {...props}
      label={t('account.email')}
      placeholder={t('account.emailPlaceholder')}
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      // iOS offers a saved password only for a field marked as the user name.
      textContentType="username"
    />
  );
}

export function PasswordField<Values extends FieldValues>(
  props: CredentialFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);

  const visibilityButton = (
    <IconButton
      icon={isVisible ? 'hidden' : 'visible'}
      label={t(isVisible ? 'account.hidePassword' : 'account.showPassword')}
      color="textSecondary"
      size={22}
      onPress={() => setIsVisible(!isVisible)}
    />
  );

  return (
    <TextField
      placeholder={t('common.required')}
      autoComplete="current-password"
      {...props}
      label={t('account.password')}
      autoCapitalize="none"
      spellCheck={false}
      secureTextEntry={!isVisible}
      trailing={visibilityButton}
    />
  );
}
