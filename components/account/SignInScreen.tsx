import { zodResolver } from '@hookform/resolvers/zod';
import { router, useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/Footnote';
import { TextField } from '@/components/ui/form/TextField';
import { Group } from '@/components/ui/Group';
import { goBack } from '@/components/ui/navigation/goBack';
import { LeaveGuard } from '@/components/ui/navigation/LeaveGuard';
import { FormBody } from '@/components/ui/screen/FormBody';
import { Screen } from '@/components/ui/screen/Screen';
import { useSession } from '@/hooks/useSession';
import { useStores } from '@/hooks/useStores';
import {
  createSignInFormSchema,
  MIN_PASSWORD_LENGTH,
  type SignInMode,
} from '@/services/account/accountForms';

import { EmailField, PasswordField } from './CredentialFields';
import { FailureNotice } from './FailureNotice';
import { FormIntroduction } from './FormIntroduction';
import { useAccountRequest } from './useAccountRequest';

export function SignInScreen({ initialMode }: { initialMode: SignInMode }): ReactElement {
  const { t } = useTranslation();
  const { signIn, signUp } = useStores().session;
  const isSignedIn = useSession() !== null;
  const isFocused = useIsFocused();
  const [mode, setMode] = useState(initialMode);
  const isSignUp = mode === 'signUp';
  const { control, handleSubmit, formState, getValues, setError, clearErrors } = useForm({
    defaultValues: { nickname: '', email: '', password: '' },
    resolver: zodResolver(createSignInFormSchema(t, mode)),
  });
  const { failure, trackRequest } = useAccountRequest(['nickname', 'email', 'password'], setError);

  useEffect(() => {
    if (isSignedIn && isFocused) goBack();
  }, [isSignedIn, isFocused]);

  const sendRequest = handleSubmit(({ nickname, ...credentials }) =>
    trackRequest(isSignUp ? signUp({ nickname, ...credentials }) : signIn(credentials)),
  );

  function submitForm(): void {
    // The keyboard's return key stays enabled while the button is busy.
    if (!formState.isSubmitting) void sendRequest();
  }

  function switchMode(): void {
    clearErrors();
    setMode(isSignUp ? 'signIn' : 'signUp');
  }

  function openPasswordReset(): void {
    router.navigate({ pathname: '/forgot-password', params: { email: getValues('email') } });
  }

  const footer = (
    <>
      {failure && <FailureNotice failure={failure} />}
      <Button
        label={t(`account.${mode}.action`)}
        isBusy={formState.isSubmitting}
        onPress={submitForm}
      />
    </>
  );

  return (
    <Screen title={t(`account.${mode}.action`)}>
      <FormBody footer={footer}>
        <FormIntroduction
          title={t(`account.${mode}.title`)}
          message={t(`account.${mode}.message`)}
        />
        <Group>
          {isSignUp && (
            <TextField
              control={control}
              name="nickname"
              label={t('account.nickname')}
              placeholder={t('account.nicknamePlaceholder')}
              autoCapitalize="none"
              textContentType="nickname"
              importantForAutofill="no"
            />
          )}
          <EmailField control={control} name="email" />
          <PasswordField
            control={control}
            name="password"
            placeholder={
              isSignUp
                ? t('account.newPasswordPlaceholder', { min: MIN_PASSWORD_LENGTH })
                : t('common.required')
            }
            autoComplete={isSignUp ? 'new-password' : 'current-password'}
            enterKeyHint="go"
            onSubmitEditing={submitForm}
          />
        </Group>
        {isSignUp ? (
          <>
            <Footnote>{t('account.signUp.footnote')}</Footnote>
            <Button
              variant="plain"
              label={t('account.signUp.privacy')}
              onPress={() => router.navigate('/privacy')}
            />
          </>
        ) : (
          <Button variant="plain" label={t('account.reset.link')} onPress={openPasswordReset} />
        )}
        <Button variant="plain" label={t(`account.${mode}.switchMode`)} onPress={switchMode} />
      </FormBody>
      <LeaveGuard hasUnsavedChanges={isSignUp && formState.isDirty && !isSignedIn} />
    </Screen>
  );
}
