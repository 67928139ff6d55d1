import { router } from 'expo-router';

import type { Facet } from '@/services/statistics/facets';

export function openMatchingTastings(facet: Facet, value: string): void {
  router.navigate({ pathname: '/my-taste/[facet]', params: { facet, value } });
}
