import { useState, type ReactElement } from 'react';
import { useController, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { OptionSheet } from '@/components/ui/overlay/OptionSheet';
import { useFormatter } from '@/hooks/useFormatter';
import { listCurrencyOptions } from '@/services/locale/currencies';

import type { FieldProps } from './fieldProps';
import { TextField } from './TextField';

interface PriceFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  currencyName: FieldPathByValue<Values, string>;
}

export function PriceField<Values extends FieldValues, Output>({
  currencyName,
  ...fieldProps
}: PriceFieldProps<Values, Output>): ReactElement {
  const { t, locale } = useFormatter();
  const { value: currency, onChange } = useController({
    control: fieldProps.control,
    name: currencyName,
  }).field;
  const [isOpen, setIsOpen] = useState(false);

  const currencySelector = (
    <>
      <Chip
        label={currency}
        accessibilityLabel={`${t('common.currency')}, ${currency}`}
        trailingIcon="chevronDown"
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        title={t('common.currency')}
        options={listCurrencyOptions([locale.currency, currency], t)}
        value={currency}
        onSelect={onChange}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );

  return (
    <TextField
      {...fieldProps}
      placeholder={t('common.optional')}
      inputMode="decimal"
      enterKeyHint="done"
      onSubmitEditing={() => Keyboard.dismiss()}
      trailing={currencySelector}
    />
  );
}
