import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { TimetableWeek } from '@/hooks/timetable/useTimetableWeek';
import { Hint } from '../ui/Hint';
import { Pills } from '../ui/Pills';
import { formatDaySpan, WEEKS } from './wording';

export function WeekNotes({ days, week, setWeek }: TimetableWeek): ReactNode {
  const reasons = [...new Set(days.flatMap(({ closedFor }) => closedFor ?? []))];
  const isEmpty = days.every(({ cells }) => cells.every(({ slot }) => !slot));
  return (
    <View className="max-w-column gap-2 px-5 pb-2">
      {week && <Pills name="Week" options={WEEKS} value={week} onChange={setWeek} />}
      {reasons.map((reason) => (
        <Hint
          key={reason}
        >{`${reason}: no classes ${formatDaySpan(days.filter(({ closedFor }) => closedFor === reason))}`}</Hint>
      ))}
      <Hint>{isEmpty && 'Tap a cell to add a class.'}</Hint>
    </View>
  );
}
