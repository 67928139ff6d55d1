import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { SignOutDialog } from '@/components/account/SignOutDialog';
import { Group } from '@/components/ui/Group';
import { MenuRow } from '@/components/ui/MenuRow';
import { useStores } from '@/hooks/useStores';

export function AccountGroup(): ReactElement {
  const { t } = useTranslation();
  const { session, hasExpired } = useStore(useStores().session);
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  if (!session) {
    return (
      <Group label={t('settings.account')}>
        <MenuRow
          icon="account"
          label={t('settings.signIn')}
          caption={t(hasExpired ? 'account.expired.title' : 'settings.signInCaption')}
          onPress={() => router.navigate('/sign-in')}
        />
      </Group>
    );
  }
  return (
    <>
      <Group label={t('settings.account')}>
        <MenuRow icon="account" label={session.user.nickname} caption={session.user.email} />
        <MenuRow
          icon="block"
          label={t('chat.blockedUsers.title')}
          onPress={() => router.navigate('/blocked-users')}
        />
        <MenuRow
          icon="signOut"
          label={t('account.signOut.action')}
          accessory={null}
          onPress={() => setIsConfirmingSignOut(true)}
        />
        <MenuRow
          icon="delete"
          label={t('account.delete.action')}
          isDestructive
          onPress={() => router.navigate('/delete-account')}
        />
      </Group>
      <SignOutDialog
        isVisible={isConfirmingSignOut}
        onClose={() => setIsConfirmingSignOut(false)}
      />
    </>
  );
}
