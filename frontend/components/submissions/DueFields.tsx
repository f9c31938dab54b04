import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { isInThePast, type SubmissionDraft } from '@foredue/core/submissions/draft';
import { dueNextClass, usualDueDates } from '@foredue/core/submissions/dueChoices';
import { todayOf } from '@foredue/core/time/zone';
import type { EditForm } from '@/hooks/forms/useEditForm';
import { selectClock } from '@/store/clock/slice';
import { useAppSelector } from '@/store/hooks';
import { selectTimetable } from '@/store/records/selectors';
import { FieldPair } from '../forms/FieldPair';
import { FormPicker } from '../forms/FormPicker';
import { Chip } from '../ui/Chip';
import { Hint } from '../ui/Hint';

export function DueFields({ form: { control }, change }: EditForm<SubmissionDraft>): ReactNode {
  const [subject, date, time] = useWatch({ control, name: ['subject', 'dueDate', 'dueTime'] });
  const clock = useAppSelector(selectClock);
  const nextClass = dueNextClass(useAppSelector(selectTimetable), subject, clock);
  const isNextClass = nextClass?.dueDate === date && nextClass.dueTime === time;

  return (
    <View className="gap-3">
      <FieldPair>
        <FormPicker control={control} name="dueDate" mode="date" label="Due date" optional />
        {(date !== null || time !== null) && (
          <FormPicker control={control} name="dueTime" mode="time" label="Due time" optional />
        )}
      </FieldPair>
      <View className="flex-row flex-wrap gap-2">
        {usualDueDates(todayOf(clock)).map(({ label, dueDate }) => (
          <Chip
            key={label}
            label={label}
            selected={dueDate === date && !isNextClass}
            // A lesson's time means nothing on another day; a time that was typed stays.
            onPress={() => change({ dueDate, dueTime: isNextClass ? null : time })}
          />
        ))}
        {nextClass && (
          <Chip label="Next class" selected={isNextClass} onPress={() => change(nextClass)} />
        )}
      </View>
      <Hint tone="warning">
        {isInThePast(date, time, clock) && 'This due date is in the past.'}
      </Hint>
    </View>
  );
}
