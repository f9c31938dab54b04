import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { FocusedTime } from '@foredue/core/insights/focusedTime';
import type { RangeChoice } from '@/hooks/insights/useInsights';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { InsightCard } from './InsightCard';
import { MonthGrid } from './MonthGrid';
import { SessionsCard } from './SessionsCard';
import { SubjectsCard } from './SubjectsCard';
import { WeekBars } from './WeekBars';
import { summariseDays } from './wording';

export function FocusCards({
  focus,
  range,
  today,
  show,
}: RangeChoice & { focus: FocusedTime }): ReactNode {
  const navigation = useNavigation();
  if (focus.minutes === 0) {
    return range.to < today ? (
      <EmptyState
        icon="leaf-outline"
        title={`A quiet ${range.unit}`}
        detail="Nothing was on the timer."
      />
    ) : (
      <EmptyState
        icon="hourglass-outline"
        title="No focused time yet"
        detail="Even ten minutes counts. Your time will show here by day and by subject."
      >
        <Button
          compact
          icon="play"
          label="Start a session"
          onPress={() => navigation.navigate('FreeSession')}
        />
      </EmptyState>
    );
  }

  return (
    <>
      {range.unit === 'day' ? (
        <SessionsCard entries={focus.entries} />
      ) : (
        <InsightCard title="By day" summary={summariseDays(focus.days)}>
          {range.unit === 'week' ? (
            <WeekBars focus={focus} />
          ) : (
            <MonthGrid days={focus.days} today={today} onOpen={(date) => show(date, 'day')} />
          )}
        </InsightCard>
      )}
      <SubjectsCard focus={focus} />
    </>
  );
}
