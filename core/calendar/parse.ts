import ICAL from 'ical.js';
import { checkCalendarSize, MAX_CALENDAR_ENTRIES, UnreadableCalendar } from './limits';

/** Properties and components are jCal (RFC 7265), as ical.js gives them. */
export type Property = [
  name: string,
  parameters: { tzid?: string },
  type: string,
  ...values: unknown[],
];
export type Component = [name: string, properties: Property[], children: Component[]];

// A careless DESCRIPTION would fail the whole parse, so only the lines that are used go in.
const USED_LINE =
  /^(?:(?:BEGIN|END):(?:V[A-Z]+|STANDARD|DAYLIGHT)[ \t]*$|(?:PRODID|X-WR-CALNAME|UID|SUMMARY|DTSTART|DTEND|DUE|DURATION|STATUS|URL|LOCATION|CATEGORIES|RRULE|RDATE|RECURRENCE-ID|TZID|TZOFFSETTO)[:;].*)/gim;

// ical.js takes quadratic time over the parameters of one line.
const MAX_LINE_LENGTH = 2000;
const MAX_VALUES = MAX_CALENDAR_ENTRIES * 20;

function usedLines(text: string): string[] {
  const start = text.search(/BEGIN:VCALENDAR/i);
  if (start < 0 || text.trimStart().startsWith('<')) {
    throw new UnreadableCalendar(whyNotCalendar(text.trim()));
  }
  const unfolded = text.slice(start).replace(/(?:\r{0,2}\n|\r)[ \t]/g, '');
  return (unfolded.match(USED_LINE) ?? []).map((line) => line.slice(0, MAX_LINE_LENGTH).trimEnd());
}

function whyNotCalendar(text: string): string {
  if (text === '') return 'That calendar is empty.';
  if (text.startsWith('<')) return 'That is a web page, perhaps a sign-in page, not a calendar.';
  if (text.includes('\0')) return 'That isn’t a calendar saved as UTF-8 text. Export it again.';
  if (/^invalid authentication/i.test(text)) {
    return 'Your school no longer accepts this calendar address. Copy a new one.';
  }
  if (/^no export/i.test(text)) return 'Your school has switched calendar export off.';
  return 'That isn’t a calendar in iCalendar (.ics) format.';
}

/** One calendar with the contents of all the calendars in the text. */
export function parseCalendar(text: string): Component {
  checkCalendarSize(text.length);
  const lines = usedLines(text);
  const entries = lines.filter((line) => /^BEGIN:/i.test(line)).length - 1;
  const values = lines.reduce((count, line) => count + line.split(',').length, 0);
  if (entries > MAX_CALENDAR_ENTRIES || values > MAX_VALUES) {
    throw new UnreadableCalendar(`That calendar has more than ${MAX_CALENDAR_ENTRIES} entries.`);
  }

  try {
    const parsed = ICAL.parse(lines.join('\n')) as Component | Component[];
    const calendars = (typeof parsed[0] === 'string' ? [parsed] : parsed) as Component[];
    return ['vcalendar', calendars[0]?.[1] ?? [], calendars.flatMap(([, , children]) => children)];
  } catch {
    throw new UnreadableCalendar('That calendar is damaged or cut short.');
  }
}

export function propertyOf([, properties]: Component, name: string): Property | undefined {
  return properties.find(([candidate]) => candidate === name);
}

/** Empty when the component lacks the property. */
export function textOf(component: Component, name: string): string {
  const value = propertyOf(component, name)?.[3];
  return typeof value === 'string' ? value.trim() : '';
}
