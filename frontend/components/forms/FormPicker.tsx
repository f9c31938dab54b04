import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { PickerField, type PickerFieldProps } from './PickerField';

interface Props<Values extends FieldValues> extends Omit<
  PickerFieldProps,
  'value' | 'onChange' | 'error'
> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string | null>;
}

export function FormPicker<Values extends FieldValues>({
  control,
  name,
  ...picker
}: Props<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <PickerField
      {...picker}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
