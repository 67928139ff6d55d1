import { useState } from 'react';

import { listArchiveTastings } from '@/components/sharing/listArchiveTastings';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { useStores } from '@/hooks/useStores';
import {
  createArchiveDocument,
  createTastingDocument,
  type PdfDocument,
} from '@/services/sharing/pdf/pdfDocument';
import { toCalendarDate } from '@/services/units/calendarDate';

/**
 * The document of one tasting or, without `tastingId`, of the archive. Null if there is nothing to
 * export. It is read once, so that a sync does not change an export in progress.
 */
export function usePdfDocument(tastingId: string | undefined): PdfDocument | null {
  const formatter = useFormatter();
  const { clock } = useServices();
  const stores = useStores();

  const [document] = useState(() => {
    if (tastingId !== undefined) {
      const tasting = stores.tastings.getLiveRecord(tastingId);
      return tasting ? createTastingDocument(tasting) : null;
    }
    const tastings = listArchiveTastings(stores);
    const today = toCalendarDate(clock.now());
    return tastings.length > 0 ? createArchiveDocument(tastings, today, formatter) : null;
  });
  return document;
}
