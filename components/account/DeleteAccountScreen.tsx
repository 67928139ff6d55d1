import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack } from '@/components/ui/navigation/goBack';
import { Screen } from '@/components/ui/screen/Screen';
import { ScrollBody } from '@/components/ui/screen/ScrollBody';
import { useSession } from '@/hooks/useSession';

import { DeleteAccountForm } from './DeleteAccountForm';
import { SignInPrompt } from './SignInPrompt';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const [isDeleted, setIsDeleted] = useState(false);

  useEffect(() => {
    if (isDeleted) goBack();
  }, [isDeleted]);

  return (
    <Screen title={t('account.delete.action')}>
      {session && <DeleteAccountForm user={session.user} onDeleted={() => setIsDeleted(true)} />}
      {!session && !isDeleted && (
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
