import type { ReactElement } from 'react';

import { Footnote } from '@/components/ui/Footnote';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useFormatter } from '@/hooks/useFormatter';

export function PriceSource(): ReactElement {
  const { t, formatLongDate } = useFormatter();
  const { validOn } = useCatalogue().italyPrices;
  return <Footnote>{t('reference.prices.source', { date: formatLongDate(validOn) })}</Footnote>;
}
