import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Group } from '@/components/ui/Group';
import { MenuRow } from '@/components/ui/MenuRow';
import { useFormatter } from '@/hooks/useFormatter';
import { useStores } from '@/hooks/useStores';
import { joinCaption } from '@/services/locale/formatter';

/** What the latest run transferred. Absent after a run that failed before its first transfer. */
export function SummaryGroup(): ReactElement | null {
  const { t, formatNumber } = useFormatter();
  const result = useStore(useStores().sync, (state) => state.lastResult);
  if (!result) return null;

  function describeCount(unit: 'changes' | 'photos', count: number): string {
    return count === 0 ? '' : t(`cloud.summary.${unit}`, { count, total: formatNumber(count) });
  }

  const uploaded = joinCaption(
    describeCount('changes', result.uploadedRecordCount),
    describeCount('photos', result.uploadedPhotoCount),
  );
  const downloaded = joinCaption(
    describeCount('changes', result.downloadedRecordCount),
    describeCount('photos', result.downloadedPhotoCount),
  );
  if (result.status !== 'completed' && !uploaded && !downloaded) return null;

  const nothing = t('cloud.summary.nothing');
  return (
    <Group label={t('cloud.summary.title')}>
      <MenuRow icon="arrowUp" label={t('cloud.summary.uploaded')} value={uploaded || nothing} />
      <MenuRow
        icon="arrowDown"
        label={t('cloud.summary.downloaded')}
        value={downloaded || nothing}
      />
    </Group>
  );
}
