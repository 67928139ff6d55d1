import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';

/** Binds a field to one string value of a react-hook-form form. */
export interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
}
