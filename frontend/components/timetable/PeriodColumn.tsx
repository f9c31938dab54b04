import type { ReactNode } from 'react';
import { View } from 'react-native';
import { todayOf, wallTimeAt } from '@foredue/core/time/zone';
import { periodsShown } from '@foredue/core/timetable/periods';
import type { GridDay } from '@foredue/core/timetable/weekView';
import { formatWallTime } from '@/services/device/dateFormats';
import { selectClock } from '@/store/clock/slice';
import { useAppSelector } from '@/store/hooks';
import { selectTimetable } from '@/store/records/selectors';
import { Text } from '../ui/Text';

export function PeriodColumn({ days }: { days: GridDay[] }): ReactNode {
  const { config } = useAppSelector(selectTimetable);
  const clock = useAppSelector(selectClock);
  const time = wallTimeAt(clock.now, clock.zone);
  const isAtSchool = days.some(({ date, closedFor }) => date === todayOf(clock) && !closedFor);

  return (
    <View className="w-10">
      {periodsShown(config).map(({ index, start, end }) => {
        const isNow = isAtSchool && start <= time && time < end;
        return (
          <View
            key={index}
            accessible
            className={`mb-1 h-[4.5rem] items-center justify-center rounded-xl ${isNow ? 'bg-action' : ''}`}
          >
            <Text variant="strong" tone={isNow ? 'white' : 'ink'} maxFontSizeMultiplier={1.2}>
              {index}
            </Text>
            <Text
              variant="caption"
              tone={isNow ? 'white' : 'quiet'}
              maxFontSizeMultiplier={1.1}
              className="text-center"
            >
              {/* "AM" follows a space that does not break, and needs a line of its own here. */}
              {isNow ? 'Now' : formatWallTime(start).replace(/\s/g, ' ')}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
