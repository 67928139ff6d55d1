import { zodResolver } from '@hookform/resolvers/zod';
import { router, useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CigarIllustration } from '@/components/catalogue/CigarIllustration';
import { Button } from '@/components/ui/Button';
import { CedarBackdrop } from '@/components/ui/CedarBackdrop';
import { Footnote } from '@/components/ui/Footnote';
import { TextField } from '@/components/ui/form/TextField';
import { Group } from '@/components/ui/Group';
import { goBack } from '@/components/ui/navigation/goBack';
import { LeaveGuard } from '@/components/ui/navigation/LeaveGuard';
import { FormBody } from '@/components/ui/screen/FormBody';
import { Screen } from '@/components/ui/screen/Screen';
import { spacing } from '@/constants/theme';
import { useSession } from '@/hooks/useSession';
import { useStores } from '@/hooks/useStores';
import {
  createSignInFormSchema,
  MIN_PASSWORD_LENGTH,
  type SignInMode,
} from '@/services/account/accountForms';
import { EMBLEM_CIGAR } from '@/services/illustration/cigarGeometry';

import { EmailField, PasswordField } from './CredentialFields';
import { FailureNotice } from './FailureNotice';
import { ForgotPasswordButton } from './ForgotPasswordButton';
import { FormIntroduction } from './FormIntroduction';
import { useAccountSubmit } from './useAccountSubmit';

export function SignInScreen({ initialMode }: { initialMode: SignInMode }): ReactElement {
  const { t } = useTranslation();
  const { signIn, signUp } = useStores().session;
  const isSignedIn = useSession() !== null;
  const isFocused = useIsFocused();
  const [mode, setMode] = useState(initialMode);
  const isSignUp = mode === 'signUp';
  const form = useForm({
    defaultValues: { nickname: '', email: '', password: '' },
    resolver: zodResolver(createSignInFormSchema(t, mode)),
  });
  const { control } = form;
  const { isDirty } = form.formState;
  const email = useWatch({ control, name: 'email' });
  const { submitForm, isSubmitting, failure, clearErrors } = useAccountSubmit(
    form,
    ['nickname', 'email', 'password'],
    ({ nickname, ...credentials }) =>
      isSignUp ? signUp({ nickname, ...credentials }) : signIn(credentials),
  );

  useEffect(() => {
    if (isSignedIn && isFocused) goBack();
  }, [isSignedIn, isFocused]);

  function switchMode(): void {
    clearErrors();
    setMode(isSignUp ? 'signIn' : 'signUp');
  }

  const footer = (
    <>
      {failure && <FailureNotice failure={failure} />}
      <Button label={t(`account.${mode}.action`)} isBusy={isSubmitting} onPress={submitForm} />
    </>
  );

  return (
    <Screen title={t(`account.${mode}.action`)}>
      <FormBody footer={footer}>
        <CedarBackdrop variant="hero" style={styles.emblem}>
          <CigarIllustration cigar={EMBLEM_CIGAR} />
        </CedarBackdrop>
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
          <ForgotPasswordButton email={email} />
        )}
        <Button variant="tonal" label={t(`account.${mode}.switchMode`)} onPress={switchMode} />
      </FormBody>
      <LeaveGuard hasUnsavedChanges={isSignUp && isDirty && !isSignedIn} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  emblem: { minHeight: 0, paddingVertical: spacing.lg },
});
