import { useNavigation } from '@react-navigation/native';
import { memo, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { Week } from '@foredue/core/timetable/timetable';
import type { GridCell, GridDay } from '@foredue/core/timetable/weekView';
import { useGridSize } from '@/hooks/timetable/useGridSize';
import { ClassCell } from './ClassCell';
import { ClassSheet } from './ClassSheet';
import { DayHeading } from './DayHeading';
import { DisplacedClasses } from './DisplacedClasses';
import { PeriodColumn } from './PeriodColumn';

export const WeekGrid = memo(function WeekGrid({
  days,
  week,
}: {
  days: GridDay[];
  week?: Week;
}): ReactNode {
  const navigation = useNavigation();
  const [opened, setOpened] = useState<GridCell>();
  const { gridWidth, letters } = useGridSize(days.length);

  const open = (cell: GridCell): void => {
    if (cell.slot) setOpened(cell);
    else
      navigation.navigate('EditClass', {
        weekday: cell.weekday,
        period: cell.period,
        ...(week && { week }),
      });
  };

  return (
    <>
      {/* Seven days on a small phone scroll sideways rather than shrink below a thumb's width. */}
      <ScrollView horizontal>
        <View style={{ width: gridWidth }}>
          <View className="flex-row gap-1 pb-2 pl-12 pr-2">
            {days.map((day) => (
              <DayHeading key={day.weekday} day={day} />
            ))}
          </View>
          <ScrollView>
            <View className="flex-row gap-1 pb-3 pl-1 pr-2">
              <PeriodColumn days={days} />
              {days.map(({ weekday, cells, closedFor }) => (
                <View key={weekday} className="flex-1">
                  {cells.map((cell) => (
                    <ClassCell
                      key={cell.period}
                      cell={cell}
                      letters={letters}
                      isOff={closedFor !== undefined}
                      onPress={() => open(cell)}
                    />
                  ))}
                </View>
              ))}
            </View>
            <DisplacedClasses />
          </ScrollView>
        </View>
      </ScrollView>
      {opened?.slot && (
        <ClassSheet slot={opened.slot} due={opened.due} onClose={() => setOpened(undefined)} />
      )}
    </>
  );
});
