import { format } from 'date-fns';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Group } from '@/components/ui/Group';
import { MenuRow } from '@/components/ui/MenuRow';
import { useFormatter } from '@/hooks/useFormatter';
import { useStores } from '@/hooks/useStores';
import { joinCaption } from '@/services/locale/formatter';

import { usePendingCount } from './usePendingCount';

/** When the phone last synced, what awaits upload, and what the latest run transferred. */
export function ActivityGroup(): ReactElement {
  const { t, dateLocale, formatNumber } = useFormatter();
  const { sync } = useStores();
  const lastSyncAt = useStore(sync.meta, (meta) => meta.lastSyncAt);
  const result = useStore(sync, (state) => state.lastResult);
  const pendingCount = usePendingCount();

  function describeCount(unit: 'changes' | 'photos', count: number): string {
    return count === 0 ? '' : t(`cloud.activity.${unit}`, { count, total: formatNumber(count) });
  }

  function describeTransfer(recordCount: number, photoCount: number): string {
    if (recordCount + photoCount === 0) return t('cloud.activity.nothing');
    return joinCaption(describeCount('changes', recordCount), describeCount('photos', photoCount));
  }

  return (
    <Group label={t('cloud.activity.title')}>
      <MenuRow
        icon="clock"
        label={t('cloud.activity.lastSync')}
        value={
          lastSyncAt ? format(lastSyncAt, 'PPp', { locale: dateLocale }) : t('cloud.activity.never')
        }
      />
      <MenuRow
        icon="edit"
        label={t('cloud.activity.waiting')}
        value={describeCount('changes', pendingCount) || t('cloud.activity.nothing')}
      />
      {result && (
        <MenuRow
          icon="arrowUp"
          label={t('cloud.activity.uploaded')}
          value={describeTransfer(result.uploadedRecordCount, result.uploadedPhotoCount)}
        />
      )}
      {result && (
        <MenuRow
          icon="arrowDown"
          label={t('cloud.activity.downloaded')}
          value={describeTransfer(result.downloadedRecordCount, result.downloadedPhotoCount)}
        />
      )}
    </Group>
  );
}
