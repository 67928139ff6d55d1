import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/ui/form/DateField';
import { PriceField } from '@/components/ui/form/PriceField';
import { TextArea } from '@/components/ui/form/TextArea';
import { TextField } from '@/components/ui/form/TextField';
import { Group } from '@/components/ui/Group';
import { SectionLabel } from '@/components/ui/SectionLabel';
import type { ListName } from '@/services/lists/listItem';

import type { ListItemFormControl } from './useListItemForm';

interface ListItemFieldGroupsProps {
  control: ListItemFormControl;
  list: ListName;
  isQuantityFocused: boolean;
}

export function ListItemFieldGroups({
  control,
  list,
  isQuantityFocused,
}: ListItemFieldGroupsProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <Group label={t('editor.cigarGroup')}>
        <TextField
          control={control}
          name="label"
          label={t('cigar.name')}
          placeholder={t('common.required')}
          autoCapitalize="words"
        />
        <TextField
          control={control}
          name="brand"
          label={t('cigar.brand')}
          placeholder={t('common.optional')}
          autoCapitalize="words"
        />
      </Group>
      {list === 'humidor' && (
        <Group label={t('lists.form.stockGroup')}>
          <TextField
            control={control}
            name="quantity"
            label={t('lists.form.quantity')}
            inputMode="numeric"
            autoFocus={isQuantityFocused}
            selectTextOnFocus
          />
          <DateField control={control} name="addedOn" label={t('lists.form.addedOn')} />
          <PriceField
            control={control}
            name="price"
            currencyName="currency"
            label={t('lists.form.price')}
          />
        </Group>
      )}
      <SectionLabel>{t('lists.form.notes')}</SectionLabel>
      <Controller
        control={control}
        name="notes"
        render={({ field: { ref, value, onChange }, fieldState }) => (
          <TextArea
            ref={ref}
            aria-label={t('lists.form.notes')}
            placeholder={t(`lists.${list}.notesPlaceholder`)}
            value={value}
            onChangeText={onChange}
            error={fieldState.error?.message}
          />
        )}
      />
    </>
  );
}
