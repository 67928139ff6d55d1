import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { ContactGroup } from '@/components/settings/ContactRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Group } from '@/components/ui/Group';
import { goBack } from '@/components/ui/navigation/goBack';
import { FormBody } from '@/components/ui/screen/FormBody';
import { Screen } from '@/components/ui/screen/Screen';
import { ScrollBody } from '@/components/ui/screen/ScrollBody';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { createPasswordResetFormSchema } from '@/services/account/accountForms';

import { EmailField } from './CredentialFields';
import { FailureNotice } from './FailureNotice';
import { FormIntroduction } from './FormIntroduction';
import { useAccountSubmit } from './useAccountSubmit';

export function ForgotPasswordScreen({ initialEmail }: { initialEmail: string }): ReactElement {
  const { t, locale } = useFormatter();
  const { api } = useServices();
  const [recipient, setRecipient] = useState<string | null>(null);
  const form = useForm({
    defaultValues: { email: initialEmail },
    resolver: zodResolver(createPasswordResetFormSchema(t)),
  });
  const { submitForm, isSubmitting, failure } = useAccountSubmit(
    form,
    ['email'],
    async ({ email }) => {
      await api.requestPasswordReset(email, locale.language);
      setRecipient(email);
    },
  );

  if (recipient !== null) {
    return (
      <Screen title={t('account.reset.header')}>
        <ScrollBody>
          <EmptyState
            icon="mail"
            title={t('account.reset.sentTitle')}
            message={t('account.reset.sentMessage', { email: recipient })}
          />
          <Button label={t('common.done')} onPress={goBack} />
          <Button
            variant="plain"
            label={t('account.reset.changeAddress')}
            onPress={() => setRecipient(null)}
          />
        </ScrollBody>
      </Screen>
    );
  }

  const submitButton = (
    <Button label={t('account.reset.action')} isBusy={isSubmitting} onPress={submitForm} />
  );

  return (
    <Screen title={t('account.reset.header')}>
      <FormBody footer={submitButton}>
        <FormIntroduction title={t('account.reset.title')} message={t('account.reset.message')} />
        <Group>
          <EmailField
            control={form.control}
            name="email"
            enterKeyHint="send"
            onSubmitEditing={submitForm}
          />
        </Group>
        {failure && <FailureNotice failure={failure} />}
        {failure?.cause === 'resetUnavailable' && <ContactGroup />}
      </FormBody>
    </Screen>
  );
}
