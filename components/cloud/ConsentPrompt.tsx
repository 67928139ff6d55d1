import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Footnote } from '@/components/ui/Footnote';
import { Notice } from '@/components/ui/Notice';
import { StatTiles } from '@/components/ui/StatTiles';
import { useFormatter } from '@/hooks/useFormatter';
import { useStores } from '@/hooks/useStores';

/** Asks before this phone's records go to an account other than the one they were synced with. */
export function ConsentPrompt({ email }: { email: string }): ReactElement {
  const { t, formatNumber } = useFormatter();
  const { sync, session, tastings, listItems } = useStores();
  const { activeOperation, lastResult } = useStore(sync);
  const tastingCount = useStore(tastings, (state) => state.liveCount);
  const listItemCount = useStore(listItems, (state) => state.liveCount);

  return (
    <>
      <EmptyState
        icon="account"
        title={t('cloud.consent.title')}
        message={t('cloud.consent.message', { email })}
      />
      <StatTiles
        facts={[
          {
            value: formatNumber(tastingCount),
            label: t('cloud.consent.tastings', { count: tastingCount }),
          },
          { value: formatNumber(listItemCount), label: t('cloud.consent.listItems') },
        ]}
      />
      {lastResult?.status === 'storageError' && (
        <Notice icon="warning" tone="danger" title={t('common.saveFailed')} />
      )}
      <Button
        label={t('cloud.consent.accept')}
        isBusy={activeOperation !== null}
        onPress={sync.syncWithConsent}
      />
      <Button variant="tonal" label={t('cloud.consent.signOut')} onPress={session.signOut} />
      <Footnote>{t('cloud.consent.footnote')}</Footnote>
    </>
  );
}
