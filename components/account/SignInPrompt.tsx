import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import type { IconName } from '@/constants/icons';
import { useStores } from '@/hooks/useStores';
import type { SignInMode } from '@/services/account/accountForms';

interface SignInPromptProps {
  icon: IconName;
  title: string;
  message: string;
}

function openSignIn(mode: SignInMode): void {
  router.navigate({ pathname: '/sign-in', params: { mode } });
}

/** The content of a `ScrollBody` on a screen that needs an account. */
export function SignInPrompt(props: SignInPromptProps): ReactElement {
  const { t } = useTranslation();
  const hasExpired = useStore(useStores().session, (state) => state.hasExpired);

  return (
    <>
      {hasExpired && (
        <Notice
          icon="info"
          title={t('account.expired.title')}
          message={t('account.expired.message')}
        />
      )}
      <EmptyState {...props} />
      <Button label={t('account.signIn.action')} onPress={() => openSignIn('signIn')} />
      <Button
        variant="tonal"
        label={t('account.signUp.action')}
        onPress={() => openSignIn('signUp')}
      />
    </>
  );
}
