import { decode } from 'html-entities';
import { shorten } from '../imports/shorten';
import { hasDueTime, type DueAt } from '../submissions/deadline';
import { DAY, MINUTE } from '../time/units';
import type { Clock } from '../time/zone';
import { dateReader } from './dates';
import { propertyOf, textOf, type Component, type Property } from './parse';

const MAX_NAME_LENGTH = 600;

export interface CalendarEvent {
  uid: string;
  summary: string;
  at: DueAt;
  /** A to-do is a `moment`. A lecture or a holiday is a `span`. */
  length: 'moment' | 'day' | 'span';
  url: string;
  category: string;
  location: string;
}

type ReadDate = (date: Property) => DueAt | null;

function isOneOff(entry: Component): boolean {
  return (
    (entry[0] === 'vevent' || (entry[0] === 'vtodo' && propertyOf(entry, 'due') !== undefined)) &&
    !/^(cancelled|completed)$/i.test(textOf(entry, 'status')) &&
    !['rrule', 'rdate', 'recurrence-id'].some((name) => propertyOf(entry, name))
  );
}

function lengthOf(entry: Component, at: DueAt, readDate: ReadDate): CalendarEvent['length'] {
  if (entry[0] === 'vtodo') return 'moment';
  const end = propertyOf(entry, 'dtend');
  const lasts = Date.parse((end && readDate(end)) ?? at) - Date.parse(at);
  const duration = textOf(entry, 'duration');
  if (hasDueTime(at)) return lasts > MINUTE || /[1-9]/.test(duration) ? 'span' : 'moment';
  return lasts > DAY || !['', 'P1D'].includes(duration) ? 'span' : 'day';
}

// Moodle and Blackboard leave their names escaped for HTML.
function nameIn(entry: Component, property: string): string {
  return shorten(decode(textOf(entry, property), { scope: 'strict' }), MAX_NAME_LENGTH);
}

// A space that an editor left before a fold would make it another event.
function identifierIn(entry: Component, property: string): string {
  return textOf(entry, property).replace(/\s/g, '');
}

/** The events and to-dos that happen once and still stand, and how many lack a real date or a title. */
export function eventsOf(
  calendar: Component,
  clock: Clock,
): { events: CalendarEvent[]; unreadable: number } {
  const readDate = dateReader(calendar, clock);
  const entries = calendar[2].filter(isOneOff);

  const events = entries.flatMap((entry) => {
    const date = propertyOf(entry, entry[0] === 'vtodo' ? 'due' : 'dtstart');
    const at = date && readDate(date);
    const summary = nameIn(entry, 'summary');
    if (!at || summary === '') return [];
    return {
      uid: identifierIn(entry, 'uid'),
      summary,
      at,
      length: lengthOf(entry, at, readDate),
      url: identifierIn(entry, 'url'),
      category: nameIn(entry, 'categories'),
      location: nameIn(entry, 'location'),
    };
  });
  return { events, unreadable: entries.length - events.length };
}
