import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { BrandScreen } from '@/components/reference/brands/BrandScreen';
import { useCatalogue } from '@/hooks/useCatalogue';

export default function BrandRoute(): ReactElement {
  const params = useLocalSearchParams<{ id: string }>();
  const brand = useCatalogue().brands.find(({ id }) => id === params.id);
  return brand ? <BrandScreen brand={brand} /> : <NotFoundScreen />;
}
