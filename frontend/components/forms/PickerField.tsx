import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../ui/IconButton';
import { Field, type FieldProps } from './Field';
import type { PickerProps } from './pickerProps';
import { SystemPicker } from './SystemPicker';

export interface PickerFieldProps extends PickerProps, FieldProps {
  /** Offers a button that clears the value. */
  optional?: boolean;
}

/** A date or a time, chosen with the system's own picker. */
export function PickerField({
  error,
  hideLabel,
  optional,
  ...picker
}: PickerFieldProps): ReactNode {
  const { label, value, onChange } = picker;
  const canClear = optional && value !== null;
  return (
    <Field label={label} error={error} hideLabel={hideLabel}>
      <View
        className={`min-h-[52px] flex-row items-center rounded-2xl border bg-card pl-3 ${canClear ? '' : 'pr-3'} ${error ? 'border-danger' : 'border-outline'}`}
      >
        <SystemPicker {...picker} />
        {canClear && (
          <IconButton
            kind="plain"
            icon="close"
            name={`Clear ${label.toLowerCase()}`}
            onPress={() => onChange(null)}
          />
        )}
      </View>
    </Field>
  );
}
