import { useIsFocused } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { goBack } from '@/components/ui/navigation/goBack';
import { Screen } from '@/components/ui/screen/Screen';
import { ScrollBody } from '@/components/ui/screen/ScrollBody';
import { useStores } from '@/hooks/useStores';

import { DeleteAccountForm } from './DeleteAccountForm';
import { SignInPrompt } from './SignInPrompt';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { session, hasExpired } = useStore(useStores().session);
  const isFocused = useIsFocused();
  const hasNoAccount = !session && !hasExpired;

  useEffect(() => {
    if (hasNoAccount && isFocused) goBack();
  }, [hasNoAccount, isFocused]);

  return (
    <Screen title={t('account.delete.action')}>
      {session && <DeleteAccountForm user={session.user} />}
      {hasExpired && (
        <ScrollBody>
          <SignInPrompt
            icon="account"
            title={t('account.signInFirst')}
            message={t('account.delete.signedOutMessage')}
          />
        </ScrollBody>
      )}
    </Screen>
  );
}
