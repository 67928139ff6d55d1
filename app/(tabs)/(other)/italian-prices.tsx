import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PremiumGuard } from '@/components/premium/PremiumGuard';
import { PriceListScreen } from '@/components/reference/prices/PriceListScreen';
import { useCatalogue } from '@/hooks/useCatalogue';

export default function ItalianPricesRoute(): ReactElement {
  const { t } = useTranslation();
  const { rows } = useCatalogue().italyPrices;

  return (
    <PremiumGuard reason="italianPrices">
      <PriceListScreen title={t('reference.titles.italianPrices')} rows={rows} />
    </PremiumGuard>
  );
}
