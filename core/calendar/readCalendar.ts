import type { Reading } from '../imports/reading';
import { hostOf } from '../imports/schoolAddress';
import type { Clock } from '../time/zone';
import { canvasDeadlines, isFromCanvas } from './canvasDeadlines';
import { eventsOf } from './events';
import { otherDeadlines } from './otherDeadlines';
import { parseCalendar, textOf } from './parse';

/** The deadlines in a file, or in the feed at `address`. Throws `UnreadableCalendar`. */
export function readCalendar(text: string, clock: Clock, address?: string): Reading {
  const calendar = parseCalendar(text);
  const { events, unreadable } = eventsOf(calendar, clock);

  if (events.some(isFromCanvas)) {
    const work = canvasDeadlines(events);
    const links = [address, work.find(({ url }) => url !== null)?.url];
    const hosts = links.flatMap((link) => (link ? hostOf(link) : []));
    return { source: 'canvas', via: 'calendar', hosts, work, unreadable };
  }

  const work = otherDeadlines(events, {
    product: textOf(calendar, 'prodid'),
    calendarName: textOf(calendar, 'x-wr-calname'),
  });
  return { source: 'calendar', via: 'calendar', hosts: [], work, unreadable };
}
