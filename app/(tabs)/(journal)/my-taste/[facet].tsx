import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { MatchingTastingsScreen } from '@/components/statistics/MatchingTastingsScreen';
import { facetSchema } from '@/services/statistics/facets';

const paramsSchema = z.object({ facet: facetSchema, value: z.string() });

export default function MatchingTastingsRoute(): ReactElement {
  const params = paramsSchema.safeParse(useLocalSearchParams()).data;
  return params ? <MatchingTastingsScreen {...params} /> : <NotFoundScreen />;
}
