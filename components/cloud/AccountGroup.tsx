import { format } from 'date-fns';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Footnote } from '@/components/ui/Footnote';
import { Group } from '@/components/ui/Group';
import { MenuRow } from '@/components/ui/MenuRow';
import { useFormatter } from '@/hooks/useFormatter';
import type { User } from '@/services/api/schema.gen';

import { usePendingCount } from './usePendingCount';

interface AccountGroupProps {
  user: User;
  lastSyncAt: string | null;
}

export function AccountGroup({ user, lastSyncAt }: AccountGroupProps): ReactElement {
  const { t, dateLocale, formatNumber } = useFormatter();
  const pendingCount = usePendingCount();

  return (
    <>
      <Group label={t('cloud.account.title')}>
        <MenuRow
          icon="account"
          label={user.nickname}
          caption={user.email}
          onPress={() => router.navigate('/settings')}
        />
        <MenuRow
          icon="clock"
          label={t('cloud.account.lastSync')}
          value={
            lastSyncAt
              ? format(lastSyncAt, 'PPp', { locale: dateLocale })
              : t('cloud.account.never')
          }
        />
        <MenuRow
          icon="edit"
          label={t('cloud.account.changesWaiting')}
          value={pendingCount > 0 ? formatNumber(pendingCount) : t('cloud.account.noChanges')}
        />
      </Group>
      <Footnote>{t('cloud.account.footnote')}</Footnote>
    </>
  );
}
