import type { Edit } from '@foredue/core/sync/edit';
import { todayOf, type Clock } from '@foredue/core/time/zone';
import { finishedWork } from './finishedWork';
import { openWork } from './openWork';
import { sampleTimetable } from './timetable';

/** A made-up student, five weeks into term. Ids are fixed, so loading it twice doubles nothing. */
export function sampleTerm(clock: Clock): Edit[] {
  return [...sampleTimetable(todayOf(clock)), ...finishedWork(clock), ...openWork(clock)];
}
