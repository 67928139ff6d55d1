import { useLocales } from 'expo-localization';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { MenuRow } from '@/components/ui/MenuRow';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { useStores } from '@/hooks/useStores';
import { createArchiveFileName } from '@/services/sharing/fileNames';
import { createTastingsCsv } from '@/services/sharing/tastingsCsv';
import { toCalendarDate } from '@/services/units/calendarDate';

import { listArchiveTastings } from './listArchiveTastings';
import { useShareAction } from './useShareAction';

export function ExportCsvRow(): ReactElement {
  const formatter = useFormatter();
  const { t } = formatter;
  const [deviceLocale] = useLocales();
  const { sharing, clock } = useServices();
  const stores = useStores();
  const hasTastings = useStore(stores.tastings, (state) => state.liveCount > 0);
  const { isSharing, startShare } = useShareAction(t('sharing.csv.failed'));

  async function shareCsv(): Promise<void> {
    const csv = createTastingsCsv(listArchiveTastings(stores), formatter, deviceLocale);
    const fileName = createArchiveFileName(toCalendarDate(clock.now()), 'csv', t);
    await sharing.shareFile(await sharing.writeTextFile(csv, fileName), 'text/csv');
  }

  function handlePress(): void {
    if (!isSharing) startShare(shareCsv);
  }

  return (
    <MenuRow
      icon="table"
      label={t('sharing.csv.export')}
      caption={hasTastings ? t('sharing.csv.caption') : t('sharing.csv.empty')}
      onPress={hasTastings ? handlePress : undefined}
    />
  );
}
