import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { SignInPrompt } from '@/components/account/SignInPrompt';
import { Screen } from '@/components/ui/screen/Screen';
import { ScrollBody } from '@/components/ui/screen/ScrollBody';
import { useSession } from '@/hooks/useSession';
import { useStores } from '@/hooks/useStores';
import { needsConsent } from '@/services/sync/syncMeta';

import { AccountGroup } from './AccountGroup';
import { ConsentPrompt } from './ConsentPrompt';
import { RefusalGroup } from './RefusalGroup';
import { SummaryGroup } from './SummaryGroup';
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
      <SummaryGroup />
      <AccountGroup user={session.user} lastSyncAt={meta.lastSyncAt} />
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
