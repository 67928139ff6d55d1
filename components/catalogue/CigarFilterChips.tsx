import { uniq, uniqBy } from 'es-toolkit';
import { useMemo, type ReactElement } from 'react';

import { FilterChip } from '@/components/ui/FilterChip';
import { FilterRow } from '@/components/ui/FilterRow';
import { useFormatter } from '@/hooks/useFormatter';
import type { CatalogueCigar } from '@/services/api/schema.gen';
import type { CigarFilter } from '@/services/catalogue/cigars';
import { formatCigarCount } from '@/services/catalogue/formatCigarCount';
import { joinCaption } from '@/services/locale/formatter';
import { sortByText } from '@/services/text/sortKey';

interface CigarFilterChipsProps {
  cigars: readonly CatalogueCigar[];
  filter: CigarFilter;
  matchCount: number;
  onChange: (filter: CigarFilter) => void;
}

export function CigarFilterChips({
  cigars,
  filter,
  matchCount,
  onChange,
}: CigarFilterChipsProps): ReactElement {
  const formatter = useFormatter();
  const { t, formatCountry } = formatter;

  const countryOptions = useMemo(
    () =>
      uniq(cigars.map((cigar) => cigar.country)).map((code) => ({
        value: code,
        label: formatCountry(code),
      })),
    [cigars, formatCountry],
  );

  // Some brand names exist in several countries.
  const isCountryAmbiguous = countryOptions.length > 1 && filter.country === null;
  const brandOptions = useMemo(() => {
    const options = uniqBy(cigars, (cigar) => cigar.brandId)
      .filter((cigar) => filter.country === null || cigar.country === filter.country)
      .map(({ brandId, brand, country }) => ({
        value: brandId,
        label: joinCaption(brand, isCountryAmbiguous && formatCountry(country)),
      }));
    return sortByText(options, (option) => option.label);
  }, [cigars, filter.country, isCountryAmbiguous, formatCountry]);

  return (
    <FilterRow countLabel={formatCigarCount(matchCount, formatter)}>
      {countryOptions.length > 1 && (
        <FilterChip
          label={t('cigar.country')}
          anyLabel={t('picker.allCountries')}
          options={countryOptions}
          value={filter.country}
          onSelect={(country) => onChange({ ...filter, country, brandId: null })}
        />
      )}
      <FilterChip
        label={t('cigar.brand')}
        anyLabel={t('picker.allBrands')}
        options={brandOptions}
        value={filter.brandId}
        onSelect={(brandId) => onChange({ ...filter, brandId })}
      />
    </FilterRow>
  );
}
