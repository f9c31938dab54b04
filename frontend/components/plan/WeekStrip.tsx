import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { PlainDate } from '@foredue/core/time/plainDate';
import { useWhileInView } from '@/hooks/records/useWhileInView';
import { selectWeekLoad } from '@/store/plan/selectors';
import { Text } from '../ui/Text';
import { DayColumn } from './DayColumn';
import { loadText } from './loadText';
import { SubmissionLinks } from './SubmissionLinks';

/** Each day's load against its free time. Tapping a day gives its figures and what is due on it. */
export function WeekStrip(): ReactNode {
  const week = useWhileInView(selectWeekLoad) ?? [];
  const [openDate, setOpenDate] = useState<PlainDate>();
  const openDay = week.find(({ date }) => date === openDate);
  const scale = Math.max(1, ...week.map((day) => day.loadMinutes + day.freeMinutes));

  return (
    <View role="group" aria-label="The next seven days" className="gap-2">
      {/* Wider than the gutters, so that seven targets of 44 fit the narrowest phone. */}
      <View className="-mx-3.5 flex-row">
        {week.map((day, ahead) => (
          <DayColumn
            key={day.date}
            day={day}
            scale={scale}
            isToday={ahead === 0}
            isOpen={day === openDay}
            onPress={() => setOpenDate(day === openDay ? undefined : day.date)}
          />
        ))}
      </View>
      <Text variant="small" tone="quiet" className="text-center">
        {loadText(openDay ? [openDay] : week)}
      </Text>
      {openDay && (
        <SubmissionLinks
          links={openDay.due.map(({ id }) => ({ submissionId: id, icon: 'flag-outline' }))}
        />
      )}
    </View>
  );
}
