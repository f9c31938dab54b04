import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import type { SessionValues } from '@foredue/core/planner/sessionForm';
import type { FocusSession } from '@foredue/core/records/focusSession';
import { useSessionWarnings } from '@/hooks/plan/useSessionWarnings';
import { FieldPair } from '../forms/FieldPair';
import { FormPicker } from '../forms/FormPicker';
import { PickerField } from '../forms/PickerField';
import { Hint } from '../ui/Hint';

interface Props {
  control: Control<SessionValues>;
  otherSessions: readonly FocusSession[];
}

/** When a session starts, with a warning for whatever that clashes with. */
export function StartFields({ control, otherSessions }: Props): ReactNode {
  const warnings = useSessionWarnings(control, otherSessions);
  // A later date can put right a start that was in the past.
  const date = useController({ control, name: 'date', rules: { deps: 'time' } });
  return (
    <View className="gap-2">
      <FieldPair>
        <PickerField
          mode="date"
          label="Date"
          value={date.field.value}
          onChange={date.field.onChange}
          error={date.fieldState.error?.message}
        />
        <FormPicker control={control} name="time" mode="time" label="Start time" />
      </FieldPair>
      {warnings.map((warning) => (
        <Hint key={warning} tone="warning">
          {warning}
        </Hint>
      ))}
    </View>
  );
}
