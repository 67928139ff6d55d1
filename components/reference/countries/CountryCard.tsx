import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { HeroCard } from '@/components/reference/HeroCard';
import { TitleBlock } from '@/components/reference/TitleBlock';
import { Card } from '@/components/ui/Card';
import { CedarBackdrop } from '@/components/ui/CedarBackdrop';
import { RowAccessory } from '@/components/ui/RowAccessory';
import { SummaryRow } from '@/components/ui/SummaryRow';
import { useFormatter } from '@/hooks/useFormatter';
import type { Country } from '@/services/api/schema.gen';

import { CountryMap } from './CountryMap';
import { useCatalogueTotals } from './useCatalogueTotals';

interface CountryCardProps {
  country: Country;
  isHero?: boolean;
}

export function CountryCard({ country, isHero }: CountryCardProps): ReactElement {
  const { localizeText } = useFormatter();
  const totals = useCatalogueTotals(country.code);
  const title = localizeText(country.name);
  const summary = localizeText(country.summary);
  const chevron = <RowAccessory kind="chevron" />;

  function openCountry(): void {
    router.navigate(`/country/${country.code}`);
  }

  if (isHero) {
    return (
      <HeroCard illustration={<CountryMap countryCode={country.code} />} onPress={openCountry}>
        <TitleBlock overline={totals} title={title} summary={summary} trailing={chevron} />
      </HeroCard>
    );
  }

  return (
    <Card onPress={openCountry}>
      <SummaryRow
        thumbnail={
          <CedarBackdrop variant="thumbnail">
            <CountryMap countryCode={country.code} isThumbnail />
          </CedarBackdrop>
        }
        overline={country.detailed ? totals : undefined}
        title={title}
        caption={summary}
        trailing={chevron}
      />
    </Card>
  );
}
