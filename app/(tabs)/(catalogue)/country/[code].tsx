import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { CountryScreen } from '@/components/reference/countries/CountryScreen';
import { useCatalogue } from '@/hooks/useCatalogue';

export default function CountryRoute(): ReactElement {
  const params = useLocalSearchParams<{ code: string }>();
  const country = useCatalogue().countries.find(({ code }) => code === params.code.toUpperCase());
  return country ? <CountryScreen country={country} /> : <NotFoundScreen />;
}
