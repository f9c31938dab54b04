import { useMemo, useState } from 'react';
import { rangeAround, type DateRange, type RangeUnit } from '@foredue/core/insights/dateRange';
import { insightsFor, type Insights } from '@foredue/core/insights/insights';
import type { PlainDate } from '@foredue/core/time/plainDate';
import { selectClock, selectToday } from '@/store/clock/slice';
import { useAppSelector } from '@/store/hooks';
import { selectSessions, selectStudyPreferences } from '@/store/records/selectors';

export interface RangeChoice {
  range: DateRange;
  today: PlainDate;
  show: (date: PlainDate, unit: RangeUnit) => void;
}

export function useInsights(): RangeChoice & { insights: Insights } {
  const clock = useAppSelector(selectClock);
  const today = useAppSelector(selectToday);
  const sessions = useAppSelector(selectSessions);
  const submissions = useAppSelector((state) => state.records.submission);
  const { weeklyGoalMinutes } = useAppSelector(selectStudyPreferences);
  const [range, setRange] = useState(() => rangeAround(today, 'week'));

  const insights = useMemo(
    () => insightsFor(range, { sessions, submissions, weeklyGoalMinutes }, clock),
    [range, sessions, submissions, weeklyGoalMinutes, clock],
  );
  return { range, today, insights, show: (date, unit) => setRange(rangeAround(date, unit)) };
}
