import { difference } from 'es-toolkit';
import { useMemo } from 'react';

import type { Option } from '@/components/ui/overlay/OptionSheet';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useFormatter } from '@/hooks/useFormatter';
import { listCountryCodes } from '@/services/locale/countries';
import { sortByText } from '@/services/text/sortKey';

/** "Not set", then the catalogue's producing countries, then all others by name. */
export function useCountryOptions(): Option<string>[] {
  const { t, formatCountry } = useFormatter();
  const { countries } = useCatalogue();

  return useMemo(() => {
    const producerCodes = countries.map((country) => country.code);
    const otherCodes = sortByText(difference(listCountryCodes(), producerCodes), formatCountry);
    return [
      { value: '', label: t('common.notSet') },
      ...[...producerCodes, ...otherCodes].map((code) => ({
        value: code,
        label: formatCountry(code),
      })),
    ];
  }, [countries, formatCountry, t]);
}
