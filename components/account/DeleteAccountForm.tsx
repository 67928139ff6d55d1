import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Group } from '@/components/ui/Group';
import { MenuRow } from '@/components/ui/MenuRow';
import { FormBody } from '@/components/ui/screen/FormBody';
import { useServices } from '@/hooks/useServices';
import { useStores } from '@/hooks/useStores';
import { createDeleteAccountFormSchema } from '@/services/account/accountForms';
import type { User } from '@/services/api/schema.gen';

import { PasswordField } from './CredentialFields';
import { FailureNotice } from './FailureNotice';
import { ForgotPasswordButton } from './ForgotPasswordButton';
import { FormIntroduction } from './FormIntroduction';
import { useAccountSubmit } from './useAccountSubmit';

export function DeleteAccountForm({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const { crashReporter } = useServices();
  const { session, chatPreferences, snackbar } = useStores();
  const form = useForm({
    defaultValues: { password: '' },
    resolver: zodResolver(createDeleteAccountFormSchema(t)),
  });
  const { submitForm, isSubmitting, failure } = useAccountSubmit(form, ['password'], deleteAccount);

  async function deleteAccount({ password }: { password: string }): Promise<void> {
    await session.deleteAccount(password);
    snackbar.showMessage({ text: t('account.delete.done') });
    await chatPreferences.removeAccount(user.id).catch(crashReporter.reportError);
  }

  const footer = (
    <>
      {failure && <FailureNotice failure={failure} />}
      <Button
        variant="destructive"
        label={t('account.delete.confirm')}
        isBusy={isSubmitting}
        onPress={submitForm}
      />
    </>
  );

  return (
    <FormBody footer={footer}>
      <FormIntroduction
        title={t('account.delete.title')}
        message={t('account.delete.message', { email: user.email })}
      />
      <Group>
        <MenuRow
          icon="delete"
          isDestructive
          label={t('account.delete.removed')}
          caption={t('account.delete.removedCaption')}
        />
        <MenuRow
          icon="journal"
          label={t('account.delete.kept')}
          caption={t('account.delete.keptCaption')}
        />
        <MenuRow
          icon="premium"
          label={t('account.delete.subscription')}
          caption={t('account.delete.subscriptionCaption')}
        />
      </Group>
      <Group label={t('account.delete.passwordGroup')}>
        {/* The return key only closes the keyboard: deleting takes a press of the button. */}
        <PasswordField
          control={form.control}
          name="password"
          enterKeyHint="done"
          submitBehavior="blurAndSubmit"
        />
      </Group>
      <ForgotPasswordButton email={user.email} />
    </FormBody>
  );
}
