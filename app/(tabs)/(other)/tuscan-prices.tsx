import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PriceListScreen } from '@/components/reference/prices/PriceListScreen';
import { useCatalogue } from '@/hooks/useCatalogue';

export default function TuscanPricesRoute(): ReactElement {
  const { t } = useTranslation();
  const { rows } = useCatalogue().italyPrices;
  const tuscanRows = useMemo(() => rows.filter((row) => row.isTuscan), [rows]);
  return <PriceListScreen title={t('reference.titles.tuscanPrices')} rows={tuscanRows} />;
}
