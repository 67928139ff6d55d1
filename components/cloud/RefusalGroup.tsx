import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Group } from '@/components/ui/Group';
import { MenuRow } from '@/components/ui/MenuRow';
import { useStores } from '@/hooks/useStores';
import { joinCaption } from '@/services/locale/formatter';
import type { Refusal } from '@/services/sync/syncResult';

// A full archive can refuse thousands of records, all for the same reason.
const MAX_LISTED_REFUSALS = 10;

function RefusalRow({ recordId, reason }: Refusal): ReactElement {
  const { t } = useTranslation();
  const { tastings, listItems } = useStores();
  const tasting = tastings.getRecord(recordId);
  const listItem = listItems.getRecord(recordId);
  const canOpen = tasting !== undefined && !tasting.deleted;

  return (
    <MenuRow
      icon="warning"
      label={joinCaption(tasting?.brand ?? listItem?.brand, tasting?.name ?? listItem?.label)}
      caption={t(`cloud.refusals.${reason}`)}
      onPress={canOpen ? () => router.push(`/tasting/${recordId}`) : undefined}
    />
  );
}

export function RefusalGroup(): ReactElement | null {
  const { t } = useTranslation();
  const refusals = useStore(useStores().sync, (state) => state.lastResult?.refusals);
  if (!refusals?.length) return null;
  const unlistedCount = refusals.length - MAX_LISTED_REFUSALS;

  return (
    <Group label={t('cloud.refusals.title')}>
      {refusals.slice(0, MAX_LISTED_REFUSALS).map((refusal) => (
        <RefusalRow key={refusal.recordId} {...refusal} />
      ))}
      {unlistedCount > 0 && <MenuRow label={t('cloud.refusals.more', { count: unlistedCount })} />}
    </Group>
  );
}
