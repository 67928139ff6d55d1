import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { SignInPrompt } from '@/components/account/SignInPrompt';
import { Footnote } from '@/components/ui/Footnote';
import { Group } from '@/components/ui/Group';
import { MenuRow } from '@/components/ui/MenuRow';
import { Screen } from '@/components/ui/screen/Screen';
import { ScrollBody } from '@/components/ui/screen/ScrollBody';
import { useSession } from '@/hooks/useSession';
import { useStores } from '@/hooks/useStores';
import { needsConsent } from '@/services/sync/syncMeta';

import { ActivityGroup } from './ActivityGroup';
import { ConsentPrompt } from './ConsentPrompt';
import { PortalRow } from './PortalRow';
import { RefusalGroup } from './RefusalGroup';
import { SyncButtons } from './SyncButtons';
import { SyncNotices } from './SyncNotices';
import { SyncStatusCard } from './SyncStatusCard';

function CloudBody(): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const meta = useStore(useStores().sync.meta);

  if (!session) {
    return (
      <SignInPrompt
        icon="cloud"
        title={t('cloud.signedOut.title')}
        message={t('cloud.signedOut.message')}
      />
    );
  }
  if (needsConsent(meta, session.user.id)) return <ConsentPrompt email={session.user.email} />;

  return (
    <>
      <SyncStatusCard />
      <SyncButtons />
      <SyncNotices />
      <RefusalGroup />
      <ActivityGroup />
      <Group label={t('cloud.account')}>
        <MenuRow
          icon="account"
          label={session.user.nickname}
          caption={session.user.email}
          onPress={() => router.navigate('/settings')}
        />
        <PortalRow />
      </Group>
      <Footnote>{t('cloud.footnote')}</Footnote>
    </>
  );
}

export function CloudScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen title={t('cloud.title')}>
      <ScrollBody>
        <CloudBody />
      </ScrollBody>
    </Screen>
  );
}
