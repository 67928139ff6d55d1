import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CigarSearchList } from '@/components/catalogue/CigarSearchList';
import { EmptyState } from '@/components/ui/EmptyState';
import { goBack } from '@/components/ui/navigation/goBack';
import { Screen } from '@/components/ui/screen/Screen';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useStores } from '@/hooks/useStores';
import type { CatalogueCigar } from '@/services/api/schema.gen';
import type { CigarFilter } from '@/services/catalogue/cigars';

export function CataloguePickerScreen(): ReactElement {
  const { t } = useTranslation();
  const { cigars, brands } = useCatalogue();
  const { routeCallbacks } = useStores();

  function pickCigar(cigar: CatalogueCigar): void {
    routeCallbacks.getState().onCigarPicked?.({ kind: 'catalogue', cigar });
    goBack();
  }

  function reportCigar({ query, country, brandId }: CigarFilter): void {
    const brand = brands.find(({ id }) => id === brandId);
    router.navigate({
      pathname: '/report-cigar',
      params: {
        name: query.trim(),
        brand: brand?.name,
        country: brand?.country ?? country ?? undefined,
      },
    });
  }

  return (
    <Screen title={t('picker.title')}>
      <CigarSearchList
        cigars={cigars}
        onSelect={pickCigar}
        renderNoResults={(filter) => (
          <EmptyState
            title={t('picker.noResultsTitle')}
            message={t('picker.noResultsMessage')}
            action={{ label: t('picker.report.title'), onPress: () => reportCigar(filter) }}
          />
        )}
      />
    </Screen>
  );
}
