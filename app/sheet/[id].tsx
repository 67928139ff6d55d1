import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactElement } from 'react';

import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { TastingSheetScreen } from '@/components/tastings/sheet/TastingSheetScreen';
import { useStores } from '@/hooks/useStores';

export default function SheetRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { tastings } = useStores();
  // Read once: each section of the sheet subscribes to its own part of the tasting.
  const tasting = useMemo(() => tastings.getLiveRecord(id), [tastings, id]);
  return tasting ? <TastingSheetScreen key={id} initialTasting={tasting} /> : <NotFoundScreen />;
}
