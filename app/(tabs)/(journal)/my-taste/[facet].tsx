import { useRoute } from 'expo-router/react-navigation';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { MatchingTastingsScreen } from '@/components/statistics/MatchingTastingsScreen';
import { facetSchema } from '@/services/statistics/facets';

const paramsSchema = z.object({ facet: facetSchema, value: z.string() });

export default function MatchingTastingsRoute(): ReactElement {
  // `useLocalSearchParams` decodes a second time, which would alter a "%" in the user's text.
  const params = paramsSchema.safeParse(useRoute().params).data;
  return params ? <MatchingTastingsScreen {...params} /> : <NotFoundScreen />;
}
