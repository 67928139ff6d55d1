import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

export function ForgotPasswordButton({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();

  return (
    <Button
      variant="plain"
      label={t('account.reset.link')}
      onPress={() => router.navigate({ pathname: '/forgot-password', params: { email } })}
    />
  );
}
