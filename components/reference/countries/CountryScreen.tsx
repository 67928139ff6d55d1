import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Markdown } from '@/components/reference/article/Markdown';
import { BrandCard } from '@/components/reference/brands/BrandCard';
import { ListHeader } from '@/components/reference/ListHeader';
import { PageIntro } from '@/components/reference/PageIntro';
import { CedarBackdrop } from '@/components/ui/CedarBackdrop';
import { ListBody } from '@/components/ui/screen/ListBody';
import { Screen } from '@/components/ui/screen/Screen';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { TitleText } from '@/components/ui/TitleText';
import { spacing } from '@/constants/theme';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useFormatter } from '@/hooks/useFormatter';
import type { Country } from '@/services/api/schema.gen';
import { listCountryBrands } from '@/services/catalogue/origins';

import { CountryMap } from './CountryMap';
import { useCatalogueTotals } from './useCatalogueTotals';

type CountryTab = 'brands' | 'article';

function CountryArticle({ country }: { country: Country }): ReactElement {
  const { t, localizeText } = useFormatter();
  const source = [
    `## ${t('reference.countries.history')}`,
    localizeText(country.history),
    `## ${t('reference.countries.production')}`,
    localizeText(country.production),
  ].join('\n\n');
  return <Markdown source={source} />;
}

export function CountryScreen({ country }: { country: Country }): ReactElement {
  const { t, localizeText } = useFormatter();
  const catalogue = useCatalogue();
  const totals = useCatalogueTotals(country.code);
  const brands = useMemo(() => listCountryBrands(catalogue, country.code), [catalogue, country]);
  const [tab, setTab] = useState<CountryTab>('brands');
  const showsBrands = country.detailed && tab === 'brands';

  const header = (
    <ListHeader>
      <CedarBackdrop variant="hero" style={styles.map}>
        <CountryMap countryCode={country.code} />
      </CedarBackdrop>
      <PageIntro overline={country.detailed ? totals : t('reference.countries.producer')}>
        <TitleText variant="heading">{localizeText(country.summary)}</TitleText>
      </PageIntro>
      {country.detailed && (
        <SegmentedTabs<CountryTab>
          options={[
            { value: 'brands', label: t('reference.countries.brands') },
            { value: 'article', label: t('reference.countries.historyAndProduction') },
          ]}
          value={tab}
          onSelect={setTab}
        />
      )}
    </ListHeader>
  );

  return (
    <Screen title={localizeText(country.name)}>
      <ListBody
        ListHeaderComponent={header}
        data={showsBrands ? brands : []}
        keyExtractor={(brand) => brand.id}
        renderItem={({ item: brand }) => <BrandCard brand={brand} />}
        ListFooterComponent={showsBrands ? null : <CountryArticle country={country} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { paddingVertical: spacing.lg },
});
