import type { ClassSlot } from '../records/classSlot';
import type { TimetableConfig } from '../records/timetableConfig';
import { minutesIntoDay, wallTimeOf, type WallTime } from '../time/wallTime';

export type Period = TimetableConfig['periods'][number];

export interface TimeSpan {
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

export function periodsShown(config: Pick<TimetableConfig, 'periods' | 'periodsPerDay'>): Period[] {
  return Array.from({ length: config.periodsPerDay }, (_, at) => periodAt(config.periods, at + 1));
}

/** A class's own times if it has them, or else its period's. */
export function timesOf(config: TimetableConfig, slot: ClassSlot): TimeSpan {
  const { start, end } = periodAt(config.periods, slot.period);
  return { start: slot.startTime ?? start, end: slot.endTime ?? end };
}

/** What is wrong with a span of time that should follow another, if anything. */
export function spanProblem(span: TimeSpan, before?: TimeSpan): string | undefined {
  if (span.end <= span.start) return 'The end must be after the start';
  if (before && span.start < before.end) return 'This starts before the period above ends';
  return undefined;
}
