import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { ShareImageScreen } from '@/components/sharing/ShareImageScreen';
import { useLiveRecord } from '@/hooks/useRecords';
import { useStores } from '@/hooks/useStores';

export default function ShareImageRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const tasting = useLiveRecord(useStores().tastings, id);
  return tasting ? <ShareImageScreen tasting={tasting} /> : <NotFoundScreen />;
}
