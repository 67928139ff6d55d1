import { partition } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkAccessory } from '@/components/reference/LinkAccessory';
import { Card } from '@/components/ui/Card';
import { IconThumbnail } from '@/components/ui/IconThumbnail';
import { Screen } from '@/components/ui/screen/Screen';
import { ScrollBody } from '@/components/ui/screen/ScrollBody';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SummaryRow } from '@/components/ui/SummaryRow';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useOpenRoute } from '@/hooks/useOpenRoute';

import { CountryCard } from './CountryCard';
import { useCatalogueTotals } from './useCatalogueTotals';

export function CigarListScreen(): ReactElement {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const totals = useCatalogueTotals(null);
  const { countries } = useCatalogue();
  const [detailedCountries, otherCountries] = partition(countries, (country) => country.detailed);

  return (
    <Screen title={t('app.tabs.catalogue')} isTabRoot>
      <ScrollBody>
        <Card onPress={() => openRoute('/complete-list', 'completeList')}>
          <SummaryRow
            thumbnail={<IconThumbnail icon="search" />}
            overline={totals}
            title={t('reference.titles.completeList')}
            caption={t('reference.countries.completeListCaption')}
            trailing={<LinkAccessory isPaid />}
          />
        </Card>
        <SectionLabel>{t('reference.countries.mainOrigins')}</SectionLabel>
        {detailedCountries.map((country, index) => (
          <CountryCard key={country.code} country={country} isHero={index === 0} />
        ))}
        <SectionLabel>{t('reference.countries.otherProducers')}</SectionLabel>
        {otherCountries.map((country) => (
          <CountryCard key={country.code} country={country} />
        ))}
      </ScrollBody>
    </Screen>
  );
}
