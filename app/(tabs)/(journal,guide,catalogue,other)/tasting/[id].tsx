import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { TastingDetailScreen } from '@/components/tastings/detail/TastingDetailScreen';
import { useLiveRecord } from '@/hooks/useRecords';
import { useStores } from '@/hooks/useStores';

export default function TastingRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const tasting = useLiveRecord(useStores().tastings, id);
  return tasting ? <TastingDetailScreen tasting={tasting} /> : <NotFoundScreen />;
}
