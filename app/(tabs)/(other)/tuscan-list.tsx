import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CigarSearchScreen } from '@/components/reference/cigars/CigarSearchScreen';
import { useCatalogue } from '@/hooks/useCatalogue';
import { isTuscanCigar } from '@/services/catalogue/origins';

export default function TuscanListRoute(): ReactElement {
  const { t } = useTranslation();
  const { cigars } = useCatalogue();
  const tuscanCigars = useMemo(() => cigars.filter(isTuscanCigar), [cigars]);
  return <CigarSearchScreen title={t('reference.titles.tuscanList')} cigars={tuscanCigars} />;
}
