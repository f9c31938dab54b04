import { UnreadableCalendar } from '@foredue/core/calendar/limits';
import { readCalendar } from '@foredue/core/calendar/readCalendar';
import type { Reading } from '@foredue/core/imports/reading';
import type { Clock } from '@foredue/core/time/zone';
import type { SchoolFetcher } from './fetcher';
import { SchoolError } from './schoolError';

export async function readFeed(
  fetchSchool: SchoolFetcher,
  address: string,
  clock: Clock,
): Promise<Reading> {
  const { status, body } = await fetchSchool(address, { accept: 'text/calendar, */*;q=0.5' });
  if (status === 429) {
    throw new SchoolError('school_unreachable', 'Your school’s server is busy. Try again later.');
  }
  if (status !== 200) {
    const message = 'Your school doesn’t accept this calendar address. Copy a new one.';
    throw new SchoolError('not_a_calendar', message);
  }
  try {
    return readCalendar(body, clock, address);
  } catch (error) {
    throw error instanceof UnreadableCalendar
      ? new SchoolError('not_a_calendar', error.message)
      : error;
  }
}
