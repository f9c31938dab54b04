import type { FoundWork } from '../imports/reading';
import { shorten } from '../imports/shorten';
import { subjectKey } from '../subjects/subjectKey';
import type { CalendarEvent } from './events';
import { readSummary, type Milestone } from './milestones';

const MAX_KEY_LENGTH = 400;
const GRADED_ITEM = /GradableItem-_\d+_\d+/;
const SAYS_DUE = /\bdeadline\b|\bdue(?: ?[:!)–-]|$| (?:date|by|today)\b)/i;

export interface Publisher {
  product: string;
  calendarName: string;
}

function keyOf({ uid, summary, at }: CalendarEvent, { calendarName }: Publisher): string {
  // Blackboard wraps its id in the time of the export and the name of the server.
  const gradedItem = GRADED_ITEM.exec(uid)?.[0];
  if (gradedItem) return gradedItem;
  if (uid === '') return `${at}/${summary}`;
  // Home-made calendars all count their events from 1.
  return /^\d+$/.test(uid) ? `${uid}/${calendarName}` : uid;
}

function isDeadline(
  { uid, summary, length }: CalendarEvent,
  milestone: Milestone | undefined,
  { product }: Publisher,
): boolean {
  if (/_blackboard\./.test(uid) || /blackboard/i.test(product)) return GRADED_ITEM.test(uid);
  if (milestone) return milestone !== 'other';
  if (SAYS_DUE.test(summary)) return true;
  // Brightspace marks its deadlines, so its other all-day events are holidays and notices.
  return length === 'moment' || (length === 'day' && !/D2L/.test(product));
}

function workOf(event: CalendarEvent, title: string, publisher: Publisher): FoundWork {
  const isBrightspace = /D2L/.test(publisher.product) || /^\d+-\d+@/.test(event.uid);
  const courseName = (isBrightspace && event.location) || event.category;
  return {
    key: shorten(keyOf(event, publisher), MAX_KEY_LENGTH),
    title,
    dueAt: event.at,
    url: /^https?:\/\/[!-~]+$/.test(event.url) ? event.url : null,
    course: courseName ? { key: subjectKey(courseName), name: courseName } : null,
  };
}

function activityOf({ course, title }: FoundWork): string {
  return `${course?.key ?? ''}\n${title}`;
}

/** The deadlines of Moodle, Brightspace, Blackboard and any other calendar but Canvas's. */
export function otherDeadlines(
  events: readonly CalendarEvent[],
  publisher: Publisher,
): FoundWork[] {
  const read = events.map((event) => {
    const { title, milestone } = readSummary(event.summary);
    return { event, milestone, work: workOf(event, title, publisher) };
  });
  // These two mark every deadline, so where a course's marks can be read, the rest are lectures.
  const marksDeadlines = /moodle|D2L/i.test(publisher.product);
  const markedCourses = new Set(
    read.filter(({ milestone }) => marksDeadlines && milestone).map(({ work }) => work.course?.key),
  );
  const deadlines = read.filter(({ event, milestone, work }) => {
    const isLecture = markedCourses.has(work.course?.key) && !SAYS_DUE.test(event.summary);
    return isDeadline(event, milestone ?? (isLecture ? 'other' : undefined), publisher);
  });
  const withDueDate = new Set(
    deadlines.filter(({ milestone }) => milestone === 'due').map(({ work }) => activityOf(work)),
  );
  return deadlines
    .filter(({ milestone, work }) => milestone !== 'closes' || !withDueDate.has(activityOf(work)))
    .map(({ work }) => work);
}
