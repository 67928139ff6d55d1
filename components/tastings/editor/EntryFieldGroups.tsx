import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCountryOptions } from '@/components/catalogue/useCountryOptions';
import { DateField } from '@/components/ui/form/DateField';
import { PriceField } from '@/components/ui/form/PriceField';
import { SelectField } from '@/components/ui/form/SelectField';
import { TextField } from '@/components/ui/form/TextField';
import { Group } from '@/components/ui/Group';
import { MANUFACTURES, SHAPES } from '@/services/catalogue/vocabulary';
import type { LengthUnit } from '@/services/units/length';

import { ColourField } from './ColourField';
import type { EntryFormControl } from './useEntryForm';

interface EntryFieldGroupsProps {
  control: EntryFormControl;
  lengthUnit: LengthUnit;
}

export function EntryFieldGroups({ control, lengthUnit }: EntryFieldGroupsProps): ReactElement {
  const { t } = useTranslation();
  const countryOptions = useCountryOptions();
  const shapeOptions = [
    { value: '', label: t('common.notSet') },
    ...SHAPES.map((value) => ({ value, label: t(`cigar.shapes.${value}`) })),
  ];
  const manufactureOptions = [
    { value: null, label: t('common.notSet') },
    ...MANUFACTURES.map((value) => ({ value, label: t(`cigar.manufactures.${value}`) })),
  ];
  const required = t('common.required');
  const optional = t('common.optional');

  return (
    <>
      <Group label={t('editor.cigarGroup')}>
        <TextField
          control={control}
          name="name"
          label={t('cigar.name')}
          placeholder={required}
          autoCapitalize="words"
        />
        <TextField
          control={control}
          name="brand"
          label={t('cigar.brand')}
          placeholder={required}
          autoCapitalize="words"
        />
        <SelectField
          control={control}
          name="country"
          label={t('cigar.country')}
          options={countryOptions}
        />
        <DateField control={control} name="tastedOn" label={t('editor.tastedOn')} />
      </Group>
      <Group label={t('editor.detailsGroup')}>
        <ColourField control={control} />
      </Group>
      <Group>
        <TextField
          control={control}
          name="vitola"
          label={t('cigar.vitola')}
          placeholder={optional}
          autoCapitalize="words"
        />
        <SelectField
          control={control}
          name="format"
          label={t('cigar.format')}
          options={shapeOptions}
        />
        <TextField
          control={control}
          name="ringGauge"
          label={t('cigar.ringGauge')}
          placeholder={optional}
          inputMode="numeric"
        />
        <TextField
          control={control}
          name="length"
          label={t(`editor.lengthLabels.${lengthUnit}`)}
          placeholder={optional}
          inputMode="decimal"
        />
        <SelectField
          control={control}
          name="manufacture"
          label={t('cigar.manufacture')}
          options={manufactureOptions}
        />
        <PriceField
          control={control}
          name="price"
          currencyName="currency"
          label={t('cigar.price')}
        />
      </Group>
    </>
  );
}
