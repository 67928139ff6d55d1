import { useMemo } from 'react';

import { useCatalogue } from '@/hooks/useCatalogue';
import { useLiveRecords } from '@/hooks/useRecords';
import { useStores } from '@/hooks/useStores';
import { indexLatestScores } from '@/services/statistics/cigarHistory';

/** The user's latest score of each cigar, by catalogue cigar id. */
export function useLatestScores(): ReadonlyMap<string, number> {
  const tastings = useLiveRecords(useStores().tastings);
  const { cigars } = useCatalogue();
  return useMemo(() => indexLatestScores(tastings, cigars), [tastings, cigars]);
}
