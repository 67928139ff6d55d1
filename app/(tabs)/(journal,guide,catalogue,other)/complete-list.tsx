import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PremiumGuard } from '@/components/premium/PremiumGuard';
import { CigarSearchScreen } from '@/components/reference/cigars/CigarSearchScreen';
import { useCatalogue } from '@/hooks/useCatalogue';

export default function CompleteListRoute(): ReactElement {
  const { t } = useTranslation();
  const { cigars } = useCatalogue();

  return (
    <PremiumGuard reason="completeList">
      <CigarSearchScreen title={t('reference.titles.completeList')} cigars={cigars} />
    </PremiumGuard>
  );
}
