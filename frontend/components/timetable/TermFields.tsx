import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { mondayOf } from '@foredue/core/time/plainDate';
import type { Term } from '@foredue/core/timetable/term';
import type { EditForm } from '@/hooks/forms/useEditForm';
import { selectToday } from '@/store/clock/slice';
import { useAppSelector } from '@/store/hooks';
import { selectClasses } from '@/store/records/selectors';
import { FieldPair } from '../forms/FieldPair';
import { FormPicker } from '../forms/FormPicker';
import { Hint } from '../ui/Hint';
import { RowGroup } from '../ui/RowGroup';
import { SwitchRow } from '../ui/SwitchRow';

export function TermFields({ form: { control }, change }: EditForm<Term>): ReactNode {
  const [weekAStartsOn, pauses] = useWatch({
    control,
    name: ['weekAStartsOn', 'holidaysPauseRotation'],
  });
  const today = useAppSelector(selectToday);
  const hasWeekB = useAppSelector(selectClasses).some(
    ({ week, archived }) => week === 'B' && !archived,
  );
  const rotates = weekAStartsOn !== null;

  return (
    <>
      <FieldPair>
        <FormPicker
          control={control}
          name="termStartsOn"
          mode="date"
          label="First day of term"
          optional
        />
        <FormPicker
          control={control}
          name="termEndsOn"
          mode="date"
          label="Last day of term"
          optional
        />
      </FieldPair>
      <RowGroup>
        <SwitchRow
          label="A/B weeks"
          detail="A timetable that alternates"
          value={rotates}
          onChange={(isOn) => change({ weekAStartsOn: isOn ? mondayOf(today) : null })}
        />
        {rotates && (
          <SwitchRow
            label="Holidays pause the count"
            detail="A whole week off is neither A nor B"
            value={pauses}
            onChange={(isOn) => change({ holidaysPauseRotation: isOn })}
          />
        )}
      </RowGroup>
      {rotates && (
        <FormPicker control={control} name="weekAStartsOn" mode="date" label="Week A starts on" />
      )}
      <Hint>
        {!rotates && hasWeekB && 'Your week B classes are hidden until A/B weeks are on.'}
      </Hint>
    </>
  );
}
