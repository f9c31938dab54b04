import type { ClassSlot } from '../records/classSlot';
import type { TimetableConfig } from '../records/timetableConfig';
import { isWallTime, minutesIntoDay, wallTimeOf, type WallTime } from '../time/wallTime';

export type Period = TimetableConfig['periods'][number];

type SchoolDay = Pick<TimetableConfig, 'periods' | 'periodsPerDay'>;

interface TimeSpan {
  start: WallTime;
  end: WallTime;
}

const GAP_MINUTES = 10;
const LAST_MINUTE = minutesIntoDay('23:59');
const BEFORE_SCHOOL: Period = { index: 0, start: '07:30', end: '08:20' };

/** A period's times. One that the student has not set follows the one before, and is as long. */
export function periodAt(periods: readonly Period[], index: number): Period {
  const known = periods.find((period) => period.index === index);
  if (known) return known;
  const before = index > 1 ? periodAt(periods, index - 1) : BEFORE_SCHOOL;
  const length = Math.max(1, minutesIntoDay(before.end) - minutesIntoDay(before.start));
  const start = Math.min(minutesIntoDay(before.end) + GAP_MINUTES, LAST_MINUTE - 1);
  return {
    index,
    start: wallTimeOf(start),
    end: wallTimeOf(Math.min(start + length, LAST_MINUTE)),
  };
}

export function periodsShown(config: SchoolDay): Period[] {
  return Array.from({ length: config.periodsPerDay }, (_, at) => periodAt(config.periods, at + 1));
}

/** A class's own times if it has them, or else its period's. */
export function timesOf(config: TimetableConfig, slot: ClassSlot): TimeSpan {
  const { start, end } = periodAt(config.periods, slot.period);
  return { start: slot.startTime ?? start, end: slot.endTime ?? end };
}

/** What is wrong with the times of the periods shown, by period. */
export function periodProblems(day: SchoolDay): Map<number, string> {
  const problems = new Map<number, string>();
  periodsShown(day).forEach(({ index, start, end }, at, periods) => {
    if (!isWallTime(start) || !isWallTime(end)) problems.set(index, 'Give both a start and an end');
    else if (end <= start) problems.set(index, 'The end must be after the start');
    else if (start < (periods[at - 1]?.end ?? ''))
      problems.set(index, `This starts before period ${index - 1} ends`);
  });
  return problems;
}

/** Sets one period's times. Hidden periods keep theirs, for when the day is made longer again. */
export function withPeriod(day: SchoolDay, changed: Period): Period[] {
  const hidden = day.periods.filter(({ index }) => index > day.periodsPerDay);
  return [...periodsShown(day), ...hidden].map((period) =>
    period.index === changed.index ? changed : period,
  );
}
