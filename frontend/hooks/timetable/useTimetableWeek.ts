import { useMemo, useState } from 'react';
import { weekOn, type Week } from '@foredue/core/timetable/timetable';
import {
  currentMonday,
  nextMondayOf,
  weekView,
  type GridDay,
} from '@foredue/core/timetable/weekView';
import { deviceZone } from '@/services/device/clock';
import { selectToday } from '@/store/clock/slice';
import { useAppSelector } from '@/store/hooks';
import { selectOpenSubmissions, selectTimetable } from '@/store/records/selectors';
import { useWhileInView } from '../records/useWhileInView';

export interface TimetableWeek {
  days: GridDay[];
  /** Undefined without a rotation. */
  week?: Week;
  setWeek: (week: Week) => void;
}

export function useTimetableWeek(): TimetableWeek {
  const timetable = useAppSelector(selectTimetable);
  const open = useWhileInView(selectOpenSubmissions);
  const thisMonday = currentMonday(timetable, useAppSelector(selectToday));
  const [chosen, setWeek] = useState<Week>();
  const monday = chosen ? nextMondayOf(timetable, chosen, thisMonday) : thisMonday;

  return {
    days: useMemo(
      () => weekView(timetable, monday, open ?? [], deviceZone),
      [timetable, monday, open],
    ),
    week: timetable.config.weekAStartsOn === null ? undefined : weekOn(timetable, monday),
    setWeek,
  };
}
