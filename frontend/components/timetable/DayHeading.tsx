import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { GridDay } from '@foredue/core/timetable/weekView';
import { formatWeekday } from '@/services/device/dateFormats';
import { selectToday } from '@/store/clock/slice';
import { useAppSelector } from '@/store/hooks';
import { Text } from '../ui/Text';

export function DayHeading({ day: { weekday, date } }: { day: GridDay }): ReactNode {
  const isToday = useAppSelector(selectToday) === date;
  return (
    <View
      accessible
      aria-current={isToday && 'date'}
      className={`flex-1 items-center rounded-xl py-1 ${isToday ? 'bg-action' : ''}`}
    >
      <Text variant="caption" tone={isToday ? 'white' : 'quiet'}>
        {formatWeekday(weekday, 'short')}
      </Text>
      <Text variant="strong" tone={isToday ? 'white' : 'ink'}>
        {Number(date.slice(8))}
      </Text>
    </View>
  );
}
